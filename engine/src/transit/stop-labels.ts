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

  readonly #times: Int32Array;
  readonly #labels: (Label | undefined)[];
  readonly #marks: Uint8Array;

  /** @param timeLimits - Only a time before a stop's limit counts as an improvement. */
  constructor(stopCount: number, timeLimits?: Int32Array) {
    this.#times = timeLimits?.slice() ?? new Int32Array(stopCount).fill(UNREACHED);
    this.#labels = new Array<Label | undefined>(stopCount);
    this.#marks = new Uint8Array(stopCount);
  }

  getTime(stop: number): number {
    return this.#times[stop] ?? UNREACHED;
  }

  /** Returns undefined if `stop` is unreached or is reached without a ride. */
  getLabel(stop: number): Label | undefined {
    return this.#labels[stop];
  }

  isMarked(stop: number): boolean {
    return this.#marks[stop] === 1;
  }

  setLabel(stop: number, time: number, label: Label | undefined): void {
    this.#times[stop] = time;
    this.#labels[stop] = label;
    if (this.isMarked(stop)) return;
    this.#marks[stop] = 1;
    this.markedStops.push(stop);
  }

  /** Returns the `timeLimits` in mirrored time that admit only the labelled times and later ones. */
  createMirroredLimits(): Int32Array {
    const limits = new Int32Array(this.#times.length);
    for (let stop = 0; stop < limits.length; stop++) limits[stop] = 1 - this.getTime(stop);
    return limits;
  }

  hasMarkedStops(): boolean {
    return this.markedStops.length > 0;
  }

  clearMarks(): void {
    this.#marks.fill(0);
    this.markedStops.length = 0;
  }
}
