import { type Coordinate, projectToMercator, toPoint } from '@ochava/contract';

import { fitCamera, getVisibleCenter, type MapCamera } from './map-camera';

const VIEWPORT = { width: 390, height: 844, top: 100, bottom: 444 };
const NORTH: Coordinate = [-32.9, -60.65];
const SOUTH: Coordinate = [-33, -60.66];

function getScreenY(coordinate: Coordinate, { center, zoom }: MapCamera) {
  const offset = projectToMercator(toPoint(coordinate)).y - projectToMercator(toPoint(center)).y;
  return Math.round(VIEWPORT.height / 2 + offset * 512 * 2 ** zoom);
}

test('one coordinate is centred between the header and the sheet', () => {
  expect(getScreenY(NORTH, fitCamera({ coordinates: [NORTH] }, VIEWPORT))).toBe(250);
});

test('several coordinates fill the space above the sheet, with a margin', () => {
  const camera = fitCamera({ coordinates: [NORTH, SOUTH] }, VIEWPORT);

  expect([getScreenY(NORTH, camera), getScreenY(SOUTH, camera)]).toEqual([136, 364]);
});

test('content stays centred in a strip that is lower than the minimum fit height', () => {
  const camera = fitCamera({ coordinates: [NORTH, SOUTH] }, { ...VIEWPORT, bottom: 624 });

  expect([getScreenY(NORTH, camera), getScreenY(SOUTH, camera)]).toEqual([126, 194]);
});

test('close coordinates are fitted at no more than the given zoom', () => {
  expect(fitCamera({ coordinates: [NORTH, [-32.90001, -60.65]], zoom: 16 }, VIEWPORT).zoom).toBe(
    16,
  );
});

test('a sheet that covers the whole map does not reduce the zoom below city level', () => {
  const { zoom } = fitCamera({ coordinates: [NORTH, SOUTH] }, { ...VIEWPORT, bottom: 844 });

  expect(Math.round(zoom)).toBe(9);
});

test('the visible centre is the focused coordinate', () => {
  const [lat] = getVisibleCenter(fitCamera({ coordinates: [NORTH] }, VIEWPORT), VIEWPORT);

  expect(lat).toBeCloseTo(NORTH[0], 8);
});
