export const BIKE_ERROR_CODES = [
  'bike_stations_unavailable',
  'bike_operator_unavailable',
  'bike_in_use',
  'bike_tariff_changed',
  'station_not_renting',
  'station_not_returning',
  'ride_in_progress',
  'ride_not_started',
  'ride_end_refused',
  'ride_unpaid',
  'ride_payment_pending',
  'ride_not_payable',
] as const;
