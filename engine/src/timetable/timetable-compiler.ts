import type { Coordinate } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  SHAPE_UNITS_PER_DEGREE,
  type TimetableData,
  type VariantHeader,
} from './timetable-data.ts';
import { NO_TRANSFER_DATA } from './transfer-data.ts';
import { splitIntoChains } from './trip-chains.ts';

export interface VisitSource {
  readonly stopIndex: number;
  readonly stopSequence: number;
  /** The bits of `TimetableData.visitFlags`. */
  readonly flags: number;
  readonly distanceM: number;
  /** This is null if the variant's headsign applies. */
  readonly headsign: string | null;
}

export interface TripSource {
  readonly id: string;
  readonly blockId?: string;
  readonly serviceIndex: number;
  readonly startTime: number;
  /** The offsets are in seconds after `startTime`, one per visit. */
  readonly arrivalOffsets: Int32Array;
  readonly departureOffsets: Int32Array;
}

export interface VariantSource extends VariantHeader {
  readonly shape: readonly Coordinate[];
  readonly visits: readonly VisitSource[];
  readonly trips: readonly TripSource[];
}

type TimetableSource = Pick<
  TimetableData,
  'timeZone' | 'stops' | 'stations' | 'lines' | 'services'
> & {
  readonly variants: readonly VariantSource[];
};

interface Pattern {
  readonly variantIndex: number;
  readonly serviceIndex: number;
  readonly visits: readonly VisitSource[];
  readonly trips: readonly TripSource[];
}

/** The fields of `TimetableData` whose names begin with `Prefix`. */
type Columns<Prefix extends string> = Pick<
  TimetableData,
  keyof TimetableData & `${Prefix}${string}`
>;

function calculateRowStarts(counts: readonly number[]): Int32Array {
  let total = 0;
  return Int32Array.from([0, ...counts], (count) => (total += count));
}

function areOffsetsAtMost(left: Int32Array, right: Int32Array, margin: number): boolean {
  for (let index = 0; index < left.length; index++) {
    if ((left[index] ?? 0) > (right[index] ?? 0) + margin) return false;
  }
  return true;
}

/** Returns true if `later`, started `headway` seconds after `earlier`, is never ahead of it. */
function canFollow(earlier: TripSource, later: TripSource, headway: number): boolean {
  return (
    areOffsetsAtMost(earlier.arrivalOffsets, later.arrivalOffsets, headway) &&
    areOffsetsAtMost(earlier.departureOffsets, later.departureOffsets, headway)
  );
}

function haveEqualOffsets(left: TripSource, right: TripSource): boolean {
  return canFollow(left, right, 0) && canFollow(right, left, 0);
}

function splitOvertakingTrips(trips: readonly TripSource[]): TripSource[][] {
  return splitIntoChains(
    [...trips].sort((left, right) => left.startTime - right.startTime),
    (earlier, later) => canFollow(earlier, later, later.startTime - earlier.startTime),
  );
}

function listPatterns({ visits, trips }: VariantSource, variantIndex: number): Pattern[] {
  return [...Map.groupBy(trips, (trip) => trip.serviceIndex)].flatMap(
    ([serviceIndex, serviceTrips]) =>
      splitOvertakingTrips(serviceTrips).map((group) => ({
        variantIndex,
        serviceIndex,
        visits,
        trips: group,
      })),
  );
}

function packShapes(variants: readonly VariantSource[]): Columns<'variantShape' | 'shape'> {
  const coordinates = variants.flatMap(({ shape }) => shape);
  return {
    variantShapeStarts: calculateRowStarts(variants.map(({ shape }) => shape.length)),
    shapeLatitudes: new Int32Array(
      coordinates.map(([lat]) => Math.round(lat * SHAPE_UNITS_PER_DEGREE)),
    ),
    shapeLongitudes: new Int32Array(
      coordinates.map(([, lon]) => Math.round(lon * SHAPE_UNITS_PER_DEGREE)),
    ),
  };
}

function listVisitFlags({ visits }: VariantSource): number[] {
  return visits.map(
    ({ flags }, position) =>
      flags &
      ~(position === 0 ? CAN_ALIGHT : 0) &
      ~(position === visits.length - 1 ? CAN_BOARD : 0),
  );
}

function packVisits(variants: readonly VariantSource[]): Columns<'visit'> {
  const visits = variants.flatMap((variant) => variant.visits);
  const visitHeadsigns = new Map<number, string>();
  visits.forEach(({ headsign }, visitIndex) => {
    if (headsign !== null) visitHeadsigns.set(visitIndex, headsign);
  });
  return {
    visitStopIndexes: new Int32Array(visits.map(({ stopIndex }) => stopIndex)),
    visitStopSequences: new Int32Array(visits.map(({ stopSequence }) => stopSequence)),
    visitFlags: new Uint8Array(variants.flatMap(listVisitFlags)),
    visitDistancesM: new Float32Array(visits.map(({ distanceM }) => distanceM)),
    visitHeadsigns,
  };
}

function packPatterns(
  patterns: readonly Pattern[],
  variants: readonly VariantSource[],
): Columns<'pattern'> {
  const visitStarts = calculateRowStarts(variants.map(({ visits }) => visits.length));
  const patternVariantIndexes = Int32Array.from(patterns, ({ variantIndex }) => variantIndex);
  return {
    patternVariantIndexes,
    patternServiceIndexes: Int32Array.from(patterns, ({ serviceIndex }) => serviceIndex),
    patternFirstVisits: patternVariantIndexes.map((index) => getItem(visitStarts, index)),
    patternStopCounts: Int32Array.from(patterns, ({ visits }) => visits.length),
    patternTripStarts: calculateRowStarts(patterns.map(({ trips }) => trips.length)),
  };
}

function linkBlockTrips(trips: readonly TripSource[]): Int32Array {
  const getStartTime = (tripIndex: number): number => getItem(trips, tripIndex).startTime;
  const blockTrips = [...trips.keys()]
    .filter((tripIndex) => getItem(trips, tripIndex).blockId)
    .sort((left, right) => getStartTime(left) - getStartTime(right));
  const nextBlockTrips = new Int32Array(blockTrips.length > 0 ? trips.length : 0).fill(-1);
  for (const block of Map.groupBy(blockTrips, (index) => getItem(trips, index).blockId).values()) {
    block.forEach((tripIndex, rank) => (nextBlockTrips[tripIndex] = block[rank + 1] ?? -1));
  }
  return nextBlockTrips;
}

function packTrips(
  patterns: readonly Pattern[],
): Omit<Columns<'trip' | 'arrival' | 'departure' | 'maxTime' | 'nextBlock'>, 'tripLinks'> {
  const trips = patterns.flatMap((pattern) => pattern.trips);
  const tripFirstOffsets = new Int32Array(trips.length);
  let offsetCount = 0;
  trips.forEach((trip, tripIndex) => {
    const previousTrip = trips[tripIndex - 1];
    const { length } = trip.arrivalOffsets;
    const isShared =
      previousTrip?.arrivalOffsets.length === length && haveEqualOffsets(previousTrip, trip);
    if (!isShared) offsetCount += length;
    tripFirstOffsets[tripIndex] = offsetCount - length;
  });

  const arrivalOffsets = new Int32Array(offsetCount);
  const departureOffsets = new Int32Array(offsetCount);
  let maxTime = 0;
  trips.forEach((trip, tripIndex) => {
    arrivalOffsets.set(trip.arrivalOffsets, tripFirstOffsets[tripIndex]);
    departureOffsets.set(trip.departureOffsets, tripFirstOffsets[tripIndex]);
    maxTime = Math.max(maxTime, trip.startTime + (trip.departureOffsets.at(-1) ?? 0));
  });

  return {
    maxTime,
    tripIds: trips.map(({ id }) => id),
    tripPatternIndexes: new Int32Array(
      patterns.flatMap((pattern, index) => pattern.trips.map(() => index)),
    ),
    tripStartTimes: new Int32Array(trips.map(({ startTime }) => startTime)),
    tripFirstOffsets,
    nextBlockTrips: linkBlockTrips(trips),
    arrivalOffsets,
    departureOffsets,
  };
}

function packCalls(patterns: readonly Pattern[], stopCount: number): Columns<'stopCall' | 'call'> {
  const patternIndexesByStop = Array.from({ length: stopCount }, (): number[] => []);
  const positionsByStop = Array.from({ length: stopCount }, (): number[] => []);
  patterns.forEach(({ visits }, patternIndex) => {
    visits.forEach(({ stopIndex }, position) => {
      getItem(patternIndexesByStop, stopIndex).push(patternIndex);
      getItem(positionsByStop, stopIndex).push(position);
    });
  });
  return {
    stopCallStarts: calculateRowStarts(positionsByStop.map(({ length }) => length)),
    callPatternIndexes: new Int32Array(patternIndexesByStop.flat()),
    callPositions: new Int32Array(positionsByStop.flat()),
  };
}

/** Groups each variant's trips into patterns and packs everything into typed arrays. */
export function compileTimetable({ variants, ...source }: TimetableSource): TimetableData {
  const patterns = variants.flatMap(listPatterns);
  return {
    ...source,
    ...NO_TRANSFER_DATA,
    variants: variants.map(({ lineIndex, directionId, headsign, wheelchairAccess }) => ({
      lineIndex,
      directionId,
      headsign,
      ...(wheelchairAccess && { wheelchairAccess }),
    })),
    ...packShapes(variants),
    ...packVisits(variants),
    ...packPatterns(patterns, variants),
    ...packTrips(patterns),
    ...packCalls(patterns, source.stops.length),
  };
}
