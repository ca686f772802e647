// Runs journey searches off the event loop, on this replica's current data.
import { UnprocessableError } from '../../errors/ApiError.js';
import type { StationStatus } from '../../planner/journeys/BikeNetwork.js';
import type {
  Journey,
  JourneyRequest,
} from '../../planner/journeys/Journey.js';
import type { StreetGraph } from '../../planner/streets/StreetGraph.js';
import type { RealtimeSnapshot } from '../../planner/timetable/RealtimeSnapshot.js';
import type { Timetable } from '../../planner/timetable/Timetable.js';
import type { BikeStationStore } from '../bikes/bikeStationStore.js';
import { createDatasetStore } from '../city/createDatasetStore.js';
import type { BackgroundService, ServiceContext } from '../context.js';
import type { RealtimeStore } from '../transit/realtimeStore.js';
import {
  requireTimetable,
  type TimetableStore,
} from '../transit/timetableStore.js';
import { createPlannerPool } from './plannerPool.js';
import { createValueSharer } from './sharedValue.js';
import { STREETS_DATASET } from './streetsDataset.js';

interface PlannerContext extends ServiceContext {
  timetableStore: TimetableStore;
  realtimeStore: RealtimeStore;
  bikeStationStore: BikeStationStore;
}

export interface JourneyPlanner extends BackgroundService {
  findJourneys(request: JourneyRequest): Promise<Journey[]>;
  /** Loads newly imported streets now instead of at the next poll. */
  refreshStreets(): Promise<void>;
}

export function createJourneyPlanner(context: PlannerContext): JourneyPlanner {
  const { timetableStore, realtimeStore, bikeStationStore } = context;
  const streetStore = createDatasetStore(
    context,
    STREETS_DATASET,
    graph => graph
  );
  const pool = createPlannerPool(context);
  const shareTimetable = createValueSharer<Timetable>();
  const shareStreetGraph = createValueSharer<StreetGraph | undefined>();
  const shareSnapshot = createValueSharer<RealtimeSnapshot>();
  const shareStations = createValueSharer<readonly StationStatus[]>();

  return {
    async findJourneys(request) {
      const result = await pool.runTask({
        request,
        timetable: shareTimetable(requireTimetable(timetableStore).timetable),
        streetGraph: shareStreetGraph(streetStore.getValue()),
        snapshot: shareSnapshot(realtimeStore.getSnapshot()),
        stations: shareStations(bikeStationStore.getStations()),
      });
      if ('journeys' in result) return result.journeys;
      throw new UnprocessableError(result.refusal.code, result.refusal.detail);
    },
    refreshStreets: () => streetStore.refreshValue(),
    startService: () => streetStore.startService(),
    async stopService() {
      await Promise.all([streetStore.stopService(), pool.stopThreads()]);
    },
  };
}
