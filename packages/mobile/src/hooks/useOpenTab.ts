import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabParams } from '../navigation/params';

/** Returns a function that closes every stack screen and selects a tab. */
export function useOpenTab() {
  const navigation = useNavigation();

  return useCallback(
    <Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]) =>
      navigation.dispatch(
        CommonActions.navigate('Tabs', { screen, params }, { pop: true })
      ),
    [navigation]
  );
}
