import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppCore } from '@/core/app-core';
import type { PermissionStatus } from '@/core/device/permission-status';

/** The permissions that alarms use, in descending order of importance. */
const ALARM_PERMISSION_NAMES = [
  'location',
  'locationSwitch',
  'preciseLocation',
  'backgroundLocation',
  'notifications',
  'exactAlarms',
] as const;

type AlarmPermissionName = (typeof ALARM_PERMISSION_NAMES)[number];
type AlarmPermissionStatuses = Readonly<Record<AlarmPermissionName, PermissionStatus>>;

export interface AlarmPermissions {
  /** `statuses` is null until the first `refreshStatuses` call resolves. */
  readonly store: StoreApi<{ readonly statuses: AlarmPermissionStatuses | null }>;
  readonly refreshStatuses: () => Promise<AlarmPermissionStatuses>;
  /** Explains, then requests, each permission that the system still prompts for. */
  readonly requestMissingPermissions: () => Promise<AlarmPermissionStatuses>;
  /** Requests only the permissions that a scheduled notification needs. */
  readonly requestNotificationPermissions: () => Promise<AlarmPermissionStatuses>;
}

/** Returns the most important permission or system setting that is not granted. */
export function findMissingRequirement(
  statuses: AlarmPermissionStatuses,
): AlarmPermissionName | undefined {
  return ALARM_PERMISSION_NAMES.find((name) => statuses[name] !== 'granted');
}

/** The same for guidance, which treats the location switch as `location` and omits `exactAlarms`. */
export function findMissingPermission(
  statuses: AlarmPermissionStatuses,
): Exclude<AlarmPermissionName, 'locationSwitch' | 'exactAlarms'> | undefined {
  const name = findMissingRequirement(statuses);
  if (name === 'exactAlarms') return undefined;
  return name === 'locationSwitch' ? 'location' : name;
}

export function createAlarmPermissions(core: AppCore): AlarmPermissions {
  const { i18n, locationService, notificationService } = core;
  const store: AlarmPermissions['store'] = createStore(() => ({ statuses: null }));

  async function refreshStatuses(): Promise<AlarmPermissionStatuses> {
    const statuses: AlarmPermissionStatuses = {
      location: await locationService.getForegroundPermission(),
      locationSwitch: (await locationService.isLocationEnabled()) ? 'granted' : 'undetermined',
      preciseLocation: (await locationService.isPreciseLocationGranted()) ? 'granted' : 'denied',
      backgroundLocation: await locationService.getBackgroundPermission(),
      notifications: await notificationService.getPermission(),
      exactAlarms: await notificationService.getExactAlarmPermission(),
    };
    store.setState({ statuses });
    return statuses;
  }

  /**
   * The App Store requires that an explanation always leads to the system prompt. Google Play
   * requires that the rider can decline it.
   */
  function confirmExplanation(topic: 'alarms' | 'background' | 'exactAlarms'): Promise<boolean> {
    return core.requestConfirmation({
      title: i18n.t(`alarms.permission.${topic}Title`),
      message: i18n.t(`alarms.permission.${topic}Message`),
      confirmTitle: i18n.t('alarms.permission.continue'),
      cancelTitle: i18n.t('alarms.permission.notNow'),
      isCancelable: Platform.OS !== 'ios',
    });
  }

  async function requestExactAlarms(): Promise<AlarmPermissionStatuses> {
    const { notifications, exactAlarms } = await refreshStatuses();
    const canRequest = notifications === 'granted' && exactAlarms === 'undetermined';
    if (canRequest && (await confirmExplanation('exactAlarms'))) {
      await notificationService.requestExactAlarmPermission();
    }
    return refreshStatuses();
  }

  async function requestNotificationPermissions(): Promise<AlarmPermissionStatuses> {
    await notificationService.requestPermission();
    return requestExactAlarms();
  }

  async function requestMissingPermissions(): Promise<AlarmPermissionStatuses> {
    let statuses = await refreshStatuses();
    if (statuses.location === 'undetermined' || statuses.notifications === 'undetermined') {
      if (!(await confirmExplanation('alarms'))) return statuses;
      await core.locationStore.getState().requestPermission();
      await notificationService.requestPermission();
      statuses = await refreshStatuses();
    }

    if (statuses.location === 'granted') {
      if (statuses.locationSwitch !== 'granted') await locationService.requestLocationEnabled();
      if (
        statuses.backgroundLocation === 'undetermined' &&
        (await confirmExplanation('background'))
      ) {
        await locationService.requestBackgroundPermission();
      }
    }
    return requestExactAlarms();
  }

  return { store, refreshStatuses, requestMissingPermissions, requestNotificationPermissions };
}
