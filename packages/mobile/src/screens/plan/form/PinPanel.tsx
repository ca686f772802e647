// The sheet's content after a long-press on the map.
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Row, Text } from '../../../components';
import { calculateDistanceMetres } from '../../../helpers/distance';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocation } from '../../../hooks/useLocation';
import type { Coordinates } from '../../../services/generated';
import { spacing } from '../../../theme';
import { useSavedPlaces } from '../useSavedPlaces';
import type { EndpointField, TripForm } from '../useTripForm';
import { usePinnedPlace } from './usePinnedPlace';

interface PinPanelProps {
  point: Coordinates;
  trip: TripForm;
  onClose: () => void;
}

export function PinPanel({ point, trip, onClose }: PinPanelProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { position } = useLocation();
  const { addRecentPlace } = useSavedPlaces();
  const place = usePinnedPlace(point);
  const distance =
    position && formatDistance(calculateDistanceMetres(position, point));
  useAnnouncement(place.name);

  function fillField(field: EndpointField) {
    addRecentPlace(place);
    trip.updateValues({ [field]: place });
    onClose();
  }

  return (
    <>
      <Row gap="m">
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {place.name}
          </Text>
          <Text variant="label" color="textSecondary">
            {[distance, place.description].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton
          icon={XIcon}
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
      </Row>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('plan.pin.setFrom')}
          onPress={() => fillField('from')}
          style={styles.action}
        />
        <Button
          icon={PathIcon}
          label={t('plan.pin.setTo')}
          onPress={() => fillField('to')}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.m,
    marginTop: spacing.s,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
