import type { home as english } from '../en/home';

export const home: typeof english = {
  shortRecharge: 'Recargas',
  settings: 'Ajustes',
  askByVoice: 'Preguntar por voz',
  shortAskByVoice: 'Preguntar',
  askByVoiceHint: 'Escucha una pregunta o una orden',
  activeAlerts_one: '{{count}} alerta activa',
  activeAlerts_other: '{{count}} alertas activas',
  alertsOnYourLines: '{{count}} en tus líneas',
  runningTrip: 'En camino a {{destination}}',
  arrivalsPrompt: 'Busca tu parada por número o nombre',
  arrivalsHint: 'Muestra tus paradas favoritas y las cercanas',
  cardPrompt: 'Agrega una tarjeta para ver su saldo',
  tiles: {
    cards: 'Mis tarjetas',
    bikes: 'Bicis',
    alerts: 'Alertas',
    lines: 'Líneas',
    recharge: 'Recargas',
    taxi: 'Taxi',
    parking: 'Estacionar',
    tours: 'Paseos',
    fares: 'Tarifas',
    alarms: 'Alarmas',
    news: 'Noticias',
  },
};
