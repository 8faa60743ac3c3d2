import type { StationPath } from '../timetable/transfer-data.ts';
import type { Footpaths } from './footpaths.ts';

/** A part of the walk of a transfer: along streets, or a `StationPath`. */
export type WalkSegment = StationPath | Pick<StationPath, 'from' | 'to' | 'durationS'>;

interface StationWalkSource {
  readonly footpaths: Footpaths;
  /** The paths that the rider can use, with durations at the rider's speed. */
  readonly paths: readonly StationPath[];
  /** All paths of the feed, whether the rider can use them or not. */
  readonly feedPaths: readonly StationPath[];
  readonly enclosedStops: ReadonlySet<number>;
  readonly isEntrance: (point: number) => boolean;
}

export function sumSegmentDurationsS(segments: readonly WalkSegment[]): number {
  return segments.reduce((totalS, { durationS }) => totalS + durationS, 0);
}

/** Joins footpaths and station paths into the walks between stops. */
export class StationWalks {
  readonly #source: StationWalkSource;
  readonly #pathsByStart: ReadonlyMap<number, readonly StationPath[]>;
  readonly #feedPathsByStart: ReadonlyMap<number, readonly StationPath[]>;

  constructor(source: StationWalkSource) {
    this.#source = source;
    this.#pathsByStart = Map.groupBy(source.paths, ({ from }) => from);
    this.#feedPathsByStart = Map.groupBy(source.feedPaths, ({ from }) => from);
  }

  listPathsFrom(point: number): readonly StationPath[] {
    return this.#pathsByStart.get(point) ?? [];
  }

  /** Returns the fastest walk to each stop that a transfer can reach, including `stop` itself. */
  mapWalksFrom(stop: number): Map<number, readonly WalkSegment[]> {
    const { enclosedStops, isEntrance } = this.#source;
    const paths = this.listPathsFrom(stop);
    const streetWalks = enclosedStops.has(stop)
      ? paths
          .filter(({ to }) => isEntrance(to))
          .flatMap((exit) => this.#listStreetWalks(exit.to).map((walk) => [exit, ...walk]))
      : this.#listStreetWalks(stop);
    const platformWalks = paths.filter(({ to }) => !isEntrance(to)).map((path) => [path]);

    const walks = new Map<number, readonly WalkSegment[]>([[stop, []]]);
    for (const walk of [...platformWalks, ...streetWalks]) {
      const toStop = walk.at(-1)?.to ?? stop;
      const best = walks.get(toStop);
      if (!best || sumSegmentDurationsS(walk) < sumSegmentDurationsS(best)) walks.set(toStop, walk);
    }
    return walks;
  }

  /** Lists the walks that start with a footpath and end at a stop, through an entrance if needed. */
  #listStreetWalks(from: number): WalkSegment[][] {
    const { footpaths, enclosedStops, isEntrance } = this.#source;
    return [...footpaths.mapDurationsFrom(from)].flatMap(([to, durationS]): WalkSegment[][] => {
      if (to === from || enclosedStops.has(to)) return [];
      const footpath = { from, to, durationS };
      if (isEntrance(to)) return this.listPathsFrom(to).map((path) => [footpath, path]);
      // The feed's pathways between two platforms replace the street above them.
      return this.#hasFeedPath(from, to) || this.#hasFeedPath(to, from) ? [] : [[footpath]];
    });
  }

  #hasFeedPath(from: number, to: number): boolean {
    return this.#feedPathsByStart.get(from)?.some((path) => path.to === to) ?? false;
  }
}
