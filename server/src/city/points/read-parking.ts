import {
  type City,
  idSchema,
  type OpeningHours,
  type ParkingMeter,
  type ParkingResponse,
  type ParkingZone,
  type Point,
  pointSchema,
  toCoordinate,
} from '@ochava/contract';
import {
  IMPLAUSIBLE_POSITION_PROBLEM,
  isPlausiblePosition,
} from '@ochava/engine/city/city-distance.ts';
import { z } from 'zod';

import { normalizeColumnName } from '../../core/csv/csv-header.ts';
import { InvalidValueError } from '../../core/csv/csv-row.ts';
import { parseAmount } from '../../core/csv/parse-number.ts';
import type { InputFault } from '../../core/input-fault.ts';
import { CityInputError } from '../city-input-error.ts';
import { parseJsonFile } from '../parse-json-file.ts';
import { createHoursParser, type HolidayCalendar } from './parse-hours.ts';

export const PARKING_FILE_NAME = 'parking.geojson';

const positionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([lon, lat]) => ({ lat, lon }))
  .refine((point) => pointSchema.safeParse(point).success, 'expected WGS 84 degrees (EPSG:4326)');
const ringSchema = z.array(positionSchema).min(3);
const outerRingSchema = z.tuple([ringSchema], ringSchema).transform(([outerRing]) => outerRing);
const labelSchema = z.union([z.string().trim(), z.number().transform(String)]);

const propertiesSchema = z.object({
  id: labelSchema.pipe(idSchema).nullish(),
  name: labelSchema.nullish(),
  ratePerHour: z.union([z.number(), z.string().trim()]).nullish(),
  hours: z.string().trim().nullish(),
});

/** Matches property names like CSV column names, since GIS tools export `HOURS` or `rate_per_hour`. */
function selectProperties(
  properties: Record<string, unknown>,
  context: z.RefinementCtx,
): Record<string, unknown> {
  const entries = propertiesSchema.keyof().options.map((name) => {
    const keys = Object.keys(properties).filter(
      (key) => normalizeColumnName(key) === normalizeColumnName(name) && properties[key] !== null,
    );
    const values = new Set(keys.map((key) => properties[key]));
    if (values.size > 1) context.addIssue(`${keys.join(' and ')} have different values`);
    return [name, [...values][0]];
  });
  return Object.fromEntries(entries);
}

const featureSchema = z.object({
  id: labelSchema.pipe(idSchema).nullish(),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    z.object({ type: z.literal('Polygon'), coordinates: outerRingSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(outerRingSchema) }),
  ]),
  properties: z
    .record(z.string(), z.unknown())
    .transform(selectProperties)
    .pipe(propertiesSchema)
    .nullish(),
});
type Feature = z.infer<typeof featureSchema>;

const featureCollectionSchema = z.object({ features: z.array(featureSchema) });

function createInputError(fault: Omit<InputFault, 'fileName'>): CityInputError {
  return new CityInputError({ fileName: PARKING_FILE_NAME, ...fault });
}

function parseFeatures(content: Uint8Array): Feature[] {
  const result = featureCollectionSchema.safeParse(parseJsonFile(PARKING_FILE_NAME, content));
  if (result.success) return result.data.features;

  const [issue] = result.error.issues;
  throw createInputError({
    field: issue?.path.join('.'),
    problem: `is invalid (${issue?.message})`,
  });
}

function parseRate(rate: number | string | null | undefined): number {
  if (rate === null || rate === undefined) throw new InvalidValueError('is missing');
  const amount = typeof rate === 'number' ? rate : parseAmount(rate);
  if (amount < 0) throw new InvalidValueError('is negative');
  return amount;
}

function parseProperty<Input, Output>(
  field: string,
  value: Input,
  parseValue: (value: Input) => Output,
): Output {
  try {
    return parseValue(value);
  } catch (error) {
    if (!(error instanceof InvalidValueError)) throw error;
    throw createInputError({ field, value, problem: error.message });
  }
}

function parseZoneProperties(
  id: string,
  { properties }: Feature,
  parseHours: (hours: string) => OpeningHours,
): Omit<ParkingZone, 'id' | 'polygon'> {
  return {
    name: (properties?.name || id).normalize(),
    ratePerHour: parseProperty(`zone ${id}: ratePerHour`, properties?.ratePerHour, parseRate),
    ...parseProperty(`zone ${id}: hours`, properties?.hours ?? '', parseHours),
  };
}

function assertUniqueIds(items: readonly { readonly id: string }[]): void {
  const ids = new Set<string>();
  for (const { id } of items) {
    if (ids.has(id)) throw createInputError({ field: 'id', value: id, problem: 'is a duplicate' });
    ids.add(id);
  }
}

/** Points become meters, and each polygon's outer ring a zone. A missing id is the feature's number. */
export function readParking(content: Uint8Array, city: City & HolidayCalendar): ParkingResponse {
  const parseHours = createHoursParser(city);
  const zones: ParkingZone[] = [];
  const meters: ParkingMeter[] = [];

  for (const [featureIndex, feature] of parseFeatures(content).entries()) {
    const { geometry } = feature;
    const id = feature.properties?.id ?? feature.id ?? `feature-${featureIndex + 1}`;
    const positions: Point[] = [geometry.coordinates].flat(2);
    if (!positions.every((position) => isPlausiblePosition(position, city))) {
      throw createInputError({
        field: 'feature',
        value: id,
        problem: IMPLAUSIBLE_POSITION_PROBLEM,
      });
    }
    if (geometry.type === 'Point') {
      meters.push({ id, ...geometry.coordinates });
      continue;
    }
    const properties = parseZoneProperties(id, feature, parseHours);
    const rings = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    for (const [ringIndex, ring] of rings.entries()) {
      const zoneId = ringIndex === 0 ? id : `${id}:${ringIndex + 1}`;
      zones.push({ id: zoneId, ...properties, polygon: ring.map(toCoordinate) });
    }
  }

  assertUniqueIds(zones);
  assertUniqueIds(meters);
  return { zones, meters };
}
