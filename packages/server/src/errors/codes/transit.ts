export const TRANSIT_ERROR_CODES = [
  'timetable_unavailable',
  'stop_not_found',
  'favourite_limit_reached',
] as const;
