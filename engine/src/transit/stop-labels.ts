import type { Ride } from './ride.ts';

/** This value exceeds any time, and remains a 32-bit integer when a duration is added. */
const UNREACHED = 2 ** 29;

/** The last ride of the best known journey to a stop, linked to the rides before it. */
export interface Label extends Ride {
  readonly previous: Label | undefined;
}

/** The earliest known time at each stop. A stop is *marked* if the current round improved it. */
export class StopLabels {
  readonly markedStops: number[] = [];
  /** Inner loops read `times` and `marks` directly, because a call is slow without a JIT. */
  readonly times: Int32Array;
  readonly marks: Uint8Array;

  readonly #labels: (Label | undefined)[];

  /** @param timeLimits - Only a time before a stop's limit counts as an improvement. */
  constructor(stopCount: number, timeLimits?: Int32Array) {
    this.times = timeLimits?.slice() ?? new Int32Array(stopCount).fill(UNREACHED);
    this.#labels = new Array<Label | undefined>(stopCount);
    this.marks = new Uint8Array(stopCount);
  }

  getTime(stop: number): number {
    return this.times[stop] ?? UNREACHED;
  }

  /** Returns undefined if `stop` is unreached or is reached without a ride. */
  getLabel(stop: number): Label | undefined {
    return this.#labels[stop];
  }

  setLabel(stop: number, time: number, label: Label | undefined): void {
    this.times[stop] = time;
    this.#labels[stop] = label;
    if (this.marks[stop] === 1) return;
    this.marks[stop] = 1;
    this.markedStops.push(stop);
  }

  /** Returns the `timeLimits` in mirrored time that admit only the labelled times and later ones. */
  createMirroredLimits(): Int32Array {
    const limits = this.times.slice();
    for (let stop = 0, count = limits.length; stop < count; stop++)
      limits[stop] = 1 - (limits[stop] ?? 0);
    return limits;
  }

  hasMarkedStops(): boolean {
    return this.markedStops.length > 0;
  }

  clearMarks(): void {
    this.marks.fill(0);
    this.markedStops.length = 0;
  }
}
