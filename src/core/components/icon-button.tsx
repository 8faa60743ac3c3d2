import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { ICON_SIZES, MIN_TOUCH_TARGET, RADII, SHADOWS } from '../theme/tokens';
import { Touchable, type TouchableProps } from './touchable';

export const ICON_BUTTON_SIZE = 44;

const VARIANT_COLORS = {
  floating: { background: 'surface', content: 'text' },
  muted: { background: 'background', content: 'text' },
  primary: { background: 'primary', content: 'onPrimary' },
  danger: { background: 'dangerTint', content: 'danger' },
  favorite: { background: 'warningTint', content: 'warning' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: LucideIcon;
  /** `floating` suits the screen background or a map; `muted` suits a card or a sheet. */
  readonly variant?: keyof typeof VARIANT_COLORS;
}

export function IconButton({
  icon: Icon,
  variant = 'floating',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      hitSlop={(MIN_TOUCH_TARGET - ICON_BUTTON_SIZE) / 2}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === 'floating' && styles.floating,
        // A shadow is invisible on the dark map.
        variant === 'floating' &&
          colorScheme === 'dark' && { borderWidth: 1, borderColor: colors.divider },
        style,
      ]}
      {...touchableProps}
    >
      <Icon
        size={ICON_SIZES.medium}
        color={colors[content]}
        fill={variant === 'favorite' ? colors.favorite : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: ICON_BUTTON_SIZE,
    height: ICON_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  floating: { boxShadow: SHADOWS.floating },
});
