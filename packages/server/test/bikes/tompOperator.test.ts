// Answers that the contract allows and the simulator does not give.
import fastify from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';
import { configSchema } from '../../src/config/config.js';
import { parseEnvironment } from '../../src/config/parseEnvironment.js';
import { BikeRefusalError } from '../../src/integrations/bikes/BikeOperator.js';
import { createTompOperator } from '../../src/integrations/bikes/tompOperator.js';
import { getDevelopmentDatabaseUrl } from '../support/databases.js';
import { createEnvironment } from '../support/environment.js';

const STATION = { stationId: 'theatre', lat: 45.64, lon: 25.59 };
const BOOKING = { bookingId: 'B1', legId: 'L1' };
const TIME = new Date('2027-01-11T07:00:00Z');

/** Returns the adapter, pointed at a server that gives one fixed answer per path. */
async function createOperator(
  responsesByPath: Record<string, [status: number, body?: object]>
) {
  const app = fastify();
  onTestFinished(() => app.close());
  for (const [path, [status, body]] of Object.entries(responsesByPath)) {
    app.all(`/dev/bikes/tomp${path}`, (_request, reply) =>
      reply.status(status).send(body)
    );
  }
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const environment = createEnvironment(url, getDevelopmentDatabaseUrl());
  return createTompOperator(parseEnvironment(configSchema, environment));
}

describe('the TOMP adapter', () => {
  it("uses the booking's id for a booking without legs", async () => {
    const operator = await createOperator({
      '/bookings/one-stop': [201, { id: 'B1' }],
    });

    expect(await operator.bookBike('1001', STATION)).toEqual({
      bookingId: 'B1',
      legId: 'B1',
      stationId: 'theatre',
    });
  });

  it('treats a rejected booking as a refusal', async () => {
    const operator = await createOperator({
      '/bookings/one-stop': [201, { id: 'B1', state: 'REJECTED' }],
    });

    await expect(operator.bookBike('1001', STATION)).rejects.toBeInstanceOf(
      BikeRefusalError
    );
  });

  it('unlocks a booking that the operator committed itself', async () => {
    const operator = await createOperator({
      '/bookings/B1/events': [403],
      '/legs/L1/events': [200, { state: 'IN_USE' }],
    });

    expect(await operator.unlockBike(BOOKING, TIME)).toEqual({
      state: 'riding',
    });
  });

  it('reads the leg after a 204', async () => {
    const operator = await createOperator({
      '/bookings/B1/events': [200, { id: 'B1' }],
      '/legs/L1/events': [204],
      '/legs/L1': [200, { state: 'PREPARING' }],
    });

    expect(await operator.unlockBike(BOOKING, TIME)).toEqual({
      state: 'pending',
    });
  });

  it('accepts a refused unlock of a leg that is already in use', async () => {
    const operator = await createOperator({
      '/bookings/B1/events': [403],
      '/legs/L1/events': [400],
      '/legs/L1': [200, { state: 'IN_USE' }],
    });

    expect(await operator.unlockBike(BOOKING, TIME)).toEqual({
      state: 'riding',
    });
  });

  it('does not treat a jammed lock as a refusal', async () => {
    const operator = await createOperator({
      '/bookings/B1/events': [200, { id: 'B1' }],
      '/legs/L1/events': [503],
    });

    await expect(operator.unlockBike(BOOKING, TIME)).rejects.not.toBeInstanceOf(
      BikeRefusalError
    );
  });
});
