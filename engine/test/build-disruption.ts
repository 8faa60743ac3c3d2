import { type AffectedSegment, type Alert, createWholeDirectionSegment } from '@ochava/contract';

/** This date is a Friday. */
export const TEST_DATE = '2027-01-15';

/** `clockTime` is `HH:MM` or `HH:MM:SS` in UTC on `TEST_DATE`; the hours may exceed 23. */
export function toInstant(clockTime: string): string {
  const [hours = 0, minutes = 0, seconds = 0] = clockTime.split(':').map(Number);
  return new Date(
    Date.parse(TEST_DATE) + (hours * 3600 + minutes * 60 + seconds) * 1000,
  ).toISOString();
}

export function toClockTime(instant: string | Date): string {
  return new Date(instant).toISOString().slice(11, 16);
}

/** Builds an alert with id `kind` on direction 0 of one line, active from the start of `TEST_DATE`. */
export function buildDisruption(
  kind: Alert['kind'],
  segment: Partial<AffectedSegment> & Pick<AffectedSegment, 'lineId'>,
  overrides: Partial<Alert> = {},
): Alert {
  const { lineId } = segment;
  return {
    id: kind,
    kind,
    lineIds: [lineId],
    title: `Line ${lineId}`,
    body: '',
    translations: {},
    start: toInstant('00:00'),
    end: null,
    activePeriods: [],
    detourShape: segment.shape ?? null,
    waypoints: [],
    temporaryStops: [],
    affectedSegments: [{ ...createWholeDirectionSegment({ lineId, directionId: 0 }), ...segment }],
    version: 1,
    ...overrides,
  };
}
