// Sends every failure as an RFC 9457 problem with a stable `code`.
import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyInstance } from 'fastify';
import pg from 'pg';
import { ApiError, NotFoundError } from '../errors/ApiError.js';
import type { ErrorCode } from '../errors/errorCodes.js';

interface Problem {
  status: number;
  code: ErrorCode;
  detail: string;
}

// PostgreSQL's codes for a NUL character in a text and in a jsonb value.
const NUL_CHARACTER_SQL_STATES = ['22021', '22P05'];

function describeProblem(error: FastifyError): Problem {
  if (error instanceof ApiError) {
    const { status, code, message, extensions } = error;
    return { ...extensions, status, code, detail: message };
  }
  if (
    error instanceof pg.DatabaseError &&
    NUL_CHARACTER_SQL_STATES.includes(error.code)
  ) {
    const detail = 'A text value contains the NUL character';
    return { status: 400, code: 'invalid_request', detail };
  }
  if (error.statusCode && error.statusCode < 500) {
    const { statusCode, message } = error;
    return { status: statusCode, code: 'invalid_request', detail: message };
  }
  return { status: 500, code: 'internal_error', detail: 'Unexpected error' };
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const problem = describeProblem(error);
    if (problem.code === 'internal_error') {
      request.log.error({ err: error }, 'Request failed');
    }
    // A string bypasses the route's serializer, which would drop extensions.
    return reply
      .status(problem.status)
      .type('application/problem+json')
      .send(
        JSON.stringify({ title: STATUS_CODES[problem.status], ...problem })
      );
  });

  app.setNotFoundHandler(request => {
    throw new NotFoundError(
      'not_found',
      `No route matches this ${request.method} request`
    );
  });
}
