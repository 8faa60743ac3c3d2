import type { offline as english } from '../en/offline';

export const offline: typeof english = {
  heading: 'Uso sin conexión',
  title: 'Horarios, calles y lugares',
  saved: 'Guardados: {{time}} · {{size}} MB',
  notSaved: 'Todavía no están en este teléfono',
  validUntil: 'Válidos hasta el {{date}}',
  expired: 'Los horarios vencieron el {{date}}',
  updateNow: 'Actualizar ahora',
  upToDate: 'La ciudad guardada está al día',
  checking: 'Buscando una actualización…',
  downloading: 'Descargando… {{percent}}%',
  waitingForWifi: 'Esperando Wi-Fi para descargar {{size}} MB',
  appOutdated: 'Actualiza Ochava para recibir los horarios más recientes',
  downloadFailed: 'La descarga no terminó. Revisa tu conexión y el espacio libre.',
  timetableSaved: 'Horarios guardados: {{time}}',
};
