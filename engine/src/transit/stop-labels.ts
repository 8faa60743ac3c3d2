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
  /** The label of each of `markedStops`. It is undefined if the stop is reached without a ride. */
  readonly markedLabels: (Label | undefined)[] = [];
  /** Inner loops read `times` and `marks` directly, because a call is slow without a JIT. */
  readonly times: Int32Array;
  /** A marked stop has its index in `markedStops` plus 1, and any other stop has 0. */
  readonly marks: Int32Array;

  constructor(stopCount: number) {
    this.times = new Int32Array(stopCount);
    this.marks = new Int32Array(stopCount);
  }

  getTime(stop: number): number {
    return this.times[stop] ?? UNREACHED;
  }

  /** Returns undefined if `stop` is not marked or is reached without a ride. */
  getLabel(stop: number): Label | undefined {
    return this.markedLabels[(this.marks[stop] ?? 0) - 1];
  }

  setLabel(stop: number, time: number, label: Label | undefined): void {
    this.times[stop] = time;
    const mark = (this.marks[stop] ||= this.markedStops.push(stop));
    this.markedLabels[mark - 1] = label;
  }

  hasMarkedStops(): boolean {
    return this.markedStops.length > 0;
  }

  clearMarks(): void {
    this.marks.fill(0);
    this.markedStops.length = 0;
    this.markedLabels.length = 0;
  }

  clearLabels(): void {
    this.times.fill(UNREACHED);
    this.clearMarks();
  }
}
