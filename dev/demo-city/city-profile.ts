import { DEMO_BUS_FARE } from '../seed/test-cards.ts';

/** This zone has no daylight saving time, so no night of the year has a gap in service. */
export const DEMO_TIME_ZONE = 'America/Regina';

/** The stop beside `center`, and a line that serves it in direction 0. */
export const DEMO_STOP_ID = '4512';
export const DEMO_LINE_ID = '120';

/** The content of city.json. */
export const DEMO_CITY = {
  name: 'Port Alder',
  countryCode: 'US',
  currency: 'USD',
  center: { lat: 41.5, lon: -90.5 },
  taxiPhone: '+1 312 555 0100',
  privacyPolicyUrl: 'https://port-alder.example/privacy',
  fares: [
    {
      id: 'standard',
      name: 'Standard fare',
      amount: DEMO_BUS_FARE,
      validity: '60 minutes, with one transfer',
      translations: { es: { name: 'Tarifa general', validity: '60 minutos, con un transbordo' } },
    },
    {
      id: 'student',
      name: 'Student fare',
      amount: 1.1,
      validity: 'School days, with a student card',
      translations: {
        es: { name: 'Tarifa estudiantil', validity: 'Días de clase, con carné de estudiante' },
      },
    },
    {
      id: 'senior',
      name: 'Senior fare',
      amount: 0.9,
      validity: 'Age 65 and over, at any time',
      translations: {
        es: { name: 'Tarifa para mayores', validity: 'Desde los 65 años, a toda hora' },
      },
    },
    {
      id: 'day-pass',
      name: 'Day pass',
      amount: 6,
      validity: 'Unlimited rides for 24 hours',
      translations: { es: { name: 'Pase diario', validity: 'Viajes sin límite por 24 horas' } },
    },
    {
      id: 'monthly-pass',
      name: 'Monthly pass',
      amount: 72,
      validity: 'Unlimited rides for 30 days',
      translations: { es: { name: 'Pase mensual', validity: 'Viajes sin límite por 30 días' } },
    },
    {
      id: 'metro',
      name: 'Metro fare',
      amount: 3,
      validity: 'Lines M1 and M2',
      translations: { es: { name: 'Tarifa de metro', validity: 'Líneas M1 y M2' } },
    },
    {
      id: 'bike',
      name: 'Public bike',
      amount: 1.5,
      validity: 'One ride of up to 45 minutes',
      translations: { es: { name: 'Bici pública', validity: 'Un viaje de hasta 45 minutos' } },
    },
  ],
  fareRules: {
    busFareId: 'standard',
    bikeFareId: 'bike',
    bikeIncludedMin: 45,
    lineFareIds: { M1: 'metro', M2: 'metro' },
    transferWindowMin: 60,
    freeTransferCount: 1,
  },
} as const;
