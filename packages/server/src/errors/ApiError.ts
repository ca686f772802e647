// Refusals that the error handler sends as RFC 9457 problems.
import type { ErrorCode } from './errorCodes.js';

export abstract class ApiError extends Error {
  abstract readonly status: number;

  /** `extensions` become additional members of the problem body. */
  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly extensions: Record<string, unknown> = {}
  ) {
    super(detail);
  }
}

export class BadRequestError extends ApiError {
  readonly status = 400;
}

export class UnauthorizedError extends ApiError {
  readonly status = 401;
}

export class ForbiddenError extends ApiError {
  readonly status = 403;
}

export class NotFoundError extends ApiError {
  readonly status = 404;
}

export class ConflictError extends ApiError {
  readonly status = 409;
}

export class UnprocessableError extends ApiError {
  readonly status = 422;
}

export class TooManyRequestsError extends ApiError {
  readonly status = 429;
}

export class UnavailableError extends ApiError {
  readonly status = 503;
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
