// The operator's side of TOMP-API 1.6, as far as Drumo uses it.
import { once } from 'node:events';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import type { Api } from '../../src/routes/Api.js';
import { BIKE_TOMP_API_KEY } from '../../test/support/bikeDependencies.js';
import type { Leg, Simulator } from './simulator.js';
import {
  describeBooking,
  describeLeg,
  describeUnknownLeg,
  getBookingState,
} from './tompResponses.js';

const paramsSchema = z.object({ id: z.string() });

const bookingRequestSchema = z.object({
  from: z.object({ stationId: z.string() }),
  useAssets: z.tuple([z.string()]),
  callbackUrl: z.url(),
});

const operationSchema = z.object({ operation: z.enum(['COMMIT', 'CANCEL']) });

const legEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.enum(['SET_IN_USE', 'CANCEL']) }),
  z.object({
    event: z.literal('FINISH'),
    asset: z.object({ stationId: z.string() }),
  }),
]);

const BOOKING_STATES_BY_OPERATION = {
  COMMIT: ['PENDING'],
  CANCEL: ['PENDING', 'CONFIRMED'],
};

const BOOKING_STATES_BY_LEG_EVENT = {
  SET_IN_USE: ['CONFIRMED', 'STARTED'],
  FINISH: ['STARTED'],
  CANCEL: ['STARTED', 'CANCELLED'],
};

function createHttpError(statusCode: number, message: string) {
  return Object.assign(new Error(message), { statusCode });
}

function getLegInState({ legs }: Simulator, id: string, states: string[]) {
  const leg = legs.find(item => item.id === id);
  if (!leg) throw createHttpError(404, `Booking ${id} not found`);
  const state = getBookingState(leg);
  if (states.includes(state)) return leg;
  throw createHttpError(403, `Booking ${id} has state ${state}`);
}

function createBooking(
  { fleet, getBehaviour, bookBike }: Simulator,
  { from, useAssets, callbackUrl }: z.infer<typeof bookingRequestSchema>
): Leg {
  const bike = fleet.bikes.find(item => item.bikeId === useAssets[0]);
  if (!bike?.stationId || getBehaviour(bike) === 'refuse') {
    throw createHttpError(406, `Bike ${useAssets[0]} is not available`);
  }
  const isElsewhere = getBehaviour(bike) === 'report_other_station';
  const station = fleet.stations.find(({ stationId }) =>
    isElsewhere ? stationId !== from.stationId : stationId === from.stationId
  );
  if (!station) throw createHttpError(406, `No station ${from.stationId}`);
  return bookBike(bike, station.stationId, callbackUrl);
}

function applyLegEvent(
  simulator: Simulator,
  leg: Leg,
  legEvent: z.infer<typeof legEventSchema>
) {
  const behaviour = simulator.getBehaviour(leg.bike);
  if (legEvent.event === 'CANCEL') {
    leg.state = 'CANCELLED';
  } else if (behaviour === 'refuse') {
    throw createHttpError(403, `Event ${legEvent.event} is refused`);
  } else if (legEvent.event === 'FINISH') {
    simulator.finishLeg(leg, legEvent.asset.stationId);
  } else if (behaviour === 'confirm_late') {
    simulator.delayLeg(leg);
  } else {
    simulator.startLeg(leg);
  }
}

export function registerTompRoutes(api: Api, simulator: Simulator): void {
  const { fleet, legs } = simulator;

  api.setErrorHandler<FastifyError>((error, _request, reply) => {
    const status = error.statusCode ?? 500;
    return reply.status(status).send({ status, title: error.message });
  });

  api.addHook('onRequest', (request, _reply, done) => {
    const isAuthorized = request.headers['x-api-key'] === BIKE_TOMP_API_KEY;
    done(isAuthorized ? undefined : createHttpError(401, 'Unknown X-API-Key'));
  });

  api.post(
    '/bookings/one-stop',
    { schema: { body: bookingRequestSchema } },
    ({ body }, reply) =>
      reply
        .status(201)
        .send(describeBooking(fleet, createBooking(simulator, body)))
  );

  api.post(
    '/bookings/:id/events',
    { schema: { params: paramsSchema, body: operationSchema } },
    ({ params, body: { operation } }) => {
      const states = BOOKING_STATES_BY_OPERATION[operation];
      const leg = getLegInState(simulator, params.id, states);
      if (operation === 'COMMIT') leg.isCommitted = true;
      else leg.state = 'CANCELLED';
      return describeBooking(fleet, leg);
    }
  );

  api.get('/legs/:id', { schema: { params: paramsSchema } }, ({ params }) => {
    const leg = legs.find(item => item.id === params.id);
    return leg ? describeLeg(fleet, leg) : describeUnknownLeg(params.id);
  });

  api.post(
    '/legs/:id/events',
    { schema: { params: paramsSchema, body: legEventSchema } },
    async ({ params, body }, reply) => {
      const states = BOOKING_STATES_BY_LEG_EVENT[body.event];
      const leg = getLegInState(simulator, params.id, states);
      if (simulator.getBehaviour(leg.bike) === 'no_response') {
        await once(reply.raw, 'close');
        return reply.hijack();
      }
      applyLegEvent(simulator, leg, body);
      return describeLeg(fleet, leg);
    }
  );
}
