import type { lines as english } from '../en/lines';

export const lines: typeof english = {
  title: 'Líneas',
  search: 'Línea o destino',
  stopCount_one: '1 parada',
  stopCount_other: '{{count}} paradas',
  noMatch: {
    title: 'No encontramos la línea',
    message: 'Nada coincide con “{{query}}”. Prueba con el número que lleva el autobús.',
    action: 'Ver todas las líneas',
  },
  notFound: {
    title: 'Esta línea no figura en los horarios',
    message: 'Puede que haya cambiado de nombre o que ya no circule.',
    action: 'Ver líneas',
  },
  direction: 'Sentido',
  toHeadsign: 'A {{headsign}}',
  vehicleCount_one: '1 en camino',
  vehicleCount_other: '{{count}} en camino',
  vehicleApproaching: 'Se acerca un {{vehicle}}',
  connections: 'También {{lines}}',
  spokenConnections_one: 'Transbordo a la línea {{lines}}',
  spokenConnections_other: 'Transbordo a las líneas {{lines}}',
  connectionCount: '{{count}} líneas más',
  temporaryStop: 'Parada provisional',
  starred: 'Favorita',
  hours: '{{first}} – {{last}} desde la cabecera',
  spokenHours: 'Sale de la cabecera de {{first}} a {{last}}',
  noDeparturesToday: 'Hoy no sale de la cabecera',
  notServed: 'No para aquí',
  alarm: 'Alarma cerca de {{stop}}',
};
