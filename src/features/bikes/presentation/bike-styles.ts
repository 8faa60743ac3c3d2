import type { BikePathKind } from '@ochava/contract';
import type { LucideIcon } from 'lucide-react-native';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';

import type { MapLine } from '@/core/map/map-canvas-props';
import { LIGHT_COLORS, type ThemeColors } from '@/core/theme/colors';

import type { StationAvailability } from '../domain/station-availability';

/**
 * Colour of an unprotected path. It is lighter than `colors.bike` in the light theme and darker in
 * the dark theme.
 */
const UNPROTECTED_PATH_COLOR = '#9676E6';

export const PATH_KIND_ICONS: Readonly<Record<BikePathKind, LucideIcon>> = {
  protected: ShieldCheck,
  lane: PaintRoller,
  shared: Users,
};

interface StationMarkerStyle {
  readonly label: string;
  readonly labelColor: string;
  readonly color: string;
  readonly strokeColor?: string;
}

/**
 * Returns a station's style for both the map and the list. Each state has a distinct label, so none
 * depends on colour alone.
 */
export function getStationMarkerStyle(
  { level, count, isStale }: StationAvailability,
  colors: ThemeColors,
): StationMarkerStyle {
  const label = String(count);
  if (level === 'closed') return { label: '×', labelColor: colors.surface, color: colors.neutral };
  if (isStale) {
    const { neutral, neutralTint } = colors;
    return { label: `${label}?`, labelColor: neutral, color: neutralTint, strokeColor: neutral };
  }
  if (level === 'none') {
    return { label, labelColor: colors.danger, color: colors.surface, strokeColor: colors.danger };
  }
  return level === 'low'
    ? { label, labelColor: LIGHT_COLORS.text, color: colors.favorite }
    : { label, labelColor: colors.onPrimary, color: colors.primary };
}

export function getPathLineStyle(
  kind: BikePathKind,
  colors: ThemeColors,
): Pick<MapLine, 'color' | 'width' | 'pattern'> {
  if (kind === 'protected') return { color: colors.bike, width: 4 };
  if (kind === 'lane') return { color: UNPROTECTED_PATH_COLOR, width: 2.5 };
  return { color: UNPROTECTED_PATH_COLOR, width: 3.5, pattern: 'dotted' };
}
