import type { hours as english } from '../en/hours';

export const hours: typeof english = {
  open: 'Abierto',
  closed: 'Cerrado',
  closingSoon: 'Por cerrar',
  alwaysOpen: 'Abierto las 24 horas',
  unknown: 'Horario desconocido',
  closesAt: 'Cierra a las {{time}}',
  closesTomorrow: 'Cierra {{dayAndTime}}',
  closesOn: 'Cierra el {{dayAndTime}}',
  opensAt: 'Abre a las {{time}}',
  opensTomorrow: 'Abre {{dayAndTime}}',
  opensOn: 'Abre el {{dayAndTime}}',
  allDay: '24 horas',
  everyDay: 'Todos los días',
  unusualWeek: 'Estos 7 días, desde hoy, tienen horario de feriado o de temporada.',
  dayRange: '{{firstDay}} a {{lastDay}}',
  spokenTimeRange: 'de {{startTime}} a {{endTime}}',
};
