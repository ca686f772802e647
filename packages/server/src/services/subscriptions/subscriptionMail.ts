import {
  buildSubscriptionMail,
  type SubscriptionNotice,
} from '../../views/mails/subscriptionMails.js';
import { queueMail } from '../mail/mailQueue.js';
import type { TransactionScope } from '../orders/OrderFulfilment.js';
import { getUser } from '../users/profile.js';
import type { Subscription } from './subscriptionQueries.js';

export async function queueSubscriptionMail(
  { transaction }: TransactionScope,
  { userId, productName }: Subscription,
  notice: SubscriptionNotice
): Promise<void> {
  const user = await getUser(transaction, userId);
  const mail = buildSubscriptionMail(user.language, productName, notice);
  await queueMail(transaction, user, mail);
}
