import { type Alarm, endAlarm, listActiveAlarms } from '@/features/alarms/domain/alarm';
import { type AlarmEvent, evaluateAlarm } from '@/features/alarms/domain/alarm-triggers';
import type { Observation } from '@/features/guidance/domain/evaluate-guidance';
import {
  createSuccessorAlarm,
  isAlarmObsolete,
  isAlightingAlarmDue,
} from '@/features/guidance/domain/guidance-alarms';
import type { GuidanceState } from '@/features/guidance/domain/guidance-state';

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
