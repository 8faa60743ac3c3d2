import type { fares as english } from '../en/fares';

export const fares: typeof english = {
  title: 'Tarifas',
  otherFares: 'Otras tarifas',
  free: 'Gratis',
  transfers: {
    title_one: '{{count}} transbordo gratis',
    title_other: '{{count}} transbordos gratis',
    message: 'Hasta {{duration}} después de pagar',
  },
  currencyNote: 'Tarifas de {{city}}, en {{currency}}',
  empty: { title: 'Aún no hay tarifas', message: 'La ciudad no publicó sus tarifas.' },
};
