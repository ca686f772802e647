import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Divider, IconButton, Row, Text } from '../../../components';
import { MapTopBar } from '../../../components/map/MapTopBar';
import { useFormatters } from '../../../hooks/useFormatters';
import type { StackScreenProps } from '../../../navigation/params';
import type { Journey } from '../../../services/generated';
import { sizes, spacing } from '../../../theme';
import { ContentSheet } from '../ContentSheet';
import { DurationText } from '../DurationText';
import { getJourneyMinutes } from '../journeyFacts';
import { RouteMap } from '../route/RouteMap';
import { StaleTimesBanner } from '../StaleTimesBanner';
import { useTimeRange } from '../useTimeRange';
import { Timeline } from './Timeline';
import { useLiveJourney } from './useLiveJourney';

const SHEET_RESTING_FRACTION = 0.6;

export function JourneyDetailScreen({
  navigation,
  route: { params },
}: StackScreenProps<'JourneyDetail'>) {
  const { request, origin, destination } = params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { journey, hasRefreshFailed, isWithdrawn } = useLiveJourney(
    params.journey,
    request
  );
  const [sheetHeight, setSheetHeight] = useState(0);
  const goBack = () => navigation.goBack();

  return (
    <View style={styles.fill}>
      <RouteMap
        origin={request.from}
        destination={request.to}
        legs={journey.legs}
        topInset={insets.top + spacing.xxl}
        bottomInset={sheetHeight}
      />
      <MapTopBar
        left={
          <IconButton
            variant="floating"
            icon={CaretLeftIcon}
            accessibilityLabel={t('common.back')}
            onPress={goBack}
          />
        }
      />
      <ContentSheet
        restingFraction={SHEET_RESTING_FRACTION}
        topInset={insets.top + sizes.touchTarget + spacing.l}
        bottomInset={insets.bottom}
        onHeightChange={setSheetHeight}
      >
        <JourneyHeader journey={journey} title={destination.name} />
        <StaleTimesBanner hasRefreshFailed={hasRefreshFailed} />
        {isWithdrawn && (
          <Banner
            tone="warning"
            message={t('plan.detail.withdrawn')}
            action={{ label: t('plan.detail.seeOthers'), onPress: goBack }}
          />
        )}
        <Timeline journey={journey} origin={origin} destination={destination} />
      </ContentSheet>
    </View>
  );
}

function JourneyHeader({
  journey,
  title,
}: {
  journey: Journey;
  title: string;
}) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { departure, arrival } = useTimeRange(journey);
  const walking = t('plan.results.walking', {
    distance: formatDistance(journey.walkingMetres),
  });

  return (
    <View style={styles.header}>
      <Row gap="m">
        <View style={styles.fill}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Row gap="xs" style={styles.facts}>
            <Text variant="label" color="textSecondary" style={styles.fact}>
              {departure} – {arrival} ·
            </Text>
            <Text variant="label" color="textSecondary" style={styles.fact}>
              {walking}
            </Text>
          </Row>
        </View>
        <DurationText minutes={getJourneyMinutes(journey)} variant="display" />
      </Row>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  facts: { flexWrap: 'wrap' },
  fact: { flexShrink: 1 },
  header: { gap: spacing.m, marginBottom: spacing.xs },
});
