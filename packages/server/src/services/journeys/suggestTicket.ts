import type { ProductRow } from '../../db/tables/ticket.js';
import { addMilliseconds, MINUTE_MS } from '../../helpers/time.js';
import type { Journey } from '../../planner/journeys/Journey.js';

type Product = Pick<
  ProductRow,
  'id' | 'priceMinor' | 'validityMinutes' | 'fareZones'
>;

interface SuggestedTicket {
  productId: string;
  priceMinor: number;
  /** Validity starts at payment, so a ticket bought earlier expires on the way. */
  earliestPurchase: Date;
}

/**
 * Returns the cheapest ticket that lasts from the first boarding to the last
 * alighting and lists every fare zone on the way, or null if none does.
 */
export function suggestTicket(
  journey: Journey,
  products: Product[]
): SuggestedTicket | null {
  const firstRide = journey.legs.find(leg => leg.mode === 'bus');
  const lastRide = journey.legs.findLast(leg => leg.mode === 'bus');
  if (!firstRide || !lastRide) return null;

  const tickets = products.flatMap(
    ({ id, priceMinor, validityMinutes, fareZones }) => {
      const coversZones = journey.fareZones.every(zone =>
        fareZones.includes(zone)
      );
      if (validityMinutes === null || !coversZones) return [];
      const earliestPurchase = addMilliseconds(
        lastRide.end,
        -validityMinutes * MINUTE_MS
      );
      return earliestPurchase <= firstRide.start
        ? { productId: id, priceMinor, earliestPurchase }
        : [];
    }
  );
  return (
    tickets.sort((left, right) => left.priceMinor - right.priceMinor)[0] ?? null
  );
}
