import { CAN_ALIGHT, CAN_BOARD } from '../timetable/timetable-data.ts';
import type { Trip } from './trip.ts';

/**
 * These bits of `RouteStops.flags` extend the timetable's flags. They mark that an alert cuts the
 * hop to or from the stop.
 */
export const CUT_BEFORE = 4;
export const CUT_AFTER = 8;

/** Each array has one entry per position of the timetable's pattern. */
export interface RouteStops {
  readonly stopIndexes: Int32Array;
  readonly flags: Uint8Array;
}

interface RouteDefinition extends RouteStops {
  readonly patternIndex: number;
  readonly lineIndex: number;
  readonly trips: readonly Trip[];
  /** The index in `TransferNodes` of each stop. */
  readonly nodeIndexes: Int32Array;
  readonly isInaccessible: boolean;
}

function mirrorFlags(flags: number): number {
  return (
    (flags & CAN_BOARD ? CAN_ALIGHT : 0) |
    (flags & CAN_ALIGHT ? CAN_BOARD : 0) |
    (flags & CUT_BEFORE ? CUT_AFTER : 0) |
    (flags & CUT_AFTER ? CUT_BEFORE : 0)
  );
}

/** A route in RAPTOR's sense: trips with equal stops and restrictions that never overtake. */
export class Route {
  /** The index of any timetable pattern that has this route's line, shape and scheduled stops. */
  readonly patternIndex: number;
  readonly lineIndex: number;
  readonly stopCount: number;
  /** Whether the feed says that the vehicles take no wheelchair. */
  readonly isInaccessible: boolean;
  /** The trips are sorted by time at every position. */
  readonly trips: readonly Trip[];
  readonly nodeIndexes: Int32Array;

  readonly #stopIndexes: Int32Array;
  readonly #flags: Uint8Array;
  #mirror: Route | undefined;

  constructor(definition: RouteDefinition) {
    const { patternIndex, lineIndex, stopIndexes, nodeIndexes, flags, trips } = definition;
    this.patternIndex = patternIndex;
    this.lineIndex = lineIndex;
    this.stopCount = stopIndexes.length;
    this.isInaccessible = definition.isInaccessible;
    this.trips = trips;
    this.nodeIndexes = nodeIndexes;
    this.#stopIndexes = stopIndexes;
    this.#flags = flags;
  }

  getStop(position: number): number {
    return this.#stopIndexes[position] ?? 0;
  }

  getNode(position: number): number {
    return this.nodeIndexes[position] ?? 0;
  }

  canBoard(position: number): boolean {
    return this.#hasFlag(position, CAN_BOARD);
  }

  canAlight(position: number): boolean {
    return this.#hasFlag(position, CAN_ALIGHT);
  }

  isCutBefore(position: number): boolean {
    return this.#hasFlag(position, CUT_BEFORE);
  }

  hasCutBetween(fromPosition: number, toPosition: number): boolean {
    for (let position = fromPosition + 1; position <= toPosition; position++) {
      if (this.isCutBefore(position)) return true;
    }
    return false;
  }

  /**
   * Returns the index of the first trip below `endIndex` that departs at or after `time`, or
   * `endIndex` if there is none.
   */
  findEarliestTrip(position: number, time: number, endIndex = this.trips.length): number {
    const { trips } = this;
    let low = 0;
    let high = endIndex;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((trips[middle]?.getDepartureTime(position) ?? Infinity) >= time) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  /** Returns this route with its stops reversed and its times negated. */
  getMirror(): Route {
    if (!this.#mirror) {
      this.#mirror = new Route({
        patternIndex: this.patternIndex,
        lineIndex: this.lineIndex,
        stopIndexes: this.#stopIndexes.slice().reverse(),
        nodeIndexes: this.nodeIndexes.slice().reverse(),
        isInaccessible: this.isInaccessible,
        flags: this.#flags.map(mirrorFlags).reverse(),
        trips: this.trips.map((trip) => trip.getMirror(this.stopCount)).reverse(),
      });
      this.#mirror.#mirror = this;
    }
    return this.#mirror;
  }

  #hasFlag(position: number, flag: number): boolean {
    return ((this.#flags[position] ?? 0) & flag) !== 0;
  }
}
