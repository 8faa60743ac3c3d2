import {
  type AlertDraft,
  citySchema,
  editableAlertsResponseSchema,
  findNearest,
  linesResponseSchema,
  stopsResponseSchema,
} from '@ochava/contract';

import { DEMO_LINE_ID } from '../demo-city/city-profile.ts';
import type { AdminClient } from './admin-client.ts';
import { findSampleDetour, type StopSequence } from './sample-detour.ts';

const COLLECTION_PATH = '/admin/alerts';
const HOUR_MS = 3_600_000;
/** If fewer stops than this follow the city centre, the sequence starts before the centre. */
const MIN_SEQUENCE_LENGTH = 12;

interface CentralSequence extends StopSequence {
  readonly headsign: string;
}

/** Returns the ISO 8601 instant `hourCount` hours after the start of the current hour. */
function getInstantInHours(hourCount: number): string {
  return new Date((Math.floor(Date.now() / HOUR_MS) + hourCount) * HOUR_MS).toISOString();
}

/**
 * Returns each line's stops onward from the city's centre, the most central line first. The line
 * that the documentation's examples use stays free of alerts.
 */
async function listCentralSequences(editor: AdminClient): Promise<CentralSequence[]> {
  const { center } = await editor.getResource('/city', citySchema);
  const { lines } = await editor.getResource('/lines', linesResponseSchema);
  const { stops } = await editor.getResource('/stops', stopsResponseSchema);
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));

  return lines
    .filter(({ shortName }) => shortName !== DEMO_LINE_ID)
    .flatMap(({ id: lineId, directions: [direction] }) => {
      const lineStops = direction?.stopIds.flatMap((id) => stopsById.get(id) ?? []) ?? [];
      const [nearest] = findNearest(lineStops.slice(0, -1), center);
      if (!direction || !nearest) return [];
      const onwardStopCount = lineStops.length - direction.stopIds.indexOf(nearest.id);
      const onwardStops = lineStops.slice(-Math.max(onwardStopCount, MIN_SEQUENCE_LENGTH));
      return { ...direction, lineId, stops: onwardStops, distanceM: nearest.distanceM };
    })
    .sort((left, right) => left.distanceM - right.distanceM);
}

async function createRoadworksDetour(
  editor: AdminClient,
  sequence: CentralSequence,
): Promise<AlertDraft> {
  const { lineId, headsign, stops } = sequence;
  const detour = await findSampleDetour(editor, { ...sequence, stops: stops.slice(1) });
  const [street] = (detour?.closedStop.name ?? headsign).split(/ [&+y] /);
  return {
    kind: 'detour',
    lineIds: [lineId],
    ...detour?.scope,
    title: `Roadworks on ${street}`,
    body: `Buses toward ${headsign} take a parallel street while this block is repaved.`,
    translations: {
      es: {
        title: `Obras en ${street}`,
        body: `Los autobuses hacia ${headsign} circulan por una calle paralela mientras se repavimenta la cuadra.`,
      },
    },
    start: getInstantInHours(-3),
    end: getInstantInHours(78),
  };
}

async function createRepairDetour(
  editor: AdminClient,
  sequence: CentralSequence,
): Promise<AlertDraft> {
  const { lineId, headsign, stops } = sequence;
  const detour = await findSampleDetour(editor, { ...sequence, stops: stops.slice(4) });
  return {
    kind: 'detour',
    lineIds: [lineId],
    ...detour?.scope,
    title: 'Water main repair',
    body: `Buses toward ${headsign} go around the closed street. Allow 5 more minutes.`,
    translations: {
      es: {
        title: 'Reparación de un caño de agua',
        body: `Los autobuses hacia ${headsign} rodean la calle cortada. El viaje demora 5 minutos más.`,
      },
    },
    start: getInstantInHours(-20),
  };
}

function createSegmentScope(
  { lineId, stops }: CentralSequence,
  firstIndex: number,
): Omit<AlertDraft, 'title'> {
  const segmentStops = stops.slice(firstIndex, firstIndex + 5);
  const [from, to] = segmentStops.length > 1 ? [segmentStops.at(0), segmentStops.at(-1)] : [];
  return { kind: 'cut', lineIds: [lineId], fromStopId: from?.id, toStopId: to?.id };
}

function createStormCut(sequence: CentralSequence): AlertDraft {
  return {
    ...createSegmentScope(sequence, 5),
    title: 'Storm damage',
    body: 'No buses run on this part of the line while crews clear fallen trees and cables. The rest of the line runs as usual.',
    translations: {
      es: {
        title: 'Daños por la tormenta',
        body: 'No hay servicio en este tramo mientras se retiran árboles y cables caídos. El resto de la línea funciona con normalidad.',
      },
    },
    start: getInstantInHours(-1),
    end: getInstantInHours(26),
  };
}

function createUpcomingCut(sequence: CentralSequence): AlertDraft {
  return {
    ...createSegmentScope(sequence, 1),
    title: 'City marathon',
    body: 'Streets in the center close for the race. Service resumes as soon as the last runners have passed.',
    translations: {
      es: {
        title: 'Maratón de la ciudad',
        body: 'Las calles del centro se cierran por la carrera. El servicio se reanuda cuando pasen los últimos corredores.',
      },
    },
    start: getInstantInHours(46),
    end: getInstantInHours(52),
  };
}

/** Publishes one cut, two detours and one upcoming alert, replacing those of an earlier run. */
export async function seedAlerts(editor: AdminClient): Promise<void> {
  const [first, ...others] = await listCentralSequences(editor);
  if (!first) return;
  const [second = first, third = first, fourth = first] = others;
  const drafts = [
    createUpcomingCut(fourth),
    createStormCut(third),
    await createRepairDetour(editor, second),
    await createRoadworksDetour(editor, first),
  ];

  const { alerts } = await editor.getResource(COLLECTION_PATH, editableAlertsResponseSchema);
  for (const { id, title } of alerts) {
    const isSeeded = drafts.some((draft) => draft.title === title);
    if (isSeeded) await editor.sendRequest('DELETE', `${COLLECTION_PATH}/${id}`);
  }
  for (const draft of drafts) await editor.sendRequest('POST', COLLECTION_PATH, draft);
}
