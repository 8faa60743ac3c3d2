import { describe, test } from 'node:test';

import { calculateDistanceMeters, findNearest, toPoint } from '@ochava/contract';
import { matchLines, searchLines } from '@ochava/engine/search/line-search.ts';
import { unpackHouseNumbers } from '@ochava/engine/search/packed-geometry.ts';
import { PlaceIndex } from '@ochava/engine/search/place-index.ts';
import { matchStops, searchStops } from '@ochava/engine/search/stop-search.ts';
import { getElementCenter } from '@ochava/server/city/osm/element-center.ts';
import { compileOsmExtract, readImportedElements } from '@ochava/server/city/osm/import-osm.ts';
import { readOsmExtract } from '@ochava/server/city/osm/read-osm-extract.ts';

import { createSchedulePlanner, getDataPath, loadRealCity } from './real-data.ts';
import { assertSuccessRate, sampleEvenly } from './success-rate.ts';

const CITIES = [
  { name: 'rosario', connector: 'y', lineWord: 'línea', noon: '2026-11-10T15:00:00Z' },
  { name: 'washington-dc', connector: '&', lineWord: 'route', noon: '2018-04-25T16:00:00Z' },
];
const MAX_QUERY_COUNT = 2000;
const MAX_PLAN_COUNT = 500;
const ROAD_PATTERN = /^(trunk|primary|secondary|tertiary|residential|unclassified|living_street)$/;

function listNamePairs(ways, point) {
  const names = [...new Set(ways.map(({ tags }) => tags.name).filter(Boolean))];
  return names.flatMap((first, index) =>
    names.slice(index + 1).map((second) => ({ first, second, ...point })),
  );
}

/** Reads the corners from the OSM file itself, without the importer's notion of a street. */
async function readCorners(cityName) {
  const { ways, getNodeCoordinate } = await readOsmExtract(
    getDataPath(`cities/${cityName}/city.osm.pbf`),
    (tags, type) => type === 'way' && ROAD_PATTERN.test(tags.highway ?? ''),
  );
  const visits = ways.flatMap((way) =>
    way.refs.filter(getNodeCoordinate).map((nodeId) => ({ nodeId, way })),
  );
  const visitsByNodeId = Map.groupBy(visits, ({ nodeId }) => nodeId);
  const listWaysAt = (nodeId) => (visitsByNodeId.get(nodeId) ?? []).map(({ way }) => way);
  const isRing = ({ tags }) => ['roundabout', 'circular'].includes(tags.junction);

  const visitedRingWays = new Set();
  const atRoundabouts = ways.filter(isRing).flatMap((firstWay) => {
    if (visitedRingWays.has(firstWay)) return [];
    const ring = new Set([firstWay]);
    for (const way of ring) {
      visitedRingWays.add(way);
      way.refs
        .flatMap(listWaysAt)
        .filter(isRing)
        .forEach((nextWay) => ring.add(nextWay));
    }
    const nodeIds = [...ring].flatMap(({ refs }) => refs.filter(getNodeCoordinate));
    const sideWays = nodeIds.flatMap(listWaysAt).filter((way) => !isRing(way));
    return listNamePairs(sideWays, toPoint(getNodeCoordinate(nodeIds[0])));
  });
  const atSharedNodes = [...visitsByNodeId.keys()].flatMap((nodeId) =>
    listNamePairs(listWaysAt(nodeId), toPoint(getNodeCoordinate(nodeId))),
  );
  return { atSharedNodes, atRoundabouts };
}

/** Lists the highest third of each street's house numbers. */
function listHighestNumbers({ streets }) {
  return streets.flatMap((street) => {
    const houseNumbers = unpackHouseNumbers(street.houseNumbers);
    const lowestNumber = houseNumbers[Math.ceil((houseNumbers.length * 2) / 3)]?.number ?? Infinity;
    return houseNumbers
      .filter(({ number }) => number >= lowestNumber)
      .map((house) => ({ ...house, street }));
  });
}

/** Builds the gazetteer from an extract whose elements at `houses` have no house number. */
async function buildGazetteerWithout(cityName, { countryCode }, houses) {
  const fileName = 'city.osm.pbf';
  const extract = await readImportedElements(getDataPath(`cities/${cityName}/${fileName}`));
  const toKey = (number, { lat, lon }) => `${Math.abs(number)} ${lat.toFixed(3)} ${lon.toFixed(3)}`;
  const removedKeys = new Set(houses.map((house) => toKey(house.number, house)));
  for (const element of [...extract.nodes, ...extract.ways, ...extract.relations]) {
    const number = Number.parseInt(element.tags['addr:housenumber']);
    const center = Number.isNaN(number) ? undefined : getElementCenter(extract, element);
    if (center && removedKeys.has(toKey(number, center))) delete element.tags['addr:housenumber'];
  }
  return compileOsmExtract(extract, { fileName, countryCode }).gazetteer;
}

for (const { name: cityName, connector, lineWord, noon } of CITIES) {
  const loadedCity = await loadRealCity(cityName);
  const corners = await readCorners(cityName);
  const { city, lines, stops, placeIndex, gazetteer, plannerData } = loadedCity;
  const servedStops = stops.filter(({ lineIds }) => lineIds.length > 0);

  function checkCorner({ first, second, ...point }, radiusM) {
    const label = `${first} ${connector} ${second}`;
    const isPassed = placeIndex
      .searchPlaces(label)
      .some(
        (place) =>
          place.kind === 'intersection' && calculateDistanceMeters(place, point) <= radiusM,
      );
    return { label, isPassed };
  }

  const planTrip = createSchedulePlanner(plannerData);

  function hasPlan({ lat, lon }) {
    const request = { origin: city.center, destination: { lat, lon }, departAt: noon };
    return planTrip(request).itineraries.length > 0;
  }

  function checkPlan(place) {
    return { label: place.name, isPassed: hasPlan(place), place };
  }

  function listNearbyStops(place) {
    return findNearest(servedStops, place, { radiusM: 500 });
  }

  describe(`search in ${cityName}`, () => {
    test('every line is found by each typed number and name', (context) => {
      const cases = lines.flatMap((line) => {
        const numbers = line.shortName.match(/\b\d+/g) ?? [];
        const names = [line.shortName, line.longName, ...numbers].filter(Boolean);
        return [...new Set(names)]
          .flatMap((name) => [name, `${lineWord} ${name}`])
          .map((label) => ({
            label,
            isPassed: searchLines(lines, label).includes(line),
          }));
      });
      assertSuccessRate(context, cases, 1);
    });

    test("every line's short name refers to no other line", (context) => {
      const cases = lines.map(({ shortName }) => ({
        label: shortName,
        isPassed:
          new Set(matchLines(lines, shortName).map((line) => line.shortName)).symmetricDifference(
            new Set([shortName]),
          ).size === 0,
      }));
      assertSuccessRate(context, cases, 1);
    });

    test('stops are found by their typed name and code', (context) => {
      const cases = sampleEvenly(stops, MAX_QUERY_COUNT).flatMap((stop) =>
        [stop.name, `stop ${stop.code}`].map((label) => ({
          label,
          isPassed:
            searchStops(stops, label, city.center).includes(stop) &&
            matchStops(stops, label).includes(stop),
        })),
      );
      assertSuccessRate(context, cases, 0.99);
    });

    test('corners at shared nodes are found within 150 m', (context) => {
      const cases = sampleEvenly(corners.atSharedNodes, MAX_QUERY_COUNT).map((corner) =>
        checkCorner(corner, 150),
      );
      assertSuccessRate(context, cases, 0.99);
    });

    test('corners at roundabouts are found within 250 m of a node of the ring', (context) => {
      assertSuccessRate(
        context,
        corners.atRoundabouts.map((corner) => checkCorner(corner, 250)),
        0.99,
      );
    });

    test('the highest third of house numbers, removed before the build, is placed within 200 m', async (context) => {
      const removed = listHighestNumbers(gazetteer);
      const reducedGazetteer = await buildGazetteerWithout(cityName, city, removed);
      const remainingKeys = new Set(
        reducedGazetteer.streets.flatMap(({ id, houseNumbers }) =>
          unpackHouseNumbers(houseNumbers).map(({ number }) => `${id} ${number}`),
        ),
      );
      const absent = removed.filter(
        ({ street, number }) => !remainingKeys.has(`${street.id} ${number}`),
      );
      context.diagnostic(`${absent.length} of ${removed.length} numbers are absent from the build`);
      const reducedIndex = new PlaceIndex({ city, stops, gazetteer: reducedGazetteer });
      const cases = sampleEvenly(absent, MAX_QUERY_COUNT).map(({ street, number, ...point }) => {
        const label = `${street.name} ${number < 0 ? `${-number} bis` : number}`;
        const address = reducedIndex
          .searchPlaces(label, street)
          .find(({ id }) => id.startsWith(`${street.id}/`));
        return {
          label,
          isPassed: address !== undefined && calculateDistanceMeters(address, point) <= 200,
        };
      });
      assertSuccessRate(context, cases, 0.8);
    });

    test('named places within 500 m of a served stop have a plan from the center', (context) => {
      const places = gazetteer.places.filter((place) => listNearbyStops(place).length > 0);
      const allCases = sampleEvenly(places, MAX_PLAN_COUNT).map(checkPlan);
      // A feed can serve an outlying town only inbound, so that none of its stops has a plan either.
      const cases = allCases.filter(
        ({ isPassed, place }) => isPassed || listNearbyStops(place).some(hasPlan),
      );
      context.diagnostic(
        `${allCases.length - cases.length} of ${allCases.length} omitted: no nearby stop has a plan`,
      );
      assertSuccessRate(context, cases, 0.99);
    });

    test('every suggested place has a plan from the center', (context) => {
      assertSuccessRate(context, placeIndex.searchPlaces('').map(checkPlan), 1);
    });
  });
}
