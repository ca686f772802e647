export const JOURNEY_ERROR_CODES = [
  'origin_outside_area',
  'destination_outside_area',
  'same_origin_and_destination',
  'date_outside_timetable',
  'planner_busy',
] as const;
