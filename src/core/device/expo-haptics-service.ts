import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticsService } from './haptics-service';

/** Android reads the values as alternating pauses and pulses; iOS as pauses between fixed pulses. */
const ALARM_PATTERN_MS = [0, 600, 250, 600, 250, 600];

export function createExpoHapticsService(): HapticsService {
  return {
    // On Android `selectionAsync` runs the motor, whatever the system's touch feedback setting is.
    playTap: () =>
      void (Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
        : selectionAsync()),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    playError: () => void notificationAsync(NotificationFeedbackType.Error),
    playAlarm: () => {
      void notificationAsync(NotificationFeedbackType.Warning);
      Vibration.vibrate(ALARM_PATTERN_MS);
    },
  };
}
