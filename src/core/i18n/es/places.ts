import type { places as english } from '../en/places';

export const places: typeof english = {
  searchLabel: 'Lugar, calle o parada',
  currentLocation: 'Ubicación actual',
  searchByAddress: 'Por dirección',
  clearAddress: 'Cerca de {{name}}. Quitar esta dirección',
  chooseOnMap: 'Elegir en el mapa',
  suggested: 'Lugares destacados',
  noMatchTitle: 'No encontramos lugares',
  noMatchMessage: 'Prueba con calle y número, una esquina o un número de parada.',
  approximateName: '{{name}} (ubicación aproximada)',
  unmatchedNumberName: '{{name}} (no encontramos el número {{number}})',
  pointOnMap: 'Punto en el mapa',
  moveMap: 'Mueve el mapa para ubicar el marcador',
  usePoint: 'Usar este punto',
};
