// One feature of the zone file; docs/parking.md describes the format.
import { z } from 'zod';
import { BILLING_MODES } from '../../db/tables/parking.js';
import { parseActiveHours } from './paidHours.js';
import type { ParkingZone } from './ParkingZone.js';
import { STEP_MINUTES } from './pricing.js';

const MAX_RATE_MINOR = 100_000;
const MAX_DURATION_MINUTES = 7 * 24 * 60;

// opening_hours guesses at any other word, which could bill the wrong hours.
const HOURS_KEYWORDS =
  /\b(Mo|Tu|We|Th|Fr|Sa|Su|PH|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|week|easter|days?|open|closed|off)\b/gi;
const WORD_OR_OPEN_END = /\p{L}+|[\d:]+\+/u;

function findHoursProblem(activeHours: string): string | undefined {
  const token = WORD_OR_OPEN_END.exec(activeHours.replace(HOURS_KEYWORDS, ' '));
  if (token) return `"${token[0]}" is not supported`;
  try {
    parseActiveHours(activeHours).getNextChange();
    return undefined;
  } catch (error) {
    return String(error).replace(/\s+/g, ' ');
  }
}

const activeHoursSchema = z
  .string()
  .trim()
  .superRefine((activeHours, context) => {
    const problem = findHoursProblem(activeHours);
    if (!problem) return;
    context.addIssue(
      `expected opening_hours syntax such as "Mo-Fr 08:00-20:00; PH off": ${problem}`
    );
  });

/** GIS tools often export a number column as text. */
function createIntegerSchema(min: number, max: number) {
  return z.preprocess(
    value =>
      typeof value === 'string' && /^\s*\d+\s*$/.test(value)
        ? Number(value)
        : value,
    z.int().min(min).max(max)
  );
}

const codeSchema = z.preprocess(
  value => (typeof value === 'number' ? String(value) : value),
  z
    .string()
    .trim()
    .toUpperCase()
    .regex(
      /^[A-Z0-9][A-Z0-9-]{0,11}$/,
      'expected 1 to 12 letters, digits or hyphens'
    )
);

const propertiesSchema = z.object({
  code: codeSchema,
  name: z
    .string()
    .trim()
    .normalize()
    .regex(/^\P{Cc}{1,80}$/u, 'expected 1 to 80 characters on one line'),
  ratePer15MinMinor: createIntegerSchema(1, MAX_RATE_MINOR),
  maxMinutes: createIntegerSchema(STEP_MINUTES, MAX_DURATION_MINUTES),
  billingMode: z.string().trim().toLowerCase().pipe(z.enum(BILLING_MODES)),
  activeHours: activeHoursSchema,
});

function createDegreesSchema(name: string, limit: number) {
  return z
    .number(`expected a WGS 84 ${name} from -${limit} to ${limit}`)
    .min(-limit)
    .max(limit);
}

const positionSchema = z
  .tuple(
    [
      createDegreesSchema('longitude', 180),
      createDegreesSchema('latitude', 90),
    ],
    z.number()
  )
  .transform(([lon, lat]): [number, number] => [lon, lat]);

const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine(
    ring => ring[0]?.join() === ring.at(-1)?.join(),
    'expected a closed ring, whose last position equals its first'
  );

const ringsSchema = z.array(ringSchema).min(1);

const geometrySchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(ringsSchema).min(1),
    }),
  ],
  'expected a Polygon or a MultiPolygon'
);

export const zoneFeatureSchema = z
  .object({ properties: propertiesSchema, geometry: geometrySchema })
  .transform(({ properties, geometry }): ParkingZone => ({
    ...properties,
    polygon: {
      type: 'MultiPolygon',
      coordinates:
        geometry.type === 'Polygon'
          ? [geometry.coordinates]
          : geometry.coordinates,
    },
  }));
