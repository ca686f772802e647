import type { TransferTable } from './Network.js';
import type { Round } from './Round.js';

/** The paper's footpath stage: turns the round's alighting times into boarding times. */
export function relaxTransfers(transfers: TransferTable, round: Round): void {
  const { offsets, toStops, seconds } = transfers;
  const { alightedStops, alightTimes, boardTimes, arrivalLimit } = round;
  round.markedStops.clear();

  for (let index = 0; index < alightedStops.size; index++) {
    const fromStop = alightedStops.members[index]!;
    const alightTime = alightTimes[fromStop]!;
    const endIndex = offsets[fromStop + 1]!;
    for (let transfer = offsets[fromStop]!; transfer < endIndex; transfer++) {
      const stop = toStops[transfer]!;
      const time = alightTime + seconds[transfer]!;
      if (time < boardTimes[stop]! && time < arrivalLimit) {
        round.improveBoardTime(stop, time);
        round.markedStops.add(stop);
        round.transferStops[stop] = fromStop;
      }
    }
  }
}
