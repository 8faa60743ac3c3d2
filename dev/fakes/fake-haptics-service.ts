import type { HapticsService } from '@/core/device/haptics-service';

export class FakeHapticsService implements HapticsService {
  readonly playedPatterns: ('tap' | 'success' | 'error' | 'alarm')[] = [];

  playTap(): void {
    this.playedPatterns.push('tap');
  }

  playSuccess(): void {
    this.playedPatterns.push('success');
  }

  playError(): void {
    this.playedPatterns.push('error');
  }

  playAlarm(): void {
    this.playedPatterns.push('alarm');
  }
}
