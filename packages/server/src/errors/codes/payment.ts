export const PAYMENT_ERROR_CODES = [
  'sales_unavailable',
  'price_changed',
  'idempotency_key_reused',
  'product_unavailable',
  'card_expired',
  'card_required',
  'card_in_use',
  'card_limit_reached',
  'subscription_exists',
  'subscription_ended',
  'subscription_already_renewed',
  'subscription_renewal_pending',
] as const;
