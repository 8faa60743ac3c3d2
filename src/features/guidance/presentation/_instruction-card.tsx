import type { Step } from '@ochava/contract';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { createElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { getLegIcon } from '@/core/components/leg-styles';
import { ScreenTitle } from '@/core/components/screen-title';
import { useDisplayMetrics, useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, RADII, SHADOWS, SPACING } from '@/core/theme/tokens';

import { formatAnnouncements } from '../data/announcement-text';
import { formatInstruction } from '../data/instruction-text';
import type { GuidanceState } from '../domain/guidance-state';
import { getInstruction } from '../domain/instruction';

const MANEUVER_ICON_SIZE = 48;
/** Minimum window width at which typical titles fit on one line at full font size. */
const MIN_FULL_TITLE_WIDTH = 360;

const MANEUVER_ICONS: Readonly<Record<Step['maneuver'], LucideIcon>> = {
  depart: ArrowUp,
  straight: ArrowUp,
  slightLeft: ArrowUpLeft,
  left: CornerUpLeft,
  slightRight: ArrowUpRight,
  right: CornerUpRight,
  uTurn: Undo2,
};

/**
 * The title takes the focus, and TalkBack reads each change of a focused label, so its label is
 * constant.
 */
export function InstructionCard({
  state,
  now,
}: {
  readonly state: GuidanceState;
  readonly now: Date;
}): ReactNode {
  const formatters = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  // A narrow phone is also short, and the camera needs room between the card and the map buttons.
  const isNarrow = useDisplayMetrics().width < MIN_FULL_TITLE_WIDTH;
  const isCompact = isLargeText || isNarrow;
  const instruction = getInstruction(state);
  const { heading, title, detail } = formatInstruction(state, now, formatters);
  const isDeviation = instruction.kind === 'deviation';
  const legIcon = instruction.kind === 'arrived' ? Flag : getLegIcon(instruction.leg);
  const sentences = formatAnnouncements([instruction], { state, now, formatters });
  const titleVariant = isNarrow || isDeviation ? 'title' : 'instruction';
  const ManeuverIcon = instruction.kind === 'turn' && MANEUVER_ICONS[instruction.step.maneuver];

  return (
    <View style={[styles.card, { backgroundColor: isDeviation ? colors.warning : colors.primary }]}>
      <View style={styles.row}>
        {!isLargeText &&
          createElement(isDeviation ? TriangleAlert : legIcon, {
            size: ICON_SIZES.medium,
            color: colors.onPrimary,
          })}
        <ScreenTitle
          variant={isCompact ? 'caption' : 'headline'}
          color="onPrimary"
          aria-label={formatters.t('guidance.title')}
          style={styles.fill}
        >
          {heading}
        </ScreenTitle>
      </View>
      <AccessibleGroup
        label={isDeviation ? sentences : `${heading}. ${sentences}`}
        style={styles.row}
      >
        <View style={styles.fill}>
          <AppText
            variant={isLargeText ? 'headline' : titleVariant}
            weight="bold"
            color="onPrimary"
          >
            {title}
          </AppText>
          {detail !== '' && (
            <AppText variant={isCompact ? 'caption' : 'body'} color="onPrimary">
              {detail}
            </AppText>
          )}
        </View>
        {ManeuverIcon && !isLargeText && (
          <ManeuverIcon size={MANEUVER_ICON_SIZE} strokeWidth={2.5} color={colors.onPrimary} />
        )}
      </AccessibleGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card + SPACING.xs,
    boxShadow: SHADOWS.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
