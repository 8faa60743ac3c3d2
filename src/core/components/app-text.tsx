import type { ReactNode, Ref } from 'react';
import { Text, type TextInstance, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import {
  FONT_FAMILIES,
  type FontWeightName,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/typography';

/** iOS scales text up to 3.57 times; beyond this size one word no longer fits a phone's width. */
const MAX_SCALED_FONT_SIZE = 52;

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly weight?: FontWeightName;
  readonly align?: 'center' | 'right';
  readonly ref?: Ref<TextInstance>;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / variantStyle.fontSize}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
