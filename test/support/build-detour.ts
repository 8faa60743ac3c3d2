import { type Alert, createWholeDirectionSegment } from '@ochava/contract';

import { buildAlert } from '../../dev/fakes/fake-builders';

const TEMPORARY_STOP = {
  id: 'temporary-1',
  name: 'Pine St & Market St',
  lat: 41.5005,
  lon: -90.4985,
};

/** Line 120 toward South Terminal skips stop 4512 and serves a temporary stop one block east. */
export function buildDetour(overrides: Partial<Alert> = {}): Alert {
  return buildAlert({
    id: 'detour',
    kind: 'detour',
    title: 'Roadworks on Central Avenue',
    temporaryStops: [TEMPORARY_STOP],
    affectedSegments: [
      {
        ...createWholeDirectionSegment({ lineId: '120', directionId: 0 }),
        stopIds: ['4510', '4512', '4514'],
        // prettier-ignore
        shape: [[41.502, -90.5], [41.502, -90.4985], [41.499, -90.4985], [41.499, -90.5]],
        closedStopIds: ['4512'],
        replacementStops: [
          {
            ...TEMPORARY_STOP,
            closedStopId: '4512',
            stopId: TEMPORARY_STOP.id,
            code: null,
            distanceM: 125,
          },
        ],
      },
    ],
    ...overrides,
  });
}
