export const account = {
  sections: {
    wallet: 'Wallet',
    preferences: 'Preferences',
    privacy: 'Privacy',
    credentials: 'Sign-in details',
  },
  guest: {
    title: 'Welcome to Drumo',
    message: 'Sign in to buy tickets, rent bikes and pay for parking.',
  },
  paymentMethods: 'Payment methods',
  receipts: 'Receipts',
  language: 'Language',
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  profile: {
    title: 'Profile',
    phone: 'Phone (optional)',
    phoneInvalid: 'Enter a number like 0722 123 456.',
    saved: 'Profile saved',
  },
  email: {
    unconfirmed: 'E-mail not confirmed',
    change: 'Change e-mail',
    explanation:
      "We'll send a link to the new address. Until you open it, you keep signing in with {{email}}.",
    newAddress: 'New e-mail',
    cancelHint:
      'To cancel the change to {{pendingEmail}}, enter your current address.',
    current: {
      title: 'Confirm your address',
      message: 'Open the link we sent to {{email}}.',
    },
    pending: {
      title: 'Confirm your new address',
      message:
        "We'll switch to {{email}} once you open the link we sent there.",
    },
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    offer: 'Choose a new password',
    explanation: {
      change: "You'll be signed out on your other devices.",
      set: 'You can then sign in with it, or still with a link.',
      forgotten:
        "You're signed in. You don't need the old one to change it now.",
      reset:
        "You're signed in. This address wasn't confirmed before, so for safety we removed the earlier password and any saved cards.",
    },
    current: 'Current password',
    new: 'New password',
    forgottenHint: 'Forgot it? Sign out, then sign in with a link.',
    save: 'Save password',
    skip: 'Not now',
    saved: 'Password saved',
  },
  vehicles: {
    title: 'Vehicles',
    add: 'Add a vehicle',
    emptyTitle: 'No vehicles yet',
    emptyMessage: 'Save your plate once, then pay for parking in a few taps.',
    plate: 'Number plate',
    plateHint: 'Romanian or foreign, with or without spaces.',
    plateInvalid: 'A plate has 4 to 10 letters and digits.',
    label: 'Nickname (optional)',
    labelInvalid: 'Use up to 40 characters.',
    remove: 'Remove {{plate}}',
    removeTitle: 'Remove {{plate}}?',
    removeMessage: 'Its past parking and receipts stay in your account.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Saved places, recent searches and parking reminders are removed from this phone. Everything you bought stays in your account.',
    ticketWarning_one:
      "Your valid ticket leaves this phone. You can't show it to an inspector until you sign in again.",
    ticketWarning_other:
      "Your {{count}} valid tickets leave this phone. You can't show them to an inspector until you sign in again.",
    done: "You're signed out",
  },
} as const;

export const accountErrors = {
  wrong_password: {
    title: "That isn't your current password",
    message: 'Try again, or sign in with a link to replace it.',
  },
  vehicle_duplicate: {
    title: "You've already saved this plate",
    message: "You'll find it among your vehicles.",
  },
  vehicle_parked: {
    title: 'This vehicle is parked right now',
    message: 'You can remove it once its parking has ended.',
  },
  vehicle_limit_reached: {
    title: "You can't save more vehicles",
    message: 'Remove one that you no longer use.',
  },
  deletion_blocked: {
    title: "You can't delete your data yet",
    message: 'A ticket, parking session, ride or payment is still active.',
  },
  deletion_pending: {
    title: 'This account is being deleted',
    message: 'Withdraw the request to use it again.',
  },
} as const;
