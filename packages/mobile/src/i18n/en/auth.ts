export const auth = {
  name: 'Name',
  email: 'E-mail',
  password: 'Password',
  nameInvalid: 'Enter your name, in up to 100 characters.',
  emailInvalid: 'Enter an address like ana@example.com.',
  passwordMissing: 'Enter your password.',
  passwordInvalid: 'Use between 8 and 128 characters.',
  passwordHint: 'At least 8 characters.',
  confirmationSent: 'We sent a confirmation link to {{email}}.',
  resendLink: 'Send the link again',
  linkResent: 'A new link is on its way',
  getNewLink: 'Get a new link',
  signIn: {
    title: 'Sign in to Drumo',
    reason: {
      none: 'Tickets, bikes and parking in one account.',
      ticket: "Then we'll take you back to your ticket.",
      bike: "Then we'll take you back to your bike.",
      parking: "Then we'll take you back to your parking.",
      confirmEmail: "Then we'll confirm your address.",
      expired:
        "You've been signed out. Sign in to carry on where you left off.",
    },
    forgotPassword: 'Forgot it?',
    useLink: 'E-mail me a sign-in link',
    newHere: 'New here?',
    createAccount: 'Create an account',
  },
  signUp: {
    title: 'Create an account',
    subtitle: 'It takes less than a minute.',
    acceptTerms: 'I accept the terms of use',
    readTerms: 'Read terms and privacy',
    termsRequired: 'Accept the terms to create your account.',
    submit: 'Create account',
    welcome: 'Welcome to Drumo',
  },
  linkRequest: {
    signIn: {
      title: 'Sign in with a link',
      subtitle: "We'll e-mail you a link. No password needed.",
    },
    forgotten: {
      title: 'Forgot your password?',
      subtitle:
        "We'll e-mail you a sign-in link. Then you can choose a new password.",
    },
    submit: 'Send the link',
  },
  linkSent: {
    title: 'Check your e-mail',
    message:
      'If {{email}} has a Drumo account, a link is on its way. Open it on this phone within 15 minutes.',
    changeAddress: 'Use another address',
  },
  linkSignIn: {
    pending: 'Signing you in…',
    signedIn: "You're signed in",
    alreadySignedIn: "You're already signed in",
    switchWarning:
      'This phone uses {{email}}. If the link is for another account, your tickets and saved places leave this phone.',
    useLink: 'Continue with the link',
  },
  confirmEmail: {
    guestTitle: 'Sign in to confirm your address',
    guestMessage: 'This shows that both the account and the address are yours.',
    pending: 'Confirming your address…',
    invalid:
      'It has expired, was already used or is for another account. You can get a new one from your profile.',
    openProfile: 'Open my profile',
    doneTitle: 'Address confirmed',
    doneMessage: 'Receipts and sign-in links go to {{email}}.',
  },
} as const;

const signedOut = {
  title: "You've been signed out",
  message: 'Sign in again to carry on.',
} as const;

export const authErrors = {
  unauthorized: signedOut,
  invalid_refresh_token: signedOut,
  invalid_credentials: {
    title: "That e-mail and password don't match",
    message: 'Try again, or sign in with a link.',
  },
  invalid_link: {
    title: 'This link no longer works',
    message: 'A sign-in link works once, for 15 minutes.',
  },
  too_many_attempts: {
    title: 'Too many attempts',
    message: 'Wait a few minutes and try again.',
  },
  email_taken: {
    title: 'This address already has an account',
    message: 'Sign in with it, or use another address.',
  },
} as const;
