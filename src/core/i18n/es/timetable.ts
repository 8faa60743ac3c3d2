import type { timetable as english } from '../en/timetable';

export const timetable: typeof english = {
  title: 'Horarios',
  openLine: 'Horarios de la línea {{line}}',
  fromStop: 'Desde {{name}}',
  line: 'Línea',
  chooseLine: 'Elegir una línea',
  date: 'Fecha',
  chooseDate: 'Elegir una fecha',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  first: 'Primero',
  last: 'Último',
  currentHeadway: 'Ahora cada',
  usualHeadway: 'En general cada',
  afterMidnight: 'Después de medianoche',
  spoken: {
    hours: 'Primero a las {{first}}, último a las {{last}}',
    range: '{{min}} a {{max}}',
    hour: 'Salidas a las {{times}}',
    next: 'La próxima es a las {{time}}',
  },
  interruption: 'Algunos de estos no paran aquí',
  noServiceTitle: 'No hay salidas este día',
  noServiceMessage: 'Elige otro día u otra línea.',
  unpublishedTitle: 'No hay horarios para este día',
  unpublishedMessage: 'La ciudad no publicó horarios para esta fecha.',
};
