export interface HapticsService {
  playTap(): void;
  playSuccess(): void;
  playError(): void;
  /** Plays a vibration pattern of several seconds, long enough to notice in a pocket. */
  playAlarm(): void;
}
