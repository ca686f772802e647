// HTTP for Hyperswitch's v1 API. It sorts failures into "no effect" and "unknown outcome".
import { z } from 'zod';
import type { HyperswitchConfig } from '../../../config/hyperswitchConfig.js';
import type { Language } from '../../../config/language.js';
import {
  GatewayOutcomeUnknownError,
  GatewayUnavailableError,
} from '../gatewayErrors.js';

const REQUEST_TIMEOUT_MS = 8000;

const unsentRequestErrorSchema = z.object({
  cause: z.object({ code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN']) }),
});

// The server nests `code` under `error`; its OpenAPI file has it at the top level.
const errorCodeSchema = z.union([
  z
    .object({ error: z.object({ code: z.string() }) })
    .transform(body => body.error.code),
  z.object({ code: z.string() }).transform(body => body.code),
]);

/** A 4xx response. */
class HyperswitchRefusal extends GatewayUnavailableError {
  constructor(
    readonly status: number,
    readonly code: string
  ) {
    super(
      `Hyperswitch refused a request with status ${status} and code ${code}`
    );
  }
}

interface HyperswitchRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: object;
  language?: Language;
}

function throwTransportError(cause: unknown): never {
  if (unsentRequestErrorSchema.safeParse(cause).success) {
    throw new GatewayUnavailableError('Hyperswitch is unreachable', { cause });
  }
  throw new GatewayOutcomeUnknownError('Hyperswitch sent no valid response', {
    cause,
  });
}

export async function sendRequest(
  config: HyperswitchConfig,
  { method, path, body, language = 'en' }: HyperswitchRequest
): Promise<unknown> {
  const response = await fetch(config.HYPERSWITCH_URL + path, {
    method,
    headers: {
      'api-key': config.HYPERSWITCH_API_KEY,
      'accept-language': language,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(throwTransportError);
  const responseBody = await response.json().catch(throwTransportError);
  if (response.ok) return responseBody;

  const { status } = response;
  if (status >= 500) {
    throw new GatewayOutcomeUnknownError(
      `Hyperswitch answered with status ${status}`
    );
  }
  throw new HyperswitchRefusal(status, errorCodeSchema.parse(responseBody));
}

/** Returns a rejection handler that turns refusals with `codes` into undefined. */
export function ignoreRefusals(...codes: string[]) {
  return (error: unknown): undefined => {
    if (error instanceof HyperswitchRefusal && codes.includes(error.code))
      return;
    throw error;
  };
}

/**
 * Returns a rejection handler for a create request. Hyperswitch refuses a
 * repeated id (HE_01) and can store a resource before it reports a processor's
 * error, so a refusal had no effect only if `findExisting` finds nothing.
 */
export function recoverExisting<Resource>(
  findExisting: () => Promise<Resource | undefined>
) {
  return async (error: unknown): Promise<Resource> => {
    if (!(error instanceof HyperswitchRefusal) || error.status === 401)
      throw error;
    const resource = await findExisting().catch((cause: unknown) => {
      throw new GatewayOutcomeUnknownError(
        `Lookup failed after refusal ${error.code}`,
        { cause }
      );
    });
    if (!resource) throw error;
    return resource;
  };
}
