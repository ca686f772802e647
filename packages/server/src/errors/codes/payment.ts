export const PAYMENT_ERROR_CODES = [] as const;
