import type { BikeOperator } from '../../integrations/bikes/BikeOperator.js';
import type { ServiceContext } from '../context.js';
import type { BikeStationStore } from './bikeStationStore.js';

export interface BikeContext extends ServiceContext {
  bikeOperator: BikeOperator;
  bikeStationStore: BikeStationStore;
}
