export const LIGHT_COLORS = {
  background: '#F2F4F2',
  surface: '#FFFFFF',
  text: '#101814',
  textSecondary: '#56635C',
  divider: '#E1E6E3',
  primary: '#0A7343',
  primaryTint: '#DDF3E6',
  onPrimary: '#FFFFFF',
  accent: '#0B5FD0',
  accentTint: '#E1EDFD',
  bike: '#6B3FD4',
  bikeTint: '#EDE7FC',
  warning: '#8F4B00',
  warningTint: '#FFEFD2',
  danger: '#B8241B',
  dangerTint: '#FDE7E4',
  neutral: '#56635C',
  neutralTint: '#E8ECE9',
  favorite: '#F5A623',
  scrim: '#10181466',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Readonly<Record<ColorName, string>>;

export const DARK_COLORS: ThemeColors = {
  background: '#0C110E',
  surface: '#19211C',
  text: '#F1F5F2',
  textSecondary: '#A3B1A8',
  divider: '#2B362F',
  primary: '#53D38A',
  primaryTint: '#153524',
  onPrimary: '#05210F',
  accent: '#7DB4FF',
  accentTint: '#172B45',
  bike: '#BBA2FF',
  bikeTint: '#2B2347',
  warning: '#FFC063',
  warningTint: '#382910',
  danger: '#FF9188',
  dangerTint: '#401C19',
  neutral: '#A3B1A8',
  neutralTint: '#26302A',
  favorite: '#F5A623',
  scrim: '#000000A6',
};

/** The name of a colour that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'accent' | 'bike' | 'warning' | 'danger' | 'neutral';

/**
 * Start and end colours of a transit card, the same in both themes. White text has AA contrast on
 * all of them.
 */
export const CARD_GRADIENTS = {
  green: ['#0A7D48', '#0A4A33'],
  blue: ['#1B5FC9', '#1C2B6E'],
  violet: ['#6B3FD4', '#35207A'],
  amber: ['#A65300', '#5E2A08'],
  teal: ['#00747D', '#0A3F4A'],
  gray: ['#56635C', '#26302A'],
} as const;
export type CardGradientName = keyof typeof CARD_GRADIENTS;

export const ON_CARD_COLOR = '#FFFFFF';
