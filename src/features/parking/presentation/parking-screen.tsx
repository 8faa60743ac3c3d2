import { type ParkingResponse, type ParkingZone, type Point, toCoordinate } from '@ochava/contract';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { type ReactNode, useMemo } from 'react';

import { useCity } from '@/core/api/city-context';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { EmptyState } from '@/core/components/empty-state';
import { LocationNotice } from '@/core/components/location-notice';
import { MapScreen } from '@/core/components/map-screen';
import { MapLegend } from '@/core/components/map-screen/map-legend';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { QueryContent } from '@/core/components/query-content';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { MapCanvasProps, MapFocus } from '@/core/map/map-canvas-props';

import { getParkingQuery } from '../data/parking-queries';
import { isInsideZone } from '../domain/zone-geometry';
import { MeterList } from './_meter-list';
import { PlanTripButton, ZoneDetail, ZoneHeader } from './_zone-detail';
import { ZoneList } from './_zone-list';
import { useParkingLayers } from './use-parking-layers';
import { useParkingSelection } from './use-parking-selection';

const NO_PARKING: ParkingResponse = { zones: [], meters: [] };
const CLOCK_INTERVAL_MS = 30_000;

function getZonesFocus(zones: readonly ParkingZone[], fallbackPoint: Point): MapFocus {
  if (zones.length === 0) return { key: 'empty', coordinates: [toCoordinate(fallbackPoint)] };
  return {
    key: zones.map(({ id }) => id).join(),
    coordinates: zones.flatMap(({ polygon }) => polygon),
  };
}

export function ParkingScreen(): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const { center, timeZone } = useCity();
  const context = { formatters, timeZone, now: useNow(CLOCK_INTERVAL_MS) };
  const { location } = useCurrentLocation();
  const query = useApiQuery(getParkingQuery);
  const parking = query.data ?? NO_PARKING;
  const { zones, meters } = parking;
  const selection = useParkingSelection(parking);
  const { currentZone, selectedZone, selectedMeter, clearSelection } = selection;
  const { tiers, polygons, points, legendItems } = useParkingLayers(parking, selectedZone);
  const listedMeters = useMemo(
    () => (selectedZone ? meters.filter((meter) => isInsideZone(meter, selectedZone)) : meters),
    [meters, selectedZone],
  );

  const map: MapCanvasProps = {
    scene: {
      polygons,
      points,
      selection: selectedMeter
        ? { kind: 'point', id: selectedMeter.id }
        : selectedZone && { kind: 'polygon', id: selectedZone.id },
    },
    focus: getZonesFocus(selectedZone ? [selectedZone] : zones, center),
    onFeaturePress: selection.selectFeature,
    onMapPress: clearSelection,
  };
  const legend = legendItems.length > 0 && <MapLegend items={legendItems} />;
  const meterList = <MeterList meters={listedMeters} selectedMeter={selectedMeter} />;

  if (selectedZone) {
    const isCurrentZone = selectedZone === currentZone;
    return (
      <MapScreen
        map={map}
        legend={legend}
        sheetRatio={0.58}
        onBack={selection.isPreselected ? undefined : clearSelection}
        header={
          <ZoneHeader
            zone={selectedZone}
            isCurrentZone={isCurrentZone}
            meterCount={listedMeters.length}
            onClose={clearSelection}
          />
        }
        footer={!isCurrentZone && <PlanTripButton zone={selectedZone} />}
      >
        <ConnectionBanner query={query} />
        <ZoneDetail zone={selectedZone} context={context} />
        {meterList}
      </MapScreen>
    );
  }

  const summary =
    location && !currentZone
      ? t('parking.outsideZones')
      : t('parking.zoneCount', { count: zones.length });
  return (
    <MapScreen
      map={map}
      legend={legend}
      sheetRatio={0.5}
      isScrollable={false}
      header={
        <SheetHeader title={t('parking.title')} subtitle={zones.length > 0 ? summary : undefined} />
      }
    >
      <ZoneList
        zones={zones}
        tiers={tiers}
        context={context}
        onSelect={selection.selectZone}
        footer={selectedMeter ? null : meterList}
      >
        <QueryContent query={query} isCompact>
          {() =>
            zones.length + meters.length > 0 ? (
              <LocationNotice deniedMessage={t('parking.locationDenied')} />
            ) : (
              <EmptyState
                isCompact
                icon={SquareParking}
                tone="accent"
                title={t('parking.empty.title')}
                message={t('parking.empty.message')}
                action={{ title: t('common.refresh'), onPress: () => void query.refetch() }}
              />
            )
          }
        </QueryContent>
        {selectedMeter && meterList}
      </ZoneList>
    </MapScreen>
  );
}
