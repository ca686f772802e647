import {
  buildPlaceIndex,
  type PlaceIndex,
} from '../../planner/places/placeIndex.js';
import {
  createDatasetStore,
  type DatasetStore,
} from '../city/createDatasetStore.js';
import type { ServiceContext } from '../context.js';
import { PLACES_DATASET } from './placesDataset.js';

export type PlaceStore = DatasetStore<PlaceIndex>;

export function createPlaceStore(context: ServiceContext): PlaceStore {
  return createDatasetStore(context, PLACES_DATASET, buildPlaceIndex);
}
