import { UNKNOWN_LINE_NAME } from '@ochava/contract';

import type { Timetable } from './timetable.ts';
import type { TimetableLine } from './timetable-data.ts';

/**
 * Lists one nameless line per vehicle type, for added trips whose stops fit several lines. In the
 * timetable of added trips, they follow the city's lines.
 */
export function listUnknownLines({ lines }: Timetable): TimetableLine[] {
  const linesByVehicleType = new Map(lines.map((line) => [line.summary.vehicleType, line]));
  return [...linesByVehicleType].map(([vehicleType, line]) => ({
    ...line,
    summary: {
      id: `unknown-line:${vehicleType}`,
      shortName: UNKNOWN_LINE_NAME,
      color: '#56635C',
      textColor: '#FFFFFF',
      vehicleType,
    },
    longName: '',
  }));
}

/** Returns the index of the unknown line with the vehicle type of the city's line `lineIndex`. */
export function getUnknownLineIndex(city: Timetable, lineIndex: number): number {
  const { vehicleType } = city.getLine(lineIndex).summary;
  return (
    city.lines.length +
    listUnknownLines(city).findIndex(({ summary }) => summary.vehicleType === vehicleType)
  );
}

export function isUnknownLineIndex(city: Timetable, lineIndex: number): boolean {
  return lineIndex >= city.lines.length;
}
