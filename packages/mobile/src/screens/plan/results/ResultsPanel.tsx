// The sheet's content once both ends of the trip are known.
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Journey } from '../../../services/generated';
import { TripOptions } from '../form/TripOptions';
import { StaleTimesBanner } from '../StaleTimesBanner';
import { JourneyCard } from './JourneyCard';
import { ResultsFallback, type ResultsFallbackProps } from './ResultsFallback';

interface ResultsPanelProps extends ResultsFallbackProps {
  selectedJourney: Journey | undefined;
  onOpenJourney: (journey: Journey) => void;
}

export function ResultsPanel({
  selectedJourney,
  onOpenJourney,
  ...props
}: ResultsPanelProps) {
  const { t } = useTranslation();
  const { data: journeys, isError } = props.query;
  useAnnouncement(
    journeys && t('plan.results.count', { count: journeys.length })
  );

  return (
    <>
      <TripOptions trip={props.trip} onEditTime={props.onEditTime} />
      {selectedJourney ? (
        <StaleTimesBanner hasRefreshFailed={isError} />
      ) : (
        <ResultsFallback {...props} />
      )}
      {journeys?.map(journey => (
        <JourneyCard
          key={journey.id}
          journey={journey}
          isSelected={journey === selectedJourney}
          onPress={() => onOpenJourney(journey)}
        />
      ))}
    </>
  );
}
