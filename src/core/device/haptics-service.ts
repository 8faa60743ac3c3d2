export interface HapticsService {
  playTap(): void;
  playSuccess(): void;
  playError(): void;
  /** A pattern of several seconds that is felt through a pocket. */
  playAlarm(): void;
}
