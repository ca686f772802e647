import { useMemo } from 'react';
import {
  isValidAt,
  type Entitlement,
  type Valid,
} from '../helpers/entitlements';
import { useClockValue } from './useClockValue';

/** Splits `items` by validity now. The caller re-renders only when one changes sides. */
export function useValidEntitlements<Item extends Entitlement>(items: Item[]) {
  const validIds = useClockValue(nowMs =>
    items
      .filter(item => isValidAt(item, nowMs))
      .map(item => item.id)
      .join()
  );

  return useMemo(() => {
    const isValid = (item: Item): item is Valid<Item> =>
      validIds.includes(item.id);
    return {
      validItems: items.filter(isValid),
      invalidItems: items.filter(item => !isValid(item)),
    };
  }, [items, validIds]);
}
