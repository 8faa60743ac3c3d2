import { type Arrival, arrivalSchema, instantSchema, type Point } from '@ochava/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';

export const MAX_ACTIVE_ALARM_COUNT = 5;
const MAX_ENDED_ALARM_COUNT = 5;
export const VEHICLE_ALARM_LEAD_MINUTES = 2;

export const GUIDANCE_ALARM_ROLES = ['boarding', 'alighting', 'destination'] as const;
export type GuidanceAlarmRole = (typeof GUIDANCE_ALARM_ROLES)[number];

export const alarmSchema = z.object({
  id: z.string(),
  type: z.enum(['stop', 'destination', 'vehicle']),
  /** A trip id for a vehicle alarm, whose other `target` fields describe the rider's stop. */
  targetId: z.string(),
  targetName: z.string(),
  targetLat: z.number(),
  targetLon: z.number(),
  radiusM: z.int(),
  /** `departed`: the vehicle left before the app could ring. */
  status: z.enum(['active', 'fired', 'cancelled', 'departed']),
  createdAt: instantSchema,
  endedAt: instantSchema.nullable(),
  /** The latest data of a vehicle alarm's arrival. */
  arrival: arrivalSchema.nullable(),
  /** A notification was scheduled to replace this vehicle alarm while the app is suspended. */
  hasFallbackNotification: z.boolean(),
  /** Set on an alighting alarm that an estimate fired, until a fix confirms or refutes it. */
  isFiredByEstimate: z.boolean().optional(),
  /** The alarm's role and leg in the running trip, or null for a standalone alarm. */
  guidance: z.object({ role: z.enum(GUIDANCE_ALARM_ROLES), legIndex: z.int() }).nullable(),
});
export type Alarm = Readonly<z.infer<typeof alarmSchema>>;

export interface AlarmTarget extends Readonly<Point> {
  readonly id: string;
  readonly name: string;
}

export interface AlarmOptions {
  readonly radiusM: number;
  readonly now: Date;
}

export type AlarmRejection = 'limitReached' | 'alreadySet' | 'vehicleNotStopping';

export function createProximityAlarm(
  type: Alarm['type'],
  target: AlarmTarget,
  { radiusM, now }: AlarmOptions,
): Alarm {
  return {
    id: `${type}:${target.id}:${now.getTime()}`,
    type,
    targetId: target.id,
    targetName: target.name,
    targetLat: target.lat,
    targetLon: target.lon,
    radiusM,
    status: 'active',
    createdAt: now.toISOString(),
    endedAt: null,
    arrival: null,
    hasFallbackNotification: false,
    guidance: null,
  };
}

/**
 * Uses the last prediction even if it is stale: the schedule would be late for an early vehicle.
 */
export function getVehicleAlarmTimeMs(arrival: Arrival): number {
  return Date.parse(arrival.arrivalTime) - VEHICLE_ALARM_LEAD_MINUTES * 60_000;
}

export function getMinutesToArrival({ arrivalTime }: Arrival, now: Date): number {
  return Math.max(0, differenceInMinutes(arrivalTime, now, { roundingMethod: 'ceil' }));
}

export function createVehicleAlarm(
  stop: AlarmTarget,
  arrival: Arrival,
  options: AlarmOptions,
): Alarm {
  return {
    ...createProximityAlarm('vehicle', { ...stop, id: arrival.tripId }, options),
    arrival,
    hasFallbackNotification: getVehicleAlarmTimeMs(arrival) > options.now.getTime(),
  };
}

export function getAlarmPoint({ targetLat, targetLon }: Alarm): Point {
  return { lat: targetLat, lon: targetLon };
}

export function listActiveAlarms(alarms: readonly Alarm[]): Alarm[] {
  return alarms.filter(({ status }) => status === 'active');
}

/** Lists the ended alarms, most recent first. */
export function listEndedAlarms(alarms: readonly Alarm[]): Alarm[] {
  return alarms.filter(({ status }) => status !== 'active');
}

/** Returns the active alarm on `stopId` that does not belong to the running trip. */
export function findStopAlarm(alarms: readonly Alarm[], stopId: string): Alarm | undefined {
  return listActiveAlarms(alarms).find(
    ({ type, targetId, guidance }) => type === 'stop' && targetId === stopId && !guidance,
  );
}

export function findVehicleAlarm(
  alarms: readonly Alarm[],
  { tripId, serviceDate, stopSequence }: Arrival,
): Alarm | undefined {
  return listActiveAlarms(alarms).find(
    ({ arrival }) =>
      arrival?.tripId === tripId &&
      arrival.serviceDate === serviceDate &&
      arrival.stopSequence === stopSequence,
  );
}

function isAlreadySet(alarms: readonly Alarm[], { arrival, guidance, targetId }: Alarm): boolean {
  if (guidance) return findGuidanceAlarm(alarms, guidance.role) !== undefined;
  return (
    (arrival ? findVehicleAlarm(alarms, arrival) : findStopAlarm(alarms, targetId)) !== undefined
  );
}

export function findGuidanceAlarm(
  alarms: readonly Alarm[],
  role: GuidanceAlarmRole,
): Alarm | undefined {
  return listActiveAlarms(alarms).find(({ guidance }) => guidance?.role === role);
}

export function addAlarm(alarms: readonly Alarm[], alarm: Alarm): Result<Alarm[], AlarmRejection> {
  if (alarm.arrival && alarm.arrival.status !== 'normal') return err('vehicleNotStopping');
  if (isAlreadySet(alarms, alarm)) return err('alreadySet');
  if (listActiveAlarms(alarms).length >= MAX_ACTIVE_ALARM_COUNT) return err('limitReached');
  return ok([...alarms, alarm]);
}

/**
 * Ends the alarm `alarmId` with `status`, and keeps at most `MAX_ENDED_ALARM_COUNT` ended alarms.
 */
export function endAlarm(
  alarms: readonly Alarm[],
  alarmId: string,
  { status, now }: { readonly status: Exclude<Alarm['status'], 'active'>; readonly now: Date },
): Alarm[] {
  const otherAlarms = alarms.filter(({ id }) => id !== alarmId);
  const endedAlarms = alarms
    .filter(({ id }) => id === alarmId)
    .map((alarm): Alarm => ({ ...alarm, status, endedAt: now.toISOString() }))
    .concat(listEndedAlarms(otherAlarms));
  return [...listActiveAlarms(otherAlarms), ...endedAlarms.slice(0, MAX_ENDED_ALARM_COUNT)];
}
