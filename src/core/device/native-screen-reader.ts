import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from './screen-reader';

export function createNativeScreenReader(): ScreenReader {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    announceText: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
