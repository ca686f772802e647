import type { FastifyInstance, InjectOptions } from 'fastify';

type Headers = Record<string, string>;

/** Sends requests to `app` in process, with `defaultHeaders` on each. */
export function createHttpClient(
  app: FastifyInstance,
  defaultHeaders: Headers = {}
) {
  function createSender(method: InjectOptions['method']) {
    return (url: string, body?: object | string, headers: Headers = {}) =>
      app.inject({
        method,
        url,
        body,
        headers: { ...defaultHeaders, ...headers },
      });
  }
  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}
