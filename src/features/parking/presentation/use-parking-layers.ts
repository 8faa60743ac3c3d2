import { type ParkingResponse, type ParkingZone, type Point, toCoordinate } from '@ochava/contract';
import { useMemo } from 'react';

import type { MapLegendItem } from '@/core/components/map-screen/map-legend';
import type { MapPoint, MapPolygon } from '@/core/map/map-canvas-props';
import { getZoomForScale } from '@/core/map/map-scale';
import { useTheme } from '@/core/theme/theme';

import { formatCurrentRate, type ParkingContext } from '../data/parking-messages';
import { buildRateTiers, type RateTier } from '../domain/rate-tiers';
import { isInsideZone } from '../domain/zone-geometry';
import { listLabelCandidates, selectLabelPosition } from '../domain/zone-label';
import { getRateStyle, RATE_STYLES } from './rate-styles';

const METER_RADIUS = 4;
const METER_MIN_ZOOM = 13;
/** On a small screen, the zoom that fits the selected zone can be below `METER_MIN_ZOOM`. */
const SELECTED_ZONE_METER_MIN_ZOOM = 12;

interface ParkingLayers {
  readonly tiers: readonly RateTier[];
  readonly polygons: readonly MapPolygon[];
  readonly points: readonly MapPoint[];
  readonly rateLegendItems: readonly MapLegendItem[];
  readonly meterLegendItems: readonly MapLegendItem[];
}

/** @param markedPoints - The location dot and the markers, which no label may lie under. */
export function useParkingLayers(
  { zones, meters }: ParkingResponse,
  selectedZone: ParkingZone | undefined,
  markedPoints: readonly Point[],
  context: ParkingContext,
): ParkingLayers {
  const { t, formatMoney } = context.formatters;
  const { colors } = useTheme();
  const locatedZones = useMemo(
    () => zones.map((zone) => ({ zone, labelCandidates: listLabelCandidates(zones, zone) })),
    [zones],
  );

  return useMemo(() => {
    const tiers = buildRateTiers(zones, RATE_STYLES.length);
    const getColor = (rate: number): string => colors[getRateStyle(tiers, rate).mapColor];
    const formatRates = (rates: readonly number[]): string =>
      t('parking.hourlyRate', { rate: [...new Set(rates)].map(formatMoney).join('–') });

    const rateLegendItems = tiers.map(({ minRate, maxRate }): MapLegendItem => ({
      title: formatRates([minRate, maxRate]),
      color: getColor(minRate),
      swatch: 'area',
    }));
    const meterLegendItems: MapLegendItem[] =
      meters.length > 0
        ? [{ title: t('parking.meterLegend'), color: colors.neutral, swatch: 'dot' }]
        : [];

    const polygons = locatedZones.map(({ zone, labelCandidates }): MapPolygon => {
      const position = selectLabelPosition(labelCandidates, markedPoints);
      return {
        id: zone.id,
        coordinates: zone.polygon,
        color: getColor(zone.ratePerHour),
        label: position && {
          text: formatCurrentRate(zone, context),
          coordinate: toCoordinate(position),
          minZoom: Math.ceil(getZoomForScale(position.maxMetersPerPoint, position.lat)),
        },
      };
    });
    const points = meters.map((meter) => ({
      id: meter.id,
      coordinate: toCoordinate(meter),
      color: colors.neutral,
      radius: METER_RADIUS,
      minZoom:
        selectedZone && isInsideZone(meter, selectedZone)
          ? SELECTED_ZONE_METER_MIN_ZOOM
          : METER_MIN_ZOOM,
    }));
    return { tiers, polygons, points, rateLegendItems, meterLegendItems };
  }, [zones, locatedZones, meters, selectedZone, markedPoints, context, colors, t, formatMoney]);
}
