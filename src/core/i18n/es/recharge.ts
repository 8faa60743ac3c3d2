import type { recharge as english } from '../en/recharge';

export const recharge: typeof english = {
  title: 'Puntos de recarga',
  summary_one: '{{count}} punto · {{openCount}} atendiendo ahora',
  summary_other: '{{count}} puntos · {{openCount}} atendiendo ahora',
  openNow: 'Abierto ahora',
  notOpenLegend: 'Cerrado o sin dato',
  walkThere: 'Ir a pie',
  planTrip: 'Cómo llegar',
  straightDistance: '{{distance}} en línea recta',
  fromLocation: '{{walk}} desde tu ubicación',
  noWalk: 'No encontramos un camino a pie',
  noStepFreeWalk: 'No encontramos un camino a pie sin escaleras',
  backToList: 'Volver a la lista',
  locationDenied: 'Mueve el mapa para ver los puntos de otra zona.',
  noneOpen: {
    title: 'Ninguno figura abierto',
    message: 'Están cerrados o sin horario conocido.',
    action: 'Ver todos',
  },
  empty: {
    title: 'Aún no hay puntos de recarga',
    message: 'La ciudad no publicó dónde recargar.',
  },
};
