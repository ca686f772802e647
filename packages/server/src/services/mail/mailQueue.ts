// Mail is stored with the change that causes it, and sent by a retried job.
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { enqueueJob } from '../../db/jobQueue.js';
import { renderMail, type MailContent } from '../../views/renderMail.js';
import type { ServiceContext } from '../context.js';

export const SEND_MAIL_JOB = {
  name: 'send_mail',
  payloadSchema: z.object({ mailId: z.uuid() }),
  // A price notice to every subscriber must not delay a sign-in link.
  isLowPriority: true,
};

export async function queueMail(
  database: Database,
  user: { id: string; email: string },
  content: MailContent
): Promise<void> {
  const mail = await database
    .insertInto('outgoingMails')
    .values({ userId: user.id, recipient: user.email, content })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(database, SEND_MAIL_JOB, { mailId: mail.id });
}

export async function sendQueuedMail(
  { database, mailer }: ServiceContext,
  { mailId }: { mailId: string }
): Promise<void> {
  const mail = await database
    .selectFrom('outgoingMails')
    .select(['recipient', 'content'])
    .where('id', '=', mailId)
    .executeTakeFirst();
  if (!mail) return;

  await mailer.sendMessage({
    recipient: mail.recipient,
    ...renderMail(mail.content),
  });
  await database.deleteFrom('outgoingMails').where('id', '=', mailId).execute();
}
