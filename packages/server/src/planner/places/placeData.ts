// What riders can search for, as `import:osm` stores it.
import type { Coordinates } from '../geometry/distance.js';

export const PLACE_CATEGORIES = [
  'stop',
  'street',
  'address',
  'district',
  'square',
  'train_station',
  'bus_station',
  'airport',
  'park',
  'sport',
  'culture',
  'worship',
  'education',
  'health',
  'shop',
  'food',
  'hotel',
  'other',
] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export interface Place extends Coordinates {
  name: string;
  category: PlaceCategory;
  /** The address or district that tells namesakes apart. */
  description: string | null;
}

export interface SearchablePlace extends Place {
  /** From 0 to 1: how likely a rider means this place among equal matches. */
  prominence: number;
  keywords: string;
}

export interface House extends Coordinates {
  number: string;
}

export interface Street extends SearchablePlace {
  /** Points along the street, close enough together for reverse geocoding. */
  points: Coordinates[];
  houses: House[];
}

export interface PlaceData {
  landmarks: SearchablePlace[];
  streets: Street[];
}
