import type { StreetGraph } from '../../planner/streets/StreetGraph.js';
import type { DatasetType } from '../city/datasets.js';

export const STREETS_DATASET: DatasetType<StreetGraph> = {
  name: 'streets',
  formatVersion: 1,
};
