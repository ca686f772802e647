import type * as en from '../en/tickets';
import type { RomanianTexts } from '../types';

export const tickets: RomanianTexts<typeof en.tickets> = {};

export const ticketsErrors: RomanianTexts<typeof en.ticketsErrors> = {};
