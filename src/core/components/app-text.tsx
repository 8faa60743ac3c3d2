import { createContext, type ReactNode, type Ref, use } from 'react';
import { Platform, Text, type TextInstance, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import {
  FONT_FAMILIES,
  type FontWeightName,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/typography';

/**
 * Maximum scaled font size. iOS scales text up to 3.57 times, and above this size a single word
 * overflows a phone's width.
 */
const MAX_SCALED_FONT_SIZE = 52;

const IsInsideTextContext = createContext(false);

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
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { lineHeight, ...variantStyle } = TEXT_VARIANTS[variant];
  // Android applies a nested text's line height to the whole line, which clips larger text beside it.
  const inheritsLineHeight = use(IsInsideTextContext) && Platform.OS === 'android';
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / variantStyle.fontSize}
      style={[
        variantStyle,
        !inheritsLineHeight && { lineHeight },
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    >
      <IsInsideTextContext value>{children}</IsInsideTextContext>
    </Text>
  );
}
