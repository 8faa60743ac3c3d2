import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toPermissionDecision, toPermissionStatus } from './expo-permission';
import type {
  LocalNotification,
  NotificationChannelNames,
  NotificationService,
} from './notification-service';

// An Android channel's vibration is immutable, so each value of the setting has its own channel.
const VIBRATING_CHANNEL_ID = 'alarm-audio-vibrating';
const NON_VIBRATING_CHANNEL_ID = 'alarm-audio-non-vibrating';
/** The channels of release 1.0.0, whose audio usage is equally immutable. */
const OBSOLETE_CHANNEL_IDS = ['alarms-vibrating', 'alarms-non-vibrating'];
const VIBRATION_PATTERN_MS = [0, 600, 200, 600, 200, 600];

async function registerChannels(channelNames: NotificationChannelNames): Promise<void> {
  if (Platform.OS !== 'android') return;
  const alarmOptions = {
    importance: Notifications.AndroidImportance.HIGH,
    // With the default usage, a channel is silent while the ringer is set to vibrate.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
  };
  await Notifications.setNotificationChannelAsync(VIBRATING_CHANNEL_ID, {
    ...alarmOptions,
    name: channelNames.vibrating,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync(NON_VIBRATING_CHANNEL_ID, {
    ...alarmOptions,
    name: channelNames.nonVibrating,
    enableVibrate: false,
  });
  for (const id of OBSOLETE_CHANNEL_IDS) await Notifications.deleteNotificationChannelAsync(id);
}

/**
 * Without `deliveryTime`, the notification is shown immediately. Never rejects: an alarm must
 * still speak and vibrate when the system refuses its notification.
 */
async function postNotification(
  { id, title, body, shouldVibrate, url }: LocalNotification,
  deliveryTime?: Date,
): Promise<void> {
  const channelId = shouldVibrate ? VIBRATING_CHANNEL_ID : NON_VIBRATING_CHANNEL_ID;
  const request: Notifications.NotificationRequestInput = {
    identifier: id,
    content: {
      title,
      body,
      ...(url && { data: { url } }),
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: deliveryTime
      ? {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliveryTime,
          delivery: 'alarmClock',
          channelId,
        }
      : { channelId },
  };
  try {
    await Notifications.scheduleNotificationAsync(request);
  } catch (error) {
    console.warn('scheduleNotificationAsync failed', error);
  }
}

async function cancelScheduledNotification(id: string): Promise<boolean> {
  const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
  await Notifications.cancelScheduledNotificationAsync(id);
  return pendingRequests.some(({ identifier }) => identifier === id);
}

function subscribeToPresses(listener: (url: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const url = response?.notification.request.content.data?.url;
    // The module retains the last response, which a later subscriber would handle again.
    Notifications.clearLastNotificationResponse();
    if (typeof url === 'string') listener(url);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createExpoNotificationService(): NotificationService {
  return {
    getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => Notifications.requestPermissionsAsync().then(toPermissionDecision),
    getExactAlarmPermission: () =>
      Notifications.getExactAlarmPermissionsAsync().then(toPermissionStatus),
    requestExactAlarmPermission: () =>
      Notifications.requestExactAlarmPermissionsAsync().then(toPermissionDecision),
    registerChannels,
    showNotification: postNotification,
    scheduleNotification: postNotification,
    cancelScheduledNotification,
    subscribeToPresses,
  };
}
