export const JOURNEY_ERROR_CODES = [] as const;
