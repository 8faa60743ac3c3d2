import { z } from 'zod';

/** An ISO 8601 instant, with `Z` or a UTC offset. */
export const instantSchema = z.iso.datetime({
  offset: true,
  error:
    'must be an ISO 8601 instant with seconds and an offset, such as 2027-03-01T06:00:00-03:00',
});

/** An instant entered by an editor. The year range rejects typing errors such as 0027. */
export const editorInstantSchema = instantSchema.refine(
  (instant) => /^(19|2)/.test(instant),
  'must have a year from 1900 to 2999',
);

/** A GTFS service day as `YYYY-MM-DD`. */
export const serviceDateSchema = z.iso.date();

/** The weekday names, indexed by the result of `Date.getUTCDay`. */
export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const idSchema = z.string().min(1).max(255);
export const idParamsSchema = z.object({ id: idSchema });

export const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;
