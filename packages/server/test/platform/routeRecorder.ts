import { randomUUID } from 'node:crypto';
import type { FastifyInstance, InjectOptions } from 'fastify';

interface RouteInput {
  params?: Record<string, string>;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: object;
}

interface RouteCall {
  /** The method and the OpenAPI path, such as `GET /orders/{id}`. */
  route: string;
  input: RouteInput;
  durationMs: number;
}

/** Sends requests to `app` in process as one rider, and records them by route. */
export function createRouteRecorder(app: FastifyInstance) {
  const calls: RouteCall[] = [];
  let authorization = '';

  function sendRequest(
    route: string,
    { params, query, headers, body }: RouteInput
  ) {
    const [method, path = ''] = route.split(' ');
    return app.inject({
      method: method as InjectOptions['method'],
      url: path.replace(/{(\w+)}/, (_match, name: string) =>
        encodeURIComponent(params?.[name] ?? '')
      ),
      query,
      body,
      headers: { authorization, 'idempotency-key': randomUUID(), ...headers },
    });
  }

  /** Returns the response body, and throws unless the request succeeds. */
  async function callRoute<Body>(route: string, input: RouteInput = {}) {
    const startTime = performance.now();
    const response = await sendRequest(route, input);
    calls.push({ route, input, durationMs: performance.now() - startTime });
    if (response.statusCode >= 300)
      throw new Error(`${route} failed with response ${response.body}`);
    return (response.body ? response.json() : undefined) as Body;
  }

  function setAccessToken(accessToken: string) {
    authorization = `Bearer ${accessToken}`;
  }

  return { calls, sendRequest, callRoute, setAccessToken };
}

export type RouteRecorder = ReturnType<typeof createRouteRecorder>;
