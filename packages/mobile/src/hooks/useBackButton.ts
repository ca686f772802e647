import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `isEnabled` and the screen is focused. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  // The newest listener runs first, so a render must not subscribe again.
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      }
    );
    return () => subscription.remove();
  }, [isActive]);
}
