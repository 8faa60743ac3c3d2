import { listMarkerMinZooms } from './marker-zooms';

/** At the equator, a point on screen is 4.8 m at zoom 14. */
const getPointAt = (eastM: number) => ({ lat: 0, lon: eastM / 111_320 });

test('a station 60 m from another has its full marker from zoom 16', () => {
  expect(listMarkerMinZooms([0, 60].map(getPointAt))).toEqual([0, 16]);
});

test('a station that is only a dot does not hide the next one', () => {
  expect(listMarkerMinZooms([0, 120, 240].map(getPointAt))).toEqual([0, 15, 14]);
});

test('stations at one position have a finite zoom', () => {
  expect(listMarkerMinZooms([0, 0].map(getPointAt))).toEqual([0, 19]);
});
