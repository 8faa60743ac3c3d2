import {
  type AlertEffect,
  findAlertEffects,
  isObservationFresh,
  type Line,
  type LineDirection,
  type Vehicle,
} from '@ochava/contract';
import { useMemo } from 'react';

import { useActiveAlerts } from '@/core/api/use-active-alerts';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { type StopLookup, useStopLookup } from '@/core/api/use-stop-lookup';
import type { RefreshableQuery } from '@/core/components/connection-banner';

import { getVehiclesQuery } from '../../data/vehicles-query';
import { buildTimeline, findNextStopIndex, type TimelineEntry } from '../../domain/line-timeline';

/** One direction of a line, with its active alert effects and its vehicles. */
export interface LineRoute {
  readonly line: Line;
  readonly direction: LineDirection;
  readonly effects: readonly AlertEffect[];
  readonly timeline: readonly TimelineEntry[];
  readonly vehicles: readonly (Vehicle & { readonly nextStopIndex: number })[];
  readonly vehiclesQuery: RefreshableQuery;
  readonly getStop: StopLookup;
}

export function useLineRoute(line: Line, direction: LineDirection): LineRoute {
  const { directionId, stopIds } = direction;
  const now = useNow();
  const getStop = useStopLookup();
  const activeAlerts = useActiveAlerts();
  const vehiclesQuery = useApiQuery((transitApi) => getVehiclesQuery(transitApi, line.id));

  const stops = useMemo(() => stopIds.flatMap((id) => getStop(id) ?? []), [stopIds, getStop]);
  const effects = useMemo(
    () => findAlertEffects(activeAlerts, { lineId: line.id, directionId }),
    [activeAlerts, line.id, directionId],
  );
  const timeline = useMemo(() => buildTimeline(stops, effects), [stops, effects]);
  const vehicles = (vehiclesQuery.data?.vehicles ?? [])
    .filter((vehicle) => vehicle.directionId === directionId)
    .filter(({ position }) => isObservationFresh(position.observedAt, now))
    .map((vehicle) => ({
      ...vehicle,
      nextStopIndex: findNextStopIndex(
        timeline.map(({ stop }) => stop),
        vehicle.position,
      ),
    }));

  return { line, direction, effects, timeline, vehicles, vehiclesQuery, getStop };
}
