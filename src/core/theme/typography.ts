import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

/**
 * Each weight is a separate font family, because Android ignores `fontWeight` for a font loaded at
 * run time.
 */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;
export type FontWeightName = keyof typeof FONT_FAMILIES;

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  balance: { fontFamily: bold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  instruction: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  minutes: {
    fontFamily: bold,
    fontSize: 24,
    lineHeight: 28,
    letterSpacing: -0.4,
    fontVariant: ['tabular-nums'],
  },
  headline: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.25 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  secondary: { fontFamily: regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
