import type { Config } from '../../config/config.js';
import type { OrderType } from '../../db/tables/payment.js';

export function getVatRates(config: Config): Record<OrderType, number> {
  return {
    ticket: config.VAT_PERCENT_TICKET,
    subscription: config.VAT_PERCENT_SUBSCRIPTION,
    parking: config.VAT_PERCENT_PARKING,
    bike: config.VAT_PERCENT_BIKE,
  };
}

export function calculateIncludedVat(
  grossMinor: number,
  vatPercent: number
): number {
  return Math.round((grossMinor * vatPercent) / (100 + vatPercent));
}
