// Shown in place of journeys: loading, offline, a refusal, or none found.
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  EmptyState,
  QueryFallback,
  Row,
  Skeleton,
  SkeletonGroup,
  TextButton,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeError } from '../../../i18n/describeError';
import { hasErrorCode } from '../../../services/api';
import { spacing } from '../../../theme';
import { TRAVEL_MODES } from '../travelModes';
import type { useJourneys } from '../useJourneys';
import type { EndpointField, TripForm } from '../useTripForm';

export interface ResultsFallbackProps {
  trip: TripForm;
  query: ReturnType<typeof useJourneys>;
  onEditField: (field: EndpointField) => void;
  onEditTime: () => void;
}

export function ResultsFallback({
  trip,
  query,
  onEditField,
  onEditTime,
}: ResultsFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { error } = query;

  const changeTime = {
    label: t('plan.results.changeTime'),
    onPress: onEditTime,
  };

  /** Returns the edit that resolves a refusal, which retrying would not. */
  function findRemedy() {
    if (hasErrorCode(error, 'date_outside_timetable')) return changeTime;
    if (hasErrorCode(error, 'origin_outside_area')) {
      return {
        label: t('plan.results.changeFrom'),
        onPress: () => onEditField('from'),
      };
    }
    if (
      hasErrorCode(
        error,
        'destination_outside_area',
        'same_origin_and_destination'
      )
    ) {
      return {
        label: t('plan.results.changeTo'),
        onPress: () => onEditField('to'),
      };
    }
    return undefined;
  }

  const remedy = findRemedy();
  if (isOnline && remedy) {
    return (
      <EmptyState
        isCompact
        icon={SignpostIcon}
        action={remedy}
        {...describeError(t, error)}
      />
    );
  }
  if (isOnline && query.data?.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={SignpostIcon}
        title={t('plan.results.emptyTitle')}
        message={t('plan.results.emptyMessage')}
        action={changeTime}
      >
        {trip.modes.length < TRAVEL_MODES.length && (
          <TextButton
            variant="label"
            align="center"
            label={t('plan.results.useAllModes')}
            onPress={() => trip.updateValues({ modes: TRAVEL_MODES })}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <QueryFallback
      isCompact
      query={query}
      offlineMessage={t('plan.offline')}
      skeleton={<JourneySkeletons />}
    />
  );
}

function JourneySkeletons() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map(index => (
        <Card key={index} style={styles.skeletonCard}>
          <Row isSpread>
            <Skeleton width="35%" height={18} />
            <Skeleton width="16%" height={18} />
          </Row>
          <Skeleton width="48%" height={24} />
          <Row isSpread>
            <Skeleton width="30%" height={12} />
            <Skeleton width="22%" height={12} />
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ skeletonCard: { gap: spacing.m } });
