import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ComponentProps } from 'react';
import { useStore } from 'zustand';

import { useAppCore } from '@/core/app-core';
import type { Banner } from '@/core/components/banner';
import { useFormatters } from '@/core/i18n/use-formatters';

import { findMissingRequirement } from './alarm-permissions';
import { useAlarmService } from './alarm-service';

const NOTICE_ICONS = {
  location: MapPinOff,
  locationSwitch: MapPinOff,
  preciseLocation: LocateOff,
  backgroundLocation: LockKeyhole,
  notifications: BellOff,
  exactAlarms: AlarmClockOff,
};

/** Returns the banner props for the most important missing permission, or null. */
export function usePermissionNotice(): ComponentProps<typeof Banner> | null {
  const { t } = useFormatters();
  const { openSystemSettings } = useAppCore();
  const { store, permissions } = useAlarmService();
  const { statuses } = useStore(permissions.store);
  const hasRequestedPermissions = useStore(store, (state) => state.hasRequestedPermissions);

  const name = statuses && findMissingRequirement(statuses);
  if (!name) return null;
  const canPrompt = statuses[name] === 'undetermined';
  if (canPrompt && !hasRequestedPermissions) return null;

  return {
    tone: 'warning',
    icon: NOTICE_ICONS[name],
    title: t(`alarms.notice.${name}Title`),
    message: t(`alarms.notice.${name}Message`),
    actionTitle: t(canPrompt ? 'alarms.permission.continue' : 'common.openSettings'),
    onPress: canPrompt ? () => void permissions.requestMissingPermissions() : openSystemSettings,
  };
}
