export const bikes = {
  bikeName: 'Bike {{bikeId}}',
  bikeCount_one: '{{count}} bike',
  bikeCount_other: '{{count}} bikes',
  dockCount_one: '{{count}} free dock',
  dockCount_other: '{{count}} free docks',
  tariff: '{{fee}} to unlock + {{rate}} per started minute',
  map: {
    label: 'Map of bike stations',
    cluster_one: '{{count}} station, {{bikes}}. Zoom in',
    cluster_other: '{{count}} stations, {{bikes}}. Zoom in',
  },
  stations: {
    nearest: 'Nearest stations',
    all: 'Bike stations',
    noLocation: 'Pick a station on the map or from the list.',
    offline: "You're offline. Unlocking and live counts need a connection.",
    emptyTitle: 'No bike stations yet',
    emptyMessage: "Shared bikes aren't available in this city right now.",
    emptyAction: 'Plan a journey',
  },
  station: {
    bikes_one: 'bike',
    bikes_other: 'bikes',
    docks_one: 'free dock',
    docks_other: 'free docks',
    updatedNow: 'updated just now',
    updatedAgo: 'updated {{age}} ago',
    outdated: 'may be outdated',
    closed: 'closed',
    returnsOnly: 'returns only',
    notRenting: "This station isn't renting right now",
    notReturning: "This station isn't taking returns right now.",
    noBikes: 'No bikes here right now',
    alternative: 'Nearest bikes: {{name}} · {{distance}}',
    showAlternative: 'Show that station',
  },
  unlock: {
    action: 'Unlock',
    enterNumber: 'Enter bike number',
    numberLabel: 'Bike number',
    numberHint: "It's printed on the bike, next to the QR code.",
    numberInvalid: 'Enter the digits printed on the bike.',
    card: 'Charged to {{card}} after the ride',
    offline: "You're offline. Unlocking needs a connection.",
  },
  scanner: {
    title: 'Scan to unlock',
    instruction: 'Point the camera at the QR code on the bike',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    scanAgain: 'Scan again',
    foreignTitle: "That isn't a bike's QR code",
    foreignMessage: 'Scan the code on the bike, or enter its number.',
    denied: {
      title: 'The camera is off for Drumo',
      message: "Allow it in settings to scan, or enter the bike's number.",
    },
    unavailable: {
      title: "We can't use the camera",
      message: "You can still unlock by entering the bike's number.",
    },
  },
  unlocking: {
    badge: 'Unlocking',
    title: 'Unlocking your bike…',
    message:
      'Pull it out when the dock clicks. This can take up to 20 seconds.',
    offline: "You're offline. We'll show the result when you reconnect.",
  },
  failure: {
    title: 'Unlock failed',
    cancelledTitle: 'Ride cancelled',
    noCharge: 'No charge',
    noChargeMessage: 'Nothing was taken from your card.',
    tryAgain: 'Try another bike',
    timeout: {
      title: "Bike {{bikeId}} didn't respond",
      message: 'If it unlocks anyway, push it back into its dock.',
    },
    refused: {
      title: "Bike {{bikeId}} isn't available",
      message: 'Check the number, or pick another bike.',
    },
    wrong_station: {
      title: 'Bike {{bikeId}} is at another station',
      message: "Check the number, and that you're at {{station}}.",
    },
    cancelled: {
      title: 'The operator cancelled this ride',
      message: 'If you have bike {{bikeId}}, leave it in any free dock.',
    },
    unlocked: {
      title: 'Push bike {{bikeId}} back into its dock',
      message: 'It unlocked too late, so we cancelled the ride.',
    },
    docked: {
      title: 'Bike {{bikeId}} is back in its dock',
      message: 'Thank you. You can unlock another one now.',
    },
  },
  ride: {
    badge: 'Riding',
    time: 'Time',
    cost: 'Cost so far',
    nearestDock: 'Nearest dock: {{name}}',
    freeCount_one: '{{count}} free',
    freeCount_other: '{{count}} free',
    anyDock: 'Dock the bike at any station to finish',
    offline: "You're offline. Docking still ends the ride.",
    end: 'End ride',
    bannerHint: 'Opens Bikes',
  },
  end: {
    title: 'End your ride',
    instruction:
      'Push the bike into a dock until it clicks, then confirm the station.',
    search: 'Search stations',
    noMatch: 'No station that takes returns has that name.',
    confirm: 'End ride here',
    awayTitle: "You're not at a station",
    awayMessage:
      'Ride to a station that takes returns and push the bike into a free dock.',
  },
  summary: {
    title: 'Ride summary',
    finished: 'Ride finished',
    duration: 'Duration',
    cost: 'Cost',
    unknownStation: 'Bike returned',
    unlockFee: 'Unlock fee',
    minutes: '{{minuteCount}} min × {{rate}}',
    receipt: 'View receipt',
    charging: 'Charging your card…',
    paid: 'Paid. You can ride again.',
    pay: 'Pay {{amount}}',
    offline: "You're offline. Payments and receipts need a connection.",
  },
  paymentStatus: { pending: 'Charging', paid: 'Paid', unpaid: 'Unpaid' },
  unpaid: {
    title: 'You owe {{amount}} for a ride',
    message: "We couldn't charge your card. Pay with any card to ride again.",
    action: 'Review and pay',
  },
  history: {
    title: 'Your rides',
    emptyTitle: 'No rides yet',
    emptyMessage: 'Your rides and their receipts will appear here.',
    emptyAction: 'Find a bike',
  },
} as const;

export const bikesErrors = {
  bike_stations_unavailable: {
    title: "We can't load the stations",
    message: "The bike operator isn't responding. Try again shortly.",
  },
  bike_operator_unavailable: {
    title: "The bike operator isn't responding",
    message:
      'Try again shortly. A ride is billed only until the bike is docked.',
  },
  bike_in_use: {
    title: 'Someone else has this bike',
    message: 'Check the number, or pick another bike.',
  },
  bike_tariff_changed: {
    title: 'The price has changed',
    message: 'Check the new price, then unlock again.',
  },
  station_not_renting: {
    title: "This station isn't renting",
    message: 'Pick another station on the map.',
  },
  station_not_returning: {
    title: "This station isn't taking returns",
    message: 'Return the bike at another station.',
  },
  ride_in_progress: {
    title: 'You already have a ride',
    message: 'End it before you unlock another bike.',
  },
  ride_not_started: {
    title: "This ride hasn't started",
    message: 'There is nothing to end, and nothing to pay.',
  },
  ride_end_refused: {
    title: "The dock hasn't confirmed the bike",
    message: 'Push it in until it clicks, or try another dock.',
  },
  ride_unpaid: {
    title: 'You have an unpaid ride',
    message: 'Pay for it to unlock another bike.',
  },
  ride_payment_pending: {
    title: 'A payment is already under way',
    message: 'Wait for its result before you pay again.',
  },
  ride_not_payable: {
    title: 'Nothing to pay',
    message: "You don't owe anything for this ride.",
  },
} as const;
