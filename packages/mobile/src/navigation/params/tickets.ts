export type TicketsStackParams = {
  TicketPurchase: { productId?: string; quantity?: number } | undefined;
  TicketView: { ticketId: string };
  SubscriptionView: { subscriptionId: string };
};
