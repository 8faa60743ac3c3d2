import type { HostInstance } from 'react-native';

/** VoiceOver or TalkBack. Announcing and moving focus do nothing while it is off. */
export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  announceText(text: string): void;
  focusElement(element: HostInstance): void;
}
