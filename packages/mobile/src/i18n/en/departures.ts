export const departures = {
  offline:
    "Departures need a connection. They'll load as soon as you're back online.",
  status: { live: 'live', scheduled: 'scheduled', cancelled: 'cancelled' },
  vehicles: {
    bus: 'Bus',
    trolleybus: 'Trolleybus',
    tram: 'Tram',
    metro: 'Metro',
    train: 'Train',
    ferry: 'Ferry',
    cable: 'Cable car',
    other: 'Line',
  },
  stop: {
    towards: 'towards {{name}}',
    terminal: 'terminal',
    allDirections: 'all directions',
    lines_one: 'line {{names}}',
    lines_other: 'lines {{names}}',
  },
  search: {
    placeholder: 'Search stops',
    emptyTitle: 'No stop by that name',
    emptyMessage: 'Check the spelling, or try one word of the name.',
    clear: 'Clear search',
  },
  nearby: {
    title: 'Nearby',
    withoutLocation:
      'Nearby stops need your location. You can still search for a stop by name.',
    emptyTitle: 'No stops near you',
    emptyMessage: 'There are none within 2 km. Search for a stop by name.',
  },
  favourites: {
    title: 'Favourites',
    add: 'Add to favourites',
    remove: 'Remove from favourites',
    hintTitle: 'Keep your stops at hand',
    hintMessage: 'Find a stop and tap its star to see its departures here.',
    loadFailed: "We couldn't load your favourite stops.",
  },
  departure: {
    summary: '{{vehicle}} {{line}} to {{direction}}',
    now: 'Now',
    minutes: '{{minutes}} min',
    inMinutes_one: 'in {{count}} minute',
    inMinutes_other: 'in {{count}} minutes',
    atTime: 'at {{time}}',
    tomorrow: 'tomorrow',
    late: '{{minutes}} min late',
    early: '{{minutes}} min early',
    platform: 'Platform {{code}}',
  },
  board: {
    updatedNow: 'Updated just now',
    updatedSeconds: 'Updated {{seconds}} s ago',
    updatedDuration: 'Updated {{duration}} ago',
    refreshFailed: "We couldn't update these times.",
    endOfDay: 'No more departures today. These are the next ones.',
    noServiceTitle: 'No more departures',
    noServiceMessage: 'Nothing leaves this stop in the next 7 days.',
    expiredTitle: 'The timetable has expired',
    expiredMessage:
      'Departures will be back as soon as the city publishes the new one.',
    findAnother: 'Find another stop',
  },
} as const;

export const departuresErrors = {
  timetable_unavailable: {
    title: "The timetable isn't available yet",
    message: 'Try again a little later.',
  },
  stop_not_found: {
    title: 'This stop is no longer in the timetable',
    message: 'It may have been moved or closed.',
  },
  favourite_limit_reached: {
    title: 'Your favourites are full',
    message: 'Remove a stop to add another.',
  },
} as const;
