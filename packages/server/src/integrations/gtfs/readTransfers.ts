import { NO_INDEX, type Transfer } from '../../planner/timetable/Timetable.js';
import type { FeedReader } from './feedReader.js';
import type { Row } from './Row.js';

const TRANSFER_TYPES = new Map<string, Transfer['type']>([
  ['', 'recommended'],
  ['0', 'recommended'],
  ['1', 'timed'],
  ['2', 'minimum_time'],
  ['3', 'forbidden'],
]);

type FeedIndexes = Record<'stopIndexes' | 'routeIndexes', Map<string, number>>;

function readTransfer(row: Row, indexes: FeedIndexes): Transfer {
  const readStopIndex = (column: string) =>
    row.readReference(column, indexes.stopIndexes, 'stops.txt');
  const readRouteIndex = (column: string) =>
    row.hasValue(column)
      ? row.readReference(column, indexes.routeIndexes, 'routes.txt')
      : NO_INDEX;
  return {
    fromStopIndex: readStopIndex('from_stop_id'),
    toStopIndex: readStopIndex('to_stop_id'),
    fromRouteIndex: readRouteIndex('from_route_id'),
    toRouteIndex: readRouteIndex('to_route_id'),
    type: row.readEnum('transfer_type', TRANSFER_TYPES),
    minTransferSeconds: row.hasValue('min_transfer_time')
      ? row.readInteger('min_transfer_time')
      : null,
  };
}

function namesExcludedRoute(row: Row, { routeIndexes }: FeedIndexes): boolean {
  return ['from_route_id', 'to_route_id'].some(
    column => routeIndexes.get(row.getText(column)) === NO_INDEX
  );
}

/** Reads the rules between stops and routes; those for single trips are left out. */
export async function readTransfers(
  reader: FeedReader,
  indexes: FeedIndexes
): Promise<Transfer[]> {
  const transfers: Transfer[] = [];
  let tripRuleCount = 0;
  await reader.readOptionalRows('transfers.txt', row => {
    if (row.hasValue('from_trip_id') || row.hasValue('to_trip_id')) {
      tripRuleCount += 1;
    } else if (!namesExcludedRoute(row, indexes)) {
      transfers.push(readTransfer(row, indexes));
    }
  });
  if (tripRuleCount > 0) {
    reader.reportWarning(
      `transfers.txt: rules for single trips are left out (${tripRuleCount})`
    );
  }
  return transfers;
}
