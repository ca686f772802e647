import type { PlaceData } from '../../planner/places/placeData.js';
import type { DatasetType } from '../city/datasets.js';

export const PLACES_DATASET: DatasetType<PlaceData> = {
  name: 'places',
  formatVersion: 1,
};
