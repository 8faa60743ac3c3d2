import type { alarms as english } from '../en/alarms';

export const alarms: typeof english = {
  title: 'Alarmas',
  activeHeading: 'Activas · {{activeCount}} de {{maxCount}}',
  endedHeading: 'Anteriores',
  empty: {
    title: 'No tienes alarmas',
    titleWithReminders: 'Agrega una alarma de parada',
    message:
      'Toca la campana en una llegada o en la parada de una línea y tu teléfono te avisará cuando esté cerca.',
    action: 'Buscar una parada',
  },
  row: {
    radius: 'Suena a {{distance}}',
    guidanceRadius: 'Tu viaje, suena a {{distance}}',
    vehicle: 'Suena {{duration}} antes',
    vehicleStatus: 'Llega en {{duration}}',
    distance: 'A {{distance}}',
    fired: 'Sonó {{time}}',
    cancelled: 'Cancelada {{time}}',
    departed: 'El vehículo pasó {{time}}',
    openTripHint: 'Abre la guía',
    openStopHint: 'Abre las llegadas de esta parada',
    planTripHint: 'Planea un viaje a este lugar',
    delete: 'Eliminar la alarma de {{target}}',
  },
  result: {
    set: 'Alarma activada para {{target}}.',
    removed: 'Alarma de {{target}} eliminada.',
    onlyWhileOpen: 'Las alarmas solo funcionan con la app abierta.',
    limitReached: 'Puedes tener hasta {{maxCount}} alarmas activas. Elimina una para agregar otra.',
    alreadySet: 'Esa alarma ya está activada.',
    vehicleNotStopping: 'Ese vehículo no pasará por esta parada. Elige uno posterior.',
    locationDenied: 'Esta alarma necesita tu ubicación. Permítela en los ajustes del teléfono.',
  },
  event: {
    stopTitle: 'Tu parada está cerca',
    boardingTitle: 'Tu parada de subida está cerca',
    alightingTitle: 'Prepárate para bajar',
    destinationTitle: 'Tu destino está cerca',
    distance: '{{target}} está a {{distance}}.',
    close: '{{target}} debería estar cerca.',
    vehicleTitle: 'Tu {{vehicle}} está cerca',
    vehicle: '{{line}} llega a {{stop}} en {{duration}}.',
    vehicleArriving: '{{line}} está llegando a {{stop}}.',
    cancelledTitle: 'Tu {{vehicle}} no vendrá',
    cancelled: '{{line}}: el viaje fue cancelado.',
    skipped: '{{line}} no parará en {{stop}}.',
    departedTitle: 'Tu {{vehicle}} ya pasó',
    departed: '{{line}} ya pasó por {{stop}}.',
    unconfirmedAlightingTitle: 'Si vas a bordo, prepárate para bajar',
    timetableChangedTitle: 'Tu alarma terminó',
    timetableChanged:
      'Cambiaron los horarios y no se puede seguir {{line}} en {{stop}}. Vuelve a poner la alarma.',
    testTitle: 'Alarma de prueba',
    test: 'Así sabrás que tu parada está cerca.',
  },
  permission: {
    alarmsTitle: 'Deja que Ochava te avise a tiempo',
    alarmsMessage:
      'Con tu ubicación, Ochava sabe cuándo estás cerca de tu parada, y una notificación llama tu atención. Las alarmas y la guía te siguen en este teléfono, y envían tu posición solo para planear una nueva ruta.',
    backgroundTitle: 'Alarmas con la pantalla bloqueada',
    backgroundMessage:
      'Ochava usa tu ubicación para avisarte cerca de tu parada y guiar tu viaje, incluso cuando la app está cerrada o no está en uso. Lo hace solo mientras hay una alarma o una guía activa, y envía tu posición al servidor de la ciudad solo para planear una nueva ruta. Para eso necesita la ubicación todo el tiempo.',
    exactAlarmsTitle: 'Recibe las alarmas a tiempo',
    exactAlarmsMessage:
      'Android puede demorar varios minutos las alarmas y los recordatorios. Para recibirlos a tiempo, activa «Alarmas y recordatorios» en la próxima pantalla.',
    continue: 'Continuar',
    notNow: 'Ahora no',
  },
  notice: {
    locationTitle: 'La ubicación está desactivada',
    locationMessage:
      'La guía y las alarmas de parada no pueden seguirte. Las de vehículo siguen sonando.',
    locationSwitchTitle: 'La ubicación del teléfono está apagada',
    locationSwitchMessage: 'Actívala para que la guía y las alarmas de parada puedan seguirte.',
    exactAlarmsTitle: 'Las alarmas pueden sonar tarde',
    exactAlarmsMessage: 'Activa «Alarmas y recordatorios» para Ochava y recíbelas a tiempo.',
    reminderMayBeLate: 'Puede sonar tarde, porque «Alarmas y recordatorios» está desactivado.',
    preciseLocationTitle: 'La ubicación precisa está desactivada',
    preciseLocationMessage: 'La guía y las alarmas no pueden saber de qué parada estás cerca.',
    backgroundLocationTitle: 'Las alarmas solo funcionan con la app abierta',
    backgroundLocationMessage:
      'Permite la ubicación todo el tiempo para oírlas con la pantalla bloqueada.',
    notificationsTitle: 'Las notificaciones están desactivadas',
    notificationsMessage:
      'Con la pantalla bloqueada, las alarmas no muestran un mensaje y quizá no vibren.',
  },
  channels: { vibrating: 'Alarmas', nonVibrating: 'Alarmas sin vibración' },
  tracking: {
    title: 'Ochava está pendiente de tu parada',
    body: 'La ubicación se usa hasta que terminen tus alarmas y la guía.',
  },
};
