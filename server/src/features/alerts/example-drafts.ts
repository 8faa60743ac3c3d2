import {
  type AlertDraft,
  alertDraftSchema,
  calculateBearingDegrees,
  type Coordinate,
  METERS_PER_LATITUDE_DEGREE,
  type Point,
  RADIANS_PER_DEGREE,
} from '@ochava/contract';
import { prepareAlert } from '@ochava/engine/alerts/prepare-alert.ts';
import type { NetworkDirection } from '@ochava/engine/alerts/transit-network.ts';

import { HttpError } from '../../core/http-error.ts';
import type { AlertGeography } from './alert-record.ts';

const BLOCK_LENGTH_M = 120;

/** Two waypoints that are `offsetM` to the right of `from` and `to`; to the left if negative. */
export function createParallelWaypoints(from: Point, to: Point, offsetM: number): Coordinate[] {
  const radians = (calculateBearingDegrees(from, to) + 90) * RADIANS_PER_DEGREE;
  const offsetDegrees = offsetM / METERS_PER_LATITUDE_DEGREE;
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(5));
  return [from, to].map(({ lat, lon }) => [
    roundDegrees(lat + offsetDegrees * Math.cos(radians)),
    roundDegrees(lon + (offsetDegrees * Math.sin(radians)) / Math.cos(lat * RADIANS_PER_DEGREE)),
  ]);
}

function createDirectionDrafts({ lineId, directionId, stops }: NetworkDirection): AlertDraft[] {
  const [from, middle, to] = stops.slice(Math.floor(stops.length / 3));
  const lineCut: AlertDraft = { kind: 'cut', title: 'Line suspended', lineIds: [lineId] };
  if (!from || !middle || !to) return [lineCut];
  return [
    {
      kind: 'detour',
      title: 'Detour for roadworks',
      body: 'Buses take the next street while this one is repaved.',
      translations: {
        es: { title: 'Desvío por obras', body: 'Los autobuses circulan por la calle paralela.' },
      },
      lineIds: [lineId],
      directionId,
      waypoints: createParallelWaypoints(from, to, BLOCK_LENGTH_M),
    },
    lineCut,
    {
      kind: 'cut',
      title: 'No service between two stops on Sunday mornings',
      lineIds: [lineId],
      fromStopId: from.id,
      toStopId: to.id,
      recurrence: { weekdays: ['sunday'], startTime: '08:00', endTime: '13:00' },
    },
    { kind: 'cut', title: 'Stop closed', closedStopIds: [middle.id] },
  ];
}

function isPublishable(draft: AlertDraft, geography: AlertGeography): boolean {
  try {
    prepareAlert(alertDraftSchema.parse(draft), geography);
    return true;
  } catch (error) {
    if (error instanceof HttpError) return false;
    throw error;
  }
}

/** The examples of the `/docs` page: one of each kind, all valid in this city. */
export function createExampleDrafts(geography: AlertGeography): AlertDraft[] {
  const { network } = geography;
  const candidates = network.lines
    .flatMap(({ id }) => network.listDirections(id, null))
    .flatMap(createDirectionDrafts);
  return [...Map.groupBy(candidates, ({ title }) => title).values()].flatMap(
    (drafts) => drafts.find((draft) => isPublishable(draft, geography)) ?? [],
  );
}
