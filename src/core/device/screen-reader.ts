import type { HostInstance } from 'react-native';

/**
 * The interface to VoiceOver or TalkBack. Announcements and focus changes are no-ops while it is
 * off.
 */
export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  announceText(text: string): void;
  focusElement(element: HostInstance): void;
}
