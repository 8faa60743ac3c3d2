import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { BASEMAP_FONTS, calculateContrastRatio } from '@ochava/contract';
import { renderHook } from '@testing-library/react-native';

import { addSceneToStyle } from '../../../dev/preview/map/preview-style';
import { createBasemapStyle } from './basemap-style';
import { MAP_PALETTES } from './map-palette';
import { useSceneSources } from './use-scene-sources';

const LOCATION = { tilesUri: 'file:///basemap.pmtiles', glyphsDirectoryUri: 'file:///glyphs/' };

describe.each(['light', 'dark'] as const)('the %s style', (colorScheme) => {
  const palette = MAP_PALETTES[colorScheme];

  async function createStyle() {
    const { result } = await renderHook(() => useSceneSources({}, palette));
    return addSceneToStyle(createBasemapStyle(LOCATION, palette), result.current);
  }

  test('passes the MapLibre style validator', async () => {
    expect(validateStyleMin(await createStyle())).toEqual([]);
  });

  test('contains no remote URL', async () => {
    expect(JSON.stringify(await createStyle()).match(/[^"]*\/\/[^"]*/g)).toEqual([
      'file:///glyphs/{fontstack}/{range}.pbf',
      'pmtiles://file:///basemap.pmtiles',
    ]);
  });

  test('uses one bundled font in each label layer', async () => {
    const { layers } = await createStyle();
    const fontStacks = layers.flatMap((layer) =>
      layer.type === 'symbol' ? String(layer.layout?.['text-font']) : [],
    );

    expect(new Set(fontStacks)).toEqual(new Set(Object.values(BASEMAP_FONTS)));
  });

  test.each([
    ['label', 'land'],
    ['parkLabel', 'park'],
    ['waterLabel', 'water'],
  ] as const)('has AA contrast for %s on %s', (text, background) => {
    expect(calculateContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test('draws the location above a plain point and below a labelled one', async () => {
  const point = { coordinate: [41.5, -90.5], color: '#000000' } as const;
  const points = [
    { ...point, id: 'labelled', label: '12' },
    { ...point, id: 'plain' },
  ];
  const scene = { points, userLocation: point.coordinate };

  const { result } = await renderHook(() => useSceneSources(scene, MAP_PALETTES.light));

  expect(
    result.current.flatMap(({ id, data }) =>
      data.features.map(({ properties }) => properties?.id ?? id),
    ),
  ).toEqual(['plain', 'user-location', 'labelled']);
});
