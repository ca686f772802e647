import type { TFunction } from 'i18next';
import { convertToApiError } from '../services/api/ApiError';
import type { ErrorText } from './types';

/** Returns any failure's reason in the rider's words. */
export function describeError(t: TFunction, error: unknown): ErrorText {
  const { code } = convertToApiError(error);
  return {
    title: t(`errors.${code}.title`),
    message: t(`errors.${code}.message`),
  };
}
