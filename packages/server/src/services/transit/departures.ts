import type { Clock } from '../../integrations/clock.js';
import { findDepartures } from '../../planner/departures/findDepartures.js';
import { getServiceDay } from '../../planner/timetable/serviceDays.js';
import { selectAlerts } from './alerts.js';
import type { RealtimeStore } from './realtimeStore.js';
import { getStop } from './stops.js';
import { requireTimetable, type TimetableStore } from './timetableStore.js';

const DEPARTURE_COUNT = 10;

interface DepartureContext {
  clock: Clock;
  timetableStore: TimetableStore;
  realtimeStore: RealtimeStore;
}

export function getDepartureBoard(
  { clock, timetableStore, realtimeStore }: DepartureContext,
  stopId: string,
  time = clock.getCurrentTime()
) {
  const { timetable, stopDirectory } = requireTimetable(timetableStore);
  const stop = getStop(timetableStore, stopId);
  const departures = findDepartures({
    timetable,
    stopDirectory,
    snapshot: realtimeStore.getSnapshot(),
    stop,
    fromMs: time.getTime(),
    limit: DEPARTURE_COUNT,
  });
  const today = getServiceDay(timetable.timeZone, time.getTime());
  return {
    stop,
    time,
    items: departures,
    alerts: selectAlerts(realtimeStore.getAlertEntities(), {
      stopDirectory,
      stop,
      departures,
      time,
    }),
    isTimetableExpired:
      departures.length === 0 && today >= timetable.lastServiceDay,
  };
}
