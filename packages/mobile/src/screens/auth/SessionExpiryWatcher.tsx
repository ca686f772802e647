import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppStore } from '../../hooks/useAppStore';

/** Opens Sign-in above the current screen at the moment a refresh is refused. */
export function SessionExpiryWatcher() {
  const navigation = useNavigation();
  const isExpired = useAppStore(
    'session',
    ({ user, ownerId }) => user === null && ownerId !== null
  );
  const wasExpired = useRef(isExpired);

  useEffect(() => {
    if (isExpired && !wasExpired.current) {
      navigation.navigate('SignIn', { reason: 'expired' });
    }
    wasExpired.current = isExpired;
  }, [isExpired, navigation]);

  return null;
}
