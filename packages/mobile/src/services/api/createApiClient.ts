// The app's one HTTP client. Each call takes the generated schema of its
// response, and rejects with an ApiError.
import type { z } from 'zod';
import type { TrustedClock } from '../clock/createTrustedClock';
import type { Session } from '../session/createSession';
import { createAuthorizedTransport } from './createAuthorizedTransport';
import { createTransport } from './createTransport';

interface RequestOptions {
  body?: object;
  params?: object;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export function createApiClient(
  apiUrl: string,
  session: Session,
  clock: TrustedClock
) {
  const transport = createTransport(apiUrl, clock);
  const sendRequest = createAuthorizedTransport(transport, session);

  function bindMethod(method: string, defaultBody?: object) {
    return <Body>(
      url: string,
      schema: z.ZodType<Body>,
      { body = defaultBody, ...options }: RequestOptions = {}
    ) => sendRequest(schema, { ...options, method, url, data: body });
  }

  // Without a body, axios would declare a form content type on these methods.
  return {
    get: bindMethod('GET'),
    delete: bindMethod('DELETE'),
    post: bindMethod('POST', {}),
    put: bindMethod('PUT', {}),
    patch: bindMethod('PATCH', {}),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
