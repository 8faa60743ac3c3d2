import type { parking as english } from '../en/parking';

export const parking: typeof english = {
  title: 'Estacionar',
  zoneCount_one: '{{count}} zona con parquímetro',
  zoneCount_other: '{{count}} zonas con parquímetro',
  perHour: 'por hora',
  hourlyRate: '{{rate}}/h',
  paid: {
    always: 'Se paga a toda hora',
    untilToday: 'Se paga hasta las {{time}}',
    untilTomorrow: 'Se paga hasta {{time}}',
    untilLater: 'Se paga hasta el {{time}}',
  },
  free: {
    always: 'Siempre gratis',
    untilToday: 'Gratis hasta las {{time}}',
    untilTomorrow: 'Gratis hasta {{time}}',
    untilLater: 'Gratis hasta el {{time}}',
  },
  unknownHours: 'Consulta el horario en las señales',
  paidHours: 'Horario de pago',
  noCharge: 'Gratis',
  insideZone: 'Estás en esta zona',
  outsideZones: 'Estás fuera de las zonas de pago',
  showAllZones: 'Ver todas las zonas',
  meter: 'Parquímetro',
  meterLegend: 'Parquímetro',
  nearestMeter: 'Parquímetro más cercano',
  meterCount_one: '{{count}} parquímetro',
  meterCount_other: '{{count}} parquímetros',
  walkToMeter: 'Muestra cómo llegar a pie',
  planTrip: 'Cómo llegar a esta zona',
  locationDenied: 'Igual puedes elegir una zona en el mapa o en la lista.',
  empty: {
    title: 'No hay zonas de pago',
    message: 'La ciudad no publicó zonas de estacionamiento.',
  },
};
