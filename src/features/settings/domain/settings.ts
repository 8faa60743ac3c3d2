import { languageSchema } from '@ochava/contract';
import { z } from 'zod';

export const SPEECH_RATE_RANGE = { min: 0.5, max: 2, step: 0.25 } as const;
export const ALARM_RADIUS_RANGE_M = { min: 100, max: 1000, step: 50 } as const;

export const settingsSchema = z.object({
  voiceOn: z.boolean(),
  speechRate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max),
  alarmRadiusM: z.int().min(ALARM_RADIUS_RANGE_M.min).max(ALARM_RADIUS_RANGE_M.max),
  vibrate: z.boolean(),
  accessibilityHints: z.boolean(),
  language: z.enum(['system', ...languageSchema.options]),
  theme: z.enum(['system', 'light', 'dark']),
});
export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = {
  voiceOn: true,
  speechRate: 1,
  alarmRadiusM: 300,
  vibrate: true,
  accessibilityHints: true,
  language: 'system',
  theme: 'system',
};
