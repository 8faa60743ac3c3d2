import type { Coordinate } from '@ochava/contract';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Bus from 'lucide-react-native/icons/bus';
import { Platform } from 'react-native';

import type { MapCanvasProps } from './map-canvas-props';
import { NativeMapCanvas } from './native-map-canvas';

const mockSetCameraStop = jest.fn();
const mockCopyFile = jest.fn();

// The library's own components run; only its native modules are replaced.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapModule = {
    setStop: (_handle: number, stop: object) => mockSetCameraStop(stop),
    onLog: () => ({ remove() {} }),
  };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name.startsWith('MLRN') ? mapModule : registry.getEnforcing(name),
  };
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));
jest.mock('./basemap-asset-modules', () => ({
  listBasemapAssetModules: () =>
    new Map([
      ['basemap.pmtiles', 1],
      ['glyphs/Inter-Bold/0-255.pbf', 2],
    ]),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (id: number) => ({
      downloadAsync: async () => ({ localUri: `file:///asset-${id}` }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...parts: string[]) => ({ uri: `${parts.join('/')}/` })),
  File: jest.fn((...parts: string[]) => ({
    uri: parts.join('/'),
    parentDirectory: { create() {} },
    copy: async ({ uri }: { uri: string }) => mockCopyFile(parts.join('/'), uri),
  })),
}));

const CENTER: Coordinate = [41.5, -90.5];
const HIDDEN = { includeHiddenElements: true };
const GESTURE = { center: [-90.51, 41.51], zoom: 14, userInteraction: true, animated: false };

function getNativeView(propName: string, value?: string) {
  const [view] = screen.container.queryAll(
    ({ props }) => propName in props && (!value || props[propName] === value),
  );
  if (!view) throw new Error(`No native view has the prop ${propName}`);
  return view;
}

function emitMapEvent(name: string, nativeEvent: object = {}) {
  return fireEvent(getNativeView('mapStyle'), name, { nativeEvent });
}

async function emitMove(viewState: object) {
  await emitMapEvent('regionWillChange', viewState);
  await emitMapEvent('regionDidChange', viewState);
}

function createPointFeature(lon: number, properties: object) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, 41.5] }, properties };
}

/** Renders a loaded map and returns a function that changes its props. */
async function renderMap(props: Partial<MapCanvasProps> = {}) {
  const queryClient = new QueryClient();
  const createElement = (changes = {}) => (
    <QueryClientProvider client={queryClient}>
      <NativeMapCanvas
        scene={{}}
        focus={{ key: 'a', coordinates: [CENTER] }}
        {...props}
        {...changes}
      />
    </QueryClientProvider>
  );
  const layoutEvent = { nativeEvent: { layout: { width: 390, height: 844 } } };
  await render(createElement());
  await fireEvent(screen.getByTestId('map-canvas', HIDDEN), 'layout', layoutEvent);
  await fireEvent(await screen.findByTestId('native-map-view', HIDDEN), 'layout', layoutEvent);
  await emitMapEvent('didFinishLoadingStyle');
  mockSetCameraStop.mockClear();
  return (changes: Partial<MapCanvasProps>) => screen.rerender(createElement(changes));
}

describe('the basemap', () => {
  test('is read from files', async () => {
    await renderMap();

    expect(JSON.parse(getNativeView('mapStyle').props.mapStyle)).toMatchObject({
      glyphs: 'file:///cache/glyphs/{fontstack}/{range}.pbf',
      sources: { basemap: { url: 'pmtiles://file:///asset-1' } },
    });
  });

  test('has its glyphs copied under their original names', async () => {
    await renderMap();

    expect(mockCopyFile).toHaveBeenCalledWith(
      'file:///asset-2',
      'file:///cache/glyphs/Inter-Bold/0-255.pbf',
    );
  });
});

describe('the scene', () => {
  test('sends a line in [lon, lat] order', async () => {
    await renderMap({
      scene: { lines: [{ id: 'l', color: '#000000', coordinates: [CENTER, [42, -91]] }] },
    });

    const [{ geometry }] = JSON.parse(getNativeView('id', 'lines').props.data).features;
    expect(geometry.coordinates.flat()).toEqual([-90.5, 41.5, -91, 42]);
  });

  test('omits a line of one coordinate', async () => {
    await renderMap({ scene: { lines: [{ id: 'l', color: '#000000', coordinates: [CENTER] }] } });

    expect(JSON.parse(getNativeView('id', 'lines').props.data).features).toEqual([]);
  });
});

describe('the camera', () => {
  test('moves when the focus key changes', async () => {
    const changeProps = await renderMap();

    await changeProps({ focus: { key: 'b', coordinates: [[42, -91]], zoom: 13 } });

    expect(mockSetCameraStop.mock.lastCall).toMatchObject([
      { center: [expect.closeTo(-91), expect.closeTo(42)], zoom: 13 },
    ]);
  });

  test('does not move when only the coordinates change', async () => {
    const changeProps = await renderMap();

    await changeProps({ focus: { key: 'a', coordinates: [[42, -91]] } });

    expect(mockSetCameraStop).not.toHaveBeenCalled();
  });

  test('follows a change of padding', async () => {
    const changeProps = await renderMap();

    await changeProps({ padding: { top: 0, bottom: 400 } });

    expect(mockSetCameraStop).toHaveBeenCalledTimes(1);
  });

  test('ignores a change of padding after a gesture', async () => {
    const changeProps = await renderMap();
    await emitMove(GESTURE);

    await changeProps({ padding: { top: 0, bottom: 400 } });

    expect(mockSetCameraStop).not.toHaveBeenCalled();
  });

  test('reports its centre after a gesture', async () => {
    const onCameraIdle = jest.fn();
    await renderMap({ onCameraIdle });

    await emitMove(GESTURE);

    expect(onCameraIdle).toHaveBeenCalledWith([
      expect.closeTo(41.51, 6),
      expect.closeTo(-90.51, 6),
    ]);
  });

  test("does not report the app's own animation", async () => {
    const onCameraIdle = jest.fn();
    await renderMap({ onCameraIdle });

    await emitMove({ ...GESTURE, animated: true, userInteraction: Platform.OS === 'android' });

    expect(onCameraIdle).not.toHaveBeenCalled();
  });
});

describe('a press', () => {
  const lngLat = [-90.5, 41.5];

  test('on no feature reports [lat, lon]', async () => {
    const onMapPress = jest.fn();
    await renderMap({ onMapPress });

    await emitMapEvent('press', { lngLat });

    expect(onMapPress).toHaveBeenCalledWith(CENTER);
  });

  test('near several points selects the nearest', async () => {
    const onFeaturePress = jest.fn();
    await renderMap({ onFeaturePress });
    const features = [
      createPointFeature(-90.502, { kind: 'point', id: 'far' }),
      createPointFeature(-90.501, { kind: 'point', id: 'near' }),
    ];

    await emitMapEvent('press', { lngLat, features });

    expect(onFeaturePress).toHaveBeenCalledWith({ kind: 'point', id: 'near' });
  });

  test('on a cluster zooms in from the current zoom', async () => {
    await renderMap();
    await emitMove(GESTURE);

    await emitMapEvent('press', {
      lngLat,
      features: [createPointFeature(-90.5, { point_count: 9 })],
    });

    expect(mockSetCameraStop.mock.lastCall).toMatchObject([{ zoom: 16 }]);
  });

  test('on a marker selects it', async () => {
    const onFeaturePress = jest.fn();
    await renderMap({
      onFeaturePress,
      scene: { markers: [{ id: 'bus', coordinate: CENTER, icon: Bus, color: '#000000' }] },
    });

    await fireEvent(getNativeView('lngLat'), 'press', { stopPropagation() {} });

    expect(onFeaturePress).toHaveBeenCalledWith({ kind: 'marker', id: 'bus' });
  });
});
