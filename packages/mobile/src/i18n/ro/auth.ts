import type * as en from '../en/auth';
import type { RomanianTexts } from '../types';

export const auth: RomanianTexts<typeof en.auth> = {};

export const authErrors: RomanianTexts<typeof en.authErrors> = {};
