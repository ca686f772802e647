import { z } from 'zod';
import { VEHICLE_TYPES } from '../../planner/timetable/Timetable.js';

export const lineSchema = z
  .object({
    name: z.string(),
    vehicleType: z.enum(VEHICLE_TYPES),
    colour: z.string().nullable(),
    textColour: z.string().nullable(),
  })
  .meta({ id: 'Line' });

export const stopSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    lines: z.array(lineSchema),
    towards: z.string().nullable(),
    isTerminal: z.boolean(),
  })
  .meta({ id: 'Stop' });

/** A GTFS id may contain a slash, so it is never a path parameter. */
export const stopReferenceSchema = z.object({
  stopId: z.string().min(1).max(255),
});
