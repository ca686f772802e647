import type { ApiClient } from './api';
import type { CreateCardSetupData } from './generated';
import {
  zCardSetup,
  zListPaymentMethodsResponse,
  zRemovePaymentMethodResponse,
  zSetDefaultPaymentMethodResponse,
} from './generated/zod.gen';

export async function listPaymentMethods(api: ApiClient) {
  const { items } = await api.get(
    '/payment-methods',
    zListPaymentMethodsResponse
  );
  return items;
}

export function setDefaultPaymentMethod(api: ApiClient, id: string) {
  return api.post(
    `/payment-methods/${id}/default`,
    zSetDefaultPaymentMethodResponse
  );
}

export function removePaymentMethod(api: ApiClient, id: string) {
  return api.delete(`/payment-methods/${id}`, zRemovePaymentMethodResponse);
}

export function createCardSetup(
  api: ApiClient,
  body: CreateCardSetupData['body']
) {
  return api.post('/card-setups', zCardSetup, { body });
}

export function getCardSetup(api: ApiClient, setupId: string) {
  return api.get(`/card-setups/${setupId}`, zCardSetup);
}
