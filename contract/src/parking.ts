import { z } from 'zod';

import { coordinateSchema, pointSchema } from './geo.ts';
import { openingHoursSchema } from './opening-hours.ts';
import { idSchema } from './primitives.ts';

export const parkingZoneSchema = z.object({
  id: idSchema,
  name: z.string(),
  polygon: z.array(coordinateSchema).min(3),
  ratePerHour: z.number().nonnegative(),
  ...openingHoursSchema.shape,
});
export type ParkingZone = z.infer<typeof parkingZoneSchema>;

const parkingMeterSchema = pointSchema.extend({ id: idSchema });
export type ParkingMeter = z.infer<typeof parkingMeterSchema>;

export const parkingResponseSchema = z.object({
  zones: z.array(parkingZoneSchema),
  meters: z.array(parkingMeterSchema),
});
export type ParkingResponse = z.infer<typeof parkingResponseSchema>;
