import { buildBikeStation } from '../../../../dev/fakes/fake-builders';
import { getStationAvailability, getStationProblem, isStationStale } from './station-availability';

test.each([
  [{ bikes: 3 }, 'bikes', 'good'],
  [{ bikes: 2 }, 'bikes', 'low'],
  [{ bikes: 0 }, 'bikes', 'none'],
  [{ isRenting: false }, 'bikes', 'closed'],
  [{ isRenting: false }, 'docks', 'good'],
  [{ isReturning: false }, 'docks', 'closed'],
])('getStationAvailability of %j for %s has level %s', (fields, resource, expectedLevel) => {
  const { level } = getStationAvailability(buildBikeStation(fields), resource, new Date());

  expect(level).toBe(expectedLevel);
});

test.each([
  [{}, 'bikes', null],
  [{ bikes: 0 }, 'bikes', 'empty'],
  [{ bikes: 0 }, 'docks', null],
  [{ docks: 0 }, 'docks', 'full'],
  [{ isRenting: false }, 'bikes', 'notRenting'],
  [{ isReturning: false }, 'docks', 'notReturning'],
  [{ isRenting: false, isReturning: false }, 'docks', 'closed'],
])('getStationProblem of %j for %s returns %s', (fields, resource, expectedProblem) => {
  expect(getStationProblem(buildBikeStation(fields), resource)).toBe(expectedProblem);
});

test.each([
  ['2026-03-04T12:05:00Z', false],
  ['2026-03-04T12:05:01Z', true],
])('isStationStale of a 12:00 report at %s returns %s', (instant, expectedResult) => {
  const station = buildBikeStation({ updatedAt: '2026-03-04T12:00:00Z' });

  expect(isStationStale(station, new Date(instant))).toBe(expectedResult);
});
