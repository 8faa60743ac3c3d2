import type { ColorScheme } from '../theme/theme';

const LIGHT_PALETTE = {
  land: '#ECEFEA',
  water: '#BBDCEE',
  park: '#D0E7CB',
  wood: '#C6E1C2',
  sport: '#C3DFC0',
  sand: '#F0EBD9',
  civic: '#EDEAE2',
  industrial: '#E6E9E7',
  pavement: '#F7F8F5',
  building: '#E0E4DE',
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  avenueCasing: '#DDE2DB',
  path: '#FAFCF8',
  rail: '#C9D0CA',
  label: '#5A665F',
  placeLabel: '#39443E',
  parkLabel: '#3F6B48',
  waterLabel: '#335E79',
  /** Outlines lines, points and markers. */
  casing: '#FFFFFF',
  detour: '#D96A00',
  cut: '#C2261C',
  /** The colour of a path that is already travelled or is out of service. */
  inactive: '#A7B2AB',
  userLocation: '#0B5FD0',
};

export type MapPalette = Readonly<typeof LIGHT_PALETTE>;

const DARK_PALETTE: MapPalette = {
  land: '#131A16',
  water: '#132F41',
  park: '#17301F',
  wood: '#16351F',
  sport: '#1B3B26',
  sand: '#26281D',
  civic: '#1A1E18',
  industrial: '#171D1B',
  pavement: '#212A24',
  building: '#1C2520',
  street: '#29342D',
  avenue: '#39463E',
  avenueCasing: '#131A16',
  path: '#27352C',
  rail: '#36423B',
  label: '#9AA89F',
  placeLabel: '#C9D3CD',
  parkLabel: '#7FB590',
  waterLabel: '#7AA9C6',
  casing: '#0C110E',
  detour: '#FFA23E',
  cut: '#FF7A70',
  inactive: '#617067',
  userLocation: '#2F80ED',
};

export const MAP_PALETTES: Readonly<Record<ColorScheme, MapPalette>> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

/** The default colour of icons and labels on a saturated fill, and of a marker's ring. */
export const MAP_WHITE = '#FFFFFF';
