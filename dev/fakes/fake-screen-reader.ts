import type { HostInstance } from 'react-native';

import type { ScreenReader } from '@/core/device/screen-reader';

export class FakeScreenReader implements ScreenReader {
  isRunning = false;
  readonly announcements: string[] = [];
  readonly focusedElements: HostInstance[] = [];

  async isEnabled(): Promise<boolean> {
    return this.isRunning;
  }

  announceText(text: string): void {
    this.announcements.push(text);
  }

  focusElement(element: HostInstance): void {
    this.focusedElements.push(element);
  }
}
