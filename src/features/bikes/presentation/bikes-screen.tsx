import { isInsideBounds, toPoint } from '@ochava/contract';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useCity } from '@/core/api/city-context';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { MapScreen } from '@/core/components/map-screen';
import { QueryContent } from '@/core/components/query-content';
import { useDisplayMetrics, useIsLargeText } from '@/core/device/display-metrics';
import { useCurrentLocation } from '@/core/device/use-current-location';
import type { MapCanvasProps } from '@/core/map/map-canvas-props';

import { useBikeStore } from '../data/bike-store';
import type { StationResource } from '../domain/station-availability';
import { BikeList } from './_bike-list';
import { ListHeader } from './_list-header';
import { ListStatus } from './_list-status';
import { PathAction, PathDetail, PathHeader } from './_path-detail';
import { PathLegend } from './_path-legend';
import { StationActions, StationDetail, StationHeader } from './_station-detail';
import { PathLayerSwitch, ResourceSwitch, ScrollableListSwitch } from './_switches';
import { findFeature, getBikeFocus, useBikeScene } from './bike-map';
import { useBikeList } from './use-bike-list';
import { useBikeNetwork } from './use-bike-network';
import { useBikeSelection } from './use-bike-selection';

const LIST_SHEET_RATIO = 0.45;
const DETAIL_SHEET_RATIO = 0.68;
/** Minimum window height at which the legend does not cover the selected station. */
const MIN_WINDOW_HEIGHT_FOR_LEGEND = 750;

export function BikesScreen(): ReactNode {
  const params = useLocalSearchParams<{ stationId?: string; resource?: string }>();
  const city = useCity();
  const { location } = useCurrentLocation();
  const windowHeight = useDisplayMetrics().height;
  const isLargeText = useIsLargeText();
  const isPathLayerVisible = useStore(useBikeStore(), (state) => state.isPathLayerVisible);
  const [resource, setResource] = useState<StationResource>(
    params.resource === 'docks' ? 'docks' : 'bikes',
  );
  const [mapCenter, setMapCenter] = useState(city.center);
  const { selection, selectFeature, closeSelection } = useBikeSelection(params.stationId);
  const network = useBikeNetwork();

  const riderLocation = location && isInsideBounds(location, city.bounds) ? location : null;
  const list = useBikeList(network, riderLocation ?? mapCenter);
  const selectedFeature = selection.isOpen ? selection.feature : null;
  const { station, path } = findFeature(network, selectedFeature);
  const onBack = station || path ? closeSelection : undefined;

  const map: MapCanvasProps = {
    scene: useBikeScene(network, { resource, isPathLayerVisible, selectedFeature }),
    focus: getBikeFocus(network, { selection, riderLocation, cityCenter: city.center }),
    onFeaturePress: (feature) => {
      if (feature.kind !== 'marker') selectFeature(feature);
    },
    onMapPress: closeSelection,
    onCameraIdle: (center) => setMapCenter(toPoint(center)),
  };
  const hasRoomForLegend =
    !isLargeText && (!station || windowHeight >= MIN_WINDOW_HEIGHT_FOR_LEGEND);
  const mapScreenProps = {
    map,
    onBack,
    sheetRatio: onBack ? DETAIL_SHEET_RATIO : LIST_SHEET_RATIO,
    topControl: network.stations.length > 0 && (
      <ResourceSwitch value={resource} onChange={setResource} />
    ),
    actions: network.paths.length > 0 && <PathLayerSwitch />,
    legend: isPathLayerVisible && hasRoomForLegend && <PathLegend paths={network.paths} />,
  };

  if (station) {
    return (
      <MapScreen
        {...mapScreenProps}
        header={<StationHeader station={station} now={network.now} onClose={closeSelection} />}
        footer={<StationActions station={station} resource={resource} />}
      >
        <ConnectionBanner query={network.stationsQuery} />
        <StationDetail
          station={station}
          stations={network.stations}
          resource={resource}
          now={network.now}
          onSelectStation={(id) => selectFeature({ kind: 'point', id })}
        />
      </MapScreen>
    );
  }

  if (path) {
    return (
      <MapScreen
        {...mapScreenProps}
        header={<PathHeader path={path} onClose={closeSelection} />}
        footer={<PathAction path={path} />}
      >
        <PathDetail path={path} />
      </MapScreen>
    );
  }

  return (
    <MapScreen
      {...mapScreenProps}
      isScrollable={false}
      // With large text, the header and the list switch fill a resting sheet, so they scroll with the rows.
      isExpanded={list.isSearching || isLargeText}
      header={!isLargeText && <ListHeader list={list} />}
    >
      <BikeList
        contentKey={`${list.listName} ${list.searchText}`}
        items={list.items}
        resource={resource}
        now={network.now}
        hasDistance={riderLocation !== null}
        onSelect={selectFeature}
      >
        {isLargeText && <ListHeader list={list} />}
        {isLargeText && !list.isSearching && (
          <>
            <ScrollableListSwitch list={list} />
            {list.listName === 'paths' && <PathLegend paths={network.paths} />}
          </>
        )}
        <QueryContent<unknown>
          query={list.listName === 'stations' ? network.stationsQuery : network.pathsQuery}
          isCompact
        >
          {() => <ListStatus list={list} />}
        </QueryContent>
      </BikeList>
    </MapScreen>
  );
}
