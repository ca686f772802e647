import { NO_INDEX, type Stop } from '../../planner/timetable/Timetable.js';
import type { FeedReader } from './feedReader.js';
import type { Row } from './Row.js';

/** Entrances, pathway nodes and boarding areas have no departures. */
const LOCATION_TYPES = new Map([
  ['', 'platform'],
  ['0', 'platform'],
  ['1', 'station'],
  ['2', 'other'],
  ['3', 'other'],
  ['4', 'other'],
]);

interface FeedStops {
  stops: Stop[];
  stopIndexes: Map<string, number>;
}

export async function readStops(reader: FeedReader): Promise<FeedStops> {
  const stops: Stop[] = [];
  const stopIndexes = new Map<string, number>();
  const stationIndexes = new Map<string, number>();
  const childRows = new Map<Stop, Row>();

  await reader.readRows('stops.txt', row => {
    const locationType = row.readEnum('location_type', LOCATION_TYPES);
    if (locationType === 'other') return;
    const stop = {
      id: row.readUniqueId('stop_id', stopIndexes),
      name: row.readMatch('stop_name', /^\P{Cc}+$/u, 'one line of text'),
      ...row.readCoordinates('stop_lat', 'stop_lon'),
      zoneId: row.getText('zone_id') || null,
      platformCode: row.getText('platform_code') || null,
      parentIndex: NO_INDEX,
    };
    if (locationType === 'station') stationIndexes.set(stop.id, stops.length);
    else if (row.hasValue('parent_station')) childRows.set(stop, row);
    stopIndexes.set(stop.id, stops.length);
    stops.push(stop);
  });

  // A station may be listed after its platforms.
  for (const [stop, row] of childRows) {
    stop.parentIndex =
      stationIndexes.get(row.getText('parent_station')) ??
      row.rejectValue('parent_station', 'a stop_id with location_type 1');
  }
  return { stops, stopIndexes };
}
