// The tickets and subscriptions that the phone shows without a connection.
import type { KeyValueStorage } from '../device/KeyValueStorage';
import type { Subscription, Ticket } from '../services/generated';
import { createPersistedStore } from './createPersistedStore';

interface TicketsState {
  /** Pending or valid at the last response. Only the server removes one. */
  tickets: Ticket[];
  /** The first page of the history. */
  pastTickets: Ticket[];
  subscriptions: Subscription[];
}

export function createTicketsStore(storage: KeyValueStorage) {
  return createPersistedStore<TicketsState>(storage, {
    key: 'tickets',
    version: 1,
    initialState: { tickets: [], pastTickets: [], subscriptions: [] },
  });
}
