import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { ICON_SIZES, MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

const MIN_HEIGHT = 44;

interface ChipProps extends Omit<TouchableProps, 'children' | 'label'> {
  readonly title: string;
  /** Defaults to `title`. */
  readonly label?: string;
  readonly icon?: LucideIcon;
  /** Makes the chip a checkbox, or with `role="radio"` one of several options. */
  readonly isSelected?: boolean;
}

export function Chip({
  title,
  label = title,
  icon: Icon,
  isSelected,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'primary' : 'text';
  const chipColors = isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      hitSlop={(MIN_TOUCH_TARGET - MIN_HEIGHT) / 2}
      style={[styles.chip, chipColors, style]}
      {...touchableProps}
    >
      {Icon && <Icon size={ICON_SIZES.small} color={colors[contentColor]} />}
      <AppText variant="secondary" weight="semibold" color={contentColor} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
    borderWidth: 1.5,
  },
  title: { flexShrink: 1 },
});
