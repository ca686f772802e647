/** What the rider returns to after signing in. */
export type SignInReason =
  'ticket' | 'bike' | 'parking' | 'confirmEmail' | 'expired';

export type AuthStackParams = {
  SignIn: { reason?: SignInReason } | undefined;
  SignUp: { email: string };
  LinkRequest: { email: string; isPasswordForgotten: boolean } | undefined;
  LinkSent: { email: string };
  LinkSignIn: { token?: string } | undefined;
  ConfirmEmail: { token?: string } | undefined;
};
