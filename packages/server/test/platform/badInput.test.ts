// Replaces each field that the OpenAPI document declares with each bad value.
import { describe, expect } from 'vitest';
import { it as bikeIt } from '../support/bikes.js';
import { loadScenarioCity } from './loadScenarioCity.js';
import { createRouteRecorder } from './routeRecorder.js';
import { runRouteScenario } from './routeScenario.js';

const BAD_TEXTS = [
  '',
  'a\u0000b',
  "' or 1=1; -- <b>😀%",
  '__proto__',
  'x'.repeat(5000),
  '-1',
  '1e400',
  '99999999999999999999',
  '0000-00-00',
  '2027-02-30T25:00:00Z',
  '0001-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '00000000-0000-0000-0000-000000000000',
];
const BAD_JSON_VALUES = [
  ...BAD_TEXTS,
  '\ud800',
  null,
  -1,
  0.5,
  2 ** 31,
  1e308,
  [],
  {},
];
const BAD_BODIES = [
  '{',
  'null',
  '[]',
  '{"__proto__":{}}',
  JSON.stringify({ name: 'x'.repeat(2_000_000) }),
];
const INPUT_KEYS = { path: 'params', query: 'query', header: 'headers' };

function listOperations(app) {
  return Object.entries(app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      route: `${method.toUpperCase()} ${path}`,
    }))
  );
}

function replaceField(input, inputKey, name, values) {
  return values.map(value => ({
    ...input,
    [inputKey]: { ...input[inputKey], [name]: value },
  }));
}

function listBadInputs({ parameters = [], requestBody }, input) {
  const bodySchema = requestBody?.content['application/json'].schema;
  const bodyFields = (bodySchema?.anyOf ?? [bodySchema]).flatMap(schema =>
    Object.keys(schema?.properties ?? {})
  );
  const headers = { ...input.headers, 'content-type': 'application/json' };
  return [
    ...parameters.flatMap(parameter =>
      replaceField(input, INPUT_KEYS[parameter.in], parameter.name, BAD_TEXTS)
    ),
    ...bodyFields.flatMap(name =>
      replaceField(input, 'body', name, BAD_JSON_VALUES)
    ),
    ...(input.body
      ? BAD_BODIES.map(body => ({ ...input, headers, body }))
      : []),
  ];
}

const it = bikeIt.extend({
  scenario: async ({ startBikeServer, operator }, provideFixture) => {
    const server = await startBikeServer({
      environment: { RIDER_REQUESTS_PER_MINUTE: '100000' },
    });
    const scenario = { ...createRouteRecorder(server.app), server, operator };
    await loadScenarioCity(server);
    await runRouteScenario(scenario);
    await provideFixture(scenario);
  },
});

describe('bad input', () => {
  it('is tried on every route', ({ scenario: { server, calls } }) => {
    const expectedRoutes = listOperations(server.app).map(({ route }) => route);

    expect(new Set(calls.map(({ route }) => route))).toEqual(
      new Set(expectedRoutes)
    );
  });

  it(
    'never causes a 5xx response',
    { timeout: 180_000 },
    async ({ scenario: { server, calls, sendRequest } }) => {
      const failures = [];

      for (const operation of listOperations(server.app)) {
        const { route, input } = calls.find(
          call => call.route === operation.route
        );
        for (const badInput of listBadInputs(operation, input)) {
          const response = await sendRequest(route, badInput);
          if (response.statusCode >= 500)
            failures.push(`${route} ${JSON.stringify(badInput).slice(0, 300)}`);
        }
      }

      expect(failures).toEqual([]);
    }
  );
});
