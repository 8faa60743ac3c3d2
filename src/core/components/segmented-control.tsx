import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../device/display-metrics';
import { useTheme } from '../theme/theme';
import { ICON_SIZES, RADII, SHADOWS, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentOption<Value> {
  readonly value: Value;
  readonly title: string;
  /** Replaces `title` in a floating control when text is large. */
  readonly icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  readonly label: string;
  readonly options: readonly SegmentOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /**
   * True for a control over a map. Otherwise the control fills its row, and stacks its options when
   * text is large.
   */
  readonly isFloating?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isFloating = false,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText && !isFloating;
  const trackStyle = isFloating
    ? { backgroundColor: colors.surface, boxShadow: SHADOWS.floating }
    : { backgroundColor: colors.neutralTint };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, trackStyle, isStacked && styles.stackedTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'surface' : 'text';
        const Icon = isLargeText && isFloating && option.icon;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isFloating && styles.floatingSegment,
              isSelected && { backgroundColor: colors.text },
            ]}
          >
            {Icon ? (
              <Icon size={ICON_SIZES.large} color={colors[color]} />
            ) : (
              <AppText variant="secondary" weight="semibold" align="center" color={color}>
                {option.title}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADII.card + SPACING.xs },
  stackedTrack: { flexDirection: 'column' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  floatingSegment: { paddingHorizontal: SPACING.lg + SPACING.xs },
});
