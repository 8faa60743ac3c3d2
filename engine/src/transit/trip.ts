import type { Timetable } from '../timetable/timetable.ts';
import type { ServiceDay } from '../timetable/timetable-calendar.ts';
import type { TripUpdate } from '../timetable/timetable-realtime.ts';

/** One trip of the timetable on one service day. */
export interface TripInstance {
  /** The city's timetable, or that of the added trips. It defines the trip and pattern indexes. */
  readonly timetable: Timetable;
  readonly tripIndex: number;
  readonly serviceDay: ServiceDay;
  readonly update: TripUpdate | undefined;
  /** True for an added trip that replaces no scheduled trip. */
  readonly isAdded?: boolean;
}

/** The time at `position` is `baseTime + offsets[firstIndex + position]`; a mirror subtracts both. */
interface TripTimes {
  readonly baseTime: number;
  readonly arrivalOffsets: Int32Array;
  readonly departureOffsets: Int32Array;
  readonly firstIndex: number;
  readonly isMirror: boolean;
}

/** The expected times of a trip instance. Without an update it is a view of the shared timetable. */
export class Trip {
  readonly instance: TripInstance;

  readonly #baseTime: number;
  readonly #arrivalOffsets: Int32Array;
  readonly #departureOffsets: Int32Array;
  readonly #firstIndex: number;
  readonly #isMirror: boolean;
  #mirror: Trip | undefined;

  constructor(instance: TripInstance, times: TripTimes) {
    this.instance = instance;
    this.#baseTime = times.baseTime;
    this.#arrivalOffsets = times.arrivalOffsets;
    this.#departureOffsets = times.departureOffsets;
    this.#firstIndex = times.firstIndex;
    this.#isMirror = times.isMirror;
  }

  getArrivalTime(position: number): number {
    return this.#isMirror
      ? this.#baseTime - (this.#arrivalOffsets[this.#firstIndex - position] ?? 0)
      : this.#baseTime + (this.#arrivalOffsets[this.#firstIndex + position] ?? 0);
  }

  getDepartureTime(position: number): number {
    return this.#isMirror
      ? this.#baseTime - (this.#departureOffsets[this.#firstIndex - position] ?? 0)
      : this.#baseTime + (this.#departureOffsets[this.#firstIndex + position] ?? 0);
  }

  /**
   * Returns whether this trip is at no stop before `earlier`. Neither trip may be a mirror. The loop
   * has no function call, because it visits most stop times of a day on a VM without a JIT.
   */
  canFollow(earlier: Trip, stopCount: number): boolean {
    const headway = this.#baseTime - earlier.#baseTime;
    const start = this.#firstIndex;
    const earlierStart = earlier.#firstIndex;
    const arrivals = this.#arrivalOffsets;
    const earlierArrivals = earlier.#arrivalOffsets;
    if (arrivals === earlierArrivals && start === earlierStart) return headway >= 0;

    const departures = this.#departureOffsets;
    const earlierDepartures = earlier.#departureOffsets;
    for (let position = 0; position < stopCount; position++) {
      const index = start + position;
      const earlierIndex = earlierStart + position;
      if (headway + (arrivals[index] ?? 0) < (earlierArrivals[earlierIndex] ?? 0)) return false;
      if (headway + (departures[index] ?? 0) < (earlierDepartures[earlierIndex] ?? 0)) return false;
    }
    return true;
  }

  /** Returns the same trip with its stops reversed and its times negated. */
  getMirror(stopCount: number): Trip {
    // A mirror always has `#mirror` set, so only an original trip reaches the constructor call.
    this.#mirror ??= new Trip(this.instance, {
      baseTime: 0 - this.#baseTime,
      arrivalOffsets: this.#departureOffsets,
      departureOffsets: this.#arrivalOffsets,
      firstIndex: this.#firstIndex + stopCount - 1,
      isMirror: true,
    });
    this.#mirror.#mirror = this;
    return this.#mirror;
  }
}

/** @param epochMs - The instant of time 0 in the result. */
export function createTrip(
  timetable: Timetable,
  { tripIndex, serviceDay, update, isAdded }: Omit<TripInstance, 'timetable'>,
  epochMs: number,
): Trip {
  const instance = { timetable, tripIndex, serviceDay, update, isAdded };
  const dayStartTime = Math.round((serviceDay.startMs - epochMs) / 1000);
  if (!update) {
    const { tripStartTimes, tripFirstOffsets, arrivalOffsets, departureOffsets } = timetable.data;
    return new Trip(instance, {
      baseTime: dayStartTime + (tripStartTimes[tripIndex] ?? 0),
      arrivalOffsets,
      departureOffsets,
      firstIndex: tripFirstOffsets[tripIndex] ?? 0,
      isMirror: false,
    });
  }

  return new Trip(instance, {
    baseTime: dayStartTime,
    arrivalOffsets: update.arrivalTimes,
    departureOffsets: update.departureTimes,
    firstIndex: 0,
    isMirror: false,
  });
}
