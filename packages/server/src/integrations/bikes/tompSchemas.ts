// The TOMP-API 1.6 fields that Drumo reads, and their meaning for a ride.
import { z } from 'zod';
import type { RideReport } from './BikeOperator.js';

/** The operator appends `/legs/{id}/events` to this path of the server. */
export const TOMP_CALLBACK_PATH = '/webhooks/bikes';

// The other leg states say nothing about the lock.
const RIDE_STATE_BY_LEG_STATE: Record<string, RideReport['state']> = {
  IN_USE: 'riding',
  PAUSED: 'riding',
  FINISHING: 'riding',
  FINISHED: 'ended',
  CANCELLED: 'cancelled',
};

const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(value => new Date(value));

const stationReferenceSchema = z.object({ stationId: z.string().nullish() });

export const bookingSchema = z.object({
  id: z.string(),
  state: z.string().nullish(),
  legs: z
    .array(
      z.object({
        id: z.string().nullish(),
        from: stationReferenceSchema.nullish(),
        asset: stationReferenceSchema.nullish(),
      })
    )
    .nullish(),
});

const legSchema = z.object({
  state: z.string().nullish(),
  to: stationReferenceSchema.nullish(),
  departureTime: instantSchema.nullish(),
  arrivalTime: instantSchema.nullish(),
  actualDepartureTime: instantSchema.nullish(),
  actualArrivalTime: instantSchema.nullish(),
});

export const legEventSchema = z.object({
  time: instantSchema,
  event: z.string(),
  asset: stationReferenceSchema.nullish(),
});

export function parseLeg(body: unknown): RideReport {
  const leg = legSchema.parse(body);
  return {
    state: RIDE_STATE_BY_LEG_STATE[leg.state ?? ''] ?? 'pending',
    startedAt: leg.actualDepartureTime ?? leg.departureTime ?? undefined,
    endedAt: leg.actualArrivalTime ?? leg.arrivalTime ?? undefined,
    endStationId: leg.to?.stationId ?? undefined,
  };
}

export function convertLegEvent({
  event,
  time,
  asset,
}: z.infer<typeof legEventSchema>): RideReport {
  switch (event) {
    case 'SET_IN_USE':
      return { state: 'riding', startedAt: time };
    case 'FINISH':
      return {
        state: 'ended',
        endedAt: time,
        endStationId: asset?.stationId ?? undefined,
      };
    case 'CANCEL':
      return { state: 'cancelled' };
    default:
      return { state: 'pending' };
  }
}
