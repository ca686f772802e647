// rRAPTOR: one RAPTOR run per departure, latest first, on labels that are kept
// between the runs. A run therefore explores only what leaving earlier improves.
import { extractPath } from './extractPath.js';
import { listDepartures } from './listDepartures.js';
import type { Network } from './Network.js';
import { relaxTransfers } from './relaxTransfers.js';
import { RemainingRides } from './RemainingRides.js';
import { createRounds, UNREACHED, type Round } from './Round.js';
import { RouteScanner } from './RouteScanner.js';
import { tightenArrivalLimit } from './tightenArrivalLimit.js';
import {
  HORIZON_SECONDS,
  MAX_RIDE_COUNT,
  type StopLink,
  type TransitPath,
  type TransitQuery,
} from './TransitQuery.js';

/** Owns the labels, and reuses their memory from one search to the next. */
export class RangeRaptor {
  private readonly rounds: Round[];
  private readonly remainingRides: RemainingRides;
  private readonly scanner: RouteScanner;
  /** Includes the penalty. UNREACHED for a stop without an egress link. */
  private readonly egressSeconds: Int32Array;
  private egressLinks: StopLink[] = [];
  private paths: TransitPath[] = [];

  constructor(private readonly network: Network) {
    this.rounds = createRounds(network, MAX_RIDE_COUNT);
    this.remainingRides = new RemainingRides(network);
    this.scanner = new RouteScanner(network, this.remainingRides);
    this.egressSeconds = new Int32Array(network.stopCount);
  }

  /**
   * Returns a path for every Pareto-optimal combination of departure, arrival
   * and ride count. Of two paths that leave together, one may beat the other.
   */
  findPaths(query: TransitQuery): TransitPath[] {
    this.resetSearch(query);

    // The first run stands for all departures from the end of the window on.
    const windowEnd = query.time + query.windowSeconds;
    for (const { stop, seconds } of query.accessLinks) {
      this.markOrigin(stop, windowEnd + seconds);
    }
    this.runRounds();

    for (const { stop, boardTime } of listDepartures(this.network, query)) {
      this.markOrigin(stop, boardTime);
      this.runRounds();
    }
    return this.paths;
  }

  private resetSearch({ egressLinks, time }: TransitQuery) {
    this.paths = [];
    this.egressLinks = egressLinks;
    for (const round of this.rounds) round.resetLabels(time + HORIZON_SECONDS);
    this.remainingRides.setDestination(egressLinks);
    this.egressSeconds.fill(UNREACHED);
    for (const { stop, seconds, penaltySeconds } of egressLinks) {
      this.egressSeconds[stop] = seconds + penaltySeconds;
    }
  }

  private markOrigin(stop: number, boardTime: number): void {
    const round = this.rounds[0]!;
    if (boardTime >= round.boardTimes[stop]!) return;
    round.improveBoardTime(stop, boardTime);
    round.markedStops.add(stop);
  }

  private runRounds(): void {
    for (let rideCount = 1; rideCount <= MAX_RIDE_COUNT; rideCount++) {
      const previous = this.rounds[rideCount - 1]!;
      const round = this.rounds[rideCount]!;
      if (previous.markedStops.size === 0) break;

      round.alightedStops.clear();
      this.scanner.collectRoutes(previous, round);
      // The final routes go first, so that their arrival prunes the others.
      this.scanner.scanRoutes('final', previous, round);
      this.reachDestination(rideCount);
      this.scanner.scanRoutes('other', previous, round);
      if (round.next) relaxTransfers(this.network.transfers, round);
    }
    this.rounds[0]!.markedStops.clear();
  }

  /** Records a path if the round improves the arrival at the destination. */
  private reachDestination(rideCount: number): void {
    const round = this.rounds[rideCount]!;
    let arrival = round.arrivalLimit;
    let lastStop: number | undefined;
    for (let index = 0; index < round.alightedStops.size; index++) {
      const stop = round.alightedStops.members[index]!;
      const time = round.alightTimes[stop]! + this.egressSeconds[stop]!;
      if (time < arrival) {
        arrival = time;
        lastStop = stop;
      }
    }
    if (lastStop === undefined) return;

    const { network, rounds, egressLinks } = this;
    this.paths.push(extractPath(network, rounds, rideCount, lastStop));
    round.lowerArrivalLimit(tightenArrivalLimit(network, egressLinks, arrival));
  }
}
