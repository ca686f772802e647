export const deletion = {
  title: 'Delete my data',
  introduction:
    'Your account closes at once. We wait 14 days, in case you change your mind, and then erase your data for good.',
  offline: "You're offline. Deleting your data needs a connection.",
  keepAccount: 'Keep my account',
  cleared: {
    title: 'Cleared from this phone at once',
    phoneData: 'Saved places, searches and reminders',
  },
  erased: {
    title: 'Erased within 30 days',
    profile: 'Name, e-mail and phone',
    vehicles: 'Vehicles and parking plates',
    cards: 'Saved cards',
    history: 'Favourite stops and ride history',
  },
  kept: {
    title: 'Kept for accounting',
    orders: 'Orders, with no link to you',
  },
  blocked: {
    reason: 'You still have {{items}}.',
    conjunction: '{{others}} and {{last}}',
    retryAfter: 'Try again after {{time}}.',
    retryLater_one: 'Try again once it has ended.',
    retryLater_other: 'Try again once they have ended.',
    inProgress: 'In progress',
    endsAt: 'Active until {{time}}',
    settlesBy: 'Payment settles by {{time}}',
    names: {
      ticket: 'Ticket',
      parking: 'Parking',
      ride: 'Bike ride',
      payment: 'Payment',
    },
    counts: {
      ticket_one: 'a valid ticket',
      ticket_other: '{{count}} valid tickets',
      parking_one: 'an active parking session',
      parking_other: '{{count}} active parking sessions',
      ride_one: 'a bike ride under way',
      ride_other: '{{count}} bike rides under way',
      payment_one: 'a payment in progress',
      payment_other: '{{count}} payments in progress',
    },
  },
  forfeit: {
    title_one: 'You give up {{count}} paid day',
    title_other: 'You give up {{count}} paid days',
    message: "Your pass stops at once, with no refund, and won't renew.",
  },
  unpaidRide: {
    title: 'A bike ride is unpaid: {{amount}}',
    message:
      'You can pay it first. Otherwise it stays in our books as unpaid, with no link to you.',
    action: 'Pay for the ride',
  },
  confirm: {
    title: 'Delete your data?',
    message:
      "You'll be signed out on every device now. After 14 days, this can't be undone.",
    action: 'Yes, delete my data',
  },
  requested: {
    title: "We've received your request",
    message:
      "You're signed out and this phone is cleared. Your data will be erased on {{date}}. We're sending you the details by e-mail.",
    withdrawal:
      'Changed your mind? Sign in before that date to keep your account.',
  },
  pending: {
    title: 'Your data will be erased on {{date}}',
    message:
      'You asked us to delete this account. Keep it, and you get everything back, including any paid days left on your pass.',
    withdrawn: 'Your account is back',
  },
} as const;
