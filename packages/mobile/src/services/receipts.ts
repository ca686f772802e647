import { z } from 'zod';
import type { ApiClient } from './api';
import { zReceipt } from './generated/zod.gen';

export function getReceipt(api: ApiClient, orderId: string) {
  return api.get(`/orders/${orderId}/receipt`, zReceipt);
}

export function emailReceipt(api: ApiClient, orderId: string) {
  return api.post(`/orders/${orderId}/receipt/email`, z.unknown());
}
