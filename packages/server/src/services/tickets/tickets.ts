import { sql, type Expression, type InferResult } from 'kysely';
import type { Config } from '../../config/config.js';
import type { Database } from '../../db/database.js';
import { fetchPage, type Cursor } from '../../db/pagination.js';
import { prepareQuery } from '../../db/preparedQueries.js';
import type { TicketRow } from '../../db/tables/ticket.js';
import { NotFoundError } from '../../errors/ApiError.js';
import type { ServiceContext } from '../context.js';
import { signQrPayload } from './qrPayload.js';
import { formatTicketCode } from './ticketCode.js';

interface TicketFilter {
  segment?: 'active' | 'history';
  cursor?: Cursor;
}

export function selectTickets(database: Database) {
  return database
    .selectFrom('tickets')
    .innerJoin('products', 'products.id', 'tickets.productId')
    .selectAll('tickets')
    .select([
      'products.kind as productKind',
      'products.name as productName',
      'products.validityArea',
    ]);
}

type Ticket = InferResult<ReturnType<typeof selectTickets>>[number];

/** Pending or valid. The `coalesce` expression is the one that is indexed. */
function isCurrentTicket(now: Date | Expression<Date>) {
  return sql<boolean>`(coalesce(valid_until, 'infinity') >= ${now} and status <> 'refunded')`;
}

const selectCurrentTickets = prepareQuery<{ userId: string; now: Date }>()(
  (database, bindValue) =>
    selectTickets(database)
      .where('userId', '=', bindValue('userId'))
      .where(isCurrentTicket(bindValue('now')))
      .orderBy('purchasedAt', 'desc')
      .orderBy('tickets.id')
);

export function getTicketStatus({ status, validUntil }: TicketRow, now: Date) {
  const isExpired = status === 'active' && validUntil && now > validUntil;
  return isExpired ? 'expired' : status;
}

function describeTicket(config: Config, ticket: Ticket, now: Date) {
  const { id, productId, validFrom, validUntil } = ticket;
  const status = getTicketStatus(ticket, now);
  const qrPayload =
    status === 'active' && validFrom && validUntil
      ? signQrPayload(config, {
          kind: 'ticket',
          id,
          productId,
          validFrom,
          validUntil,
        })
      : null;
  return { ...ticket, status, qrPayload, code: formatTicketCode(id) } as const;
}

/** Newest first. The `active` segment is not paged, as the phone stores all of it. */
export async function listTickets(
  { database, config, clock }: ServiceContext,
  userId: string,
  { segment, cursor }: TicketFilter
) {
  const now = clock.getCurrentTime();
  const describeTickets = (tickets: Ticket[]) =>
    tickets.map(ticket => describeTicket(config, ticket, now));
  if (segment === 'active') {
    const tickets = await selectCurrentTickets(database, { userId, now });
    return { items: describeTickets(tickets) };
  }

  const query = selectTickets(database).where('userId', '=', userId);
  const page = await fetchPage(
    segment === 'history'
      ? query.where(builder => builder.not(isCurrentTicket(now)))
      : query,
    {
      cursor,
      timeColumn: 'purchasedAt',
      idColumn: 'tickets.id',
      getTime: ticket => ticket.purchasedAt,
    }
  );
  return { ...page, items: describeTickets(page.items) };
}

export async function getTicket(
  { database, config, clock }: ServiceContext,
  userId: string,
  ticketId: string
) {
  const ticket = await selectTickets(database)
    .where('userId', '=', userId)
    .where('tickets.id', '=', ticketId)
    .executeTakeFirstOrThrow(
      () => new NotFoundError('not_found', `Ticket ${ticketId} not found`)
    );
  return describeTicket(config, ticket, clock.getCurrentTime());
}

export function listValidTickets(
  database: Database,
  userId: string,
  now: Date
) {
  return selectTickets(database)
    .where('userId', '=', userId)
    .where(isCurrentTicket(now))
    .where('status', '=', 'active')
    .orderBy('validUntil')
    .$narrowType<{ validUntil: Date }>()
    .execute();
}
