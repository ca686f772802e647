export const parking = {
  vehicle: {
    title: 'Vehicle',
    choose: 'Choose a vehicle',
    add: 'Add a plate',
    addFirst: 'Add a plate first',
    addHint: 'Wardens check payment by plate.',
    parked: 'Already parked',
    changeLabel: 'Vehicle {{plate}}. Change',
  },
  zone: {
    title: 'Zone',
    choose: 'Choose a zone',
    label: 'Zone {{code}}',
    mapLabel: 'Map of zone {{code}}',
    tariff: '{{rate}} / 15 min · max {{maximum}}',
    enterCode: 'Enter the zone code',
    detecting: 'Finding your zone…',
    codeHint: 'The code is on the parking sign.',
    outside:
      "You don't seem to be in a paid zone. If there's a sign, the code is on it.",
    searchPlaceholder: 'Zone code or name',
    useLocation: 'Use my location',
    locationMessage: 'With your location, Drumo finds the zone for you.',
    checkSign: 'Check the sign',
    warnings: {
      near_boundary: "You're close to the edge of a zone.",
      poor_accuracy: 'Your location is only approximate.',
    },
  },
  duration: {
    title: 'Duration',
    until: 'until {{time}}',
    paidHoursEnd: 'Parking is free from {{time}}.',
    perMinute: 'Billed by the minute: stop early for a refund.',
  },
  free: {
    title: 'Free now',
    resumesToday: 'Paid parking resumes today at {{time}}.',
    resumesLater: 'Paid parking resumes on {{date}} at {{time}}.',
    neverResumes: 'This zone has no paid hours.',
    action: 'Nothing to pay now',
  },
  form: {
    continue: 'Continue · {{price}}',
    signIn: 'Sign in to pay {{price}}',
    offline: "You're offline. Paying for parking needs a connection.",
    needsConnection: 'Paying for parking needs a connection.',
    orderLine: 'Parking, {{duration}}',
    fineWarning: 'Check the plate and zone to avoid a fine.',
    endNote: 'Starts now and runs until {{time}}.',
  },
  pending: {
    title: 'Waiting for your payment',
    start: "{{plate}} isn't covered until it's confirmed.",
    extension: "The extra time for {{plate}} is added once it's confirmed.",
    cancel: 'Cancel payment',
  },
  session: {
    active: 'Active',
    endingSoon: 'Ends soon',
    timeLeft: 'Time left',
    from: 'From {{time}}',
    until: 'Until {{time}}',
    summary: '{{plate}} is paid in zone {{code}} until {{time}}.',
    details: 'Details',
    billing: {
      prepaid: 'Prepaid · max {{maximum}}',
      per_minute: 'Billed by the minute · max {{maximum}}',
    },
    paid: '{{amount}} paid',
    refundNow: 'Stop now and get {{amount}} back',
    viewReceipts_one: 'View receipt',
    viewReceipts_other: 'View {{count}} receipts',
    parkAnother: 'Park another vehicle',
    offline:
      "You're offline. Your parking is still paid; changing it needs a connection.",
    ended: 'Parking for {{plate}} ended at {{time}}.',
  },
  extend: {
    action: 'Extend',
    title: 'Extend parking',
    orderLine: 'Extension, {{duration}}',
    acknowledge: 'Got it',
    refusals: {
      zone_maximum: {
        title: 'Maximum time reached',
        message:
          "Zone {{code}} allows {{maximum}} at most, so this session can't be extended. It ends at {{time}}.",
      },
      paid_hours: {
        title: 'No need to extend',
        message:
          "You've paid until {{time}}, and by then parking in zone {{code}} is free.",
      },
    },
  },
  stop: {
    action: 'Stop',
    title: 'Stop parking?',
    message:
      '{{plate}} will no longer be covered. The refund goes back to the card you paid with.',
    paid: 'Paid',
    used: 'Parked for {{duration}}',
    refund: 'You get back',
    confirm: 'Stop parking',
    cancel: 'Keep parking',
    done: 'Parking stopped',
    refunding: '{{amount}} is on its way back to your card.',
  },
  reminder: {
    channel: 'Parking reminders',
    notificationTitle: 'Your parking ends soon',
    scheduled: {
      title: 'Reminder at {{time}}',
      hint: '10 minutes before the end',
    },
    inexact: {
      title: 'Reminder may be late',
      hint: 'Allow alarms to get it at {{time}}.',
    },
    denied: {
      title: 'No reminder',
      hint: 'Allow notifications in Settings.',
    },
    failed: {
      title: 'No reminder',
      hint: "Your phone couldn't set it. Set an alarm for {{time}}.",
    },
  },
  history: {
    title: 'Past sessions',
    emptyTitle: 'No parking yet',
    emptyMessage: 'Your finished sessions appear here, with their receipts.',
    emptyAction: 'Pay for parking',
    receipts: 'Receipts',
    refunded: '{{amount}} refunded',
  },
} as const;

export const parkingErrors = {
  parking_zone_not_found: {
    title: 'No such zone',
    message: 'Check the code on the parking sign.',
  },
  parking_free_now: {
    title: 'Parking here is free now',
    message: "You weren't charged.",
  },
  parking_beyond_paid_hours: {
    title: 'That runs into free hours',
    message: "You weren't charged. Choose a shorter time.",
  },
  parking_maximum_reached: {
    title: "That's over the zone's maximum time",
    message: "You weren't charged.",
  },
  parking_session_exists: {
    title: 'This vehicle already has a session',
    message: "You weren't charged.",
  },
  parking_session_not_active: {
    title: "This session isn't running",
    message: 'Start a new one if you are still parked.',
  },
  parking_stop_unavailable: {
    title: "This session can't be stopped",
    message: 'In a prepaid zone it ends by itself.',
  },
} as const;
