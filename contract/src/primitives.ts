import { z } from 'zod';

/** An ISO 8601 instant, with `Z` or a UTC offset. */
export const instantSchema = z.iso.datetime({ offset: true });

/** A GTFS service day as `YYYY-MM-DD`. */
export const serviceDateSchema = z.iso.date();

export const idSchema = z.string().min(1).max(255);
export const idParamsSchema = z.object({ id: idSchema });

export const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;
