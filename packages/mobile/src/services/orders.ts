import { hasErrorCode, type ApiClient } from './api';
import {
  zGetVatRatesResponse,
  zListOrdersResponse,
  zOrder,
} from './generated/zod.gen';

/** What every request that moves money carries. */
export interface PaymentFields {
  idempotencyKey: string;
  paymentMethodId: string;
  expectedAmountMinor: number;
}

/** Returns the request options of a payment for `parameters`. */
export function toPaymentRequest(
  { idempotencyKey, ...fields }: PaymentFields,
  parameters: object = {}
) {
  return {
    headers: { 'Idempotency-Key': idempotencyKey },
    body: { ...parameters, ...fields },
  };
}

export function createOrder(
  api: ApiClient,
  item: { productId: string; quantity: number },
  fields: PaymentFields
) {
  return api.post('/orders', zOrder, toPaymentRequest(fields, item));
}

/** Returns null when no request with `idempotencyKey` has created an order. */
export async function findOrderByKey(api: ApiClient, idempotencyKey: string) {
  try {
    return await api.get(`/orders/by-key/${idempotencyKey}`, zOrder);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** The returned order is `paid` when the payment completed first. */
export function cancelOrder(api: ApiClient, orderId: string) {
  return api.post(`/orders/${orderId}/cancel`, zOrder);
}

export function listOrdersWithReceipt(api: ApiClient, cursor?: string) {
  const params = { hasReceipt: true, cursor };
  return api.get('/orders', zListOrdersResponse, { params });
}

export function getVatRates(api: ApiClient) {
  return api.get('/vat-rates', zGetVatRatesResponse);
}
