import {
  type BikeLeg,
  buildDetouredGeometry,
  type BusLeg,
  type Coordinate,
  createPolyline,
  type IntermediateStop,
  type Leg,
  slicePolyline,
  type WalkLeg,
} from '@ochava/contract';

import type { StreetRouter } from '../streets/street-router.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { findVisitChange } from '../timetable/timetable-realtime.ts';
import type { NetworkStop } from '../transit/network.ts';
import type { Walker } from '../transit/walker.ts';
import { findWalkRoute } from '../transit/walks.ts';
import { findBikeRoute } from './bike-share.ts';
import type { BusStage, StreetStage, Waypoint } from './candidate.ts';

type Untimed<ModeLeg extends Leg> = Omit<ModeLeg, 'start' | 'end'>;

/** The values of the fields that apply only to bus legs. */
export const EMPTY_BUS_FIELDS = {
  lineId: null,
  line: null,
  directionId: null,
  tripId: null,
  serviceDate: null,
  headsign: null,
  realtime: false,
  stopCount: 0,
} as const;

function toStreetEndpoint({ lat, lon, name }: Waypoint): WalkLeg['from'] {
  return { lat, lon, name: name ?? null, stopSequence: null };
}

export function buildStreetLeg(
  router: StreetRouter,
  stage: StreetStage,
  walker: Walker,
): Untimed<WalkLeg> | Untimed<BikeLeg> {
  const { mode, from, to } = stage;
  const findRoute = mode === 'walk' ? findWalkRoute : findBikeRoute;
  const route = stage.route ?? findRoute(router, stage, walker);
  if (!route) throw new Error(`A ${mode} stage of ${stage.durationS} s has no street route`);

  const streetFields = {
    ...EMPTY_BUS_FIELDS,
    geometry: route.geometry,
    distanceM: route.distanceM,
    steps: route.steps,
    intermediateStops: [],
    alertIds: [],
    from: toStreetEndpoint(from),
    to: toStreetEndpoint(to),
    fromStationId: from.stationId ?? null,
    toStationId: to.stationId ?? null,
  };
  return mode === 'walk'
    ? {
        ...streetFields,
        mode,
        fromStopId: from.stopId ?? null,
        toStopId: to.stopId ?? null,
        pathway: stage.pathway,
        bikePathRatio: null,
      }
    : {
        ...streetFields,
        mode,
        fromStopId: null,
        toStopId: null,
        bikePathRatio: route.bikePathRatio,
      };
}

function getStageStop({ network, ride }: BusStage, position: number): NetworkStop {
  return network.getStop(ride.route.getStop(position));
}

function buildRideGeometry(timetable: Timetable, stage: BusStage): Coordinate[] {
  const { route, boardingPosition, alightingPosition } = stage.ride;
  const findTemporaryStop = (position: number): NetworkStop | null =>
    route.getStop(position) === timetable.getPatternStop(route.patternIndex, position)
      ? null
      : getStageStop(stage, position);
  return buildDetouredGeometry({
    geometry: slicePolyline(createPolyline(timetable.getPatternShape(route.patternIndex)), {
      fromM: timetable.getStopDistanceM(route.patternIndex, boardingPosition),
      toM: timetable.getStopDistanceM(route.patternIndex, alightingPosition),
    }),
    detourShapes: stage.evaluation.detourShapes,
    temporaryFrom: findTemporaryStop(boardingPosition),
    temporaryTo: findTemporaryStop(alightingPosition),
  });
}

/** Lists the stops that the vehicle serves between boarding and alighting. */
function listIntermediateStops(stage: BusStage): IntermediateStop[] {
  const { route, trip, boardingPosition, alightingPosition } = stage.ride;
  const stops: IntermediateStop[] = [];
  for (let position = boardingPosition + 1; position < alightingPosition; position++) {
    if (!route.canBoard(position) && !route.canAlight(position)) continue;
    const { id, name, lat, lon } = getStageStop(stage, position);
    const arrivalTime = stage.network.toDate(trip.getArrivalTime(position)).toISOString();
    stops.push({ stopId: id, name, lat, lon, arrivalTime });
  }
  return stops;
}

export function buildBusLeg(stage: BusStage): Untimed<BusLeg> {
  const { route, trip, boardingPosition, alightingPosition } = stage.ride;
  const { patternIndex } = route;
  const { timetable, tripIndex, serviceDay, update } = trip.instance;
  const buildEndpoint = (position: number): BusLeg['from'] => {
    const { lat, lon, name, platformCode, wheelchairAccess } = getStageStop(stage, position);
    const stopSequence = timetable.getStopSequence(patternIndex, position);
    return { lat, lon, name, stopSequence, platformCode, wheelchairAccess };
  };
  const line = timetable.getPatternLine(patternIndex).summary;
  const geometry = buildRideGeometry(timetable, stage);
  const intermediateStops = listIntermediateStops(stage);
  return {
    mode: 'bus',
    from: {
      ...buildEndpoint(boardingPosition),
      stopRequest: timetable.getPickupRequest(patternIndex, boardingPosition),
    },
    to: {
      ...buildEndpoint(alightingPosition),
      stopRequest: timetable.getDropOffRequest(patternIndex, alightingPosition),
    },
    geometry,
    distanceM: Math.round(createPolyline(geometry).lengthM),
    steps: [],
    fromStopId: getStageStop(stage, boardingPosition).id,
    toStopId: getStageStop(stage, alightingPosition).id,
    lineId: line.id,
    line,
    directionId: timetable.getPatternDirection(patternIndex),
    tripId: timetable.getTripId(tripIndex),
    serviceDate: serviceDay.date,
    headsign:
      findVisitChange(update, boardingPosition)?.headsign ??
      timetable.getHeadsign(patternIndex, boardingPosition),
    wheelchairAccess: timetable.getPatternWheelchairAccess(patternIndex),
    staysOnBoard: stage.ride.staysOnBoard || undefined,
    isAdded: trip.instance.isAdded || undefined,
    realtime: typeof update?.departureDelays[boardingPosition] === 'number',
    stopCount: intermediateStops.length + 1,
    intermediateStops,
    alertIds: stage.evaluation.alerts.map(({ id }) => id),
    fromStationId: null,
    toStationId: null,
    bikePathRatio: null,
  };
}
