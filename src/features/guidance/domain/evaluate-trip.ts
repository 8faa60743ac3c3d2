import type { LocationFix } from '@/core/device/location-service';
import { type Alarm, endAlarm, listActiveAlarms } from '@/features/alarms/domain/alarm';
import { type AlarmEvent, evaluateAlarm } from '@/features/alarms/domain/alarm-triggers';

import { advanceGuidance } from './advance-guidance';
import type { Announcement, GuidanceUpdate } from './announcement';
import { checkArrivingVehicle, checkDepartures } from './disruptions';
import { createSuccessorAlarm, isAlarmObsolete, isAlightingAlarmDue } from './guidance-alarms';
import { type GuidanceState, hasArrived } from './guidance-state';
import { checkLocationTimeout, estimateFinalApproach } from './signal-loss';

interface Observation {
  /** Null when only time has passed. */
  readonly fix: LocationFix | null;
  /** The server's clock, which departures are compared with. */
  readonly now: Date;
  /** The device's clock, which fixes are compared with. */
  readonly deviceNowMs: number;
}

interface AlarmsUpdate {
  readonly alarms: readonly Alarm[];
  readonly events: readonly AlarmEvent[];
}

/** Applies the fix, then every rule that depends on time. */
export function evaluateGuidance(
  initialState: GuidanceState,
  { fix, now, deviceNowMs }: Observation,
): GuidanceUpdate {
  let state = initialState;
  const announcements: Announcement[] = [];

  function applyUpdate(update: GuidanceUpdate): void {
    state = update.state;
    announcements.push(...update.announcements);
  }

  if (hasArrived(state)) return { state, announcements };
  if (fix) applyUpdate(advanceGuidance(state, fix));
  applyUpdate(checkLocationTimeout(state, deviceNowMs));
  applyUpdate(estimateFinalApproach(state, deviceNowMs));
  applyUpdate(checkDepartures(state, now));
  applyUpdate(checkArrivingVehicle(state, now));
  return { state, announcements };
}

function findAlarmEvent(
  alarm: Alarm,
  guidance: GuidanceState | null,
  { fix, now }: Observation,
): AlarmEvent | null {
  if (guidance && alarm.guidance?.role === 'alighting') {
    return isAlightingAlarmDue(guidance, alarm, fix) ? { kind: 'fired', alarm } : null;
  }
  return evaluateAlarm(alarm, fix, now);
}

/** Ends the alarms that are due or obsolete. Returns the same array if none is. */
export function evaluateAlarms(
  initialAlarms: readonly Alarm[],
  guidance: GuidanceState | null,
  observation: Observation,
): AlarmsUpdate {
  let alarms = initialAlarms;
  const events: AlarmEvent[] = [];

  for (const alarm of listActiveAlarms(initialAlarms)) {
    const isOrphaned = alarm.guidance !== null && !guidance;
    const event = isOrphaned ? null : findAlarmEvent(alarm, guidance, observation);
    const isObsolete = guidance ? isAlarmObsolete(guidance, alarm) : isOrphaned;
    if (!event && !isObsolete) continue;

    if (event) events.push(event);
    alarms = event
      ? endAlarm(alarms, alarm.id, {
          status: event.kind === 'cancelled' ? 'cancelled' : 'fired',
          now: observation.now,
        })
      : alarms.filter(({ id }) => id !== alarm.id);
    const successor = guidance && createSuccessorAlarm(guidance, alarm, observation.now);
    if (successor) alarms = [...alarms, successor];
  }
  return { alarms, events };
}
