// The one error shape that the API client rejects with.
import { isAxiosError } from 'axios';
import { z } from 'zod';
import type { ErrorCode } from '../generated';
import { zErrorCode } from '../generated/zod.gen';

export type ApiErrorCode =
  | ErrorCode
  | 'network_unreachable'
  | 'timeout'
  | 'invalid_response'
  | 'keystore_unavailable'
  | 'unknown';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null = null,
    /** The whole RFC 9457 problem, with its extension members. */
    readonly problem: Record<string, unknown> = {}
  ) {
    super(message);
  }
}

const TIMEOUT_AXIOS_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

// A newer server may send a code that this version of the app does not know.
const problemSchema = z.looseObject({
  code: z.string().transform(code => zErrorCode.safeParse(code).data),
  detail: z.string(),
});

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<unknown>(error)) {
    return new ApiError('unknown', String(error));
  }
  if (!error.response) {
    const isTimeout = TIMEOUT_AXIOS_CODES.includes(error.code ?? '');
    const code = isTimeout ? 'timeout' : 'network_unreachable';
    return new ApiError(code, error.message);
  }

  const { status, data } = error.response;
  const problem = problemSchema.safeParse(data).data;
  const fallbackCode = status >= 500 ? 'service_unavailable' : 'unknown';
  const message = problem?.detail ?? error.message;
  return new ApiError(problem?.code ?? fallbackCode, message, status, problem);
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
