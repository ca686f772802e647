import type { ApiClient } from './api';
import { zListTicketsResponse, zTicket } from './generated/zod.gen';

/** Returns the pending and the valid tickets. */
export async function listCurrentTickets(api: ApiClient, signal: AbortSignal) {
  const { items } = await api.get('/tickets', zListTicketsResponse, {
    params: { segment: 'active' },
    signal,
  });
  return items;
}

export function listPastTickets(api: ApiClient, cursor?: string) {
  const params = { segment: 'history', cursor };
  return api.get('/tickets', zListTicketsResponse, { params });
}

export function getTicket(api: ApiClient, ticketId: string) {
  return api.get(`/tickets/${ticketId}`, zTicket);
}
