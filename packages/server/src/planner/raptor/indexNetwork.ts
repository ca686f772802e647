// Builds the per-stop tables of a network.
import { calculateOffsets, groupIndexes } from '../groupIndexes.js';
import type {
  Network,
  RaptorRoute,
  StopCalls,
  StopTransfer,
  TransferTable,
} from './Network.js';

function indexCalls(
  routes: RaptorRoute[],
  stopCount: number,
  permission: 'canBoard' | 'canAlight'
): StopCalls {
  const calls = routes.flatMap((route, routeIndex) =>
    [...route.stops]
      .map((stop, position) => ({ stop, routeIndex, position }))
      .filter(call => route[permission][call.position])
  );
  const { offsets, indexes } = groupIndexes(
    calls.map(call => call.stop),
    stopCount
  );
  return {
    offsets,
    routeIndexes: indexes.map(index => calls[index]!.routeIndex),
    positions: indexes.map(index => calls[index]!.position),
  };
}

function indexRoutePositions(routes: RaptorRoute[]) {
  const routeOffsets = calculateOffsets(
    routes.map(route => route.stops.length)
  );
  const tripCounts = new Int32Array(routeOffsets.at(-1)!);
  routes.forEach(({ trips }, index) => {
    tripCounts.fill(trips.length, routeOffsets[index], routeOffsets[index + 1]);
  });
  return { routeOffsets, tripCounts };
}

export function indexTransfers(
  transfers: StopTransfer[],
  stopCount: number
): TransferTable {
  const { offsets, indexes } = groupIndexes(
    transfers.map(transfer => transfer.fromStop),
    stopCount
  );
  return {
    offsets,
    toStops: indexes.map(index => transfers[index]!.toStop),
    seconds: indexes.map(index => transfers[index]!.seconds),
  };
}

export function indexNetwork(
  routes: RaptorRoute[],
  transfers: TransferTable,
  mirroredTransfers: TransferTable
): Network {
  const stopCount = transfers.offsets.length - 1;
  return {
    stopCount,
    routes,
    ...indexRoutePositions(routes),
    boardCalls: indexCalls(routes, stopCount, 'canBoard'),
    alightCalls: indexCalls(routes, stopCount, 'canAlight'),
    transfers,
    mirroredTransfers,
  };
}
