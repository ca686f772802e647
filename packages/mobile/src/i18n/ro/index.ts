import type { en } from '../en';
import type { RomanianTexts } from '../types';
import { account, accountErrors } from './account';
import { auth, authErrors } from './auth';
import { bikes, bikesErrors } from './bikes';
import { common, commonErrors } from './common';
import { deletion } from './deletion';
import { departures, departuresErrors } from './departures';
import { legal } from './legal';
import { parking, parkingErrors } from './parking';
import { plan, planErrors } from './plan';
import { tickets, ticketsErrors } from './tickets';
import { wallet, walletErrors } from './wallet';

export const ro: RomanianTexts<typeof en> = {
  account,
  auth,
  bikes,
  common,
  deletion,
  departures,
  legal,
  parking,
  plan,
  tickets,
  wallet,
  errors: {
    ...accountErrors,
    ...authErrors,
    ...bikesErrors,
    ...commonErrors,
    ...departuresErrors,
    ...parkingErrors,
    ...planErrors,
    ...ticketsErrors,
    ...walletErrors,
  },
};
