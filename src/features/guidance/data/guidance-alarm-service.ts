import type { AppCore } from '@/core/app-core';
import { announceText } from '@/core/speech/speak-text';
import type { AlarmOutcome, AlarmService } from '@/features/alarms/data/alarm-service';
import {
  addAlarm,
  type Alarm,
  findGuidanceAlarm,
  GUIDANCE_ALARM_ROLES,
  type GuidanceAlarmRole,
  listActiveAlarms,
  MAX_ACTIVE_ALARM_COUNT,
} from '@/features/alarms/domain/alarm';

import { createDefaultGuidanceAlarms, createGuidanceAlarm } from '../domain/guidance-alarms';
import type { GuidanceState } from '../domain/guidance-state';
import type { GuidanceStore } from './guidance-store';

interface GuidanceAlarmService {
  readonly setGuidanceAlarm: (role: GuidanceAlarmRole) => Promise<AlarmOutcome>;
  readonly setDefaultAlarms: (state: GuidanceState) => Promise<void>;
  readonly retargetAlarms: (state: GuidanceState) => Promise<void>;
  readonly deleteAlarms: () => Promise<unknown>;
}

function omitActiveGuidanceAlarms(alarms: readonly Alarm[]): Alarm[] {
  return alarms.filter(({ guidance, status }) => !guidance || status !== 'active');
}

export function createGuidanceAlarmService(
  core: AppCore,
  alarmService: AlarmService,
  store: GuidanceStore,
): GuidanceAlarmService {
  const isAtLimit = (): boolean =>
    listActiveAlarms(alarmService.store.getState().alarms).length >= MAX_ACTIVE_ALARM_COUNT;

  async function setGuidanceAlarm(role: GuidanceAlarmRole): Promise<AlarmOutcome> {
    const { guidance } = store.getState();
    const alarm = guidance && createGuidanceAlarm(guidance, role, alarmService.getAlarmOptions());
    return alarm
      ? alarmService.setAlarm(alarm)
      : { kind: 'error', message: core.i18n.t('guidance.alarms.noTarget') };
  }

  async function setDefaultAlarms(state: GuidanceState): Promise<void> {
    for (const alarm of createDefaultGuidanceAlarms(state, alarmService.getAlarmOptions())) {
      if (alarm.guidance?.role === 'alighting' && isAtLimit()) {
        await store.saveState({ isAlightingAlarmPending: true });
        const { title, message } = core.i18n.t('guidance.alarms.limit', { returnObjects: true });
        return announceText(core, `${title}. ${message}`, 'guidance');
      }
      const outcome = await alarmService.setAlarm(alarm);
      if (outcome.kind === 'error') core.showToast(outcome);
    }
  }

  /** The alighting alarm is set anew, because the old route's may already have rung. */
  async function retargetAlarms(state: GuidanceState): Promise<void> {
    const { alarms } = alarmService.store.getState();
    const wasAlightingAlarmOn = alarms.some(({ guidance }) => guidance?.role === 'alighting');
    const newAlarms = GUIDANCE_ALARM_ROLES.filter(
      (role) => findGuidanceAlarm(alarms, role) ?? (role === 'alighting' && wasAlightingAlarmOn),
    ).flatMap((role) => createGuidanceAlarm(state, role, alarmService.getAlarmOptions()) ?? []);
    await alarmService.store.saveState({
      alarms: newAlarms.reduce(
        (result, alarm) => addAlarm(result, alarm).unwrapOr(result),
        omitActiveGuidanceAlarms(alarms),
      ),
    });
  }

  async function setPendingAlarm(): Promise<void> {
    if (!store.getState().isAlightingAlarmPending || isAtLimit()) return;
    await store.saveState({ isAlightingAlarmPending: false });
    const outcome = await setGuidanceAlarm('alighting');
    if (outcome.kind === 'success') announceText(core, outcome.message, 'guidance');
  }

  alarmService.store.subscribe(() => void setPendingAlarm());

  return {
    setGuidanceAlarm,
    setDefaultAlarms,
    retargetAlarms,
    deleteAlarms: () =>
      alarmService.store.saveState(({ alarms }) => ({ alarms: omitActiveGuidanceAlarms(alarms) })),
  };
}
