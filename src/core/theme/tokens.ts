export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { badge: 8, banner: 14, card: 20, sheet: 30, round: 999 } as const;

export const ICON_SIZES = { inline: 15, small: 18, medium: 22, large: 28 } as const;

export const SHADOWS = {
  card: '0px 1px 2px rgba(16, 24, 20, 0.05)',
  floating: '0px 1px 2px rgba(16, 24, 20, 0.08), 0px 4px 14px rgba(16, 24, 20, 0.10)',
  sheet: '0px -4px 24px rgba(16, 24, 20, 0.12)',
} as const;

export const MIN_TOUCH_TARGET = 48;

export const TRANSITION_DURATION_MS = 200;
