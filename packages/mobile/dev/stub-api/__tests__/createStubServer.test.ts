import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import openApi from '../../../../server/openapi.json';
import * as schemas from '../../../src/services/generated/zod.gen';
import { createRoutes, createStubServer } from '../createStubServer';

let server: Server;

beforeEach(async () => {
  server = createStubServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => server.close().closeAllConnections());

function sendRequest(path: string, body?: string) {
  const { port } = server.address() as AddressInfo;
  return fetch(`http://127.0.0.1:${port}${path}`, {
    method: body ? 'POST' : 'GET',
    body,
  });
}

it("has a route for each of the rider's operations", () => {
  const routes = createRoutes();

  const missingOperations = Object.entries(openApi.paths)
    .filter(([path]) => !/^\/(health|inspection|webhooks)\//.test(path))
    .flatMap(([path, operations]) =>
      Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`)
    )
    .filter(
      operation => !routes.some(({ pattern }) => pattern.test(operation))
    );

  expect(missingOperations).toEqual([]);
});

it.each([
  ['/me', schemas.zUser],
  ['/tickets', schemas.zListTicketsResponse],
  ['/subscriptions', schemas.zListSubscriptionsResponse],
  ['/orders', schemas.zListOrdersResponse],
  ['/departures?stopId=gara', schemas.zDepartureBoard],
  ['/journeys', schemas.zListJourneysResponse],
  ['/bikes/stations', schemas.zBikeStationList],
  ['/parking/zones', schemas.zListParkingZonesResponse],
])('answers %s in the generated schema', async (path, schema) => {
  await sendRequest('/orders', '{"productId":"day","quantity":2}');
  await sendRequest('/orders', '{"productId":"pass-30","quantity":1}');

  const response = await sendRequest(path);

  expect(schema.safeParse(await response.json()).error).toBeUndefined();
});

it('answers with a problem in mode refuse', async () => {
  await sendRequest('/dev', 'mode=refuse');

  const response = await sendRequest('/products');

  expect(await response.json()).toMatchObject({ code: 'rate_limited' });
});

it('drops the connection in mode down', async () => {
  await sendRequest('/dev', 'mode=down');

  await expect(sendRequest('/products')).rejects.toThrow('fetch failed');
});
