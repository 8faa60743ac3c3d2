import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  offline: 'Sin conexión',
  timeout: 'Está tardando demasiado',
  refused: 'El servidor no está disponible',
  invalidResponse: 'El servidor envió una respuesta inesperada',
  timetableExpired: 'Los horarios guardados vencieron',
  connectToUpdate: 'No incluyen este día. Conéctate para recibir los actuales.',
  rateLimited: 'Demasiados intentos. Prueba más tarde',
  saveFailed: 'No se pudo guardar el cambio. Libera espacio en tu teléfono e inténtalo de nuevo.',
  linkFailed: 'No se pudo abrir el enlace',
  lastUpdated: 'Última actualización: {{time}}',
  checkConnection: 'Revisa tu conexión e inténtalo de nuevo.',
  tryAgainSoon: 'Inténtalo de nuevo en un momento.',
  firstStart: 'Ochava necesita conectarse una vez para descargar las paradas y las líneas.',
  crashTitle: 'Algo salió mal',
  crashMessage: 'Tus tarjetas, favoritos y alarmas están a salvo.',
  notFoundTitle: 'Página no encontrada',
  notFoundHeading: 'Este enlace no lleva a ningún lado',
  notFoundMessage: 'Puede estar mal escrito o desactualizado.',
};
