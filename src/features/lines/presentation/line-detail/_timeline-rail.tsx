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

import { type HopStatus, isInsideCut, type TimelineEntry } from '../../domain/line-timeline';

const RAIL_WIDTH = 28;
const STROKE_WIDTH = 5;
/**
 * The row clips this fixed length. Android does not recompute an SVG's percentages in a recycled
 * row.
 */
const STROKE_LENGTH = 400;
const STROKE_PATTERNS = {
  usual: { y1: 0 },
  detour: { y1: 4, strokeDasharray: '8 5' },
  cut: { y1: 5, strokeDasharray: '0.1 8.5', strokeLinecap: 'round' },
} as const;

interface HalfStrokeProps {
  readonly hop: HopStatus | null;
  readonly colors: Readonly<Record<HopStatus, string>>;
}

function HalfStroke({ hop, colors }: HalfStrokeProps): ReactNode {
  const x = STROKE_WIDTH / 2;
  return (
    <View style={styles.halfStroke}>
      {hop && (
        <Svg width={STROKE_WIDTH} height={STROKE_LENGTH} style={styles.stroke}>
          <SvgLine
            x1={x}
            x2={x}
            y2={STROKE_LENGTH}
            stroke={colors[hop]}
            strokeWidth={STROKE_WIDTH}
            {...STROKE_PATTERNS[hop]}
          />
        </Svg>
      )}
    </View>
  );
}

interface TimelineRailProps {
  readonly line: Line;
  readonly entry: TimelineEntry;
  readonly hasVehicle: boolean;
}

/**
 * Draws the line's stroke through one row in the map's dash patterns, with a stop or vehicle
 * symbol.
 */
export function TimelineRail({ line, entry, hasVehicle }: TimelineRailProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const palette = MAP_PALETTES[colorScheme];
  const { fill, onFill } = getLineColors(line.color, colorScheme);
  const { closure, incomingHop, outgoingHop } = entry;
  const VehicleIcon = VEHICLE_ICONS[line.vehicleType];
  const strokeColors = { usual: fill, detour: palette.detour, cut: palette.cut };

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
      <View style={StyleSheet.absoluteFill}>
        <HalfStroke hop={incomingHop} colors={strokeColors} />
        <HalfStroke hop={outgoingHop} colors={strokeColors} />
      </View>
      {renderNode()}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  halfStroke: { flex: 1, width: STROKE_WIDTH, alignSelf: 'center', overflow: 'hidden' },
  stroke: { position: 'absolute' },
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
