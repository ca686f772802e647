import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../../helpers/time';
import { useClockValue } from '../../../hooks/useClockValue';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useServices } from '../../../hooks/useServices';
import { hasErrorCode } from '../../../services/api';
import { getDepartureBoard } from '../../../services/stops';
import { hasLeft, isOutdated, revertToSchedule } from './departureRules';

export const DEPARTURES_QUERY_KEY = ['departures'];

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** Polls a stop while the screen is visible. `departures` are those yet to leave. */
export function useDepartureBoard(stopId: string) {
  const { api } = useServices();
  const query = useQuery({
    queryKey: [...DEPARTURES_QUERY_KEY, stopId],
    queryFn: () => getDepartureBoard(api, stopId),
    enabled: useIsScreenVisible(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const isStopRemoved = hasErrorCode(query.error, 'stop_not_found');
  const board = isStopRemoved ? undefined : query.data;

  const isBoardOutdated = useClockValue(
    nowMs => board !== undefined && isOutdated(board, nowMs)
  );
  const receivedItems = board?.items ?? [];
  const items = isBoardOutdated
    ? revertToSchedule(receivedItems)
    : receivedItems;
  const departedCount = useClockValue(
    nowMs => items.filter(item => hasLeft(item, nowMs)).length
  );

  return {
    query,
    board,
    isStopRemoved,
    departures: items.slice(departedCount),
  };
}

export type BoardState = ReturnType<typeof useDepartureBoard>;
