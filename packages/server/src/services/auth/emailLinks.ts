// Single-use links sent by e-mail. The job that sends a link generates its
// token, so the database only ever holds the hash.
import { z } from 'zod';
import type { Database, Transaction } from '../../db/database.js';
import { enqueueJob } from '../../db/jobQueue.js';
import type {
  EmailLinkPurpose,
  EmailLinkRow,
} from '../../db/tables/account.js';
import { BadRequestError } from '../../errors/ApiError.js';
import { generateToken, hashToken } from '../../helpers/secrets.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../helpers/time.js';
import { buildEmailLinkMail } from '../../views/mails/accountMails.js';
import { renderMail } from '../../views/renderMail.js';
import type { ServiceContext } from '../context.js';
import { findUserByEmail } from '../users/profile.js';
import { lockUser } from '../users/userLocks.js';
import { countAttempt } from './throttle.js';

export const EMAIL_LINK_PATHS = {
  sign_in: '/links/sign-in',
  confirm_email: '/links/confirm-email',
  delete_data: '/delete-data/confirm',
} as const satisfies Record<EmailLinkPurpose, string>;

const LINK_LIFETIMES_MS: Record<EmailLinkPurpose, number> = {
  sign_in: 15 * MINUTE_MS,
  confirm_email: DAY_MS,
  delete_data: 15 * MINUTE_MS,
};

export const SEND_EMAIL_LINK_JOB = {
  name: 'send_email_link',
  payloadSchema: z.object({ linkId: z.uuid() }),
};

interface LinkLookup {
  token: string;
  purpose: EmailLinkPurpose;
  now: Date;
}

export async function queueEmailLink(
  transaction: Transaction,
  user: { id: string; email: string },
  purpose: EmailLinkPurpose,
  now: Date
): Promise<void> {
  const link = await transaction
    .insertInto('emailLinks')
    .values({
      userId: user.id,
      email: user.email,
      purpose,
      expiresAt: addMilliseconds(now, LINK_LIFETIMES_MS[purpose]),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, SEND_EMAIL_LINK_JOB, { linkId: link.id });
}

/** Succeeds for an unknown address too, so that accounts cannot be enumerated. */
export async function requestEmailLink(
  context: ServiceContext,
  email: string,
  purpose: 'sign_in' | 'delete_data'
): Promise<void> {
  await countAttempt(context, purpose, email);
  const now = context.clock.getCurrentTime();
  await context.database.transaction().execute(async transaction => {
    const user = await findUserByEmail(transaction, email);
    if (user) await queueEmailLink(transaction, user, purpose, now);
  });
}

export async function sendEmailLink(
  { database, clock, config, mailer }: ServiceContext,
  { linkId }: { linkId: string }
): Promise<void> {
  const token = generateToken();
  const link = await database
    .updateTable('emailLinks')
    .from('users')
    .set({ tokenHash: hashToken(token) })
    .whereRef('users.id', '=', 'emailLinks.userId')
    .where('emailLinks.id', '=', linkId)
    .where('expiresAt', '>', clock.getCurrentTime())
    .returning(['emailLinks.email', 'purpose', 'language'])
    .executeTakeFirst();
  if (!link) return;

  const { email, purpose, language } = link;
  const url = `${config.PUBLIC_URL}${EMAIL_LINK_PATHS[purpose]}?token=${token}&language=${language}`;
  await mailer.sendMessage({
    recipient: email,
    ...renderMail(buildEmailLinkMail(purpose, language, url)),
  });
}

export function findEmailLink(
  database: Database,
  { token, purpose, now }: LinkLookup
): Promise<EmailLinkRow | undefined> {
  return database
    .selectFrom('emailLinks')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export function createInvalidLinkError() {
  return new BadRequestError(
    'invalid_link',
    'token is unknown, expired or already used'
  );
}

/** Locks the link's user and deletes the link. */
export async function consumeEmailLink(
  transaction: Transaction,
  lookup: LinkLookup
) {
  const link = await findEmailLink(transaction, lookup);
  if (!link) throw createInvalidLinkError();

  const user = await lockUser(transaction, link.userId);
  const { numDeletedRows } = await transaction
    .deleteFrom('emailLinks')
    .where('id', '=', link.id)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw createInvalidLinkError();
  return { link, user };
}

export async function deleteEmailLinks(
  transaction: Transaction,
  userId: string
): Promise<void> {
  await transaction
    .deleteFrom('emailLinks')
    .where('userId', '=', userId)
    .execute();
}
