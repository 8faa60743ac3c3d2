import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplayMetrics } from '../../device/display-metrics';
import type { Formatters } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/use-formatters';
import { SPACING } from '../../theme/tokens';
import type { RunningDisplay } from '../../transit/arrival-display';
import type { ArrivalGroup } from '../../transit/arrival-groups';
import { describeArrivalGroup } from '../../transit/arrival-messages';
import { AppText } from '../app-text';
import { LineBadge } from '../line-badge';
import { Touchable, type TouchableProps } from '../touchable';
import { ArrivalTags } from './_arrival-tags';
import { ArrivalTime } from './arrival-time';

/**
 * Minimum values of window width divided by font scale at which the badge and the time stay on the
 * destination's line.
 */
const MIN_WIDTH_FOR_INLINE_BADGE = 350;
const MIN_WIDTH_FOR_INLINE_TIME = 260;

interface ArrivalRowProps extends Omit<TouchableProps, 'children' | 'label' | 'style'> {
  readonly group: ArrivalGroup;
  /** A separate control beside the row. */
  readonly action?: ReactNode;
}

function formatShortTime({ formatClockTime }: Formatters, display: RunningDisplay): string {
  if (display.kind === 'clockTime') return formatClockTime(display.time);
  return String(display.kind === 'countdown' ? display.minutes : 0);
}

export function ArrivalRow({ group, action, ...touchableProps }: ArrivalRowProps): ReactNode {
  const formatters = useFormatters();
  const { width, fontScale } = useDisplayMetrics();
  const isBadgeInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_BADGE;
  const isTimeInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_TIME;
  const [next, ...later] = group.running;
  const times = later.map(({ display }) => formatShortTime(formatters, display)).join(', ');

  return (
    <View style={styles.row}>
      <Touchable
        label={describeArrivalGroup(formatters, group)}
        style={[styles.content, isTimeInline && styles.row]}
        {...touchableProps}
      >
        {isBadgeInline && <LineBadge line={group.line} />}
        <View style={[styles.texts, isTimeInline && styles.fill]}>
          {!isBadgeInline && <LineBadge line={group.line} isCompact />}
          <AppText variant="headline">{group.headsign}</AppText>
          <ArrivalTags group={group} />
        </View>
        {next && (
          <View style={isTimeInline && styles.inlineTimes}>
            <ArrivalTime display={next.display} />
            {times !== '' && (
              <AppText variant="caption" color="textSecondary">
                {formatters.t('transit.followingTimes', { times })}
              </AppText>
            )}
          </View>
        )}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1, minHeight: 70, paddingVertical: SPACING.md },
  fill: { flex: 1 },
  texts: { alignItems: 'flex-start', gap: 2 },
  inlineTimes: { alignItems: 'flex-end' },
});
