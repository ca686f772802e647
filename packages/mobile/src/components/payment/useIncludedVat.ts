import { useQuery } from '@tanstack/react-query';
import { HOUR_MS } from '../../helpers/time';
import { useServices } from '../../hooks/useServices';
import type { OrderType } from '../../services/generated';
import { getVatRates } from '../../services/orders';

export interface IncludedVat {
  vatPercent: number;
  vatMinor: number;
}

/** Returns the VAT within `totalMinor`, or undefined until the rates have loaded. */
export function useIncludedVat(
  type: OrderType,
  totalMinor: number
): IncludedVat | undefined {
  const { api } = useServices();
  const { data: rates } = useQuery({
    queryKey: ['vat-rates'],
    queryFn: () => getVatRates(api),
    staleTime: HOUR_MS,
  });
  if (!rates) return undefined;

  const vatPercent = rates[type];
  const vatMinor = Math.round((totalMinor * vatPercent) / (100 + vatPercent));
  return { vatPercent, vatMinor };
}
