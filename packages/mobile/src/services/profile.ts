import { z } from 'zod';
import type { ApiClient } from './api';
import type {
  ChangePasswordData,
  RequestEmailChangeData,
  UpdateProfileData,
} from './generated';
import { zUser } from './generated/zod.gen';

export function getProfile(api: ApiClient, signal: AbortSignal) {
  return api.get('/me', zUser, { signal });
}

export function updateProfile(api: ApiClient, body: UpdateProfileData['body']) {
  return api.patch('/me', zUser, { body });
}

export function changePassword(
  api: ApiClient,
  body: ChangePasswordData['body']
) {
  return api.put('/me/password', zUser, { body });
}

export function requestEmailChange(
  api: ApiClient,
  body: RequestEmailChangeData['body']
) {
  return api.post('/me/email', zUser, { body });
}

export function confirmEmail(api: ApiClient, token: string) {
  return api.post('/me/email/confirm', zUser, { body: { token } });
}

export function resendConfirmation(api: ApiClient) {
  return api.post('/me/email/resend', z.void());
}
