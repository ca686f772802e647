// Log records hold no token, e-mail address, IP address or coordinates.
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/** The route pattern stands in for the URL, whose query holds user data. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits custom properties: a pg error repeats row values in `detail`. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.constructor.name,
    message: error.message,
    stack: error.stack,
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino(
    { level, serializers: { req: serializeRequest, err: serializeError } },
    destination
  );
}
