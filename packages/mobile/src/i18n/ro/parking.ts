import type * as en from '../en/parking';
import type { RomanianTexts } from '../types';

export const parking: RomanianTexts<typeof en.parking> = {};

export const parkingErrors: RomanianTexts<typeof en.parkingErrors> = {};
