import type { hours as english } from '../en/hours';

export const hours: typeof english = {
  open: 'Abierto',
  closed: 'Cerrado',
  closingSoon: 'Por cerrar',
  alwaysOpen: 'Abierto las 24 horas',
  unknown: 'Horario desconocido',
  closesAt: 'Cierra a las {{time}}',
  closesOn: 'Cierra {{dayAndTime}}',
  opensAt: 'Abre a las {{time}}',
  opensOn: 'Abre {{dayAndTime}}',
  allDay: '24 horas',
  everyDay: 'Todos los días',
  dayRange: '{{firstDay}} a {{lastDay}}',
  spokenTimeRange: 'de {{startTime}} a {{endTime}}',
};
