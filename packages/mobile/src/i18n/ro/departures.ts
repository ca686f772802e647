import type * as en from '../en/departures';
import type { RomanianTexts } from '../types';

export const departures: RomanianTexts<typeof en.departures> = {};

export const departuresErrors: RomanianTexts<typeof en.departuresErrors> = {};
