// Sends one HTTP request and checks its response. It knows nothing of sessions.
import axios, {
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { z } from 'zod';
import type { TrustedClock } from '../clock/createTrustedClock';
import { ApiError, convertToApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export type SendRequest = <Body>(
  schema: z.ZodType<Body>,
  config: AxiosRequestConfig
) => Promise<Body>;

function parseBody<Body>(
  schema: z.ZodType<Body>,
  { data, status, config }: AxiosResponse<unknown>
): Body {
  const result = schema.safeParse(data === '' ? undefined : data);
  if (result.success) return result.data;
  throw new ApiError(
    'invalid_response',
    `Response of ${config.method} ${config.url} does not match its schema: ${result.error.message}`,
    status
  );
}

export function createTransport(
  apiUrl: string,
  clock: TrustedClock
): SendRequest {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  function synchronizeClock({ headers }: AxiosResponse, sentAtMs: number) {
    const serverTimeMs = Date.parse(String(headers['x-server-time']));
    // A response that waited while the app was suspended carries an old time.
    const isRecent = clock.getNowMs() - sentAtMs <= REQUEST_TIMEOUT_MS;
    if (isRecent && !Number.isNaN(serverTimeMs)) {
      clock.setServerTime(serverTimeMs);
    }
  }

  return async function sendRequest(schema, config) {
    const sentAtMs = clock.getNowMs();
    try {
      const response = await http.request<unknown>(config);
      synchronizeClock(response, sentAtMs);
      return parseBody(schema, response);
    } catch (error) {
      if (isAxiosError(error) && error.response) {
        synchronizeClock(error.response, sentAtMs);
      }
      throw convertToApiError(error);
    }
  };
}
