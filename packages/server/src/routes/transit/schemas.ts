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
