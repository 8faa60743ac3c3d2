import { z } from 'zod';

import { coordinateSchema, pointSchema } from './geo.ts';
import { directionIdSchema, lineSummarySchema } from './lines.ts';
import { idSchema, instantSchema, serviceDateSchema } from './primitives.ts';
import { platformCodeSchema, stopRequestSchema, wheelchairAccessSchema } from './stops.ts';
import { walkSpeedSchema } from './walking.ts';

const planModeSchema = z.enum(['bus', 'bike', 'ownBike']);
export type PlanMode = z.infer<typeof planModeSchema>;

const planTimeSchema = instantSchema.refine(
  (instant) => instant.startsWith('2'),
  'must have a year from 2000 to 2999',
);

export const planRequestSchema = z
  .object({
    origin: pointSchema,
    destination: pointSchema,
    departAt: planTimeSchema.optional(),
    arriveBy: planTimeSchema.optional(),
    modes: z
      .array(planModeSchema)
      .max(3)
      .default(['bus', 'bike'])
      .describe('`bike` is a public bike. Walking is always allowed'),
    stepFree: z
      .boolean()
      .default(false)
      .describe('Excludes stairs, raised kerbs, steep ways, and inaccessible stops and vehicles'),
    walkSpeed: walkSpeedSchema.default('normal'),
    lessWalking: z.boolean().default(false).describe('Prefers a transfer or a wait to a long walk'),
    busFareId: idSchema
      .optional()
      .describe("The rider's fare for a bus ride. An unknown id is ignored."),
  })
  .refine(({ departAt, arriveBy }) => !(departAt && arriveBy), {
    path: ['arriveBy'],
    error: 'departAt and arriveBy are mutually exclusive',
  });
export type PlanRequest = z.input<typeof planRequestSchema>;

export const stepSchema = z.object({
  maneuver: z.enum(['depart', 'straight', 'slightLeft', 'left', 'slightRight', 'right', 'uTurn']),
  streetName: z.string().nullable(),
  bearing: z
    .number()
    .describe('Direction of travel after the maneuver, in degrees clockwise from north'),
  distanceM: z.number().describe('Distance from this maneuver to the next one'),
  hasStairs: z
    .boolean()
    .optional()
    .describe('True if this step is a flight of stairs or an escalator; otherwise absent'),
  ...pointSchema.shape,
});
export type Step = z.infer<typeof stepSchema>;

const streetEndpointSchema = pointSchema.extend({
  name: z
    .string()
    .nullable()
    .describe("Stop or station name; null at the request's origin and destination"),
  stopSequence: z.null(),
});
const stopEndpointSchema = pointSchema.extend({
  name: z.string(),
  stopSequence: z.int(),
  platformCode: platformCodeSchema.optional(),
  stopRequest: stopRequestSchema.optional().describe('Absent for a regular pickup or drop-off'),
  wheelchairAccess: wheelchairAccessSchema.optional().describe('Of the stop; absent if unknown'),
});

const intermediateStopSchema = pointSchema.extend({
  stopId: idSchema,
  name: z.string(),
  arrivalTime: instantSchema,
});
export type IntermediateStop = z.infer<typeof intermediateStopSchema>;

/**
 * Every leg has every field of this schema. A field that does not apply to the mode is null, 0, false or empty.
 */
const baseLegSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  geometry: z.array(coordinateSchema).min(1),
  distanceM: z.number(),
  steps: z.array(stepSchema).describe('Turn-by-turn steps of a walk or bike leg'),
  fromStopId: z.null(),
  toStopId: z.null(),
  lineId: z.null(),
  line: z.null(),
  directionId: z.null(),
  tripId: z.null(),
  serviceDate: z.null(),
  headsign: z.null(),
  realtime: z.boolean(),
  stopCount: z
    .int()
    .describe('Stops after boarding, the alighting stop included; 0 unless `mode` is `bus`'),
  intermediateStops: z.array(intermediateStopSchema),
  alertIds: z.array(idSchema),
  fromStationId: z.null(),
  toStationId: z.null(),
  bikePathRatio: z.null(),
});

export const walkLegSchema = baseLegSchema.extend({
  mode: z.literal('walk'),
  from: streetEndpointSchema,
  to: streetEndpointSchema,
  fromStopId: idSchema.nullable(),
  toStopId: idSchema.nullable(),
  fromStationId: idSchema.nullable(),
  toStationId: idSchema.nullable(),
  pathway: z
    .object({
      kind: z.enum(['enter', 'exit', 'transfer']),
      hasStairs: z.boolean().describe('Stairs or an escalator'),
      hasLift: z.boolean(),
      toPlatformCode: platformCodeSchema.optional(),
    })
    .optional()
    .describe('Set for a walk inside a station, which has no steps and a straight geometry'),
});
export type WalkLeg = z.infer<typeof walkLegSchema>;

/** A ride between two public bike stations or, with null station ids, on the rider's own bike. */
export const bikeLegSchema = baseLegSchema.extend({
  mode: z.literal('bike'),
  from: streetEndpointSchema,
  to: streetEndpointSchema,
  fromStationId: idSchema.nullable(),
  toStationId: idSchema.nullable(),
  bikePathRatio: z.number().min(0).max(1),
});
export type BikeLeg = z.infer<typeof bikeLegSchema>;

/**
 * A ride on a scheduled vehicle of any type; `line.vehicleType` distinguishes a tram from a bus.
 */
export const busLegSchema = baseLegSchema.extend({
  mode: z.literal('bus'),
  from: stopEndpointSchema,
  to: stopEndpointSchema,
  fromStopId: idSchema,
  toStopId: idSchema,
  lineId: idSchema,
  line: lineSummarySchema,
  directionId: directionIdSchema,
  tripId: idSchema,
  serviceDate: serviceDateSchema,
  headsign: z.string(),
  wheelchairAccess: wheelchairAccessSchema.optional().describe('Of the vehicle; absent if unknown'),
  isAdded: z.literal(true).optional().describe('Set for an extra trip that the timetable lacks'),
  staysOnBoard: z
    .literal(true)
    .optional()
    .describe("Set if the previous leg's vehicle continues as this trip: no transfer and no fare"),
});
export type BusLeg = z.infer<typeof busLegSchema>;

const legSchema = z.discriminatedUnion('mode', [walkLegSchema, bikeLegSchema, busLegSchema]);
export type Leg = z.infer<typeof legSchema>;

export const itinerarySchema = z.object({
  id: z
    .string()
    .describe('Equal in any two responses for the same rides, whatever the walks and delays'),
  durationMin: z.int(),
  fare: z.number(),
  legs: z.array(legSchema).min(1),
  hasCut: z.boolean(),
  alertIds: z.array(idSchema),
  laterDepartures: z
    .array(instantSchema)
    .describe('Later departures of the first bus leg from its boarding stop'),
});
export type Itinerary = z.infer<typeof itinerarySchema>;

export const planResponseSchema = z.object({
  itineraries: z.array(itinerarySchema).max(3),
  nextDepartureAt: instantSchema
    .nullable()
    .describe(
      'Set when no bus runs near the requested time: the next `departAt` that has a bus itinerary',
    ),
  requiresSteps: z
    .boolean()
    .optional()
    .describe('True if `stepFree` is the reason that `itineraries` is empty; otherwise absent'),
});
export type PlanResponse = z.infer<typeof planResponseSchema>;

/** The `code` of a 422 response to `POST /plan`. */
export type PlanErrorCode = 'origin_outside_city' | 'destination_outside_city';
