// The entry point of a planner thread.
import type { StationStatus } from '../../planner/journeys/BikeNetwork.js';
import type {
  JourneyRequest,
  JourneyResult,
} from '../../planner/journeys/Journey.js';
import { planJourneys } from '../../planner/journeys/planJourneys.js';
import {
  createRoutingCity,
  type RoutingCity,
} from '../../planner/journeys/RoutingCity.js';
import type { StreetGraph } from '../../planner/streets/StreetGraph.js';
import type { RealtimeSnapshot } from '../../planner/timetable/RealtimeSnapshot.js';
import type { Timetable } from '../../planner/timetable/Timetable.js';
import { readSharedValue, type SharedValue } from './sharedValue.js';

export interface PlannerTask {
  request: JourneyRequest;
  timetable: SharedValue<Timetable>;
  streetGraph: SharedValue<StreetGraph | undefined>;
  snapshot: SharedValue<RealtimeSnapshot>;
  stations: SharedValue<readonly StationStatus[]>;
}

/** This thread's city, and the task whose data it holds. */
let loaded: { city: RoutingCity; task: PlannerTask } | undefined;

function loadCity(task: PlannerTask): RoutingCity {
  const { timetable, streetGraph, snapshot, stations } = task;
  const previous =
    loaded?.task.timetable.version === timetable.version &&
    loaded.task.streetGraph.version === streetGraph.version
      ? loaded
      : undefined;
  const city =
    previous?.city ??
    createRoutingCity(readSharedValue(timetable), readSharedValue(streetGraph));

  if (previous?.task.snapshot.version !== snapshot.version) {
    city.transit.setSnapshot(readSharedValue(snapshot));
  }
  if (previous?.task.stations.version !== stations.version) {
    city.bikes.setStations(readSharedValue(stations));
  }
  loaded = { city, task };
  return city;
}

export function runPlannerTask(task: PlannerTask): JourneyResult {
  return planJourneys(loadCity(task), task.request);
}
