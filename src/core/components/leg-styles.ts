import type { Leg } from '@ochava/contract';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';

import type { MapLine } from '../map/map-canvas-props';
import { getLineColors } from '../theme/line-colors';
import { type ColorScheme, THEMES } from '../theme/theme';
import { VEHICLE_ICONS } from './vehicle-icons';

export function getLegIcon({ mode, line }: Leg): LucideIcon {
  if (mode === 'bus') return VEHICLE_ICONS[line.vehicleType];
  return mode === 'bike' ? Bike : Footprints;
}

export function getLegLineStyle(
  { mode, line }: Leg,
  colorScheme: ColorScheme,
): Pick<MapLine, 'color' | 'pattern'> {
  const { colors } = THEMES[colorScheme];
  if (mode === 'bus') return { color: getLineColors(line.color, colorScheme).fill };
  return mode === 'bike' ? { color: colors.bike } : { color: colors.accent, pattern: 'dotted' };
}
