export const PARKING_ERROR_CODES = [] as const;
