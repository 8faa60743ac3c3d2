import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  heading: 'Avisos para salir',
  set: 'Avisarme cuándo salir',
  remove: 'Quitar el aviso',
  leaveAt: 'Sal a las {{time}}',
  leaveAt_named: 'Sal a las {{time}} hacia {{destination}}',
  boarding: 'La {{line}} sale de {{stop}} a las {{time}}.',
  withoutVehicle: 'Abre el viaje para ver el camino.',
  cancelledTitle: 'Tu viaje cambió',
  cancelled: 'La {{line}} no va a parar en {{stop}} a las {{time}}. Busca otra opción.',
  openHint: 'Abre el viaje o la parada',
  delete: 'Eliminar el aviso: {{title}}',
  offer: {
    title: '¿Te avisamos cuándo salir?',
    message: 'La parada está a {{duration}} a pie. Para llegar a tiempo, sal a las {{time}}.',
    decline: 'Solo la alarma',
  },
  result: {
    set: 'Aviso activado. {{title}}.',
    deleted: 'Aviso eliminado.',
    tooLate: 'Ya es hora de salir.',
    notificationsDenied:
      'Los avisos necesitan notificaciones. Permítelas en los ajustes de tu teléfono.',
  },
};
