import { useTaxiPolling } from '../data/use-taxi-polling';

/** Polls the taxi request on every screen. Mount it once, below `CityGate`. */
export function TaxiMonitor(): null {
  useTaxiPolling();
  return null;
}
