import type { Config } from '../../config/config.js';
import { SECOND_MS } from '../../helpers/time.js';
import { BikeRefusalError } from './BikeOperator.js';

/** Two sequential requests fit inside the app's 15 s request timeout. */
const REQUEST_TIMEOUT_MS = 7 * SECOND_MS;
const REFUSAL_STATUSES = [400, 403, 404, 406, 409, 410];

/** Sends a GET, or a POST when `body` is given. Returns undefined for an empty response. */
export async function sendTompRequest(
  config: Config,
  path: string,
  body?: object
): Promise<unknown> {
  if (!config.BIKE_TOMP_URL || !config.BIKE_TOMP_API_KEY) {
    throw new Error('BIKE_TOMP_URL or BIKE_TOMP_API_KEY is not set');
  }
  const response = await fetch(config.BIKE_TOMP_URL + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Accept-Language': 'ro',
      Api: 'TOMP',
      'Api-Version': '1.6.1',
      'maas-id': config.BIKE_TOMP_MAAS_ID,
      'X-API-Key': config.BIKE_TOMP_API_KEY,
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
    // fetch would repeat X-API-Key to the host that a redirect names.
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const text = await response.text();
  if (response.ok) return text ? JSON.parse(text) : undefined;

  const message = `TOMP request ${path} returned status ${response.status}`;
  throw REFUSAL_STATUSES.includes(response.status)
    ? new BikeRefusalError(message)
    : new Error(message);
}
