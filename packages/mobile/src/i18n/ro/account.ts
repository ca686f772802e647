import type * as en from '../en/account';
import type { RomanianTexts } from '../types';

export const account: RomanianTexts<typeof en.account> = {};

export const accountErrors: RomanianTexts<typeof en.accountErrors> = {};
