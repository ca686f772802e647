import type { ApiClient } from './api';
import {
  zGetDeletionStatusResponse,
  zRequestDeletionResponse,
  zWithdrawDeletionResponse,
} from './generated/zod.gen';

export function getDeletionStatus(api: ApiClient) {
  return api.get('/me/deletion', zGetDeletionStatusResponse);
}

export function requestDeletion(api: ApiClient) {
  return api.post('/me/deletion', zRequestDeletionResponse);
}

export function withdrawDeletion(api: ApiClient) {
  return api.delete('/me/deletion', zWithdrawDeletionResponse);
}
