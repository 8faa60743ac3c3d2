import type { tours as english } from '../en/tours';

export const tours: typeof english = {
  title: 'Paseos',
  placeCount_one: '{{count}} lugar',
  placeCount_other: '{{count}} lugares',
  duration: { walk: '{{duration}} a pie', bike: '{{duration}} en bici' },
  start: 'Iniciar paseo',
  progress: 'Lugar {{number}} de {{total}}',
  nextPlace: 'Próximo: lugar {{number}} de {{total}}',
  skip: 'Omitir',
  skipPlace: 'Omitir {{name}}',
  noRouteToPlace: 'No se omitió el lugar: no encontramos un camino a {{name}}.',
  finished: 'Paseo terminado',
  visitedPlaces_one: 'Visitaste {{visited}} de {{count}} lugar',
  visitedPlaces_other: 'Visitaste {{visited}} de {{count}} lugares',
  readText: 'Leer en voz alta',
  spokenEnd: 'Es el final del paseo.',
  noRoute: 'Este paseo no tiene recorrido por calles. Elige un lugar para ver cómo llegar.',
  hasStairs: 'El recorrido tiene escaleras',
  replace: {
    title: '¿Reemplazar tu viaje actual?',
    message: 'La guía hacia {{destination}} terminará.',
  },
  errors: {
    noLocation: {
      title: 'Tu ubicación no está disponible',
      message: 'El paseo guiado la necesita. Revisa que esté activada y permitida para Ochava.',
    },
    tooFar: { title: 'Estás lejos del inicio', message: 'Puedes iniciar el paseo cuando llegues.' },
    noRouteToStart: {
      title: 'No encontramos un camino al inicio',
      message: 'Puedes iniciar el paseo cuando llegues.',
    },
  },
  places: 'En el recorrido',
  placeNumber: 'Lugar {{number}}',
  planToPlaceHint: 'Muestra cómo llegar',
  stops: 'Paradas del paseo',
  placeLegend: 'Lugar',
  stopLegend: 'Parada',
  planToStart: 'Cómo llegar al inicio',
  empty: {
    title: 'Aún no hay paseos',
    message: 'La ciudad no publicó ningún paseo.',
    action: 'Planea tu viaje',
  },
  missing: {
    title: 'Paseo no encontrado',
    message: 'Puede que la ciudad lo haya quitado.',
    action: 'Ver todos los paseos',
  },
};
