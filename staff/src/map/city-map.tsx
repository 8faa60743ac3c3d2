import {
  BASEMAP_GLYPHS_DIRECTORY_NAME,
  BASEMAP_MIN_ZOOM,
  BASEMAP_TILES_FILE_NAME,
  calculateBounds,
  type Coordinate,
  toPoint,
} from '@ochava/contract';
import { Map as MapView, NavigationControl, useMap } from '@vis.gl/react-maplibre';
import { Crosshair, Pointer } from 'lucide-react';
import { addProtocol, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { createBasemapStyle } from '@/core/map/basemap-style';
import { fromLngLat } from '@/core/map/lng-lat';
import { MAP_PALETTES } from '@/core/map/map-palette';
import { useTheme } from '@/core/theme/theme';

import { useCity } from '../core/queries.ts';

const INITIAL_ZOOM = 15;
const MAX_FOCUS_ZOOM = 16.5;
/** The camera stays still if its zoom is this close to the best one and the focus is in view. */
const ZOOM_TOLERANCE = 1;
const FOCUS_PADDING_RATIO = 0.2;
/** The alert editor's preview card covers the bottom of the map. */
const FOCUS_BOTTOM_PADDING_RATIO = 0.32;

const resolveUrl = (path: string): string => new URL(path, location.href).href;
const BASEMAP_LOCATION = {
  tilesUri: resolveUrl(`basemap/${BASEMAP_TILES_FILE_NAME}`),
  glyphsDirectoryUri: resolveUrl(`basemap/${BASEMAP_GLYPHS_DIRECTORY_NAME}/`),
};

setWorkerUrl(resolveUrl('map-worker.js'));
addProtocol('pmtiles', new Protocol().tile);

/** Brings `coordinates` into view whenever their bounds change. */
export function MapFocus({ coordinates }: { readonly coordinates: readonly Coordinate[] }): null {
  const { current: map } = useMap();
  const { west, south, east, north } = calculateBounds(coordinates.map(toPoint));
  const isEmpty = coordinates.length === 0;
  useEffect(() => {
    if (!map || isEmpty) return;
    const { clientWidth, clientHeight } = map.getContainer();
    const side = Math.min(clientWidth, clientHeight) * FOCUS_PADDING_RATIO;
    const bottom = clientHeight * FOCUS_BOTTOM_PADDING_RATIO;
    const padding = { top: side, left: side, right: side, bottom };
    const options = { padding, maxZoom: MAX_FOCUS_ZOOM };
    const camera = map.cameraForBounds([west, south, east, north], options);
    const view = map.getBounds();
    const isInView = view.contains([west, south]) && view.contains([east, north]);
    if (!camera?.zoom || (isInView && camera.zoom - map.getZoom() < ZOOM_TOLERANCE)) return;
    map.easeTo(camera);
  }, [map, isEmpty, west, south, east, north]);
  return null;
}

interface CityMapProps {
  /** Says what a press does. */
  readonly hint?: string;
  /** Receives a pressed position, or the map's centre when Enter is pressed on the map. */
  readonly onPress?: (coordinate: Coordinate) => void;
}

/** The city's basemap. Browser tests wait until `data-map-state` is `idle`. */
export function CityMap({
  hint,
  onPress,
  children,
}: PropsWithChildren<CityMapProps>): ReactElement {
  const { t } = useTranslation();
  const { center } = useCity();
  const { colorScheme } = useTheme();
  const mapRef = useRef<ComponentRef<typeof MapView>>(null);
  const [mapState, setMapState] = useState<'loading' | 'idle'>('loading');
  const mapStyle = useMemo(
    () => createBasemapStyle(BASEMAP_LOCATION, MAP_PALETTES[colorScheme]) as StyleSpecification,
    [colorScheme],
  );
  return (
    <div
      className="map"
      data-map-state={mapState}
      onKeyDown={({ key, target }) => {
        const map = mapRef.current;
        if (key === 'Enter' && target === map?.getCanvas()) {
          onPress?.(fromLngLat(map.getCenter().toArray()));
        }
      }}
    >
      <MapView
        ref={mapRef}
        mapStyle={mapStyle}
        initialViewState={{ latitude: center.lat, longitude: center.lon, zoom: INITIAL_ZOOM }}
        minZoom={BASEMAP_MIN_ZOOM}
        maxZoom={19}
        maxPitch={0}
        dragRotate={false}
        doubleClickZoom={!onPress}
        cursor={onPress && 'crosshair'}
        attributionControl={false}
        locale={{
          'Map.Title': t('map.title'),
          'NavigationControl.ZoomIn': t('map.zoomIn'),
          'NavigationControl.ZoomOut': t('map.zoomOut'),
        }}
        onMoveStart={() => setMapState('loading')}
        onIdle={() => setMapState('idle')}
        onClick={({ lngLat, originalEvent }) => {
          if (originalEvent.target instanceof HTMLCanvasElement) {
            onPress?.(fromLngLat(lngLat.toArray()));
          }
        }}
      >
        <NavigationControl position="bottom-right" showCompass={false} />
        {children}
      </MapView>
      {onPress && <Crosshair className="map-crosshair" />}
      {hint && (
        <p className="map-hint" role="status">
          <Pointer /> {hint}
        </p>
      )}
      <small className="map-attribution">© OpenStreetMap</small>
    </div>
  );
}
