import type { BikeStation } from '../../integrations/bikes/BikeStation.js';
import type { BackgroundService, ServiceContext } from '../context.js';
import { getBikeTariff, type BikeTariff } from './rideCost.js';

export interface BikeStationStore extends BackgroundService {
  /** The same array until a poll succeeds; empty before the first one. */
  getStations(): readonly BikeStation[];
  getTariff(): BikeTariff;
}

export function createBikeStationStore({
  config,
}: ServiceContext): BikeStationStore {
  const stations: BikeStation[] = [];
  return {
    getStations: () => stations,
    getTariff: () => getBikeTariff(config),
    startService: () => Promise.resolve(),
    stopService: () => Promise.resolve(),
  };
}
