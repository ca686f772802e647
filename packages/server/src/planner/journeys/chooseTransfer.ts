// RAPTOR changes vehicles wherever it first finds that it can. Two lines often
// share several stops, and riders prefer the change with the least walking.
import type { Ride } from '../raptor/TransitQuery.js';
import type { Footpath } from './footpaths.js';
import type { RoutingCity } from './RoutingCity.js';
import { listRunCalls, type RunCall } from './runCalls.js';

interface TransferOption {
  alighting: RunCall;
  boarding: RunCall;
  footpath: Footpath;
}

function getSpareSeconds({ alighting, boarding, footpath }: TransferOption) {
  return boarding.departure - alighting.arrival - footpath.seconds;
}

function listTransferOptions(city: RoutingCity, first: Ride, second: Ride) {
  const alightings = listRunCalls(city.timetable, first.run).filter(
    call => call.canAlight && call.position > first.boardPosition
  );
  const boardings = listRunCalls(city.timetable, second.run).filter(
    call => call.canBoard && call.position < second.alightPosition
  );
  // Of two calls at one stop, the map keeps the later, which is easier to catch.
  const boardingsByStop = new Map(boardings.map(call => [call.stop, call]));

  const options: TransferOption[] = [];
  for (const alighting of alightings) {
    for (const footpath of city.footpaths[alighting.stop]!) {
      const boarding = boardingsByStop.get(footpath.toStop);
      if (boarding) options.push({ alighting, boarding, footpath });
    }
  }
  return options.filter(option => getSpareSeconds(option) >= 0);
}

/** Returns two consecutive rides, joined by the shortest walk and then the safest change. */
export function chooseTransfer(
  city: RoutingCity,
  first: Ride,
  second: Ride
): [first: Ride, footpath: Footpath, second: Ride] {
  const { alighting, boarding, footpath } = listTransferOptions(
    city,
    first,
    second
  ).sort(
    (left, right) =>
      left.footpath.walk.metres - right.footpath.walk.metres ||
      getSpareSeconds(right) - getSpareSeconds(left)
  )[0]!;
  return [
    {
      ...first,
      alightPosition: alighting.position,
      alightStop: alighting.stop,
      alightTime: alighting.arrival,
    },
    footpath,
    {
      ...second,
      boardPosition: boarding.position,
      boardStop: boarding.stop,
      boardTime: boarding.departure,
    },
  ];
}
