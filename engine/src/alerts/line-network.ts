import {
  createPolyline,
  type Line,
  type LineDirection,
  type Polyline,
  type Stop,
  toPoint,
} from '@ochava/contract';

import { matchLines } from '../search/line-search.ts';
import { matchStops } from '../search/stop-search.ts';
import { matchShape } from '../timetable/match-shape.ts';

/** Marks the description of a line or stop that is gone, so that it does not match a similar one. */
export const REMOVED_PREFIX = '(removed) ';

/** One direction of a line with its stops in travel order. */
export interface NetworkDirection extends LineDirection {
  readonly lineId: string;
  readonly stops: readonly Stop[];
}

export interface MeasuredPath {
  readonly path: Polyline;
  readonly stops: readonly (Stop & { readonly alongM: number })[];
}

/** Looks up the lines and stops that alerts refer to. */
export class LineNetwork {
  readonly lines: readonly Line[];
  readonly stops: readonly Stop[];
  readonly #linesById: ReadonlyMap<string, Line>;
  readonly #stopsById: ReadonlyMap<string, Stop>;

  constructor({ lines, stops }: { lines: readonly Line[]; stops: readonly Stop[] }) {
    this.lines = lines;
    this.stops = stops;
    this.#linesById = new Map(lines.map((line) => [line.id, line]));
    this.#stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  }

  getLine(lineId: string): Line | undefined {
    return this.#linesById.get(lineId);
  }

  getStop(stopId: string): Stop | undefined {
    return this.#stopsById.get(stopId);
  }

  /** Returns the line whose id is `reference`, or otherwise the lines that it names. */
  findLines(reference: string): Line[] {
    const line = this.getLine(reference);
    if (line) return [line];
    return reference.startsWith(REMOVED_PREFIX) ? [] : matchLines(this.lines, reference);
  }

  /** Returns the stop whose id is `reference`, or otherwise the stops with that code or name. */
  findStops(reference: string): Stop[] {
    const stop = this.getStop(reference);
    if (stop) return [stop];
    return reference.startsWith(REMOVED_PREFIX) ? [] : matchStops(this.stops, reference);
  }

  /** @param directionId - Null selects both directions. */
  listDirections(lineId: string, directionId: number | null): NetworkDirection[] {
    return (this.getLine(lineId)?.directions ?? [])
      .filter((direction) => directionId === null || direction.directionId === directionId)
      .map((direction) => ({
        ...direction,
        lineId,
        stops: direction.stopIds.flatMap((stopId) => this.getStop(stopId) ?? []),
      }));
  }
}

export function measurePath({ stops, shape }: NetworkDirection): MeasuredPath {
  const match = matchShape(stops, shape.map(toPoint));
  return {
    path: createPolyline(match.shape),
    stops: stops.map((stop, index) => ({ ...stop, alongM: match.stopDistancesM[index] ?? 0 })),
  };
}
