import {
  type Arrival,
  calculateDistanceMeters,
  estimateWalkingMinutes,
  instantSchema,
  type Itinerary,
  itinerarySchema,
  lineSummarySchema,
  type Point,
  type TripResponse,
  type WalkSpeed,
} from '@ochava/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { NamedPoint } from '@/core/navigation/hrefs';
import { type TripRequest, tripRequestSchema } from '@/core/transit/trip-request';

/** The interval between a reminder's notification and its `leaveAt`. */
const NOTICE_MS = 2 * millisecondsInMinute;

/** A vehicle alarm rings 2 minutes ahead, so it already covers a walk of this length. */
const MAX_ALARM_WALK_MINUTES = 2;

const boardingSchema = z.object({
  tripId: z.string(),
  serviceDate: z.string(),
  stopId: z.string(),
  stopSequence: z.int(),
  stopName: z.string(),
  line: lineSummarySchema,
  /** The latest known departure time. */
  time: instantSchema,
});

export const reminderSchema = z.object({
  /** Equal for the same trip or arrival, so that setting it again replaces the reminder. */
  id: z.string(),
  leaveAt: instantSchema,
  /** A reminder that is no longer `pending` is retained so that its notification can open it. */
  status: z.enum(['pending', 'delivered', 'cancelled']),
  /** The first vehicle, whose predictions move `leaveAt`. Null for a walk or a bike ride. */
  boarding: boardingSchema.nullable(),
  /** The trip that the notification opens. If null, it opens the boarding stop. */
  selection: z.object({ trip: tripRequestSchema, itinerary: itinerarySchema }).nullable(),
});
export type Reminder = Readonly<z.infer<typeof reminderSchema>>;

export function getNotificationTimeMs({ leaveAt }: Reminder): number {
  return Date.parse(leaveAt) - NOTICE_MS;
}

export function canScheduleReminder(reminder: Reminder, now: Date): boolean {
  return getNotificationTimeMs(reminder) > now.getTime();
}

export function listPendingReminders(reminders: readonly Reminder[]): Reminder[] {
  return reminders
    .filter(({ status }) => status === 'pending')
    .sort((left, right) => Date.parse(left.leaveAt) - Date.parse(right.leaveAt));
}

function formatRequestKey({ origin, destination, time }: TripRequest): string {
  const endpointKeys = [origin, destination].map((endpoint) =>
    endpoint === 'currentLocation' ? endpoint : `${endpoint.lat},${endpoint.lon}`,
  );
  return [...endpointKeys, time.kind === 'now' ? time.kind : time.instant].join(':');
}

export function createTripReminder(trip: TripRequest, itinerary: Itinerary): Reminder {
  const ride = itinerary.legs.find((leg) => leg.mode === 'bus');
  const leaveAt = new Date(
    Math.min(...itinerary.legs.map(({ start }) => Date.parse(start))),
  ).toISOString();
  return {
    // The id of an itinerary without a vehicle is the same at every time and for every destination.
    id: `trip:${itinerary.id}:${ride?.serviceDate ?? formatRequestKey(trip)}`,
    leaveAt,
    status: 'pending',
    boarding: ride
      ? {
          tripId: ride.tripId,
          serviceDate: ride.serviceDate,
          stopId: ride.fromStopId,
          stopSequence: ride.from.stopSequence,
          stopName: ride.from.name,
          line: ride.line,
          time: ride.start,
        }
      : null,
    selection: { trip, itinerary },
  };
}

/** Returns the reminder to walk to `arrival`, or null if the walk is too short to need one. */
export function createArrivalReminder(
  stop: NamedPoint,
  { tripId, serviceDate, stopId, stopSequence, line, arrivalTime }: Arrival,
  { location, walkSpeed }: { readonly location: Point; readonly walkSpeed: WalkSpeed },
): Reminder | null {
  const walkMinutes = estimateWalkingMinutes(calculateDistanceMeters(location, stop), walkSpeed);
  if (walkMinutes <= MAX_ALARM_WALK_MINUTES) return null;
  return {
    id: `arrival:${tripId}:${serviceDate}:${stopSequence}`,
    leaveAt: new Date(Date.parse(arrivalTime) - walkMinutes * millisecondsInMinute).toISOString(),
    status: 'pending',
    boarding: {
      tripId,
      serviceDate,
      stopId,
      stopSequence,
      stopName: stop.name,
      line,
      time: arrivalTime,
    },
    selection: null,
  };
}

/** Moves `leaveAt` by the change of the vehicle's prediction, or cancels the reminder with it. */
export function applyPrediction(reminder: Reminder, { stopTimes }: TripResponse): Reminder {
  const { boarding } = reminder;
  const visit = stopTimes.find(({ stopSequence }) => stopSequence === boarding?.stopSequence);
  if (!boarding || !visit) return reminder;
  // A temporary stop has the sequence number, and so the visit, of the skipped stop that it replaces.
  const isSkipped = visit.status === 'skipped' && visit.stopId === boarding.stopId;
  if (isSkipped || visit.status === 'cancelled') return { ...reminder, status: 'cancelled' };

  const shiftMs = Date.parse(visit.arrivalTime) - Date.parse(boarding.time);
  // Without a prediction, the earlier of the two times is the one that cannot miss the vehicle.
  if (shiftMs === 0 || (!visit.realtime && shiftMs > 0)) return reminder;
  return {
    ...reminder,
    leaveAt: new Date(Date.parse(reminder.leaveAt) + shiftMs).toISOString(),
    boarding: { ...boarding, time: visit.arrivalTime },
  };
}
