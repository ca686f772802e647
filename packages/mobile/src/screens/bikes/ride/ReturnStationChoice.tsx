import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { LetterCirclePIcon } from 'phosphor-react-native/src/icons/LetterCircleP';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  IconTile,
  ListCard,
  ListRow,
  SearchField,
  Text,
} from '../../../components';
import type { BikeStation } from '../../../services/generated';

interface StationChoiceProps {
  stations: BikeStation[];
  selectedId?: string;
  onSelect: (stationId: string) => void;
}

/** Lets `piata` match `Piața`. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

function renderOption(
  { stationId, name }: BikeStation,
  props: StationChoiceProps
) {
  const isSelected = stationId === props.selectedId;
  return (
    <ListRow
      key={stationId}
      title={name}
      leading={
        <IconTile
          icon={LetterCirclePIcon}
          tone={isSelected ? 'accent' : 'neutral'}
        />
      }
      isSelected={isSelected}
      onPress={() => props.onSelect(stationId)}
    />
  );
}

export function NearbyStationChoice(props: StationChoiceProps) {
  return (
    <ListCard>
      {props.stations.map(station => renderOption(station, props))}
    </ListCard>
  );
}

export function StationSearchChoice(props: StationChoiceProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchName = normalizeName(searchText);

  return (
    <>
      <SearchField
        placeholder={t('bikes.end.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <BottomSheetFlatList<BikeStation>
        data={props.stations.filter(({ name }) =>
          normalizeName(name).includes(searchName)
        )}
        keyExtractor={station => station.stationId}
        renderItem={({ item }) => renderOption(item, props)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textSecondary">{t('bikes.end.noMatch')}</Text>
        }
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
