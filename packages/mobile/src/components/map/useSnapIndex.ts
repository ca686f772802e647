import { useState } from 'react';

const RESTING_INDEX = 1;

/**
 * Holds a map sheet's snap index, which a new `resetKey` returns to rest. It
 * never grows with `lastIndex`: the library reads new snap points one frame
 * late, and throws for an index beyond the earlier ones.
 */
export function useSnapIndex(resetKey: string | undefined, lastIndex: number) {
  const [index, setIndex] = useState(RESTING_INDEX);
  const [appliedKey, setAppliedKey] = useState(resetKey);

  if (appliedKey !== resetKey) {
    setAppliedKey(resetKey);
    setIndex(RESTING_INDEX);
  } else if (index > lastIndex) {
    setIndex(lastIndex);
  }
  return [index, setIndex] as const;
}
