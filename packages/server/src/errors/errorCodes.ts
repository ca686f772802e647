// Every `code` of a problem response. The app has a translation for each.
import { ACCOUNT_ERROR_CODES } from './codes/account.js';
import { BIKE_ERROR_CODES } from './codes/bike.js';
import { JOURNEY_ERROR_CODES } from './codes/journey.js';
import { PARKING_ERROR_CODES } from './codes/parking.js';
import { PAYMENT_ERROR_CODES } from './codes/payment.js';
import { TRANSIT_ERROR_CODES } from './codes/transit.js';

export const ERROR_CODES = [
  'invalid_request',
  'not_found',
  'rate_limited',
  'service_unavailable',
  'internal_error',
  ...ACCOUNT_ERROR_CODES,
  ...PAYMENT_ERROR_CODES,
  ...TRANSIT_ERROR_CODES,
  ...JOURNEY_ERROR_CODES,
  ...BIKE_ERROR_CODES,
  ...PARKING_ERROR_CODES,
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
