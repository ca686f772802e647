import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../../hooks/useServices';

/** Keeps the display on while `isEnabled` and the screen is focused. */
export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices().device;
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) return;
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [isActive, keepAwake]);
}
