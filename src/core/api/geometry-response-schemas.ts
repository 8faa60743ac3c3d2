import { bikePathSchema, type Coordinate, lineSchema } from '@ochava/contract';
import { z } from 'zod';

function isCoordinate(value: unknown): boolean {
  return Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);
}

/**
 * Replaces the contract's tuple schema, which takes seconds for a large city on Hermes, which has
 * no JIT.
 */
const coordinatesSchema = z.custom<Coordinate[]>(
  (value) => Array.isArray(value) && value.every(isCoordinate),
);

const directionSchema = lineSchema.shape.directions.element.extend({ shape: coordinatesSchema });

export const fastLinesResponseSchema = z.object({
  lines: z.array(
    lineSchema.extend({ shape: coordinatesSchema, directions: z.array(directionSchema) }),
  ),
});

export const fastBikePathsResponseSchema = z.object({
  paths: z.array(
    bikePathSchema.extend({ geometry: coordinatesSchema.refine(({ length }) => length >= 2) }),
  ),
});
