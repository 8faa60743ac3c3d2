import type { tours as english } from '../en/tours';

export const tours: typeof english = {
  title: 'Paseos',
  placeCount_one: '{{count}} lugar',
  placeCount_other: '{{count}} lugares',
  approximateLength: 'unos {{distance}}',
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
