// A loopback HTTP server, so that tests go through the real API client.
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { URL } from 'node:url';
import type { ErrorCode } from '../src/services/generated';
import { createCity, NOW } from './fixtures';

/** A method and a path without its query, such as `GET /vehicles`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

type MockRequest = Awaited<ReturnType<typeof readRequest>>;

/** `disconnect` closes the socket without a response. */
type MockResponse = { status?: number; body?: unknown } | 'disconnect';

type Handler = (request: MockRequest) => MockResponse | Promise<MockResponse>;

export function createProblem(
  status: number,
  code: ErrorCode,
  extensions?: object
) {
  return {
    status,
    body: { title: 'Refused', status, code, detail: code, ...extensions },
  };
}

async function readRequest(message: IncomingMessage) {
  const url = new URL(message.url ?? '/', 'http://localhost');
  const bodyText = await text(message);
  return {
    route: `${message.method} ${decodeURIComponent(url.pathname)}`,
    query: Object.fromEntries(url.searchParams),
    headers: message.headers,
    body: bodyText ? (JSON.parse(bodyText) as unknown) : undefined,
  };
}

/** Call at the top of a test file. Handlers and requests are reset for each test. */
export function setUpMockApi() {
  const handlers = new Map<string, Handler>();
  let requests: MockRequest[] = [];
  let serverTime = NOW;

  async function resolveResponse(message: IncomingMessage) {
    const request = await readRequest(message);
    requests.push(request);
    const handler = handlers.get(request.route);
    return handler ? handler(request) : createProblem(404, 'not_found');
  }

  const server = createServer((message, reply) => {
    void resolveResponse(message)
      .catch(() => 'disconnect' as const)
      .then(response => {
        if (response === 'disconnect') return void reply.destroy();
        reply.writeHead(response.status ?? 200, {
          Connection: 'close',
          'Content-Type': 'application/json',
          'X-Server-Time': serverTime,
        });
        reply.end(JSON.stringify(response.body));
      });
  });

  const api = {
    getUrl: () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    hasHandler: (route: Route) => handlers.has(route),
    setHandler(route: Route, handler: Handler) {
      handlers.set(route, handler);
    },
    setResponse(route: Route, body?: unknown, status?: number) {
      handlers.set(route, () => ({ status, body }));
    },
    setProblem(route: Route, ...problem: Parameters<typeof createProblem>) {
      handlers.set(route, () => createProblem(...problem));
    },
    setServerTime(instant: string) {
      serverTime = instant;
    },
    listRequests: (route: Route) =>
      requests.filter(request => request.route === route),
  };

  beforeEach(async () => {
    handlers.clear();
    requests = [];
    serverTime = NOW;
    api.setResponse('GET /city', createCity());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    // Node's first fetch never settles if its socket closes early, as at teardown.
    await fetch(api.getUrl());
  });

  afterEach(async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  });

  return api;
}

export type MockApi = ReturnType<typeof setUpMockApi>;
