import { StackScreen } from '../../components';
import type { StackScreenProps } from '../../navigation/params';
import { AlertBanner } from './board/AlertBanner';
import { BoardContent } from './board/BoardContent';
import { BoardHeader, PendingBoardHeader } from './board/BoardHeader';
import { useDepartureBoard } from './board/useDepartureBoard';
import { FavouriteButton } from './favourites/FavouriteButton';
import { useFavourites } from './favourites/useFavourites';

export function StopDetailScreen({ route }: StackScreenProps<'StopDetail'>) {
  const { stopId, name } = route.params;
  const boardState = useDepartureBoard(stopId);
  const { favourites } = useFavourites();
  const { query, board } = boardState;

  // A favourite can still be removed after its stop has left the timetable.
  const stop = board
    ? { stopId: board.stop.id, name: board.stop.name }
    : favourites.find(favourite => favourite.stopId === stopId);

  return (
    <StackScreen
      headerAction={stop && <FavouriteButton stop={stop} />}
      onRefresh={query.refetch}
    >
      {board ? (
        <BoardHeader board={board} />
      ) : (
        <PendingBoardHeader name={name} isLoading={query.isLoading} />
      )}
      {board?.alerts.map(alert => (
        <AlertBanner key={alert.id} alert={alert} />
      ))}
      <BoardContent {...boardState} />
    </StackScreen>
  );
}
