import type { UserRow } from '../../db/tables/account.js';
import { ConflictError } from '../../errors/ApiError.js';
import { formatDate } from '../../views/formatters.js';
import { buildDeletionMail } from '../../views/mails/accountMails.js';
import type { DeletionStatus } from '../../views/pages/DeletionStatus.js';
import {
  consumeEmailLink,
  createInvalidLinkError,
  deleteEmailLinks,
  findEmailLink,
} from '../auth/emailLinks.js';
import { revokeUserSessions } from '../auth/sessions.js';
import type { ServiceContext } from '../context.js';
import { queueMail } from '../mail/mailQueue.js';
import type { OrderScope } from '../orders/OrderFulfilment.js';
import { runInScope } from '../orders/runInScope.js';
import { stopAllRenewals } from '../subscriptions/autoRenewal.js';
import { getErasureTime, updateUser } from '../users/profile.js';
import { lockUser } from '../users/userLocks.js';
import { listBlockers, readDeletionStatus } from './deletionStatus.js';

/**
 * Returns the erasure time. The caller holds the lock on `user`, which every
 * purchase takes too, so no blocker can appear between the check and the commit.
 */
async function acceptRequest(scope: OrderScope, user: UserRow): Promise<Date> {
  if (user.deletionRequestedAt) return getErasureTime(user.deletionRequestedAt);

  const blockers = await listBlockers(scope, user.id);
  if (blockers.length > 0) {
    const kinds = blockers.map(blocker => blocker.kind).join(', ');
    throw new ConflictError(
      'deletion_blocked',
      `Deletion is blocked by: ${kinds}`,
      { blockers }
    );
  }

  const { transaction, now, config } = scope;
  await updateUser(transaction, user.id, { deletionRequestedAt: now });
  await revokeUserSessions(transaction, user.id);
  await deleteEmailLinks(transaction, user.id);
  await stopAllRenewals(transaction, user.id);

  const erasureAt = getErasureTime(now);
  const erasureDate = formatDate(
    erasureAt,
    user.language,
    config.CITY_TIME_ZONE
  );
  await queueMail(
    transaction,
    user,
    buildDeletionMail(user.language, erasureDate)
  );
  return erasureAt;
}

export function getDeletionStatus(
  context: ServiceContext,
  userId: string
): Promise<DeletionStatus> {
  return runInScope(context, scope => readDeletionStatus(scope, userId));
}

export function requestDeletion(
  context: ServiceContext,
  userId: string
): Promise<Date> {
  return runInScope(context, async scope =>
    acceptRequest(scope, await lockUser(scope.transaction, userId))
  );
}

export function getDeletionStatusByLink(
  context: ServiceContext,
  token: string
): Promise<DeletionStatus> {
  return runInScope(context, async scope => {
    const { transaction, now } = scope;
    const link = await findEmailLink(transaction, {
      token,
      purpose: 'delete_data',
      now,
    });
    if (!link) throw createInvalidLinkError();
    return readDeletionStatus(scope, link.userId);
  });
}

/** A blocked request rolls back, so its link stays usable. */
export function requestDeletionByLink(
  context: ServiceContext,
  token: string
): Promise<Date> {
  return runInScope(context, async scope => {
    const { transaction, now } = scope;
    const { user } = await consumeEmailLink(transaction, {
      token,
      purpose: 'delete_data',
      now,
    });
    return acceptRequest(scope, user);
  });
}

/** Subscriptions keep their paid days; the rider turns renewal back on themselves. */
export function withdrawDeletion(
  { database }: ServiceContext,
  userId: string
): Promise<UserRow> {
  return updateUser(database, userId, { deletionRequestedAt: null });
}
