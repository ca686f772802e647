export const ACCOUNT_ERROR_CODES = [
  'unauthorized',
  'invalid_credentials',
  'invalid_refresh_token',
  'invalid_link',
  'too_many_attempts',
  'email_taken',
  'wrong_password',
  'vehicle_duplicate',
  'vehicle_parked',
  'vehicle_limit_reached',
  'deletion_blocked',
  'deletion_pending',
] as const;
