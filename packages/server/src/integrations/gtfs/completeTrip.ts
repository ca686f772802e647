// Orders and checks a trip's stop times, and fills in what the feed leaves blank.
import { calculateDistanceMetres } from '../../planner/geometry/distance.js';
import type { Stop } from '../../planner/timetable/Timetable.js';
import { GtfsError } from './GtfsError.js';
import {
  BLANK_SECONDS,
  type FeedStopTime,
  type FeedTrip,
} from './readTrips.js';

function rejectStopTime({ line }: FeedStopTime, cause: string): never {
  throw new GtfsError({ fileName: 'stop_times.txt', line }, cause);
}

function hasTime(stopTime: FeedStopTime): boolean {
  return stopTime.departureSeconds !== BLANK_SECONDS;
}

function checkSequences({ id, stopTimes }: FeedTrip) {
  const duplicate = stopTimes.find(
    (stopTime, index) =>
      index > 0 && stopTime.sequence === stopTimes[index - 1]?.sequence
  );
  if (duplicate) {
    rejectStopTime(
      duplicate,
      `trip ${id} repeats stop_sequence ${duplicate.sequence}`
    );
  }
}

function checkTimes({ id, stopTimes }: FeedTrip) {
  for (const end of [stopTimes.at(0), stopTimes.at(-1)]) {
    if (end && !hasTime(end)) {
      rejectStopTime(end, `the first and last stop of trip ${id} need a time`);
    }
  }
  let previousSeconds = 0;
  for (const stopTime of stopTimes.filter(hasTime)) {
    if (stopTime.arrivalSeconds < previousSeconds) {
      rejectStopTime(
        stopTime,
        `arrival_time of trip ${id} is before the previous departure_time`
      );
    }
    if (stopTime.departureSeconds < stopTime.arrivalSeconds) {
      rejectStopTime(
        stopTime,
        `departure_time of trip ${id} is before its arrival_time`
      );
    }
    previousSeconds = stopTime.departureSeconds;
  }
}

/** Returns the straight-line distance travelled up to each stop time. */
function accumulateMetres(stopTimes: FeedStopTime[], stops: Stop[]): number[] {
  let metres = 0;
  let previousStop: Stop | undefined;
  return stopTimes.map(({ stopIndex }) => {
    const stop = stops[stopIndex];
    if (previousStop && stop) {
      metres += calculateDistanceMetres(previousStop, stop);
    }
    previousStop = stop;
    return metres;
  });
}

/** Spreads the time from `start` to `end` over `blanks`, in proportion to distance. */
function interpolateGap(
  gap: { start: FeedStopTime; blanks: FeedStopTime[]; end: FeedStopTime },
  stops: Stop[]
) {
  const { start, blanks, end } = gap;
  const [, ...metres] = accumulateMetres([start, ...blanks, end], stops);
  const totalMetres = metres.at(-1) || 1;
  const totalSeconds = end.arrivalSeconds - start.departureSeconds;
  blanks.forEach((stopTime, index) => {
    const fraction = (metres[index] ?? 0) / totalMetres;
    const seconds =
      start.departureSeconds + Math.round(fraction * totalSeconds);
    stopTime.arrivalSeconds = seconds;
    stopTime.departureSeconds = seconds;
  });
}

function interpolateBlankTimes(stopTimes: FeedStopTime[], stops: Stop[]) {
  let start: FeedStopTime | undefined;
  let blanks: FeedStopTime[] = [];
  for (const stopTime of stopTimes) {
    if (!hasTime(stopTime)) {
      blanks.push(stopTime);
      continue;
    }
    if (start && blanks.length > 0) {
      interpolateGap({ start, blanks, end: stopTime }, stops);
      blanks = [];
    }
    start = stopTime;
  }
}

/** Changes `trip` in place. A blank headsign becomes the last stop's name. */
export function completeTrip(trip: FeedTrip, stops: Stop[]): void {
  trip.stopTimes.sort((left, right) => left.sequence - right.sequence);
  checkSequences(trip);
  checkTimes(trip);
  interpolateBlankTimes(trip.stopTimes, stops);
  const lastStopTime = trip.stopTimes.at(-1);
  if (lastStopTime) trip.headsign ||= stops[lastStopTime.stopIndex]?.name ?? '';
}
