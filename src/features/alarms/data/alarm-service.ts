import type { Arrival } from '@ochava/contract';

import type { AppCore } from '@/core/app-core';
import type { PermissionStatus } from '@/core/device/permission-status';
import { createRequiredContext } from '@/core/required-context';
import { playAlarm } from '@/core/speech/play-alarm';

import {
  addAlarm,
  type Alarm,
  type AlarmOptions,
  type AlarmRejection,
  type AlarmTarget,
  createProximityAlarm,
  createVehicleAlarm,
  MAX_ACTIVE_ALARM_COUNT,
} from '../domain/alarm';
import { formatAlarmTarget } from './alarm-messages';
import { scheduleFallbackNotification } from './alarm-output';
import { type AlarmPermissions, createAlarmPermissions } from './alarm-permissions';
import { type AlarmStore, createAlarmStore } from './alarm-store';

const TEST_NOTIFICATION_ID = 'test-alarm';

/** `message` is a full sentence, for a toast or a spoken reply. */
export interface AlarmOutcome {
  readonly kind: 'success' | 'error';
  readonly message: string;
}

export interface AlarmService {
  readonly store: AlarmStore;
  readonly permissions: AlarmPermissions;
  /**
   * Requests the permissions that alarms and guidance use, if this is their first use.
   *
   * @returns The status of the foreground location permission.
   */
  readonly preparePermissions: () => Promise<PermissionStatus>;
  readonly getAlarmOptions: () => AlarmOptions;
  readonly setAlarm: (alarm: Alarm) => Promise<AlarmOutcome>;
  readonly setStopAlarm: (stop: AlarmTarget) => Promise<AlarmOutcome>;
  readonly setVehicleAlarm: (stop: AlarmTarget, arrival: Arrival) => Promise<AlarmOutcome>;
  readonly deleteAlarm: (alarm: Alarm) => Promise<AlarmOutcome>;
  readonly playTestAlarm: () => Promise<void>;
}

export function createAlarmService(core: AppCore): AlarmService {
  const { i18n, notificationService } = core;
  const store = createAlarmStore(core);
  const permissions = createAlarmPermissions(core);

  function createRejection(reason: AlarmRejection | 'locationDenied'): AlarmOutcome {
    return {
      kind: 'error',
      message: i18n.t(`alarms.result.${reason}`, { maxCount: MAX_ACTIVE_ALARM_COUNT }),
    };
  }

  async function saveAlarms(
    alarms: readonly Alarm[],
    successMessage: string,
  ): Promise<AlarmOutcome> {
    const isSaved = await store.saveState({ alarms });
    return isSaved
      ? { kind: 'success', message: successMessage }
      : { kind: 'error', message: i18n.t('errors.saveFailed') };
  }

  function getAlarmOptions(): AlarmOptions {
    return { radiusM: core.settingsStore.getState().alarmRadiusM, now: core.serverClock.getNow() };
  }

  async function preparePermissions(): Promise<PermissionStatus> {
    await notificationService.registerChannels(i18n.t('alarms.channels', { returnObjects: true }));
    const { location } = await permissions.refreshStatuses();
    if (store.getState().hasRequestedPermissions && location !== 'undetermined') return location;

    const statuses = await permissions.requestMissingPermissions();
    await store.saveState({ hasRequestedPermissions: true });
    return statuses.location;
  }

  function formatConfirmation(alarm: Alarm): string {
    const confirmation = i18n.t('alarms.result.set', { target: formatAlarmTarget(alarm, i18n.t) });
    const canRunInBackground =
      permissions.store.getState().statuses?.backgroundLocation === 'granted';
    return canRunInBackground
      ? confirmation
      : `${confirmation} ${i18n.t('alarms.result.onlyWhileOpen')}`;
  }

  async function setAlarm(alarm: Alarm): Promise<AlarmOutcome> {
    const locationPermission = await preparePermissions();
    if (!alarm.arrival && locationPermission !== 'granted')
      return createRejection('locationDenied');

    const result = addAlarm(store.getState().alarms, alarm);
    if (result.isErr()) return createRejection(result.error);

    const [outcome] = await Promise.all([
      saveAlarms(result.value, formatConfirmation(alarm)),
      scheduleFallbackNotification(core, alarm),
    ]);
    return outcome;
  }

  async function deleteAlarm(alarm: Alarm): Promise<AlarmOutcome> {
    const outcome = await saveAlarms(
      store.getState().alarms.filter(({ id }) => id !== alarm.id),
      i18n.t('alarms.result.removed', { target: formatAlarmTarget(alarm, i18n.t) }),
    );
    await notificationService.cancelScheduledNotification(alarm.id);
    return outcome;
  }

  async function playTestAlarm(): Promise<void> {
    await preparePermissions();
    const message = { title: i18n.t('alarms.event.testTitle'), body: i18n.t('alarms.event.test') };
    await playAlarm(core, message, TEST_NOTIFICATION_ID);
  }

  return {
    store,
    permissions,
    preparePermissions,
    getAlarmOptions,
    setAlarm,
    setStopAlarm: (stop) => setAlarm(createProximityAlarm('stop', stop, getAlarmOptions())),
    setVehicleAlarm: (stop, arrival) =>
      setAlarm(createVehicleAlarm(stop, arrival, getAlarmOptions())),
    deleteAlarm,
    playTestAlarm,
  };
}

export const [AlarmServiceContext, useAlarmService] =
  createRequiredContext<AlarmService>('AlarmServiceContext');
