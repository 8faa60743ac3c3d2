import { z } from 'zod';

import { NETWORK_MODES } from '../fakes/fake-network';

export const PERMISSION_NAMES = [
  'location',
  'backgroundLocation',
  'notifications',
  'camera',
  'microphone',
] as const;

const permissionEntrySchema = z.tuple([
  z.enum(PERMISSION_NAMES),
  z.enum(['granted', 'denied', 'undetermined']),
]);

const previewOptionsSchema = z.object({
  fontScale: z.coerce.number().min(0.8).max(3.6).default(1),
  network: z.enum(NETWORK_MODES).default('online'),
  recognition: z.enum(['onDevice', 'downloadable', 'onlineOnly', 'none']).default('onDevice'),
  permissions: z
    .string()
    .transform((text): unknown => text.split(',').map((entry) => entry.split(':')))
    .pipe(z.array(permissionEntrySchema))
    .default([]),
});
export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Reads `?fontScale=2&network=slow&permissions=location:denied,camera:denied`. */
export function readPreviewOptions(): PreviewOptions {
  return previewOptionsSchema.parse(
    Object.fromEntries(new URLSearchParams(window.location.search)),
  );
}
