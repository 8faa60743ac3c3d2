import {
  type AffectedSegment,
  type AlertRecurrence,
  type ParsedAlertDraft,
  resolveEditorTime,
  WEEKDAYS,
} from '@ochava/contract';
import { Ban, Info, Split } from 'lucide-react';
import type { ReactElement } from 'react';

import { LineBadges, Tag } from '../components/badges.tsx';
import { type Formatters, useFormatters } from '../i18n/use-formatters.ts';
import { type AlertScope, getSegmentKind } from './alert-scope.ts';

const KIND_STYLES = {
  detour: { tone: 'warning', icon: Split },
  cut: { tone: 'danger', icon: Ban },
  notice: { tone: 'accent', icon: Info },
} as const;

interface AlertSummaryProps extends Pick<
  ParsedAlertDraft,
  'title' | 'start' | 'end' | 'recurrence'
> {
  readonly scope: Pick<AlertScope, 'mode' | 'kind' | 'noticeEffect'>;
  readonly lineIds: readonly string[];
  readonly segments: readonly AffectedSegment[];
}

function describePeriod(formatters: Formatters, props: AlertSummaryProps): string {
  const { t, timeZone, formatDayAndTime } = formatters;
  const formatTime = (time: string): string =>
    formatDayAndTime(resolveEditorTime(time, timeZone), new Date());
  const start = props.start ? formatTime(props.start) : t('alerts.now');
  return `${start} – ${props.end ? formatTime(props.end) : t('alerts.untilFurtherNotice')}`;
}

function describeRecurrence({ t }: Formatters, recurrence: AlertRecurrence): string {
  const days = t('units.weekdays', { returnObjects: true })
    .filter((_name, index) => recurrence.weekdays.some((day) => day === WEEKDAYS[index]))
    .map((name) => name.slice(0, 3));
  return `${days.join(', ')} ${recurrence.startTime}–${recurrence.endTime}`;
}

function describeKind(
  { t }: Formatters,
  { mode, noticeEffect }: AlertSummaryProps['scope'],
  kind: AlertScope['kind'],
): string {
  if (kind === 'notice') return t(`noticeEffects.${noticeEffect}`);
  return t(mode === 'stop' ? 'alerts.stopClosed' : `alerts.modes.${kind}`);
}

/** A closed street can detour some lines and cut others. */
function groupLinesByKind({
  scope,
  lineIds,
  segments,
}: AlertSummaryProps): { kind: AlertScope['kind']; lineIds: readonly string[] }[] {
  if (segments.length === 0) return [{ kind: scope.kind, lineIds }];
  const segmentsByKind = Map.groupBy(segments, (segment) => getSegmentKind(scope, segment));
  return [...segmentsByKind].map(([kind, group]) => ({
    kind,
    lineIds: [...new Set(group.map(({ lineId }) => lineId))],
  }));
}

/** The kind, lines, title and period of an alert, as a rider's list shows them. */
export function AlertSummary(props: AlertSummaryProps): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const { scope, title, segments, recurrence } = props;
  const closedStopCount = new Set(segments.flatMap(({ closedStopIds }) => closedStopIds)).size;
  const details = [
    describePeriod(formatters, props),
    recurrence && describeRecurrence(formatters, recurrence),
    closedStopCount > 0 && t('alerts.closedStopCount', { count: closedStopCount }),
  ];
  return (
    <>
      {groupLinesByKind(props).map(({ kind, lineIds }) => (
        <span key={kind} className="row">
          <Tag {...KIND_STYLES[kind]}>{describeKind(formatters, scope, kind)}</Tag>
          <LineBadges lineIds={lineIds} />
        </span>
      ))}
      <strong className="headline">{title}</strong>
      <span className="caption">{details.filter(Boolean).join(' · ')}</span>
    </>
  );
}
