import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplayMetrics } from '../../device/display-metrics';
import { useFormatters } from '../../i18n/use-formatters';
import { SPACING } from '../../theme/tokens';
import type { ArrivalGroup } from '../../transit/arrival-groups';
import { describeArrivalGroup, formatFollowingTimes } from '../../transit/arrival-messages';
import { describePlatformChange } from '../../transit/service-change-messages';
import { ALERT_KIND_STYLES } from '../alert-kind-styles';
import { AppText } from '../app-text';
import { ICON_BUTTON_SIZE } from '../icon-button';
import { LineBadge } from '../line-badge';
import { Tag } from '../tag';
import { Touchable, type TouchableProps } from '../touchable';
import { ArrivalTags } from './_arrival-tags';
import { ArrivalTime } from './arrival-time';
import { StarredMark } from './starred-mark';

/** Minimum window width divided by font scale at which the time stays beside the tags. */
const MIN_WIDTH_FOR_INLINE_TIME = 260;
/** The width, in points at normal text size, that the badge, the time, the action and the margins take. */
const RESERVED_WIDTH = 250;
const AVERAGE_CHARACTER_WIDTH = 9;

interface ArrivalRowProps extends Omit<TouchableProps, 'children' | 'label' | 'style'> {
  readonly group: ArrivalGroup;
  readonly isStarred?: boolean;
  /** A separate control beside the row. */
  readonly action?: ReactNode;
}

/** A destination that does not fit beside the time, a cut's section and a platform change get the full width. */
export function ArrivalRow({
  group,
  isStarred,
  action,
  ...touchableProps
}: ArrivalRowProps): ReactNode {
  const formatters = useFormatters();
  const { width, fontScale } = useDisplayMetrics();
  const isTimeInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_TIME;
  const platformChange = group.isExpired ? null : describePlatformChange(formatters, group);
  const isHeadsignInline =
    !group.cutSection &&
    platformChange === null &&
    group.headsign.length * AVERAGE_CHARACTER_WIDTH <= width / fontScale - RESERVED_WIDTH;
  const [next] = group.running;
  const followingTimes = formatFollowingTimes(formatters, group);

  const headsign = (
    <View style={styles.headsign}>
      <AppText
        variant={isHeadsignInline ? 'headline' : 'secondary'}
        weight="semibold"
        style={styles.shrink}
      >
        {group.headsign}
      </AppText>
      {isStarred && <StarredMark />}
    </View>
  );
  const times = next && (
    <View style={isTimeInline && styles.inlineTimes}>
      <ArrivalTime display={next.display} />
      {followingTimes !== null && (
        <AppText variant="caption" color="textSecondary">
          {followingTimes}
        </AppText>
      )}
    </View>
  );
  const label = describeArrivalGroup(formatters, group);

  if (isHeadsignInline) {
    return (
      <View style={styles.row}>
        <Touchable label={label} style={[styles.row, styles.inlineContent]} {...touchableProps}>
          <LineBadge line={group.line} />
          <View style={[styles.texts, styles.fill]}>
            {headsign}
            <ArrivalTags group={group} />
          </View>
          {times}
        </Touchable>
        {action}
      </View>
    );
  }
  return (
    <View>
      <Touchable label={label} style={styles.stackedContent} {...touchableProps}>
        <View style={isTimeInline ? styles.row : styles.texts}>
          <LineBadge line={group.line} isCompact />
          {headsign}
        </View>
        {group.cutSection && (
          <Tag
            {...ALERT_KIND_STYLES.cut}
            text={formatters.t('transit.cutSection', group.cutSection)}
          />
        )}
        {platformChange !== null && (
          <Tag icon={ArrowRightLeft} tone="warning" text={platformChange} />
        )}
        <View style={[isTimeInline ? styles.row : styles.texts, styles.details]}>
          <View style={[styles.texts, isTimeInline && styles.fill]}>
            <ArrivalTags group={group} />
          </View>
          {times}
        </View>
      </Touchable>
      <View style={styles.cornerAction}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  inlineContent: { flex: 1, minHeight: 70, paddingVertical: SPACING.md },
  stackedContent: { gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  details: { minHeight: ICON_BUTTON_SIZE, paddingRight: ICON_BUTTON_SIZE + SPACING.md },
  cornerAction: {
    position: 'absolute',
    right: 0,
    bottom: SPACING.xs,
    justifyContent: 'center',
    height: ICON_BUTTON_SIZE,
  },
  headsign: {
    flexDirection: 'row',
    flexShrink: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  texts: { alignItems: 'flex-start', maxWidth: '100%', gap: 2 },
  inlineTimes: { alignItems: 'flex-end' },
});
