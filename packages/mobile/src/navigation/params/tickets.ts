export type TicketsStackParams = {
  /** Without `productId` the first product is selected; with null, none is. */
  TicketPurchase: { productId?: string | null; quantity?: number } | undefined;
  TicketView: { ticketId: string };
  SubscriptionView: { subscriptionId: string };
};
