import { notificationAsync } from 'expo-haptics';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AccessibilityInfo, Vibration } from 'react-native';

import { createExpoHapticsService } from './expo-haptics-service';
import { createExpoNetworkMonitor } from './expo-network-monitor';
import { createNativeScreenReader } from './native-screen-reader';

jest.mock('expo-haptics');
jest.mock('expo-network');

test('an alarm runs the vibration motor as well as the haptic engine', () => {
  createExpoHapticsService().playAlarm();

  expect(notificationAsync).toHaveBeenCalledWith('warning');
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.arrayContaining([600]));
});

test('the network monitor reports the current state, then each change', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  const listener = jest.fn();
  createExpoNetworkMonitor().watchConnection(listener);
  await Promise.resolve();

  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('an announcement is queued behind the current screen reader speech', () => {
  createNativeScreenReader().announceText('Card added');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Card added', {
    queue: true,
  });
});
