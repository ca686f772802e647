import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import type { Coordinates, Stop } from '../../../services/generated';
import { spacing } from '../../../theme';
import { StopRow } from './StopRow';

interface StopListProps {
  stops: Stop[] | undefined;
  position: Coordinates | null;
  header?: ReactElement;
  /** Shown while there are no stops, for whatever reason. */
  placeholder: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

export function StopList({
  stops,
  position,
  header,
  placeholder,
  onRefresh,
}: StopListProps) {
  return (
    <FlatList
      data={stops}
      keyExtractor={stop => stop.id}
      renderItem={({ item }) => <StopRow stop={item} position={position} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      refreshControl={useRefreshControl(onRefresh)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.l,
  },
});
