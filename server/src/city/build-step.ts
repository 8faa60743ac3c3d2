import type { City } from '@ochava/contract';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';

/** The input of each step that `build:city` runs after the GTFS import. */
export interface BuildContext {
  readonly cityDirectory: string;
  /** A staging directory that holds the files of the earlier steps. */
  readonly outputDirectory: string;
  readonly city: City;
  readonly timetable: Timetable;
}

export interface BuildStepResult {
  /** One line for the build summary, such as `1,040 recharge points`. */
  readonly summary: string;
  readonly warnings?: readonly string[];
}

/** For example `3,595 stops, 52 lines` for `{ stops: 3595, lines: 52 }`. */
export function formatCounts(counts: Readonly<Record<string, number>>): string {
  return Object.entries(counts)
    .map(([label, count]) => `${count.toLocaleString('en')} ${label}`)
    .join(', ');
}
