import { scaleWalkDurationS } from '@ochava/contract';

import type { Walker } from './walker.ts';

const NO_STEP_FREE_WALK = 0x7fff;

/**
 * The serializable form of `Footpaths`. The rows of stop `i` run from `starts[i]` to `starts[i +
 * 1]`.
 */
export interface FootpathData {
  readonly starts: Int32Array;
  readonly targetStops: Int32Array;
  readonly durationsS: Uint16Array;
  /** What the step-free walk adds to each duration, or `NO_STEP_FREE_WALK`. Mostly it is 0. */
  readonly stepFreeDelaysS: Int16Array;
}

export interface Footpath {
  readonly fromStop: number;
  readonly toStop: number;
  readonly durationS: number;
  /** This is undefined if no step-free walk is known. */
  readonly stepFreeDurationS?: number;
}

/**
 * The walks between stops, sorted by duration at each stop. A walk has the same duration in both
 * directions.
 */
export class Footpaths {
  readonly data: FootpathData;

  constructor(data: FootpathData) {
    this.data = data;
  }

  /** @param footpaths - Contains each pair of stops once, in either direction. */
  static fromPairs(stopCount: number, footpaths: readonly Footpath[]): Footpaths {
    const rowsByStop = Array.from({ length: stopCount }, (): Omit<Footpath, 'fromStop'>[] => []);
    for (const { fromStop, toStop, durationS, stepFreeDurationS } of footpaths) {
      rowsByStop[fromStop]?.push({ toStop, durationS, stepFreeDurationS });
      rowsByStop[toStop]?.push({ toStop: fromStop, durationS, stepFreeDurationS });
    }
    const rows = rowsByStop.flatMap((stopRows) =>
      stopRows.sort((left, right) => left.durationS - right.durationS),
    );
    let rowCount = 0;
    return new Footpaths({
      starts: Int32Array.from([[], ...rowsByStop], ({ length }) => (rowCount += length)),
      targetStops: Int32Array.from(rows, ({ toStop }) => toStop),
      durationsS: Uint16Array.from(rows, ({ durationS }) => durationS),
      stepFreeDelaysS: Int16Array.from(rows, ({ durationS, stepFreeDurationS }) =>
        stepFreeDurationS === undefined ? NO_STEP_FREE_WALK : stepFreeDurationS - durationS,
      ),
    });
  }

  /** Returns the footpaths that `walker` can use, with that walker's durations. */
  adaptToWalker({ isStepFree, walkSpeed }: Walker): Footpaths {
    const { data } = isStepFree ? this.#selectStepFree() : this;
    if (walkSpeed === 'normal') return new Footpaths(data);
    const durationsS = data.durationsS.map((seconds) => scaleWalkDurationS(seconds, walkSpeed));
    return new Footpaths({ ...data, durationsS });
  }

  getRowStart(stop: number): number {
    return this.data.starts[stop] ?? 0;
  }

  getRowEnd(stop: number): number {
    return this.getRowStart(stop + 1);
  }

  getTargetStop(row: number): number {
    return this.data.targetStops[row] ?? 0;
  }

  getDurationS(row: number): number {
    return this.data.durationsS[row] ?? 0;
  }

  /** Returns the walking time to each transfer stop of `stop`, including `stop` itself. */
  mapDurationsFrom(stop: number): Map<number, number> {
    const durations = new Map([[stop, 0]]);
    for (let row = this.getRowStart(stop); row < this.getRowEnd(stop); row++) {
      durations.set(this.getTargetStop(row), this.getDurationS(row));
    }
    return durations;
  }

  /** Returns one footpath for each connected pair of stops. */
  listPairs(): Footpath[] {
    const pairs: Footpath[] = [];
    for (let fromStop = 0; fromStop < this.data.starts.length - 1; fromStop++) {
      for (let row = this.getRowStart(fromStop); row < this.getRowEnd(fromStop); row++) {
        const toStop = this.getTargetStop(row);
        if (toStop < fromStop) continue;
        const durationS = this.getDurationS(row);
        const delayS = this.data.stepFreeDelaysS[row] ?? NO_STEP_FREE_WALK;
        const stepFreeDurationS = delayS === NO_STEP_FREE_WALK ? undefined : durationS + delayS;
        pairs.push({ fromStop, toStop, durationS, stepFreeDurationS });
      }
    }
    return pairs;
  }

  /** Creates no object per footpath, because that blocks a phone for longer than a plan. */
  #selectStepFree(): Footpaths {
    const { starts, targetStops, durationsS, stepFreeDelaysS } = this.data;
    const stepFreeDurationsS = durationsS.map(
      (durationS, row) => durationS + (stepFreeDelaysS[row] ?? 0),
    );
    const rows: number[] = [];
    const stepFreeStarts = new Int32Array(starts.length);
    for (let stop = 0; stop < starts.length - 1; stop++) {
      const stopRows: number[] = [];
      for (let row = this.getRowStart(stop), end = this.getRowEnd(stop); row < end; row++) {
        if (stepFreeDelaysS[row] !== NO_STEP_FREE_WALK) stopRows.push(row);
      }
      if (stopRows.some((row) => stepFreeDelaysS[row] !== 0)) {
        stopRows.sort(
          (left, right) => (stepFreeDurationsS[left] ?? 0) - (stepFreeDurationsS[right] ?? 0),
        );
      }
      stepFreeStarts[stop + 1] = rows.push(...stopRows);
    }
    return new Footpaths({
      starts: stepFreeStarts,
      targetStops: new Int32Array(rows.map((row) => targetStops[row] ?? 0)),
      durationsS: new Uint16Array(rows.map((row) => stepFreeDurationsS[row] ?? 0)),
      stepFreeDelaysS: new Int16Array(rows.length),
    });
  }
}
