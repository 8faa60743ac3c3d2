import { getPlaceAtQuery } from '@/core/api/place-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useFormatters } from '@/core/i18n/use-formatters';

import type { Pickup } from '../data/taxi-store';

interface PickupName {
  /** The pickup's own name, otherwise the address at its coordinates. */
  readonly name: string | undefined;
  /** Equals `name`, or a placeholder while `name` is unknown. */
  readonly displayName: string;
}

export function usePickupName(pickup: Pickup): PickupName {
  const { t } = useFormatters();
  const query = useApiQuery((transitApi) => ({
    ...getPlaceAtQuery(transitApi, pickup),
    enabled: pickup.name === undefined,
  }));
  const name = pickup.name ?? query.data?.name;
  const placeholder = t(query.isLoading ? 'taxi.findingAddress' : 'places.pointOnMap');
  return { name, displayName: name ?? placeholder };
}
