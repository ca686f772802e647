import { z } from 'zod';
import type { ApiClient } from './api';
import type { SignInData, SignUpData } from './generated';
import {
  zSignInResponse,
  zSignOutResponse,
  zSignUpResponse,
  zVerifySignInLinkResponse,
} from './generated/zod.gen';

export function signIn(api: ApiClient, body: SignInData['body']) {
  return api.post('/auth/sign-in', zSignInResponse, { body });
}

export function signUp(api: ApiClient, body: SignUpData['body']) {
  return api.post('/auth/sign-up', zSignUpResponse, { body });
}

export function requestSignInLink(api: ApiClient, email: string) {
  const body = { email };
  return api.post('/auth/link', z.void(), { body });
}

export function verifySignInLink(api: ApiClient, token: string) {
  const body = { token };
  return api.post('/auth/link/verify', zVerifySignInLinkResponse, { body });
}

export function revokeSession(api: ApiClient, refreshToken: string) {
  const body = { refreshToken };
  return api.post('/auth/sign-out', zSignOutResponse, { body });
}
