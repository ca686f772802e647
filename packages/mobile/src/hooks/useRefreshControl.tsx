import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme';
import { useIsOnline } from './useIsOnline';

/** Returns a list's `refreshControl`. It spins only for the rider's own pull. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // Offline, a refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceElevated}
    />
  );
}
