// Builds the per-stop tables of a network.
import { groupIndexes } from '../groupIndexes.js';
import type {
  Network,
  RaptorRoute,
  StopCalls,
  StopTransfer,
  TransferTable,
} from './Network.js';

/** Lists only the calls that allow boarding, as no scan starts at another. */
function indexCalls(routes: RaptorRoute[], stopCount: number): StopCalls {
  const calls = routes.flatMap((route, routeIndex) =>
    [...route.stops]
      .map((stop, position) => ({ stop, routeIndex, position }))
      .filter(call => route.canBoard[call.position])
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
  transfers: TransferTable
): Network {
  const stopCount = transfers.offsets.length - 1;
  const routeOffsets = new Int32Array(routes.length + 1);
  routes.forEach(({ stops }, index) => {
    routeOffsets[index + 1] = routeOffsets[index]! + stops.length;
  });
  return {
    stopCount,
    routes,
    routeOffsets,
    calls: indexCalls(routes, stopCount),
    transfers,
  };
}
