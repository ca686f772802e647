export const common = {
  account: 'Account',
  back: 'Back',
  cancel: 'Cancel',
  change: 'Change',
  clear: 'Clear',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  loading: 'Loading',
  openSettings: 'Open settings',
  remove: 'Remove',
  retry: 'Retry',
  save: 'Save',
  signIn: 'Sign in',
  decrease: 'Decrease',
  increase: 'Increase',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  invalidField: 'Check this field.',
  tabs: {
    Plan: 'Plan',
    Departures: 'Departures',
    Tickets: 'Tickets',
    Bikes: 'Bikes',
    Parking: 'Parking',
  },
  offline: {
    title: "You're offline",
    message: 'This will load as soon as you have a connection.',
    form: "You're offline. This needs a connection.",
  },
  guest: {
    title: 'Sign in to see this',
    message: 'It is kept in your Drumo account.',
  },
  location: {
    denied: 'Location is off for Drumo',
    no_fix: "We can't find your location",
  },
  discard: {
    title: 'Discard what you typed?',
    message: "It hasn't been saved yet.",
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your tickets and payments are safe. Reload the app to carry on.',
    action: 'Reload',
  },
} as const;

export const commonErrors = {
  network_unreachable: {
    title: "Can't reach Drumo",
    message: 'Check your connection and try again.',
  },
  timeout: {
    title: 'This is taking too long',
    message: 'Check your connection and try again.',
  },
  invalid_response: {
    title: "We couldn't read the reply",
    message: 'Try again. If it keeps happening, update the app.',
  },
  keystore_unavailable: {
    title: "We couldn't open your saved sign-in",
    message: 'Unlock or restart your phone, then try again.',
  },
  unknown: {
    title: "That didn't work",
    message: 'Try again. If it keeps happening, update the app.',
  },
  invalid_request: {
    title: "Something isn't right",
    message: 'Check what you entered and try again.',
  },
  not_found: {
    title: "We couldn't find that",
    message: 'It may have been removed.',
  },
  rate_limited: {
    title: 'Too many requests',
    message: 'Wait a moment and try again.',
  },
  service_unavailable: {
    title: 'Drumo is unavailable right now',
    message: 'Try again in a few minutes.',
  },
  internal_error: {
    title: 'Something went wrong on our side',
    message: 'Try again in a moment.',
  },
} as const;
