import { addAlarm, type Alarm, endAlarm, listActiveAlarms } from '@/features/alarms/domain/alarm';
import { type AlarmEvent, evaluateAlarm } from '@/features/alarms/domain/alarm-triggers';
import type { Observation } from '@/features/guidance/domain/evaluate-guidance';
import {
  createSuccessorAlarm,
  isAlarmObsolete,
  isAlightingAlarmDue,
} from '@/features/guidance/domain/guidance-alarms';
import { type GuidanceState, isRideUnconfirmed } from '@/features/guidance/domain/guidance-state';

interface AlarmsUpdate {
  readonly alarms: readonly Alarm[];
  readonly events: readonly AlarmEvent[];
}

function findAlarmEvent(
  alarm: Alarm,
  guidance: GuidanceState | null,
  { fix, now }: Observation,
): AlarmEvent | null {
  if (guidance && alarm.guidance?.role === 'alighting') {
    if (!isAlightingAlarmDue(guidance, alarm, fix)) return null;
    return { kind: 'fired', alarm, isRideUnconfirmed: isRideUnconfirmed(guidance) };
  }
  return evaluateAlarm(alarm, fix, now);
}

/** Sets an alarm again that an estimate fired, if the first fix afterwards refutes the estimate. */
function reviewEstimatedAlarm(
  alarms: readonly Alarm[],
  guidance: GuidanceState | null,
): readonly Alarm[] {
  const alarm = alarms.find(({ isFiredByEstimate }) => isFiredByEstimate);
  if (!alarm || guidance?.isFinalApproachEstimated) return alarms;

  const reviewedAlarm = { ...alarm, isFiredByEstimate: false };
  const reviewedAlarms = alarms.map((other) => (other === alarm ? reviewedAlarm : other));
  if (!guidance || isAlarmObsolete(guidance, alarm) || isAlightingAlarmDue(guidance, alarm, null))
    return reviewedAlarms;

  // The active alighting alarm is the successor for the next ride, which is created again later.
  const otherAlarms = alarms.filter(
    (other) =>
      other !== alarm && !(other.status === 'active' && other.guidance?.role === 'alighting'),
  );
  return addAlarm(otherAlarms, { ...reviewedAlarm, status: 'active', endedAt: null }).unwrapOr(
    reviewedAlarms,
  );
}

/** Ends the alarms that are due or obsolete. Returns the same array if none is. */
export function evaluateAlarms(
  initialAlarms: readonly Alarm[],
  guidance: GuidanceState | null,
  observation: Observation,
): AlarmsUpdate {
  let alarms = reviewEstimatedAlarm(initialAlarms, guidance);
  const events: AlarmEvent[] = [];

  for (const alarm of listActiveAlarms(alarms)) {
    const isOrphaned = alarm.guidance !== null && !guidance;
    const event = isOrphaned ? null : findAlarmEvent(alarm, guidance, observation);
    const isObsolete = guidance ? isAlarmObsolete(guidance, alarm) : isOrphaned;
    if (!event && !isObsolete) continue;

    if (event) events.push(event);
    if (event && alarm.guidance?.role === 'alighting' && guidance?.isFinalApproachEstimated)
      alarms = alarms.map((other) =>
        other === alarm ? { ...alarm, isFiredByEstimate: true } : other,
      );
    alarms = event
      ? endAlarm(alarms, alarm.id, {
          status: event.kind === 'timetableChanged' ? 'cancelled' : event.kind,
          now: observation.now,
        })
      : alarms.filter(({ id }) => id !== alarm.id);
    const successor = guidance && createSuccessorAlarm(guidance, alarm, observation.now);
    if (successor) alarms = [...alarms, successor];
  }
  return { alarms, events };
}
