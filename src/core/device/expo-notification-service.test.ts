import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotificationService } from './expo-notification-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidAudioContentType: { SONIFICATION: 4 },
  deleteNotificationChannelAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestExactAlarmPermissionsAsync: jest.fn(async () => ({ granted: true })),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'pending' }]),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { url: '/alarms' } } } },
  }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notificationsMock = jest.mocked(Notifications);
const service = createExpoNotificationService();
const NOTIFICATION = { id: 'alarm-1', title: 'Title', body: 'Body', shouldVibrate: true };

function getLastRequest() {
  return notificationsMock.scheduleNotificationAsync.mock.lastCall?.[0];
}

test('creates a vibrating and a non-vibrating channel, on Android only', async () => {
  await service.registerChannels({ vibrating: 'Alarms', nonVibrating: 'Quiet alarms' });

  const androidChannels = [
    [
      'alarm-audio-vibrating',
      { name: 'Alarms', enableVibrate: true, audioAttributes: { usage: 4 } },
    ],
    [
      'alarm-audio-non-vibrating',
      { name: 'Quiet alarms', enableVibrate: false, audioAttributes: { usage: 4 } },
    ],
  ];
  expect(notificationsMock.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === 'android' ? androidChannels : [],
  );
});

test('shows a time-sensitive notification with sound immediately', async () => {
  await service.showNotification(NOTIFICATION);

  expect(getLastRequest()).toEqual({
    identifier: 'alarm-1',
    content: { title: 'Title', body: 'Body', sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { channelId: 'alarm-audio-vibrating' },
  });
});

test('uses the non-vibrating channel when vibration is off', async () => {
  await service.showNotification({ ...NOTIFICATION, shouldVibrate: false });

  expect(getLastRequest()?.trigger).toEqual({ channelId: 'alarm-audio-non-vibrating' });
});

test('schedules a notification for exact delivery', async () => {
  const date = new Date('2027-01-11T14:08:00Z');

  await service.scheduleNotification(NOTIFICATION, date);

  expect(getLastRequest()?.trigger).toMatchObject({ type: 'date', date, delivery: 'alarmClock' });
});

test('logs a refused notification without rejecting', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
  notificationsMock.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not authorized'));

  await service.showNotification(NOTIFICATION);

  expect(warnSpy).toHaveBeenCalledTimes(1);
});

test.each([
  ['pending', true],
  ['delivered', false],
])('cancelling a %s notification returns %s', async (id, expected) => {
  expect(await service.cancelScheduledNotification(id)).toBe(expected);
});

test('reports the url of the notification that started the app, and clears the response', () => {
  const listener = jest.fn();

  service.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledWith('/alarms');
  expect(notificationsMock.clearLastNotificationResponse).toHaveBeenCalled();
});

test('deletes the channels that lack alarm audio usage, on Android only', async () => {
  notificationsMock.deleteNotificationChannelAsync.mockClear();

  await service.registerChannels({ vibrating: 'Alarms', nonVibrating: 'Quiet alarms' });

  expect(notificationsMock.deleteNotificationChannelAsync.mock.calls.flat()).toEqual(
    Platform.OS === 'android' ? ['alarms-vibrating', 'alarms-non-vibrating'] : [],
  );
});

test('reports exact alarms that the system denies by default as undetermined', async () => {
  expect(await service.getExactAlarmPermission()).toBe('undetermined');
});

test('reports the result of the exact alarm request', async () => {
  expect(await service.requestExactAlarmPermission()).toBe('granted');
});
