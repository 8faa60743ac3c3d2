import type { Step } from '@ochava/contract';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { createElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { ScreenTitle } from '@/core/components/screen-title';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, RADII, SHADOWS, SPACING } from '@/core/theme/tokens';

import { formatAnnouncements } from '../data/announcement-text';
import { formatInstruction } from '../data/instruction-text';
import type { GuidanceState } from '../domain/guidance-state';
import { getInstruction } from '../domain/instruction';
import { getLegIcon } from '@/core/components/leg-styles';

const MANEUVER_ICON_SIZE = 48;

const MANEUVER_ICONS: Readonly<Record<Step['maneuver'], LucideIcon>> = {
  depart: ArrowUp,
  straight: ArrowUp,
  slightLeft: ArrowUpLeft,
  left: CornerUpLeft,
  slightRight: ArrowUpRight,
  right: CornerUpRight,
  uTurn: Undo2,
};

/** A screen reader reads the card as its title alone, whose label is the spoken instruction. */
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
  const instruction = getInstruction(state);
  const { heading, title, detail } = formatInstruction(state, now, formatters);
  const legIcon = instruction.kind === 'arrived' ? Flag : getLegIcon(instruction.leg);
  const ManeuverIcon = instruction.kind === 'turn' && MANEUVER_ICONS[instruction.step.maneuver];

  return (
    <View style={[styles.card, { backgroundColor: colors.primary }]}>
      <View aria-hidden style={styles.row}>
        {!isLargeText &&
          createElement(legIcon, { size: ICON_SIZES.medium, color: colors.onPrimary })}
        <AppText
          variant={isLargeText ? 'caption' : 'headline'}
          color="onPrimary"
          style={styles.fill}
        >
          {heading}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <ScreenTitle
            variant={isLargeText ? 'headline' : 'instruction'}
            weight="bold"
            color="onPrimary"
            aria-label={formatAnnouncements([instruction], { state, now, formatters })}
          >
            {title}
          </ScreenTitle>
          <AppText aria-hidden variant={isLargeText ? 'caption' : 'body'} color="onPrimary">
            {detail}
          </AppText>
        </View>
        {ManeuverIcon && !isLargeText && (
          <ManeuverIcon size={MANEUVER_ICON_SIZE} strokeWidth={2.5} color={colors.onPrimary} />
        )}
      </View>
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
