import {
  type AlertDraft,
  alertDraftSchema,
  calculateBearingDegrees,
  type Coordinate,
  offsetPoint,
  type Point,
  RADIANS_PER_DEGREE,
} from '@ochava/contract';
import type { AlertGeography } from '@ochava/engine/alerts/alert-content.ts';
import { AlertDraftError } from '@ochava/engine/alerts/alert-draft-error.ts';
import type { NetworkDirection } from '@ochava/engine/alerts/line-network.ts';
import { prepareAlert } from '@ochava/engine/alerts/prepare-alert.ts';

const BLOCK_LENGTH_M = 120;

/** Returns two waypoints `offsetM` to the right of `from` and `to`, or to the left if it is negative. */
export function createParallelWaypoints(from: Point, to: Point, offsetM: number): Coordinate[] {
  const radians = (calculateBearingDegrees(from, to) + 90) * RADIANS_PER_DEGREE;
  const offset = { northM: offsetM * Math.cos(radians), eastM: offsetM * Math.sin(radians) };
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(5));
  return [from, to]
    .map((point) => offsetPoint(point, offset))
    .map(({ lat, lon }) => [roundDegrees(lat), roundDegrees(lon)]);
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
    if (error instanceof AlertDraftError) return false;
    throw error;
  }
}

/** Creates the request examples of the `/docs` page, each of which is valid in this city. */
export function createExampleDrafts(geography: AlertGeography): AlertDraft[] {
  const { network } = geography;
  const candidates = network.lines
    .flatMap(({ id }) => network.listDirections(id, null))
    .flatMap(createDirectionDrafts);
  return [...Map.groupBy(candidates, ({ title }) => title).values()].flatMap(
    (drafts) => drafts.find((draft) => isPublishable(draft, geography)) ?? [],
  );
}
