import type { Ticket } from '../../services/generated';

/** The tickets of one order, which share their product and validity. */
export interface TicketGroup<Item extends Ticket = Ticket> {
  firstTicket: Item;
  quantity: number;
}

export function groupTicketsByOrder<Item extends Ticket>(
  tickets: Item[]
): TicketGroup<Item>[] {
  const groupsByOrderId = new Map<string, TicketGroup<Item>>();
  for (const ticket of tickets) {
    const group = groupsByOrderId.get(ticket.orderId);
    if (group) group.quantity += 1;
    else
      groupsByOrderId.set(ticket.orderId, { firstTicket: ticket, quantity: 1 });
  }
  return [...groupsByOrderId.values()];
}
