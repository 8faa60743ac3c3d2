/**
 * The serializable form of `Footpaths`. The rows of stop `i` run from `starts[i]` to `starts[i +
 * 1]`.
 */
export interface FootpathData {
  readonly starts: Int32Array;
  readonly targetStops: Int32Array;
  readonly durationsS: Uint16Array;
}

export interface Footpath {
  readonly fromStop: number;
  readonly toStop: number;
  readonly durationS: number;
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
    for (const { fromStop, toStop, durationS } of footpaths) {
      rowsByStop[fromStop]?.push({ toStop, durationS });
      rowsByStop[toStop]?.push({ toStop: fromStop, durationS });
    }
    const rows = rowsByStop.flatMap((stopRows) =>
      stopRows.sort((left, right) => left.durationS - right.durationS),
    );
    let rowCount = 0;
    return new Footpaths({
      starts: Int32Array.from([[], ...rowsByStop], ({ length }) => (rowCount += length)),
      targetStops: Int32Array.from(rows, ({ toStop }) => toStop),
      durationsS: Uint16Array.from(rows, ({ durationS }) => durationS),
    });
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
    return [...this.data.starts.keys()].flatMap((fromStop) =>
      [...this.mapDurationsFrom(fromStop)]
        .filter(([toStop]) => toStop > fromStop)
        .map(([toStop, durationS]) => ({ fromStop, toStop, durationS })),
    );
  }
}
