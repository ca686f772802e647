import type * as en from '../en/bikes';
import type { RomanianTexts } from '../types';

export const bikes: RomanianTexts<typeof en.bikes> = {};

export const bikesErrors: RomanianTexts<typeof en.bikesErrors> = {};
