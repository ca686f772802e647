// Checks the adapter's requests and the simulator's answers against TOMP-API 1.6.1.
import { readFileSync } from 'node:fs';
import { Ajv } from 'ajv';
import ajvFormats from 'ajv-formats';
import { describe, expect } from 'vitest';
import { parse as parseYaml } from 'yaml';
import { completeRide, it as bikeIt, unlockBike } from '../support/bikes.js';
import { BIKE_ID, type TompExchange } from '../support/bikeSimulator.js';
import { createPayingRider } from '../support/payments.js';
import { getReferencePath } from '../support/referenceDirectory.js';

const contract = parseYaml(
  readFileSync(getReferencePath('contracts/tomp-api-1.6.1.yaml'), 'utf8')
);

// The contract has prose in `format`, about which Ajv would log warnings.
const ajv = ajvFormats.default(
  new Ajv({ strict: false, allErrors: true, logger: false })
);

function listViolations(message, body: unknown) {
  const { schema } = message.content['application/json'];
  ajv.validate({ ...schema, components: contract.components }, body);
  return ajv.errors ?? [];
}

function getOperation({ path, method }: TompExchange) {
  return contract.paths[path][method.toLowerCase()];
}

function listMissingHeaders({ path, headers }: TompExchange): string[] {
  return contract.paths[path].parameters
    .filter(parameter => parameter.$ref)
    .map(({ $ref }) => contract.components.parameters[$ref.split('/').at(-1)])
    .filter(({ required, name }) => required && !headers[name.toLowerCase()]);
}

const it = bikeIt.extend<{ exchanges: TompExchange[] }>({
  // A whole ride, then an unlock that is cancelled before and after its lock opens.
  exchanges: async ({ server, rider, operator }, provideFixture) => {
    await completeRide(server, rider);
    operator.settings.behaviour = 'confirm_late';
    await unlockBike(server, rider);
    server.clock.advanceTime(20_000);
    await server.runDueJobs();
    await operator.releaseBike(BIKE_ID);
    await server.runDueJobs();
    await provideFixture(operator.exchanges);
  },
});

describe('the TOMP adapter', () => {
  it('is checked on every kind of request', ({ exchanges }) => {
    const requestKinds = exchanges.map(({ method, path, requestBody }) => {
      const { operation, event } = {
        ...(requestBody as Record<string, string>),
      };
      return `${method} ${path} ${operation ?? event ?? ''}`.trim();
    });

    expect([...new Set(requestKinds)].sort()).toEqual([
      'GET /legs/{id}',
      'POST /bookings/one-stop',
      'POST /bookings/{id}/events CANCEL',
      'POST /bookings/{id}/events COMMIT',
      'POST /legs/{id}/events CANCEL',
      'POST /legs/{id}/events FINISH',
      'POST /legs/{id}/events SET_IN_USE',
    ]);
  });

  it('sends the required headers', ({ exchanges }) => {
    expect(exchanges.flatMap(listMissingHeaders)).toEqual([]);
  });

  it('sends valid bodies', ({ exchanges }) => {
    const violations = exchanges
      .filter(exchange => exchange.method === 'POST')
      .flatMap(exchange =>
        listViolations(getOperation(exchange).requestBody, exchange.requestBody)
      );

    expect(violations).toEqual([]);
  });
});

describe('the simulator', () => {
  const legEventMessage = contract.paths['/legs/{id}/events'].post.requestBody;

  it('sends valid responses', ({ exchanges }) => {
    const violations = exchanges.flatMap(exchange => {
      const response = getOperation(exchange).responses[exchange.status];
      const sharedName = response.$ref?.split('/').at(-1);
      return listViolations(
        contract.components.responses[sharedName] ?? response,
        exchange.responseBody
      );
    });

    expect(violations).toEqual([]);
  });

  it('sends valid callbacks', async ({ startBikeServer, operator }) => {
    const bodies: unknown[] = [];
    const server = await startBikeServer({
      prepareApp: app =>
        app.addHook('preValidation', async ({ url, body }) => {
          if (url.startsWith('/webhooks/bikes')) bodies.push(body);
        }),
    });
    operator.settings.behaviour = 'confirm_late';
    await unlockBike(server, await createPayingRider(server, 'approve'));

    await operator.releaseBike(BIKE_ID);
    await operator.dockBike(BIKE_ID, 'market');

    expect(bodies.map(body => listViolations(legEventMessage, body))).toEqual([
      [],
      [],
    ]);
  });

  it('is held to a schema that rejects an event without a time', () => {
    expect(listViolations(legEventMessage, { event: 'FINISH' })).toHaveLength(
      1
    );
  });
});
