// Confirming an address takes both the mailed token and a session of the
// account, so a link that reaches a stranger gives them nothing.
import { isConstraintViolation, type Transaction } from '../../db/database.js';
import type { UserRow } from '../../db/tables/account.js';
import { ConflictError } from '../../errors/ApiError.js';
import { buildEmailChangedMail } from '../../views/mails/accountMails.js';
import type { ServiceContext } from '../context.js';
import { queueMail } from '../mail/mailQueue.js';
import { updateUser } from '../users/profile.js';
import { lockActiveUser } from '../users/userLocks.js';
import {
  consumeEmailLink,
  createInvalidLinkError,
  deleteEmailLinks,
  queueEmailLink,
} from './emailLinks.js';
import { assertCurrentPassword } from './passwords.js';
import { lockSessionUser, type Rider } from './sessions.js';
import { countAttempt } from './throttle.js';

async function queueConfirmation(
  transaction: Transaction,
  user: UserRow,
  now: Date
) {
  if (user.emailConfirmedAt && !user.pendingEmail) return;
  const recipient = { id: user.id, email: user.pendingEmail ?? user.email };
  await queueEmailLink(transaction, recipient, 'confirm_email', now);
}

/** Requesting the current address cancels a pending change. */
export async function requestEmailChange(
  context: ServiceContext,
  rider: Rider,
  { email, currentPassword }: { email: string; currentPassword?: string }
): Promise<UserRow> {
  await assertCurrentPassword(context, rider, currentPassword);
  await countAttempt(context, 'confirm_email', rider.userId);
  return context.database.transaction().execute(async transaction => {
    const current = await lockSessionUser(transaction, rider);
    const user = await updateUser(transaction, rider.userId, {
      pendingEmail: email === current.email ? null : email,
    });
    await queueConfirmation(transaction, user, context.clock.getCurrentTime());
    return user;
  });
}

export async function resendConfirmation(
  context: ServiceContext,
  userId: string
): Promise<void> {
  await countAttempt(context, 'confirm_email', userId);
  await context.database.transaction().execute(async transaction => {
    const user = await lockActiveUser(transaction, userId);
    await queueConfirmation(transaction, user, context.clock.getCurrentTime());
  });
}

async function replaceEmail(
  transaction: Transaction,
  user: UserRow,
  email: string
) {
  try {
    await updateUser(transaction, user.id, { email, pendingEmail: null });
  } catch (error) {
    if (!isConstraintViolation(error, 'users_email_unique')) throw error;
    throw new ConflictError('email_taken', 'pendingEmail has another account');
  }
  await deleteEmailLinks(transaction, user.id);
  await queueMail(transaction, user, buildEmailChangedMail(user.language));
}

export function confirmEmail(
  { database, clock }: ServiceContext,
  userId: string,
  token: string
): Promise<UserRow> {
  const now = clock.getCurrentTime();
  return database.transaction().execute(async transaction => {
    const { link, user } = await consumeEmailLink(transaction, {
      token,
      purpose: 'confirm_email',
      now,
    });
    const isCurrentLink = [user.email, user.pendingEmail].includes(link.email);
    if (user.id !== userId || !isCurrentLink) throw createInvalidLinkError();

    if (link.email === user.pendingEmail) {
      await replaceEmail(transaction, user, link.email);
    }
    return updateUser(transaction, userId, { emailConfirmedAt: now });
  });
}
