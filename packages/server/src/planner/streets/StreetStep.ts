export const MANEUVERS = [
  'depart',
  'straight',
  'slight_right',
  'right',
  'sharp_right',
  'slight_left',
  'left',
  'sharp_left',
] as const;

/** Clockwise from north, 45 degrees apart. */
export const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

export const WAY_KINDS = [
  'street',
  'path',
  'cycleway',
  'steps',
  'crossing',
] as const;

export type Maneuver = (typeof MANEUVERS)[number];
export type WayKind = (typeof WAY_KINDS)[number];

/** One instruction of a walk or a bike ride. The app turns it into a sentence. */
export interface StreetStep {
  maneuver: Maneuver;
  heading: (typeof COMPASS_DIRECTIONS)[number];
  streetName: string | null;
  wayKind: WayKind;
  distanceMetres: number;
}
