import type { Line, Stop } from '@ochava/contract';

import { memoizeSteps, type Steps } from '../common/steps.ts';
import type { PlannerData } from '../planning/trip-planner.ts';
import { PlaceIndex } from '../search/place-index.ts';
import { listLines } from '../timetable/line-catalog.ts';
import { listStops } from '../timetable/stop-catalog.ts';
import { Timetable } from '../timetable/timetable.ts';
import type { CityData } from './city-data.ts';
import type { CityFile } from './city-file.ts';

/**
 * The structures that answer requests, derived from a city file. The server and the phone both get
 * them here, so that their answers are equal. Each is built on first use and then kept.
 */
export interface CityModel {
  readonly loadSection: CityFile['readSection'];
  readonly loadTimetable: () => Steps<Timetable>;
  readonly loadLines: () => Steps<Line[]>;
  /** The stops are in the order of the timetable's stop indexes. */
  readonly loadStops: () => Steps<Stop[]>;
  readonly loadPlaceIndex: () => Steps<PlaceIndex>;
  readonly loadPlannerData: () => Steps<PlannerData>;
}

export function createCityModel({ readSection }: CityFile): CityModel {
  const sectionLoaders = new Map<keyof CityData, () => Steps<unknown>>();

  function loadSection<Name extends keyof CityData>(name: Name): Steps<CityData[Name]> {
    const loadValue = sectionLoaders.get(name) ?? memoizeSteps(() => readSection(name));
    sectionLoaders.set(name, loadValue);
    return loadValue() as Steps<CityData[Name]>;
  }

  const loadTimetable = memoizeSteps(function* () {
    return new Timetable(yield* loadSection('timetable'));
  });

  const loadLines = memoizeSteps(function* () {
    return yield* listLines(yield* loadTimetable());
  });

  const loadStops = memoizeSteps(function* () {
    return yield* listStops(yield* loadTimetable(), yield* loadLines());
  });

  const loadPlaceIndex = memoizeSteps(function* () {
    const placeIndex = new PlaceIndex({
      city: yield* loadSection('city'),
      stops: yield* loadStops(),
      gazetteer: yield* loadSection('gazetteer'),
    });
    yield* placeIndex.buildIndex();
    return placeIndex;
  });

  const loadPlannerData = memoizeSteps(function* (): Steps<PlannerData> {
    const { currency, fareRules } = yield* loadSection('city');
    return {
      timetable: yield* loadSection('timetable'),
      streetGraph: yield* loadSection('streetGraph'),
      stopEdges: yield* loadSection('stopEdges'),
      footpaths: yield* loadSection('footpaths'),
      tariff: { currency, fareRules, fares: yield* loadSection('fares') },
    };
  });

  return { loadSection, loadTimetable, loadLines, loadStops, loadPlaceIndex, loadPlannerData };
}
