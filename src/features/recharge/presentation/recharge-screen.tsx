import { findNearest, getLocalMinute, type RechargePoint, toPoint } from '@ochava/contract';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useRef, useState } from 'react';

import { useCity } from '@/core/api/city-context';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { LocationNotice } from '@/core/components/location-notice';
import { MapScreen } from '@/core/components/map-screen';
import { useAddressSearch } from '@/core/components/map-screen/address-search';
import { SheetList } from '@/core/components/map-screen/sheet-list';
import { QueryContent } from '@/core/components/query-content';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { MapCanvasProps } from '@/core/map/map-canvas-props';

import { getRechargePointsQuery } from '../data/recharge-queries';
import { isPointOpen } from '../domain/nearby-points';
import { EmptyList } from './_empty-list';
import { ListHeader } from './_list-header';
import { DirectionsButton, NoWalkBanner, PointHeader, PointHours } from './_point-detail';
import { PointRow } from './_point-row';
import { RechargeLegend } from './_recharge-legend';
import { getRechargeFocus, useRechargeScene } from './recharge-map';

const NO_POINTS: readonly RechargePoint[] = [];
const CLOCK_INTERVAL_MS = 30_000;

export function RechargeScreen(): ReactNode {
  const { t } = useFormatters();
  const isLargeText = useIsLargeText();
  const city = useCity();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { location } = useCurrentLocation();
  const query = useApiQuery(getRechargePointsQuery);
  const linkedId = useLocalSearchParams<{ id?: string }>().id;
  const [selectedId, setSelectedId] = useState(linkedId);
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  const [mapCenter, setMapCenter] = useState(city.center);
  const listOffsetRef = useRef(0);
  const search = useAddressSearch(() => (listOffsetRef.current = 0));
  const knownOrigin = search.place ?? location;

  const allPoints = query.data ?? NO_POINTS;
  const localMinute = getLocalMinute(now, city.timeZone);
  const openPoints = useMemo(
    () => allPoints.filter((point) => isPointOpen(point, localMinute)),
    [allPoints, localMinute],
  );
  const points = isOpenOnly ? openPoints : allPoints;
  const origin = knownOrigin ?? mapCenter;
  const listedPoints = useMemo(() => findNearest(points, origin), [points, origin]);
  const selectedPoint = allPoints.find((point) => point.id === selectedId);
  const clearSelection = (): void => setSelectedId(undefined);

  const scene = useRechargeScene({ points, selectedPoint, localMinute });
  const map: MapCanvasProps = {
    scene: { ...scene, markers: [...search.markers, ...(scene.markers ?? [])] },
    focus: getRechargeFocus({
      listedPoints,
      selectedPoint,
      origin,
      originKey: search.place?.id ?? String(location !== null),
    }),
    onFeaturePress: (feature) => setSelectedId(feature.id),
    onMapPress: clearSelection,
    onCameraIdle: (center) => setMapCenter(toPoint(center)),
  };

  if (search.picker) return search.picker;
  if (selectedPoint) {
    return (
      <MapScreen
        map={map}
        header={
          <PointHeader
            point={selectedPoint}
            hasAddress={search.place !== null}
            onClose={clearSelection}
          />
        }
        onBack={selectedId === linkedId ? undefined : clearSelection}
        footer={<DirectionsButton point={selectedPoint} />}
      >
        <NoWalkBanner point={selectedPoint} />
        <PointHours point={selectedPoint} now={now} />
      </MapScreen>
    );
  }

  // At large text the header scrolls with the rows, because it would fill half of the sheet.
  const listHeader = (
    <ListHeader
      pointCount={allPoints.length}
      openCount={openPoints.length}
      isOpenOnly={isOpenOnly}
      onOpenOnlyChange={setIsOpenOnly}
      searchChip={search.chip}
    />
  );
  return (
    <MapScreen
      map={map}
      legend={points.length > openPoints.length && <RechargeLegend />}
      isScrollable={false}
      header={!isLargeText && listHeader}
    >
      <SheetList
        resetKey={`${isOpenOnly} ${search.place?.id}`}
        offsetRef={listOffsetRef}
        data={listedPoints}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PointRow
            point={item}
            now={now}
            hasDistance={knownOrigin !== null}
            onSelect={setSelectedId}
          />
        )}
      >
        {isLargeText && listHeader}
        <QueryContent query={query} isCompact>
          {() =>
            points.length > 0 ? (
              !search.place && <LocationNotice deniedMessage={t('recharge.locationDenied')} />
            ) : (
              <EmptyList
                isFiltered={allPoints.length > 0}
                onShowAll={() => setIsOpenOnly(false)}
                onRefresh={() => void query.refetch()}
              />
            )
          }
        </QueryContent>
      </SheetList>
    </MapScreen>
  );
}
