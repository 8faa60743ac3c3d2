import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsLargeText } from '../device/display-metrics';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { ICON_SIZES, MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tinted: { background: 'primaryTint', content: 'primary' },
  secondary: { background: 'neutralTint', content: 'text' },
  danger: { background: 'dangerTint', content: 'danger' },
} as const satisfies Record<string, Record<string, ColorName>>;

const MIN_HEIGHTS = { small: MIN_TOUCH_TARGET, medium: 56, large: 68 };

interface ButtonProps extends Omit<TouchableProps, 'children' | 'label'> {
  readonly title: string;
  /** Defaults to `title`. */
  readonly label?: string;
  /** The icon is hidden when text is large, unless `size` is `'large'`. */
  readonly icon?: LucideIcon;
  readonly variant?: keyof typeof VARIANT_COLORS;
  readonly size?: keyof typeof MIN_HEIGHTS;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
}

export function Button({
  title,
  label = title,
  icon: Icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  const isLargeText = useIsLargeText();
  const isLargeSize = size === 'large';
  const isIconVisible = !isBusy && (isLargeSize || !isLargeText);

  return (
    <Touchable
      label={label}
      actionTitle={title}
      aria-busy={isBusy}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        { backgroundColor: colors[background], minHeight: MIN_HEIGHTS[size] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {isIconVisible && Icon && (
        <Icon size={isLargeSize ? ICON_SIZES.large : ICON_SIZES.medium} color={colors[content]} />
      )}
      <AppText
        variant="headline"
        color={content}
        align="center"
        style={[styles.title, isLargeSize && !isLargeText && styles.largeTitle]}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet + SPACING.xs,
  },
  title: { flexShrink: 1 },
  largeTitle: { fontSize: 20, lineHeight: 26 },
});
