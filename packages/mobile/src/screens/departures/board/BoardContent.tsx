// The part of the stop screen below its title, in each state.
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  OfflineState,
  QueryFallback,
} from '../../../components';
import { getEpochMs } from '../../../helpers/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { describeError } from '../../../i18n/describeError';
import type { DepartureBoard } from '../../../services/generated';
import { DepartureList, DepartureListSkeleton } from './DepartureList';
import { getMinutesLeft } from './departureRules';
import type { BoardState } from './useDepartureBoard';

/** Renders only when the next departure is on a later day and over an hour away. */
function EndOfDayBanner({ board }: { board: DepartureBoard }) {
  const { t } = useTranslation();
  const { getCityDate } = useFormatters();
  const next = board.items.find(departure => !departure.cancelled);
  const isDayOver =
    next !== undefined &&
    getCityDate(next.time) !== getCityDate(board.time) &&
    getMinutesLeft(next, getEpochMs(board.time)) === null;

  if (!isDayOver) return null;
  return (
    <Banner icon={MoonStarsIcon} message={t('departures.board.endOfDay')} />
  );
}

function EmptyBoard({ query, board, isStopRemoved }: BoardState) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const findAnotherAction = {
    label: t('departures.board.findAnother'),
    onPress: () => openTab('Departures'),
  };

  if (isStopRemoved) {
    return (
      <EmptyState
        icon={SignpostIcon}
        action={findAnotherAction}
        {...describeError(t, query.error)}
      />
    );
  }
  if (board?.isTimetableExpired) {
    return (
      <EmptyState
        icon={CalendarXIcon}
        tone="warning"
        title={t('departures.board.expiredTitle')}
        message={t('departures.board.expiredMessage')}
        action={{
          label: t('common.retry'),
          variant: 'soft',
          onPress: () => void query.refetch(),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={MoonStarsIcon}
      title={t('departures.board.noServiceTitle')}
      message={t('departures.board.noServiceMessage')}
      action={findAnotherAction}
    />
  );
}

export function BoardContent(state: BoardState) {
  const { query, board, departures, isStopRemoved } = state;
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineState message={t('departures.offline')} />;
  if (isStopRemoved || board?.items.length === 0)
    return <EmptyBoard {...state} />;
  if (!board || departures.length === 0) {
    return (
      <QueryFallback
        query={query}
        skeleton={<DepartureListSkeleton rowCount={10} />}
      />
    );
  }

  return (
    <>
      {query.isError && (
        <Banner
          tone="warning"
          message={t('departures.board.refreshFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => void query.refetch(),
          }}
        />
      )}
      <EndOfDayBanner board={board} />
      <DepartureList departures={departures} boardTime={board.time} />
    </>
  );
}
