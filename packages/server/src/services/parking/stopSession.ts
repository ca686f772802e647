import { ConflictError } from '../../errors/ApiError.js';
import type { ServiceContext } from '../context.js';
import type { TransactionScope } from '../orders/OrderFulfilment.js';
import { requestRefund } from '../orders/refunds.js';
import { runInScope } from '../orders/runInScope.js';
import { lockUser } from '../users/userLocks.js';
import { calculateStopAmount } from './pricing.js';
import { listPaidOrders, sumNetAmount } from './sessionOrders.js';
import {
  assertActive,
  getSession,
  getSessionStatus,
  updateSession,
  type ParkingSession,
} from './sessionQueries.js';
import { readSession } from './sessions.js';

/** Refunds what exceeds the amount due, from the newest order to the oldest. */
async function refundUnusedTime(
  scope: TransactionScope,
  session: ParkingSession
): Promise<void> {
  const orders = listPaidOrders(session);
  const paidMinor = sumNetAmount(orders);
  const elapsedMs = scope.now.getTime() - session.startAt.getTime();
  const dueMinor = calculateStopAmount(
    elapsedMs,
    session.ratePer15MinMinor,
    paidMinor
  );

  let remainingMinor = paidMinor - dueMinor;
  for (const order of orders.toReversed()) {
    const amountMinor = Math.min(remainingMinor, sumNetAmount([order]));
    if (amountMinor === 0) continue;
    await requestRefund(scope, {
      orderId: order.orderId,
      amountMinor,
      reason: 'unused_time',
    });
    remainingMinor -= amountMinor;
  }
}

/** Stopping an ended session changes nothing, so a repeated request refunds once. */
export async function stopSession(
  context: ServiceContext,
  userId: string,
  sessionId: string
) {
  await runInScope(context, async scope => {
    const { transaction, now } = scope;
    await lockUser(transaction, userId);
    const session = await getSession(transaction, userId, sessionId);
    if (session.billingMode !== 'per_minute') {
      throw new ConflictError(
        'parking_stop_unavailable',
        `Session ${sessionId} has billingMode ${session.billingMode}, expected per_minute`
      );
    }
    if (getSessionStatus(session, now) === 'ended') return;

    assertActive(session, now);
    await refundUnusedTime(scope, session);
    await updateSession(transaction, sessionId, {
      status: 'ended',
      endAt: now,
    });
  });
  return readSession(context, userId, sessionId);
}
