// Stop-to-stop routing on one timetable. It compiles a network per service day
// and direction on first use, and again when the live data changes.
import {
  EMPTY_SNAPSHOT,
  type RealtimeSnapshot,
} from '../timetable/RealtimeSnapshot.js';
import type { Timetable } from '../timetable/Timetable.js';
import { buildRoutes } from './buildRoutes.js';
import { indexNetwork, indexTransfers } from './indexNetwork.js';
import {
  mirrorPath,
  mirrorQuery,
  mirrorRoute,
  mirrorTransfer,
} from './mirror.js';
import type { Network, StopTransfer, TransferTable } from './Network.js';
import { RangeRaptor } from './RangeRaptor.js';
import type { TransitPath, TransitQuery } from './TransitQuery.js';
import { groupTripsByPattern, type TripPattern } from './tripPatterns.js';
import { listAdjacentDays, listTripRuns } from './tripRuns.js';

const MAX_CACHED_NETWORK_COUNT = 6;

export interface SearchFrame {
  /** Times count from the start of this day. */
  serviceDay: number;
  /** Makes the query's `time` the latest arrival; its window and horizon lie before it. */
  arriveBy: boolean;
}

export class TransitRouter {
  private readonly patterns: TripPattern[];
  private readonly maxStopTimeSeconds: number;
  private readonly transfers: TransferTable;
  private readonly mirroredTransfers: TransferTable;
  /** In the order of last use. */
  private readonly raptors = new Map<string, RangeRaptor>();
  private snapshot = EMPTY_SNAPSHOT;

  constructor(
    private readonly timetable: Timetable,
    transfers: StopTransfer[]
  ) {
    const stopCount = timetable.stops.length;
    this.patterns = groupTripsByPattern(timetable);
    this.maxStopTimeSeconds = timetable.stopTimes.arrivalSeconds.reduce(
      (max, seconds) => Math.max(max, seconds),
      0
    );
    this.transfers = indexTransfers(transfers, stopCount);
    this.mirroredTransfers = indexTransfers(
      transfers.map(mirrorTransfer),
      stopCount
    );
  }

  setSnapshot(snapshot: RealtimeSnapshot): void {
    if (snapshot === this.snapshot) return;
    this.snapshot = snapshot;
    this.raptors.clear();
  }

  findPaths(frame: SearchFrame, query: TransitQuery): TransitPath[] {
    const raptor = this.getRaptor(frame);
    return frame.arriveBy
      ? raptor.findPaths(mirrorQuery(query)).map(mirrorPath)
      : raptor.findPaths(query);
  }

  private getRaptor(frame: SearchFrame): RangeRaptor {
    const key = `${frame.serviceDay} ${frame.arriveBy}`;
    const raptor =
      this.raptors.get(key) ?? new RangeRaptor(this.buildNetwork(frame));
    this.raptors.delete(key);
    this.raptors.set(key, raptor);
    if (this.raptors.size > MAX_CACHED_NETWORK_COUNT) {
      const [oldestKey] = this.raptors.keys();
      this.raptors.delete(oldestKey!);
    }
    return raptor;
  }

  private buildNetwork({ serviceDay, arriveBy }: SearchFrame): Network {
    const days = listAdjacentDays(
      this.timetable,
      serviceDay,
      this.maxStopTimeSeconds
    );
    const routes = this.patterns.flatMap(pattern =>
      buildRoutes(pattern, listTripRuns(pattern, days, this.snapshot))
    );
    return arriveBy
      ? indexNetwork(
          routes.map(mirrorRoute),
          this.mirroredTransfers,
          this.transfers
        )
      : indexNetwork(routes, this.transfers, this.mirroredTransfers);
  }
}
