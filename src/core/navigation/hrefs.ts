import type { Point } from '@ochava/contract';
import type { Href } from 'expo-router';

export interface NamedPoint extends Readonly<Point> {
  readonly name: string;
}

interface PlanLink {
  /** Defaults to the current location. */
  readonly origin?: NamedPoint;
  readonly destination?: NamedPoint;
  /** Limits the itineraries to one mode besides walking. */
  readonly mode?: 'walk' | 'bus' | 'bike' | 'ownBike';
}

/**
 * Returns the route of a stop. It uses the stop code, which is printed on the sign and stays the
 * same when a new feed changes the id.
 */
export function getStopHref(
  stop: { readonly code: string; readonly id?: string } | { readonly id: string },
): Href {
  const code = 'code' in stop ? stop.code : stop.id;
  return { pathname: '/stops/[code]', params: stop.id ? { code, id: stop.id } : { code } };
}

export function getLineHref(lineId: string, directionId?: number): Href {
  return {
    pathname: '/lines/[id]',
    params: { id: lineId, ...(directionId !== undefined && { direction: directionId }) },
  };
}

/** Without `line`, the timetable opens on a starred line or on the most frequent one. */
export function getTimetableHref(
  { code, id }: { readonly code: string; readonly id: string },
  line?: { readonly lineId: string; readonly headsign?: string; readonly direction?: number },
): Href {
  return { pathname: '/timetable', params: { code, id, ...line } };
}

export function getAlertHref(alertId: string): Href {
  return { pathname: '/alerts/[id]', params: { id: alertId } };
}

export function getPlanHref({ origin, destination, mode }: PlanLink): Href {
  return {
    pathname: '/plan',
    params: {
      ...(origin && { fromName: origin.name, fromLat: origin.lat, fromLon: origin.lon }),
      ...(destination && {
        toName: destination.name,
        toLat: destination.lat,
        toLon: destination.lon,
      }),
      ...(mode && { mode }),
    },
  };
}
