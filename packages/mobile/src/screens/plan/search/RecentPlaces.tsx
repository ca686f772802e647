import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text, TextButton } from '../../../components';
import { spacing } from '../../../theme';
import { useSavedPlaces } from '../useSavedPlaces';
import { PlaceList, type PlaceListProps } from './PlaceList';

/** Renders nothing until the rider has chosen a place. */
export function RecentPlaces(props: Omit<PlaceListProps, 'places'>) {
  const { t } = useTranslation();
  const { recentPlaces, clearRecentPlaces } = useSavedPlaces();
  if (recentPlaces.length === 0) return null;

  return (
    <View>
      <Row isSpread style={styles.header}>
        <Text role="heading" variant="section" color="textSecondary">
          {t('plan.search.recent')}
        </Text>
        <TextButton
          variant="caption"
          label={t('plan.search.clear')}
          accessibilityLabel={t('plan.search.clearRecent')}
          onPress={clearRecentPlaces}
          style={styles.clearButton}
        />
      </Row>
      <PlaceList places={recentPlaces} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.s, zIndex: 1 },
  clearButton: { alignItems: 'flex-end' },
});
