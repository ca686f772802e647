import type * as en from '../en/wallet';
import type { RomanianTexts } from '../types';

export const wallet: RomanianTexts<typeof en.wallet> = {};

export const walletErrors: RomanianTexts<typeof en.walletErrors> = {};
