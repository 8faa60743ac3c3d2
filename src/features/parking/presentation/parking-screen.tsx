import {
  type ParkingResponse,
  type ParkingZone,
  type Place,
  type Point,
  toCoordinate,
} from '@ochava/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { type ReactNode, useMemo, useState } from 'react';

import { useCity } from '@/core/api/city-context';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { Button } from '@/core/components/button';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { EmptyState } from '@/core/components/empty-state';
import { LocationNotice } from '@/core/components/location-notice';
import { MapScreen } from '@/core/components/map-screen';
import { useAddressSearch } from '@/core/components/map-screen/address-search';
import { MapLegend } from '@/core/components/map-screen/map-legend';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { QueryContent } from '@/core/components/query-content';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { MapCanvasProps, MapFocus } from '@/core/map/map-canvas-props';

import { getParkingQuery } from '../data/parking-queries';
import { useParkedCar } from '../data/use-parked-car';
import { findZoneAt, isInsideZone, isNearPaidParking } from '../domain/zone-geometry';
import { MeterList } from './_meter-list';
import { ParkedCarView } from './_parked-car';
import { PlanTripButton, ZoneHeader, ZoneHours, ZoneRate } from './_zone-detail';
import { ZoneList } from './_zone-list';
import { useParkingLayers } from './use-parking-layers';
import { useParkingSelection } from './use-parking-selection';

const NO_PARKING: ParkingResponse = { zones: [], meters: [] };
const CLOCK_INTERVAL_MS = 30_000;

function getZonesFocus(
  zones: readonly ParkingZone[],
  place: Place | null,
  center: Point,
): MapFocus {
  const coordinates = [
    ...zones.flatMap(({ polygon }) => polygon),
    ...(place ? [toCoordinate(place)] : []),
  ];
  return {
    key: [place?.id, ...zones.map(({ id }) => id)].join(),
    coordinates: coordinates.length > 0 ? coordinates : [toCoordinate(center)],
  };
}

export function ParkingScreen(): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const { center, timeZone } = useCity();
  const now = useNow(CLOCK_INTERVAL_MS);
  const context = useMemo(() => ({ formatters, timeZone, now }), [formatters, timeZone, now]);
  const { location: riderLocation, preciseLocation } = useCurrentLocation();
  const isLargeText = useIsLargeText();
  const search = useAddressSearch();
  const location = search.place ?? preciseLocation;
  const query = useApiQuery(getParkingQuery);
  const parking = query.data ?? NO_PARKING;
  const { zones, meters } = parking;
  const selection = useParkingSelection(parking, location, search.place?.id);
  const { car, ...carActions } = useParkedCar(zones);
  const [isCarOpen, setIsCarOpen] = useState(!selection.isLinked);
  const shownCar = isCarOpen ? car : null;
  const { currentZone, selectedZone, selectedMeter, clearSelection } = selection;
  const markedPoints = useMemo(
    () => [shownCar, search.place, riderLocation].filter((point) => point !== null),
    [shownCar, search.place, riderLocation],
  );
  const { tiers, polygons, points, rateLegendItems, meterLegendItems } = useParkingLayers(
    parking,
    selectedZone,
    markedPoints,
    context,
  );
  const listedMeters = useMemo(
    () => (selectedZone ? meters.filter((meter) => isInsideZone(meter, selectedZone)) : meters),
    [meters, selectedZone],
  );

  const map: MapCanvasProps = {
    scene: {
      polygons,
      points,
      markers: search.markers,
      selection: selectedMeter
        ? { kind: 'point', id: selectedMeter.id }
        : selectedZone && { kind: 'polygon', id: selectedZone.id },
    },
    focus: getZonesFocus(selectedZone ? [selectedZone] : zones, search.place, center),
    onFeaturePress: selection.selectFeature,
    onMapPress: clearSelection,
  };
  const legendItems = [...rateLegendItems, ...meterLegendItems];
  const meterList = (
    <MeterList meters={listedMeters} selectedMeter={selectedMeter} location={location} />
  );

  function openCar(): void {
    if (!car && location) void carActions.parkCar(location);
    setIsCarOpen(true);
  }
  const carButton = (car ?? location) && (
    <Button
      icon={CarFront}
      title={t(car ? 'parking.car.title' : 'parking.car.park')}
      onPress={openCar}
    />
  );

  if (search.picker) return search.picker;
  if (shownCar) {
    return (
      <ParkedCarView
        car={shownCar}
        zone={findZoneAt(zones, shownCar)}
        isNearPaidParking={isNearPaidParking(parking, shownCar)}
        scene={{ polygons, points }}
        context={context}
        actions={carActions}
        onClose={() => {
          setIsCarOpen(false);
          clearSelection();
        }}
      />
    );
  }

  if (selectedZone) {
    const isCurrentZone = selectedZone === currentZone;
    return (
      <MapScreen
        map={map}
        // The sheet states the zone's rate, and the whole legend would cover the zone on a small phone.
        legend={meterLegendItems.length > 0 && <MapLegend items={meterLegendItems} />}
        sheetRatio={0.58}
        onBack={selection.isPreselected ? undefined : clearSelection}
        header={
          <ZoneHeader
            zone={selectedZone}
            presenceText={
              isCurrentZone && t(search.place ? 'parking.addressInsideZone' : 'parking.insideZone')
            }
            meterCount={listedMeters.length}
            onClose={clearSelection}
          >
            {!isLargeText && search.chip}
          </ZoneHeader>
        }
        footer={isCurrentZone ? carButton : <PlanTripButton zone={selectedZone} zones={zones} />}
      >
        <ZoneRate zone={selectedZone} context={context} />
        <ConnectionBanner query={query} />
        {/* Above the rate, a large chip would push it out of the sheet. */}
        {isLargeText && search.chip}
        <ZoneHours zone={selectedZone} context={context} />
        {meterList}
      </MapScreen>
    );
  }

  function getSummary(): string | undefined {
    if (zones.length === 0) return undefined;
    if (!location || currentZone) return t('parking.zoneCount', { count: zones.length });
    if (isNearPaidParking(parking, location)) return t('parking.nearPaidParking');
    return t(search.place ? 'parking.addressOutsideZones' : 'parking.outsideZones');
  }

  return (
    <MapScreen
      map={map}
      legend={legendItems.length > 0 && <MapLegend items={legendItems} />}
      sheetRatio={0.5}
      isScrollable={false}
      header={
        <SheetHeader title={t('parking.title')} subtitle={getSummary()}>
          {zones.length > 0 && search.chip}
        </SheetHeader>
      }
      footer={carButton}
    >
      <ZoneList
        zones={zones}
        origin={location ?? riderLocation ?? center}
        tiers={tiers}
        context={context}
        onSelect={selection.selectZone}
        footer={selectedMeter ? undefined : meterList}
      >
        <QueryContent query={query} isCompact>
          {() =>
            zones.length + meters.length > 0 ? (
              !search.place && (
                <LocationNotice
                  deniedMessage={t('parking.locationDenied')}
                  approximateMessage={t('parking.locationApproximate')}
                />
              )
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
