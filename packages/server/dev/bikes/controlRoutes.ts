// Switches for the control page and the end-to-end tests.
import { z } from 'zod';
import type { Api } from '../../src/routes/Api.js';
import { BIKE_BEHAVIOURS } from './fleet.js';
import type { Simulator } from './simulator.js';

const behaviourSchema = z.enum(BIKE_BEHAVIOURS);

const behaviourChangeSchema = z.object({
  behaviour: behaviourSchema,
  bikeId: z.string().optional(),
});

const availabilitySchema = z.object({ availability: z.enum(['up', 'down']) });

const newBikeSchema = z.object({
  stationId: z.string(),
  behaviour: behaviourSchema,
});

const dockingSchema = z.object({
  bikeId: z.string(),
  stationId: z.string(),
  callback: z.enum(['sent', 'lost']).default('sent'),
});

export function registerControlRoutes(api: Api, simulator: Simulator): void {
  const { fleet, settings } = simulator;

  api.post(
    '/bikes/behaviour',
    { schema: { body: behaviourChangeSchema } },
    ({ body: { bikeId, behaviour } }) => {
      const target = bikeId ? fleet.getBike(bikeId) : settings;
      target.behaviour = behaviour;
      return target;
    }
  );

  api.post(
    '/bikes/availability',
    { schema: { body: availabilitySchema } },
    ({ body }) => Object.assign(settings, body)
  );

  api.post('/bikes/fleet', { schema: { body: newBikeSchema } }, ({ body }) =>
    fleet.addBike(fleet.getStation(body.stationId).stationId, body.behaviour)
  );

  api.post(
    '/bikes/dock',
    { schema: { body: dockingSchema } },
    async ({ body: { bikeId, stationId, callback } }) => {
      await simulator.dockBike(bikeId, stationId, {
        isCallbackLost: callback === 'lost',
      });
      return fleet.getBike(bikeId);
    }
  );
}
