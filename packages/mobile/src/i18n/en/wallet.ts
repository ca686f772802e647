const TRY_ANOTHER_CARD = "You weren't charged. Try another card.";
const TRY_AGAIN = "You weren't charged. You can try again.";

export const wallet = {
  payment: {
    title: 'Confirm and pay',
    vat: 'VAT included ({{percent}}%)',
    total: 'Total',
    pay: 'Pay {{amount}}',
    chooseCard: 'Pay with',
    changeCard: 'Change card',
    challenge: 'Confirm with your bank',
    processing: 'Confirming payment…',
    retry: 'Try again',
    cancel: 'Cancel payment',
    newPrice: "The total is now {{amount}}. You haven't been charged yet.",
    offline: "You're offline. Paying needs a connection.",
    offlineAfterSending:
      "You're offline. We'll check this payment as soon as you're back online.",
    unanswered: {
      title: "We haven't heard back yet",
      message:
        "We're checking your payment. It's safe to try again: you won't be charged twice.",
    },
    delayed: {
      title: 'Your bank is taking longer than usual',
      message:
        "No need to pay again. You can close this, and we'll keep checking.",
    },
    paid: 'Payment confirmed',
    refunding: "We're returning the money to your card.",
    delivered: {
      ticket: 'Your ticket is ready in Tickets.',
      subscription: 'Your pass is ready in Tickets.',
      parking: 'Your parking is paid.',
      bike: 'Your ride is paid.',
    },
    undelivered: {
      ticket:
        "You weren't charged, and you have no ticket from this purchase. Try again, or buy one another way before you board.",
      subscription:
        "You weren't charged, and no pass was bought or renewed. Try again in a few minutes.",
      parking:
        "You weren't charged, and this parking time isn't paid. Try again, or pay another way.",
      bike: "You weren't charged, and the ride is still unpaid. Try again in a few minutes.",
    },
  },
  failure: {
    insufficient_funds: {
      title: 'Insufficient funds',
      message: TRY_ANOTHER_CARD,
    },
    card_expired: { title: 'This card has expired', message: TRY_ANOTHER_CARD },
    limit_exceeded: { title: 'Card limit reached', message: TRY_ANOTHER_CARD },
    card_declined: {
      title: 'Your bank declined the payment',
      message: TRY_ANOTHER_CARD,
    },
    authentication_failed: {
      title: "Your bank didn't confirm the payment",
      message: TRY_AGAIN,
    },
    authentication_required: {
      title: 'Your bank needs your confirmation',
      message: TRY_AGAIN,
    },
    processing_error: {
      title: "The payment didn't go through",
      message: TRY_AGAIN,
    },
    cancelled: { title: 'Payment cancelled', message: "You weren't charged." },
    expired: {
      title: "The payment wasn't confirmed in time",
      message: TRY_AGAIN,
    },
    gateway_unavailable: {
      title: 'Sales are unavailable right now',
      message: "You weren't charged, and nothing was bought.",
    },
    not_fulfilled: {
      title: "We couldn't complete your purchase",
      message: TRY_AGAIN,
    },
    not_received: {
      title: "Your payment didn't reach us",
      message: "You weren't charged, and nothing was bought.",
    },
  },
  page: {
    loading: 'Opening the secure page…',
    failed: "The secure page didn't load",
  },
  cards: {
    title: 'Payment methods',
    saved: 'Saved cards',
    add: 'Add a card',
    added: 'Card saved',
    default: 'Default',
    defaultCard: 'Default card',
    defaultUse: 'For tickets, parking and bikes',
    makeDefault: 'Make default',
    madeDefault: '{{card}} is now your default',
    remove: 'Remove card',
    removeTitle: 'Remove {{card}}?',
    removeMessage:
      "It's removed from Drumo and from our payment processor. Your receipts stay.",
    removed: 'Card removed',
    renewsPass: 'Your pass renews with this card.',
    renewalMoves: 'After you remove it, renewals use {{card}}.',
    renewalFails: 'Add another card, or the next renewal will fail.',
    renewalCardExpiring:
      '{{card}} renews your pass and expires soon. Add a new card to keep it going.',
    expiry: {
      valid: 'Expires {{date}}',
      expiring: 'Expires soon, {{date}}',
      expired: 'Expired {{date}}',
    },
    security:
      'Your card number stays with our payment processor. Drumo never sees it.',
    emptyTitle: 'No cards yet',
    emptyMessage:
      'Add a card once, then pay for tickets, parking and bikes in two taps.',
    offline: "You're offline. Adding or changing cards needs a connection.",
    loadFailed: "We couldn't load your cards",
    setupFailed: "The card wasn't saved",
    setupExpired: 'The form was open for too long.',
    setupDeclined:
      "Your bank didn't accept it. Check the details, or try another card.",
  },
  receipts: {
    title: 'Receipts',
    emptyTitle: 'No receipts yet',
    emptyMessage:
      'Every payment for tickets, parking and bikes gets a receipt here.',
    types: { parking: 'Parking', bike: 'Bike ride' },
  },
  receipt: {
    title: 'Receipt',
    status: {
      paid: 'Paid',
      partlyRefunded: 'Partly refunded',
      refunded: 'Refunded',
    },
    details: 'Details',
    number: 'Receipt number',
    card: 'Paid with',
    seller: 'Seller',
    taxId: 'Tax ID {{taxId}}',
    refunds: 'Refunds',
    refundStatus: {
      pending: 'On its way to your card',
      succeeded: 'Returned to your card',
    },
    email: 'E-mail me the PDF',
    offline: "You're offline. Sending the PDF needs a connection.",
    emailed: 'Receipt on its way',
    emailedTo: "We're sending it to {{email}}.",
  },
} as const;

export const walletErrors = {
  sales_unavailable: {
    title: 'Sales are unavailable right now',
    message: "You weren't charged. Try again in a few minutes.",
  },
  price_changed: {
    title: 'The price has changed',
    message: 'Check the new total before you pay.',
  },
  idempotency_key_reused: {
    title: 'This payment was already sent',
    message: 'Check your receipts before you pay again.',
  },
  card_expired: wallet.failure.card_expired,
  card_required: {
    title: 'You need a valid card',
    message: 'Add one in Account, under Payment methods.',
  },
  card_in_use: {
    title: 'Your bike ride needs this card',
    message: 'End the ride or add another card first.',
  },
  card_limit_reached: {
    title: "You can't save more cards",
    message: 'Remove one that you no longer use.',
  },
} as const;
