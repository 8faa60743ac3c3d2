import { type Alert, isNetworkNotice, type Line, type Notice } from '@ochava/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALERT_KIND_STYLES, NOTICE_ICONS } from '@/core/components/alert-kind-styles';
import { LineBadge } from '@/core/components/line-badge';
import { Tag } from '@/core/components/tag';
import type { Formatters } from '@/core/i18n/formatters';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';
import { describeAlertKind } from '@/core/transit/alert-messages';

const MAX_BADGE_COUNT = 6;
const MAX_SPOKEN_LINE_COUNT = 12;

interface AlertBadgesProps {
  readonly alert: Alert | Notice;
  /** The alert's lines. */
  readonly lines: readonly Line[];
}

function isNetworkWide(alert: Alert | Notice): boolean {
  return 'effect' in alert && isNetworkNotice(alert);
}

/** Returns the spoken text of an alert's badges, as in "Detour, Lines 120 and 134". */
export function describeAlertBadges(
  formatters: Formatters,
  { alert, lines }: AlertBadgesProps,
): string {
  const { t, formatList } = formatters;
  const kind = describeAlertKind(formatters, alert);
  const count = lines.length;
  if (isNetworkWide(alert)) return `${kind}, ${t('alerts.wholeNetwork')}`;
  if (count === 0) return kind;
  if (count > MAX_SPOKEN_LINE_COUNT) return `${kind}, ${t('alerts.lineCount', { count })}`;
  const names = formatList(lines.map(({ shortName }) => shortName));
  return `${kind}, ${t('transit.lines', { count, lines: names })}`;
}

export function AlertBadges({ alert, lines }: AlertBadgesProps): ReactNode {
  const formatters = useFormatters();
  const badgeLines = isNetworkWide(alert) ? [] : lines;
  const hiddenCount = badgeLines.length - MAX_BADGE_COUNT;
  return (
    <View style={styles.badges}>
      <Tag
        isFilled
        {...('kind' in alert
          ? ALERT_KIND_STYLES[alert.kind]
          : { icon: NOTICE_ICONS[alert.effect] })}
        text={describeAlertKind(formatters, alert)}
      />
      {isNetworkWide(alert) && <Tag isFilled text={formatters.t('alerts.wholeNetwork')} />}
      {badgeLines.slice(0, MAX_BADGE_COUNT).map((line) => (
        <LineBadge key={line.id} line={line} />
      ))}
      {hiddenCount > 0 && (
        <Tag isFilled text={formatters.t('alerts.moreLines', { count: hiddenCount })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.sm },
});
