export const TRANSIT_ERROR_CODES = [] as const;
