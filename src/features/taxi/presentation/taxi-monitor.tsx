import { useArrivalNotification } from '../data/use-arrival-notification';
import { useTaxiPolling } from '../data/use-taxi-polling';

/** Polls the taxi request on every screen. Mount it once, below `CityGate`. */
export function TaxiMonitor(): null {
  useTaxiPolling();
  useArrivalNotification();
  return null;
}
