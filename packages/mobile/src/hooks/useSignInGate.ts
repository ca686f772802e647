import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { SignInReason } from '../navigation/params/auth';
import { useIsSignedIn } from './useIsSignedIn';

/**
 * Wraps an action that needs a rider. For a guest, the wrapper opens Sign-in
 * and runs the action when they return signed in. The calling component must
 * stay mounted meanwhile, which the content of a Sheet does not.
 */
export function useSignInGate<Args extends unknown[]>(
  reason: SignInReason,
  runAction: (...args: Args) => void
): (...args: Args) => void {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const pendingArgs = useRef<Args | null>(null);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const args = pendingArgs.current;
        pendingArgs.current = null;
        if (args && isSignedIn) runAction(...args);
      }),
    [navigation, isSignedIn, runAction]
  );

  return (...args) => {
    if (isSignedIn) return runAction(...args);
    pendingArgs.current = args;
    navigation.navigate('SignIn', { reason });
  };
}
