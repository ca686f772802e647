import { ConfirmEmailScreen } from '../../screens/auth/ConfirmEmailScreen';
import { LinkRequestScreen } from '../../screens/auth/LinkRequestScreen';
import { LinkSentScreen } from '../../screens/auth/LinkSentScreen';
import { LinkSignInScreen } from '../../screens/auth/LinkSignInScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { MODAL_SCREEN_OPTIONS, Stack } from '../Stack';

export { SessionExpiryWatcher as AuthBackground } from '../../screens/auth/SessionExpiryWatcher';

export const guestScreens = (
  <>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={MODAL_SCREEN_OPTIONS}
    />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="LinkRequest" component={LinkRequestScreen} />
    <Stack.Screen name="LinkSent" component={LinkSentScreen} />
  </>
);

export const emailLinkScreens = (
  <Stack.Group screenOptions={MODAL_SCREEN_OPTIONS}>
    <Stack.Screen name="LinkSignIn" component={LinkSignInScreen} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
  </Stack.Group>
);
