import type { VehicleType } from '../../planner/timetable/Timetable.js';

/** The basic route types, and the first of each hundred of the extended ones. */
const VEHICLE_TYPES_BY_ROUTE_TYPE: Record<number, VehicleType> = {
  0: 'tram',
  1: 'metro',
  2: 'train',
  3: 'bus',
  4: 'ferry',
  5: 'tram',
  6: 'cable',
  7: 'cable',
  11: 'trolleybus',
  12: 'metro',
  100: 'train',
  200: 'bus',
  300: 'train',
  400: 'metro',
  500: 'metro',
  600: 'metro',
  700: 'bus',
  800: 'trolleybus',
  900: 'tram',
  1000: 'ferry',
  1200: 'ferry',
  1300: 'cable',
  1400: 'cable',
};

export function getVehicleType(routeType: number): VehicleType {
  const baseType = routeType < 100 ? routeType : routeType - (routeType % 100);
  return VEHICLE_TYPES_BY_ROUTE_TYPE[baseType] ?? 'other';
}
