import { z } from 'zod';
import { TRAVEL_MODES } from '../../planner/journeys/Journey.js';
import {
  COMPASS_DIRECTIONS,
  MANEUVERS,
  WAY_KINDS,
} from '../../planner/streets/StreetStep.js';
import {
  coordinatesSchema,
  instantInputSchema,
  latitudeQuerySchema,
  longitudeQuerySchema,
} from '../commonSchemas.js';
import { lineSchema } from '../transit/schemas.js';

export const journeyQuerySchema = z.object({
  fromLat: latitudeQuerySchema,
  fromLon: longitudeQuerySchema,
  toLat: latitudeQuerySchema,
  toLon: longitudeQuerySchema,
  time: instantInputSchema.optional().describe('Defaults to now'),
  arriveBy: z.stringbool().default(false),
  modes: z
    .string()
    .transform(value => value.split(','))
    .pipe(z.array(z.enum(TRAVEL_MODES)))
    .prefault(TRAVEL_MODES.join())
    .describe('Comma-separated subset of bus, bike and walk'),
});

const stepSchema = z
  .object({
    maneuver: z.enum(MANEUVERS).meta({ id: 'Maneuver' }),
    heading: z.enum(COMPASS_DIRECTIONS).meta({ id: 'CompassDirection' }),
    streetName: z.string().nullable(),
    wayKind: z.enum(WAY_KINDS).meta({ id: 'WayKind' }),
    distanceMetres: z.int(),
  })
  .meta({ id: 'JourneyStep' });

const legShape = {
  fromName: z.string().nullable().describe('Null at the requested origin'),
  toName: z.string().nullable().describe('Null at the requested destination'),
  from: coordinatesSchema,
  to: coordinatesSchema,
  start: z.date(),
  end: z.date(),
  distanceMetres: z.int(),
  geometry: z.string().describe('Encoded polyline with precision 5'),
};

const streetLegShape = {
  ...legShape,
  steps: z.array(stepSchema),
  isEstimated: z.boolean().describe('A straight line beyond the street data'),
};

const walkLegSchema = z
  .object({ mode: z.literal('walk'), ...streetLegShape })
  .meta({ id: 'WalkLeg' });

const bikeLegSchema = z
  .object({
    mode: z.literal('bike'),
    ...streetLegShape,
    fromStationId: z.string(),
    toStationId: z.string(),
    bikesAvailable: z.int(),
    docksAvailable: z.int(),
  })
  .meta({ id: 'BikeLeg' });

const intermediateStopSchema = z
  .object({
    stopId: z.string(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    time: z.date(),
  })
  .meta({ id: 'IntermediateStop' });

const busLegSchema = z
  .object({
    mode: z.literal('bus'),
    ...legShape,
    line: lineSchema,
    direction: z.string(),
    fromStopId: z.string(),
    toStopId: z.string(),
    realtime: z.boolean(),
    delaySec: z.int().describe('At boarding; already included in start'),
    intermediateStops: z.array(intermediateStopSchema),
  })
  .meta({ id: 'BusLeg' });

const suggestedTicketSchema = z
  .object({
    productId: z.string(),
    priceMinor: z.int(),
    earliestPurchase: z
      .date()
      .describe('Bought earlier, the ticket expires before the last alighting'),
  })
  .meta({ id: 'SuggestedTicket' });

export const journeySchema = z
  .object({
    id: z.string().describe('Identifies the trips and stations, not the times'),
    durationSec: z.int(),
    departure: z.date(),
    arrival: z.date(),
    walkingMetres: z.int(),
    transferCount: z.int(),
    legs: z.array(
      z
        .discriminatedUnion('mode', [
          walkLegSchema,
          bikeLegSchema,
          busLegSchema,
        ])
        .meta({ id: 'JourneyLeg' })
    ),
    fareZones: z.array(z.string()),
    suggestedTicket: suggestedTicketSchema.nullable(),
    bikeCostMinor: z.int().nullable(),
  })
  .meta({ id: 'Journey' });
