import type { Updateable } from 'kysely';
import type { Schema } from '../../src/db/schema.js';
import { refundOrder } from '../../src/services/fulfilment/refundOrder.js';
import type { TestRider } from '../support/riders.js';
import type { TestServer } from '../support/testServer.js';

type Resource = Record<string, unknown> & { id: string };

export async function listItems(rider: TestRider, url: string) {
  return (await rider.get(url)).json<{ items: Resource[] }>().items;
}

export async function fetchOrder(rider: TestRider, { id }: { id: string }) {
  return (await rider.get(`/orders/${id}`)).json<Resource>();
}

export async function updateProduct(
  { database }: TestServer,
  productId: string,
  changes: Updateable<Schema['products']>
): Promise<void> {
  await database
    .updateTable('products')
    .set(changes)
    .where('id', '=', productId)
    .execute();
}

export function refundAsOperator(
  { database, clock }: TestServer,
  reference: string,
  amountMinor?: number
) {
  const now = clock.getCurrentTime();
  return refundOrder(database, { reference, amountMinor, now });
}

export function listMailSubjects({ mailer }: TestServer): string[] {
  return mailer.messages.map(message => message.subject);
}
