import type { City } from '@ochava/contract';

export const TEST_CITY: City = {
  name: 'Test City',
  countryCode: 'AR',
  currency: 'ARS',
  timeZone: 'America/Argentina/Cordoba',
  center: { lat: -32.95, lon: -60.65 },
  bounds: { south: -33, west: -60.7, north: -32.9, east: -60.6 },
  fareRules: { busFareId: 'bus', transferWindowMin: 60, freeTransferCount: 1 },
};

export const TEST_HASH_SECRET = 'a-secret-for-tests-with-32-characters';
