import { z } from 'zod';

import { editorInstantSchema } from './primitives.ts';
import { fromWallClock } from './wall-clock.ts';

const OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;
const localTimeSchema = z.iso.datetime({ local: true }).regex(/^(19|2)/);

/** An instant, or a local time of the city such as `2027-01-11 06:00`. */
export const editorTimeSchema = z
  .string()
  .refine(
    (text) =>
      OFFSET_PATTERN.test(text)
        ? editorInstantSchema.safeParse(text).success
        : localTimeSchema.safeParse(text.replace(' ', 'T')).success,
    "must be a time in the city's zone, such as 2027-03-01 06:00, or an instant, such as 2027-03-01T06:00:00-03:00, with a year from 1900 to 2999",
  );

/** Converts a value of `editorTimeSchema` to an instant. A value with an offset is unchanged. */
export function resolveEditorTime(text: string, timeZone: string): string {
  if (OFFSET_PATTERN.test(text)) return text;
  return fromWallClock(new Date(`${text.replace(' ', 'T')}Z`), timeZone).toISOString();
}
