import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { HapticsService } from './haptics-service';

/** Android reads the values as alternating pauses and pulses; iOS as pauses between fixed pulses. */
const ALARM_PATTERN_MS = [0, 600, 250, 600, 250, 600];

export function createExpoHapticsService(): HapticsService {
  return {
    playTap: () => void selectionAsync(),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    playError: () => void notificationAsync(NotificationFeedbackType.Error),
    playAlarm: () => {
      void notificationAsync(NotificationFeedbackType.Warning);
      Vibration.vibrate(ALARM_PATTERN_MS);
    },
  };
}
