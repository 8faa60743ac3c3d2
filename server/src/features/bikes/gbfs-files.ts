import { idSchema, latitudeSchema, longitudeSchema } from '@ochava/contract';
import { z } from 'zod';

/** Earlier timestamps are invalid: feeds send 0, 1 or 86400 for a station that never reported. */
const MIN_TIMESTAMP_MS = Date.UTC(2000, 0);
/** Without an offset, the time would depend on the server's zone. */
const DATE_TIME_WITH_OFFSET = /^\d{4}\D\d\d\D\d\d[T ].+(Z|[+-]\d\d:?\d\d)$/i;

const numberSchema = z.union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())]);
const countSchema = numberSchema.pipe(z.int()).transform((count) => Math.max(0, count));
const feedIdSchema = z.union([z.string(), z.number().transform(String)]).pipe(idSchema);

/** GBFS 1.x encodes a boolean as 0 or 1. */
const flagSchema = z.union([z.boolean(), z.literal([0, 1]).transform(Boolean), z.stringbool()]);

/** Milliseconds since the epoch, from POSIX time (up to 2.3) or RFC 3339 (3.0). */
const timestampSchema = z
  .union([
    numberSchema.transform((time) => (time < MIN_TIMESTAMP_MS ? time * 1000 : time)),
    z
      .string()
      .regex(DATE_TIME_WITH_OFFSET)
      .transform((text) => Date.parse(text)),
  ])
  .pipe(z.number().min(MIN_TIMESTAMP_MS))
  .optional()
  .catch(undefined);

/** These schemes run code or read files on the phone instead of opening an app. */
const UNSAFE_SCHEMES = /^(javascript|data|file|content|blob|intent|about)$/;

const webUrlSchema = z.httpUrl().optional().catch(undefined);
const appUriSchema = z
  .url()
  .refine((uri) => !UNSAFE_SCHEMES.test(URL.parse(uri)?.protocol.slice(0, -1) ?? ''))
  .optional()
  .catch(undefined);

/** Counts of docks by the vehicle types that they accept. */
const dockCountsSchema = z
  .array(z.object({ vehicle_type_ids: z.array(feedIdSchema), count: countSchema }))
  .catch([]);
export type DockCounts = z.infer<typeof dockCountsSchema>;

/** A list that drops its invalid entries, so that one of them does not discard the rest. */
function createLenientListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}

const fileSchema = z.object({
  last_updated: timestampSchema,
  ttl: countSchema.catch(0).describe('Seconds'),
});

const feedListSchema = z.object({
  feeds: createLenientListSchema(z.object({ name: z.string(), url: z.string() })),
});

/** The schema of `gbfs.json`, which has one feed list per language up to GBFS 2.3. */
export const discoveryFileSchema = fileSchema.extend({
  data: z.union([
    feedListSchema.transform(({ feeds }) => [{ language: '', feeds }]),
    z
      .record(z.string(), feedListSchema)
      .transform((listsByLanguage) =>
        Object.entries(listsByLanguage).map(([language, { feeds }]) => ({ language, feeds })),
      ),
  ]),
});

const stationInformationSchema = z
  .object({
    station_id: feedIdSchema,
    name: z.union([
      z.string().transform((text) => [{ language: '', text }]),
      z.array(z.object({ language: z.string(), text: z.string() })),
    ]),
    lat: numberSchema.pipe(latitudeSchema),
    lon: numberSchema.pipe(longitudeSchema),
    capacity: countSchema.optional().catch(undefined),
    vehicle_docks_capacity: dockCountsSchema,
    is_valet_station: flagSchema.catch(false),
    rental_uris: z
      .object({ android: appUriSchema, ios: appUriSchema, web: webUrlSchema })
      .catch({}),
  })
  .refine(({ lat, lon }) => lat !== 0 || lon !== 0);
export type StationInformation = z.infer<typeof stationInformationSchema>;

export const stationInformationFileSchema = fileSchema.extend({
  data: z.object({ stations: createLenientListSchema(stationInformationSchema) }),
});

const stationStatusSchema = z
  .object({
    station_id: feedIdSchema,
    num_bikes_available: countSchema.optional(),
    num_vehicles_available: countSchema.optional(),
    num_bikes_disabled: countSchema.nullish(),
    num_vehicles_disabled: countSchema.nullish(),
    /** An extension that several large operators publish without `vehicle_types.json`. */
    num_ebikes_available: countSchema.optional().catch(undefined),
    vehicle_docks_available: dockCountsSchema,
    num_docks_available: countSchema.nullish(),
    num_docks_disabled: countSchema.nullish(),
    vehicle_types_available: z
      .array(z.object({ vehicle_type_id: feedIdSchema, count: countSchema }))
      .catch([]),
    is_installed: flagSchema.default(true),
    is_renting: flagSchema.default(true),
    is_returning: flagSchema.default(true),
    last_reported: timestampSchema,
  })
  .refine((status) => (status.num_vehicles_available ?? status.num_bikes_available) !== undefined);
export type StationStatus = z.infer<typeof stationStatusSchema>;

export const stationStatusFileSchema = fileSchema.extend({
  data: z.object({ stations: createLenientListSchema(stationStatusSchema) }),
});

const vehicleTypeSchema = z.object({
  vehicle_type_id: feedIdSchema,
  form_factor: z.string(),
  propulsion_type: z.string().catch('human'),
});
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

export const vehicleTypesFileSchema = fileSchema.extend({
  data: z.object({ vehicle_types: createLenientListSchema(vehicleTypeSchema) }),
});

const rentalAppSchema = z.object({ store_uri: appUriSchema }).catch({});

export const systemInformationFileSchema = fileSchema.extend({
  data: z.object({
    purchase_url: webUrlSchema,
    rental_apps: z
      .object({ android: rentalAppSchema, ios: rentalAppSchema })
      .optional()
      .catch(undefined),
  }),
});
export type SystemInformation = z.infer<typeof systemInformationFileSchema>['data'];

/** Returns the entry in `language`, or else the first entry. */
export function pickByLanguage<Entry extends { readonly language: string }>(
  entries: readonly Entry[],
  language: string,
): Entry | undefined {
  return entries.find((entry) => entry.language.split('-')[0] === language) ?? entries[0];
}
