import {
  estimateWalkingMinutes,
  type Line,
  type ReplacementStop,
  type Stop,
} from '@ochava/contract';
import { type Href, useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { DividedRows } from '@/core/components/divider';
import { ListRow } from '@/core/components/list-row';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getPlanHref, getStopHref } from '@/core/navigation/hrefs';
import { useTripOptions } from '@/core/settings/use-trip-options';
import { getReplacementSignCode } from '@/core/transit/stop-messages';

import type { LineReplacement } from '../../domain/alert-details';

/**
 * Returns the arrivals route for a regular stop, or a walking plan for a temporary stop, which has
 * no arrivals screen.
 */
export function getReplacementHref(stop: ReplacementStop): Href {
  return stop.code === null
    ? getPlanHref({ destination: stop, mode: 'walk' })
    : getStopHref({ id: stop.stopId, code: stop.code });
}

interface ReplacementRowProps {
  readonly stop: ReplacementStop;
  /** The lines that use this replacement stop, or an empty array if every affected line does. */
  readonly lines: readonly Line[];
}

function ReplacementRow({ stop, lines }: ReplacementRowProps): ReactNode {
  const { t, formatDuration, formatSpokenDuration, formatList } = useFormatters();
  const { walkSpeed } = useTripOptions();
  const router = useRouter();
  const { name } = stop;
  const code = getReplacementSignCode(stop);
  const unnumberedKey = stop.code === null ? 'useTemporaryStop' : 'useUnnumberedStop';
  const minutes = estimateWalkingMinutes(stop.distanceM, walkSpeed);
  const lineNames = formatList(lines.map(({ shortName }) => shortName));
  const instructions = [
    ...(lines.length > 0 ? [t('transit.lines', { count: lines.length, lines: lineNames })] : []),
    code === null ? t(`alerts.detail.${unnumberedKey}`) : t('alerts.detail.useStop', { code }),
  ];
  return (
    <ListRow
      icon={Signpost}
      tone="warning"
      title={name}
      subtitle={[...instructions, t('common.walkTime', { duration: formatDuration(minutes) })].join(
        ' · ',
      )}
      label={[
        name,
        ...instructions,
        t('common.spokenWalkTime', { duration: formatSpokenDuration(minutes) }),
      ].join(', ')}
      onPress={() => router.navigate(getReplacementHref(stop))}
    />
  );
}

interface ClosedStopRowsProps {
  readonly stop: Stop;
  readonly replacements: readonly LineReplacement[];
  readonly lines: readonly Line[];
}

/** Renders a row for a closed stop, followed by a row for each replacement stop. */
export function ClosedStopRows({ stop, replacements, lines }: ClosedStopRowsProps): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  return (
    <DividedRows>
      <ListRow
        icon={X}
        tone="danger"
        title={stop.name}
        subtitle={
          stop.isCodeInternal
            ? t('alerts.detail.unnumberedNotServed')
            : t('alerts.detail.notServed', { code: stop.code })
        }
        onPress={() => router.navigate(getStopHref(stop))}
      />
      {replacements.map(({ lineIds, ...replacement }) => (
        <ReplacementRow
          key={replacement.stopId}
          stop={replacement}
          lines={replacements.length > 1 ? lines.filter(({ id }) => lineIds.includes(id)) : []}
        />
      ))}
    </DividedRows>
  );
}
