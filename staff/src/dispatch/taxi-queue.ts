import {
  type Coordinate,
  type TaxiRequest,
  taxiRequestsResponseSchema,
  type TaxiUpdate,
} from '@ochava/contract';

import { sendRequest } from '../core/api.ts';
import { getResourceQuery, queryClient } from '../core/queries.ts';

const QUEUE_PATH = '/admin/taxi-requests';

export const taxiQueueQuery = {
  ...getResourceQuery(QUEUE_PATH, taxiRequestsResponseSchema),
  refetchInterval: 3000,
  refetchIntervalInBackground: true,
};

export function getPickup({ pickupLat, pickupLon }: TaxiRequest): Coordinate {
  return [pickupLat, pickupLon];
}

export async function updateTaxiRequest(id: string, update: TaxiUpdate): Promise<void> {
  await sendRequest(`${QUEUE_PATH}/${id}`, { method: 'PATCH', body: update });
  await queryClient.invalidateQueries({ queryKey: [QUEUE_PATH] });
}
