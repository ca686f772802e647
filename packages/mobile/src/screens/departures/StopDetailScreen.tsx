import { LargeTitle, StackScreen } from '../../components';
import type { StackScreenProps } from '../../navigation/params';
import { AlertBanner } from './board/AlertBanner';
import { BoardContent } from './board/BoardContent';
import { BoardHeader, BoardHeaderSkeleton } from './board/BoardHeader';
import { useDepartureBoard } from './board/useDepartureBoard';
import { FavouriteButton } from './favourites/FavouriteButton';
import { useFavourites } from './favourites/useFavourites';

export function StopDetailScreen({ route }: StackScreenProps<'StopDetail'>) {
  const { stopId } = route.params;
  const boardState = useDepartureBoard(stopId);
  const { favourites } = useFavourites();
  const { query, board } = boardState;

  // A favourite can still be named and removed after its stop has left the timetable.
  const stop = board
    ? { stopId: board.stop.id, name: board.stop.name }
    : favourites.find(favourite => favourite.stopId === stopId);

  function renderHeader() {
    if (board) return <BoardHeader board={board} />;
    if (query.isLoading) return <BoardHeaderSkeleton />;
    return stop && <LargeTitle title={stop.name} />;
  }

  return (
    <StackScreen
      headerAction={stop && <FavouriteButton stop={stop} />}
      onRefresh={query.refetch}
    >
      {renderHeader()}
      {board?.alerts.map(alert => (
        <AlertBanner key={alert.id} alert={alert} />
      ))}
      <BoardContent {...boardState} />
    </StackScreen>
  );
}
