import type * as en from '../en/plan';
import type { RomanianTexts } from '../types';

export const plan: RomanianTexts<typeof en.plan> = {};

export const planErrors: RomanianTexts<typeof en.planErrors> = {};
