export const BIKE_ERROR_CODES = [] as const;
