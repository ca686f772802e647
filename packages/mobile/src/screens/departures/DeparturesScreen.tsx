import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineState, SearchField, TabScreen } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { StopOverview } from './StopOverview';
import { StopSearchResults } from './stops/StopSearchResults';
import { useRiderPosition } from './stops/useRiderPosition';

const MAX_SEARCH_LENGTH = 100;

export function DeparturesScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { position, isLocating } = useRiderPosition();
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  const title = t('common.tabs.Departures');

  if (!isOnline) {
    return (
      <TabScreen title={title}>
        <OfflineState message={t('departures.offline')} />
      </TabScreen>
    );
  }

  return (
    <TabScreen title={title} isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('departures.search.placeholder')}
          maxLength={MAX_SEARCH_LENGTH}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      {searchText === '' ? (
        <StopOverview position={position} isLocating={isLocating} />
      ) : (
        <StopSearchResults
          searchText={searchText}
          position={position}
          onClear={() => setTypedText('')}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.s,
  },
});
