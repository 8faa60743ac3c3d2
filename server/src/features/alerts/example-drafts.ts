import type { AlertDraft } from '@ochava/contract';
import type { LineNetwork } from '@ochava/engine/alerts/line-network.ts';

/** Creates the request examples of the `/docs` page from this city's lines, without routing. */
export function createExampleDrafts(network: LineNetwork): AlertDraft[] {
  const notice: AlertDraft = {
    kind: 'notice',
    title: 'Holiday timetable on Monday',
    translations: { es: { title: 'El lunes rige el horario de feriado' } },
  };
  const direction = network.lines
    .flatMap(({ id }) => network.listDirections(id, null))
    .find(({ stops }) => new Set(stops.slice(0, 3)).size === 3);
  const [from, middle, to] = direction?.stops ?? [];
  if (!direction || !from || !middle || !to) return [notice];

  const lineIds = [direction.lineId];
  return [
    notice,
    { kind: 'cut', title: 'Line suspended', lineIds },
    {
      kind: 'cut',
      title: 'No service between two stops on Sunday mornings',
      lineIds,
      fromStopId: from.id,
      toStopId: to.id,
      recurrence: { weekdays: ['sunday'], startTime: '08:00', endTime: '13:00' },
    },
    { kind: 'cut', title: 'Stop closed', closedStopIds: [middle.id] },
  ];
}
