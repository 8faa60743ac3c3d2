import type { Line } from '@ochava/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line as SvgLine } from 'react-native-svg';

import { VEHICLE_ICONS } from '@/core/components/vehicle-icons';
import { MAP_PALETTES } from '@/core/map/map-palette';
import { getLineColors } from '@/core/theme/line-colors';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, RADII } from '@/core/theme/tokens';

import { isInsideCut, type TimelineEntry } from '../../domain/line-timeline';

const RAIL_WIDTH = 28;
const CENTER = { x1: '50%', x2: '50%', y1: '50%', strokeWidth: 5 };

interface TimelineRailProps {
  readonly line: Line;
  readonly entry: TimelineEntry;
  readonly hasVehicle: boolean;
}

/** The line's stroke through one row, in the patterns of the map, with the stop or a vehicle on it. */
export function TimelineRail({ line, entry, hasVehicle }: TimelineRailProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const palette = MAP_PALETTES[colorScheme];
  const { fill, onFill } = getLineColors(line.color, colorScheme);
  const { closure, incomingHop, outgoingHop } = entry;
  const VehicleIcon = VEHICLE_ICONS[line.vehicleType];
  const strokes = {
    usual: { stroke: fill },
    detour: { stroke: palette.detour, strokeDasharray: '8 5' },
    cut: { stroke: palette.cut, strokeDasharray: '0.1 8.5', strokeLinecap: 'round' },
  } as const;

  function renderNode(): ReactNode {
    if (closure) {
      return (
        <View style={[styles.symbol, styles.closedSymbol, { backgroundColor: palette.cut }]}>
          <X size={ICON_SIZES.inline} strokeWidth={2.6} color={palette.casing} />
        </View>
      );
    }
    if (hasVehicle) {
      return (
        <View style={[styles.symbol, { backgroundColor: fill }]}>
          <VehicleIcon size={ICON_SIZES.inline} color={onFill} />
        </View>
      );
    }
    const borderColor = isInsideCut(entry) ? palette.cut : fill;
    const isTerminus = !incomingHop || !outgoingHop;
    return (
      <View
        style={[
          styles.dot,
          isTerminus && styles.terminusDot,
          { borderColor, backgroundColor: colors.surface },
        ]}
      />
    );
  }

  return (
    <View style={styles.rail}>
      <Svg width={RAIL_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
        {incomingHop && <SvgLine {...CENTER} y2="0%" {...strokes[incomingHop]} />}
        {outgoingHop && <SvgLine {...CENTER} y2="100%" {...strokes[outgoingHop]} />}
      </Svg>
      {renderNode()}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  dot: { width: 14, height: 14, borderWidth: 3, borderRadius: RADII.round },
  terminusDot: { width: 20, height: 20, borderWidth: 5 },
  symbol: {
    width: RAIL_WIDTH,
    height: RAIL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  closedSymbol: { width: 22, height: 22 },
});
