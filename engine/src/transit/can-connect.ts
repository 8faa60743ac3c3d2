import { mapInSteps, type Steps } from '../common/steps.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { TransferTable } from './transfer-table.ts';

const STOPS_PER_STEP = 200;

interface ConnectionQuery {
  readonly sourceStops: readonly number[];
  readonly targetStops: readonly number[];
  readonly maxRideCount: number;
}

/** A breadth-first search over stops, in which each round is one ride and one transfer. */
class ConnectionSearch {
  readonly #timetable: Timetable;
  readonly #transfers: TransferTable;
  readonly #alightedFlags: Uint8Array;
  readonly #boardedFlags: Uint8Array;
  /** The position of each variant from which its stops are already marked. */
  readonly #scannedPositions: (number | undefined)[];

  constructor(timetable: Timetable, transfers: TransferTable) {
    this.#timetable = timetable;
    this.#transfers = transfers;
    this.#scannedPositions = timetable.data.variants.map(() => undefined);
    this.#alightedFlags = new Uint8Array(transfers.nodes.nodeCount);
    this.#boardedFlags = new Uint8Array(transfers.nodes.nodeCount);
  }

  hasAlighted(stop: number): boolean {
    return this.#alightedFlags[stop] === 1;
  }

  /** Returns the stops that a ride from `boardingStop` reaches for the first time. */
  rideFrom(boardingStop: number): number[] {
    const timetable = this.#timetable;
    // The loop reads the arrays directly, because a city has many more calls than stops.
    const { callPatternIndexes, callPositions, patternVariantIndexes } = timetable.data;
    const scannedPositions = this.#scannedPositions;
    const alightingStops: number[] = [];
    const callEnd = timetable.getStopCallEnd(boardingStop);
    for (let call = timetable.getStopCallStart(boardingStop); call < callEnd; call++) {
      const pattern = callPatternIndexes[call] ?? 0;
      const variant = patternVariantIndexes[pattern] ?? 0;
      const startPosition = (callPositions[call] ?? 0) + 1;
      const endPosition = scannedPositions[variant] ?? timetable.getPatternStopCount(pattern);
      if (startPosition >= endPosition) continue;
      scannedPositions[variant] = startPosition;
      for (let position = startPosition; position < endPosition; position++) {
        const stop = timetable.getPatternStop(pattern, position);
        if (!this.hasAlighted(stop)) alightingStops.push(stop);
        this.#alightedFlags[stop] = 1;
      }
    }
    return alightingStops;
  }

  /** Returns the stops that a transfer from `alightingStops` reaches for the first time. */
  transferFrom(alightingStops: readonly number[]): number[] {
    const transfers = this.#transfers;
    const { nodes, footpaths } = transfers;
    const boardingStops: number[] = [];
    const addStop = (stop: number): void => {
      if (this.#boardedFlags[stop] === 0) boardingStops.push(stop);
      this.#boardedFlags[stop] = 1;
    };
    for (const stop of alightingStops) {
      addStop(stop);
      for (let row = footpaths.getRowStart(stop); row < footpaths.getRowEnd(stop); row++) {
        addStop(footpaths.getTargetStop(row));
      }
      if (transfers.isRegular(stop)) continue;
      for (const { toNode } of nodes
        .listNodes(stop)
        .flatMap((node) => transfers.listTransfers(node))) {
        addStop(nodes.getStop(toNode));
      }
    }
    return boardingStops;
  }
}

/**
 * Returns whether any sequence of lines leads from a source to a target. It ignores times and
 * calendars, so false proves that no day has a journey.
 */
export function* canConnect(
  timetable: Timetable,
  transfers: TransferTable,
  { sourceStops, targetStops, maxRideCount }: ConnectionQuery,
): Steps<boolean> {
  const { nextBlockTrips, tripLinks } = timetable.data;
  // A vehicle that continues as another trip adds a round here, but no ride to a journey.
  const maxRoundCount = nextBlockTrips.length + tripLinks.size > 0 ? Infinity : maxRideCount;
  // A temporary stop has no scheduled calls, so nothing is proved about it.
  if ([...sourceStops, ...targetStops].some((stop) => stop >= timetable.stops.length)) return true;

  const search = new ConnectionSearch(timetable, transfers);
  let boardingStops = sourceStops;
  for (let round = 0; round < maxRoundCount && boardingStops.length > 0; round++) {
    const rides = yield* mapInSteps(boardingStops, (stop) => search.rideFrom(stop), STOPS_PER_STEP);
    if (targetStops.some((stop) => search.hasAlighted(stop))) return true;
    boardingStops = search.transferFrom(rides.flat());
    yield;
  }
  return false;
}
