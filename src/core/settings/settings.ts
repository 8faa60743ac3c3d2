import { languageSchema } from '@ochava/contract';
import { z } from 'zod';

export const SPEECH_RATES = [0.5, 0.75, 0.9, 1, 1.1, 1.25, 1.5, 1.75, 2];
export const ALARM_RADII_M = [100, 200, 300, 400, 500, 600, 700, 800, 900, 1000];

export const settingsSchema = z.object({
  voiceOn: z.boolean(),
  speechRate: z
    .number()
    .min(Math.min(...SPEECH_RATES))
    .max(Math.max(...SPEECH_RATES)),
  alarmRadiusM: z
    .int()
    .min(Math.min(...ALARM_RADII_M))
    .max(Math.max(...ALARM_RADII_M)),
  announceEveryStop: z.boolean().default(false),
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
  announceEveryStop: false,
  vibrate: true,
  accessibilityHints: true,
  language: 'system',
  theme: 'system',
};
