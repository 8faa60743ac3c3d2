import {
  type City,
  getLocalMinute,
  isOpenAtMinute,
  rechargePointsResponseSchema,
} from '@ochava/contract';
import type { StoredRechargePoint } from '@ochava/engine/city/city-data.ts';
import type { z } from 'zod';

import type { HttpServer } from '../../core/http-server.ts';
import { registerReferenceRoute } from '../../core/reference-route.ts';

type RechargePointsResponse = z.infer<typeof rechargePointsResponseSchema>;

interface RechargeDependencies {
  readonly city: City;
  readonly rechargePoints: readonly StoredRechargePoint[];
}

export function registerRechargeRoutes(
  server: HttpServer,
  { city, rechargePoints }: RechargeDependencies,
): void {
  let cache: { readonly localMinute: number; readonly body: RechargePointsResponse } | undefined;

  function getCurrentBody(): RechargePointsResponse {
    const localMinute = getLocalMinute(new Date(), city.timeZone);
    if (cache?.localMinute !== localMinute) {
      const points = rechargePoints.map((point) => ({
        ...point,
        openNow: isOpenAtMinute(point, localMinute),
      }));
      cache = { localMinute, body: { rechargePoints: points } };
    }
    return cache.body;
  }

  registerReferenceRoute(server, {
    url: '/recharge-points',
    tag: 'Cards',
    summary: 'List the recharge points with their hours',
    schema: rechargePointsResponseSchema,
    getBody: getCurrentBody,
  });
}
