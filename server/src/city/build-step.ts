import type { City } from '@ochava/contract';

import type { Timetable } from '../routing/timetable.ts';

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
