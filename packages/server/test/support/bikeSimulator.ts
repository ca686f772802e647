// The dev simulator on a loopback port of its own, so that it outlives a restarted server.
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { StationDefinition } from '../../dev/bikes/fleet.js';
import { registerOperatorRoutes } from '../../dev/bikes/operatorRoutes.js';
import { createSimulator } from '../../dev/bikes/simulator.js';
import { createBikeEnvironment } from './bikeDependencies.js';
import { createTestClock } from './testClock.js';
import type { TestServer } from './testServer.js';

export const BIKE_ID = '1001';

const STATION_DEFAULTS = {
  lat: 45.64,
  lon: 25.59,
  capacity: 10,
  bikeCount: 3,
  isOpen: true,
  reportAgeMinutes: 0,
};

/** Bikes 1001 to 1003 stand at `theatre`. */
const TEST_STATIONS: StationDefinition[] = [
  { ...STATION_DEFAULTS, stationId: 'theatre', name: 'Teatru' },
  { ...STATION_DEFAULTS, stationId: 'market', name: 'Piață', lat: 45.65 },
  { ...STATION_DEFAULTS, stationId: 'closed', name: 'Gară', isOpen: false },
];

export interface TompExchange {
  method: string;
  /** As the contract spells it, such as `/legs/{id}/events`. */
  path: string;
  headers: Record<string, unknown>;
  requestBody: unknown;
  status: number;
  responseBody: unknown;
}

function recordTompExchanges(app: FastifyInstance): TompExchange[] {
  const exchanges: TompExchange[] = [];
  // Validation replaces the body with the fields that the simulator reads.
  const rawBodies = new WeakMap<object, unknown>();
  app.addHook('preValidation', (request, _reply, done) => {
    rawBodies.set(request, request.body);
    done();
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    const path = request.routeOptions.url?.split('/tomp')[1];
    if (path && typeof payload === 'string') {
      exchanges.push({
        method: request.method,
        path: path.replace(':id', '{id}'),
        headers: request.headers,
        requestBody: rawBodies.get(request),
        status: reply.statusCode,
        responseBody: JSON.parse(payload),
      });
    }
    done();
  });
  return exchanges;
}

export async function startBikeSimulator(stations = TEST_STATIONS) {
  const clock = createTestClock();
  const simulator = createSimulator(clock);
  for (const station of stations) simulator.fleet.addStation(station);

  const app = fastify({ forceCloseConnections: true });
  app.setValidatorCompiler(validatorCompiler);
  const exchanges = recordTompExchanges(app);
  await app.register(
    (api, _options, done) => {
      registerOperatorRoutes(api, simulator);
      done();
    },
    { prefix: '/dev' }
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const gbfsUrl = `${url}/dev/bikes/gbfs/gbfs.json`;

  return {
    ...simulator,
    clock,
    exchanges,
    gbfsUrl,
    environment: { ...createBikeEnvironment(url), BIKE_GBFS_URL: gbfsUrl },
    stopSimulator: () => app.close(),
  };
}

export type BikeSimulator = Awaited<ReturnType<typeof startBikeSimulator>>;

export function refreshStations(server: TestServer): Promise<void> {
  const { signal } = new AbortController();
  return server.context.bikeStationStore.refreshStations(signal);
}
