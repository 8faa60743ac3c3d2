import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppCore } from '@/core/app-core';
import type { PermissionStatus } from '@/core/device/permission-status';

/** The permissions that alarms use, in descending order of importance. */
const ALARM_PERMISSION_NAMES = [
  'location',
  'preciseLocation',
  'backgroundLocation',
  'notifications',
] as const;

type AlarmPermissionName = (typeof ALARM_PERMISSION_NAMES)[number];
type AlarmPermissionStatuses = Readonly<Record<AlarmPermissionName, PermissionStatus>>;

export interface AlarmPermissions {
  /** `statuses` is null until the first `refreshStatuses` call resolves. */
  readonly store: StoreApi<{ readonly statuses: AlarmPermissionStatuses | null }>;
  readonly refreshStatuses: () => Promise<AlarmPermissionStatuses>;
  /** Explains, then requests, each permission that the system still prompts for. */
  readonly requestMissingPermissions: () => Promise<AlarmPermissionStatuses>;
}

/** Returns the most important permission that is not granted. */
export function findMissingPermission(
  statuses: AlarmPermissionStatuses,
): AlarmPermissionName | undefined {
  return ALARM_PERMISSION_NAMES.find((name) => statuses[name] !== 'granted');
}

export function createAlarmPermissions(core: AppCore): AlarmPermissions {
  const { i18n, locationService, notificationService } = core;
  const store: AlarmPermissions['store'] = createStore(() => ({ statuses: null }));

  async function refreshStatuses(): Promise<AlarmPermissionStatuses> {
    const statuses: AlarmPermissionStatuses = {
      location: await locationService.getForegroundPermission(),
      preciseLocation: (await locationService.isPreciseLocationGranted()) ? 'granted' : 'denied',
      backgroundLocation: await locationService.getBackgroundPermission(),
      notifications: await notificationService.getPermission(),
    };
    store.setState({ statuses });
    return statuses;
  }

  function confirmExplanation(title: string, message: string): Promise<boolean> {
    return core.requestConfirmation({
      title,
      message,
      confirmTitle: i18n.t('alarms.permission.continue'),
      cancelTitle: i18n.t('alarms.permission.notNow'),
    });
  }

  async function requestMissingPermissions(): Promise<AlarmPermissionStatuses> {
    let statuses = await refreshStatuses();
    if (statuses.location === 'undetermined' || statuses.notifications === 'undetermined') {
      const isConfirmed = await confirmExplanation(
        i18n.t('alarms.permission.title'),
        i18n.t('alarms.permission.message'),
      );
      if (!isConfirmed) return statuses;
      await core.locationStore.getState().requestPermission();
      await notificationService.requestPermission();
      statuses = await refreshStatuses();
    }

    if (statuses.location === 'granted' && statuses.backgroundLocation === 'undetermined') {
      const isConfirmed = await confirmExplanation(
        i18n.t('alarms.permission.backgroundTitle'),
        i18n.t('alarms.permission.backgroundMessage'),
      );
      if (isConfirmed) await locationService.requestBackgroundPermission();
    }
    return refreshStatuses();
  }

  return { store, refreshStatuses, requestMissingPermissions };
}
