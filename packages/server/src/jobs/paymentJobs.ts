import {
  DELETE_CARD_SETUP_JOB,
  deleteCardSetup,
  enqueueOldCardSetups,
} from '../services/cards/cardSetupExpiry.js';
import {
  retryGatewayDeletions,
  SEND_GATEWAY_DELETION_JOB,
  sendGatewayDeletion,
} from '../services/cards/gatewayDeletions.js';
import { orderFulfilment } from '../services/fulfilment/orderFulfilment.js';
import {
  enqueueDueOrderChecks,
  RECONCILE_ORDER_JOB,
  reconcileOrder,
} from '../services/orders/reconciliation.js';
import {
  retryPendingRefunds,
  SEND_REFUND_JOB,
  sendRefund,
} from '../services/orders/refundDelivery.js';
import {
  enqueueDueSubscriptions,
  PROCESS_SUBSCRIPTION_JOB,
  processSubscription,
} from '../services/subscriptions/subscriptionJobs.js';
import {
  defineJob,
  defineScheduledJob,
  EVERY_HOUR,
  EVERY_MINUTE,
} from './defineJob.js';

export const paymentJobs = [
  defineJob(RECONCILE_ORDER_JOB, (context, { orderId }) =>
    reconcileOrder(context, orderFulfilment, orderId)
  ),
  defineJob(SEND_REFUND_JOB, sendRefund),
  defineJob(SEND_GATEWAY_DELETION_JOB, sendGatewayDeletion),
  defineJob(PROCESS_SUBSCRIPTION_JOB, processSubscription),
  defineJob(DELETE_CARD_SETUP_JOB, deleteCardSetup),
  defineScheduledJob('reconcile_orders', EVERY_MINUTE, enqueueDueOrderChecks),
  defineScheduledJob('retry_refunds', EVERY_HOUR, retryPendingRefunds),
  defineScheduledJob(
    'retry_gateway_deletions',
    EVERY_HOUR,
    retryGatewayDeletions
  ),
  defineScheduledJob(
    'process_subscriptions',
    EVERY_HOUR,
    enqueueDueSubscriptions
  ),
  defineScheduledJob(
    'delete_old_card_setups',
    EVERY_HOUR,
    enqueueOldCardSetups
  ),
];
