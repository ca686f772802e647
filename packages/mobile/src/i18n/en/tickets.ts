export const tickets = {
  segments: { active: 'Active', history: 'History' },
  sections: { tickets: 'Tickets', subscriptions: 'Subscriptions' },
  status: {
    active: 'Active',
    ending: 'Ends soon',
    pending: 'Pending',
    past_due: 'Past due',
    expired: 'Expired',
    refunded: 'Refunded',
    cancelled: 'Cancelled',
  },
  buy: 'Buy',
  buyAgain: 'Buy again',
  showQr: 'Show QR code',
  validUntilTime: 'Valid until {{time}}',
  pendingMessage:
    "Not valid for travel yet. It starts as soon as your bank confirms, so there's no need to pay again.",
  empty: {
    title: 'No tickets yet',
    noneActive: 'No active tickets',
    message:
      'Tickets you buy appear here and keep working without a connection.',
    signIn: 'Already have a ticket? Sign in',
  },
  sync: {
    offline:
      "You're offline. Your tickets still work; buying needs a connection.",
    failed: "We can't reach Drumo right now. Your tickets still work.",
    signedOut: 'You were signed out. The tickets on this phone still work.',
  },
  history: {
    emptyTitle: 'No past tickets',
    guestTitle: 'Sign in to see your history',
    message: 'Tickets and passes move here when they end, with their receipts.',
  },
  purchase: {
    title: 'Buy a ticket',
    choose: 'Choose a ticket',
    quantity: 'Quantity',
    startsAtOnce_one: 'Starts as soon as you pay',
    startsAtOnce_other: 'All start as soon as you pay',
    buyTickets_one: 'Buy ticket',
    buyTickets_other: 'Buy {{count}} tickets',
    buyPass: 'Buy pass',
    showOwnPass: 'You have this pass · Show it',
    validityNote_one: 'Valid from now until {{time}}.',
    validityNote_other: 'Each is valid from now until {{time}}.',
    renewalNote_one: 'Starts today and renews every day. Cancel any time.',
    renewalNote_other:
      'Starts today and renews every {{count}} days. Cancel any time.',
    downloading:
      'No need to pay again. It appears here as soon as we can reach Drumo.',
    alreadyValid: 'You already have this ticket, valid until {{time}}.',
    alreadyPending:
      'An earlier payment for this ticket is still being confirmed.',
    offline: "You're offline. Buying a ticket needs a connection.",
    emptyTitle: 'Nothing on sale right now',
    emptyMessage:
      'Try again later, or buy a ticket another way before you board.',
  },
  view: {
    ticket: 'Your ticket',
    pass: 'Your pass',
    position: 'Ticket {{position}} of {{total}}',
    previous: 'Previous ticket',
    next: 'Next ticket',
    valid: 'Valid',
    notValid: 'Not valid',
    qrCode: 'QR code {{code}}',
    timeLeft: 'Time left',
    dayCount_one: '{{count}} day',
    dayCount_other: '{{count}} days',
    validFrom: 'Valid from',
    validUntil: 'Valid until',
    worksOffline: 'Saved on this phone. Works offline.',
    ended: {
      expired: 'Buy a new one before you board.',
      refunded: 'The money goes back to the card you paid with.',
      cancelled: 'This pass has ended and no longer renews.',
    },
  },
  renewal: {
    scheduled: 'Renews on {{date}} · {{amount}} · {{card}}',
    cancelled: "Works until {{date}} and won't renew.",
    pending: "We're confirming your renewal payment.",
    unconfirmed: 'Go online by {{date}} to get your renewed pass.',
    failed: 'Renewal failed. Your pass works until {{date}}. Renew to keep it.',
    needsCard: 'Your pass renews on {{date}}, but you have no valid card.',
    renew: 'Renew',
    note: 'Extends your pass to {{date}}. You keep every day you already paid for.',
    renewed: 'Pass renewed',
    resume: 'Resume renewal',
    resumed: 'Renewal is back on',
  },
  cancellation: {
    action: 'Cancel renewal',
    title: 'Cancel renewal?',
    endsLater:
      "Your pass keeps working until {{date}}, and you won't be charged again. You can undo this until then.",
    endsNow: 'Your paid days are over, so your pass stops working right away.',
    keep: 'Keep renewing',
    done: 'Renewal cancelled',
  },
} as const;

export const ticketsErrors = {
  product_unavailable: {
    title: 'This is no longer on sale',
    message: "You weren't charged. Choose another ticket.",
  },
  subscription_exists: {
    title: 'You already have this pass',
    message: 'Find it in Tickets, where you can also renew it.',
  },
  subscription_ended: {
    title: 'This pass has ended',
    message: 'Buy a new one to keep travelling.',
  },
  subscription_already_renewed: {
    title: 'Your pass is already renewed',
    message: "You weren't charged again.",
  },
  subscription_renewal_pending: {
    title: 'A renewal is already in progress',
    message: "You weren't charged again. Check back in a moment.",
  },
} as const;
