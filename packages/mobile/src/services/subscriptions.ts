import type { ApiClient } from './api';
import type { Subscription } from './generated';
import {
  zListSubscriptionsResponse,
  zOrder,
  zSubscription,
} from './generated/zod.gen';
import { toPaymentRequest, type PaymentFields } from './orders';

export async function listSubscriptions(api: ApiClient, signal: AbortSignal) {
  const { items } = await api.get(
    '/subscriptions',
    zListSubscriptionsResponse,
    { signal }
  );
  return items;
}

export function renewSubscription(
  api: ApiClient,
  { id, periodEnd }: Subscription,
  fields: PaymentFields
) {
  const request = toPaymentRequest(fields, { expectedPeriodEnd: periodEnd });
  return api.post(`/subscriptions/${id}/renew`, zOrder, request);
}

export function setAutoRenewal(
  api: ApiClient,
  subscriptionId: string,
  autoRenew: boolean
) {
  const action = autoRenew ? 'resume-renewal' : 'cancel-renewal';
  return api.post(`/subscriptions/${subscriptionId}/${action}`, zSubscription);
}
