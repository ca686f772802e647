// The online check for inspectors. It reveals nothing about the rider.
import type { ServiceContext } from '../context.js';
import { getValidity } from '../subscriptions/describeSubscription.js';
import { selectSubscriptions } from '../subscriptions/subscriptionQueries.js';
import { isLiveStatus } from '../subscriptions/subscriptionRules.js';
import { verifyQrPayload } from '../tickets/qrPayload.js';
import { formatTicketCode, parseTicketCode } from '../tickets/ticketCode.js';
import { getTicketStatus, selectTickets } from '../tickets/tickets.js';

interface IdRange {
  firstId: string;
  lastId: string;
}

async function findTicket(
  { database, clock }: ServiceContext,
  { firstId, lastId }: IdRange
) {
  const ticket = await selectTickets(database)
    .where(builder => builder.between('tickets.id', firstId, lastId))
    .where('status', '<>', 'pending')
    .orderBy('validUntil', 'desc')
    .$narrowType<{ validFrom: Date; validUntil: Date }>()
    .executeTakeFirst();
  if (!ticket) return undefined;

  const status = getTicketStatus(ticket, clock.getCurrentTime());
  return { ...ticket, status, isValid: status === 'active' } as const;
}

async function findSubscription(
  { database, clock, config }: ServiceContext,
  { firstId, lastId }: IdRange
) {
  const subscription = await selectSubscriptions(database)
    .innerJoin('users', 'users.id', 'subscriptions.userId')
    .select('users.deletionRequestedAt')
    .where(builder => builder.between('subscriptions.id', firstId, lastId))
    .where('status', '<>', 'pending')
    .orderBy('periodEnd', 'desc')
    .executeTakeFirst();
  if (!subscription) return undefined;

  const now = clock.getCurrentTime();
  const validity = getValidity(subscription, now, config.CITY_TIME_ZONE);
  // A deletion request gives up the paid days, until it is withdrawn.
  const status = subscription.deletionRequestedAt
    ? 'cancelled'
    : validity.status;
  return {
    ...subscription,
    ...validity,
    status,
    isValid: isLiveStatus(status),
  };
}

async function inspectIdRange(context: ServiceContext, range?: IdRange) {
  const match =
    range &&
    ((await findSubscription(context, range)) ??
      (await findTicket(context, range)));
  if (!match) return { isValid: false, status: 'unknown' } as const;

  const { isValid, status, productId, productName, validFrom, validUntil } =
    match;
  const code = formatTicketCode(match.id);
  return {
    isValid,
    status,
    ticket: { code, productId, productName, validFrom, validUntil },
  } as const;
}

export async function inspectQrPayload(
  context: ServiceContext,
  qrPayload: string
) {
  const id = verifyQrPayload(context.config, qrPayload);
  return id
    ? inspectIdRange(context, { firstId: id, lastId: id })
    : ({ isValid: false, status: 'invalid_signature' } as const);
}

export function inspectTicketCode(context: ServiceContext, code: string) {
  return inspectIdRange(context, parseTicketCode(code));
}
