import type { TaxiRequest } from '@ochava/contract';

/** Builds the state of the taxi store after an order that the server has just accepted. */
export function buildTaxiState(fields: Partial<TaxiRequest>) {
  const request: TaxiRequest = {
    id: '3f0c7a52-8d1e-4b6a-9c44-5e2f1a7b9d10',
    pickupLat: 41.5,
    pickupLon: -90.5,
    note: '',
    phone: '+13125550199',
    status: 'searching',
    plate: null,
    etaMin: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  return { phone: request.phone, pickup: null, unansweredOrder: null, request, endedAtMs: null };
}
