import type { CityData } from '@ochava/engine/city/city-data.ts';

export interface BuildStepResult<SectionName extends keyof CityData> {
  /** The sections of the city file that the step compiled. */
  readonly sections: Pick<CityData, SectionName>;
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
