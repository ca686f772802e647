export interface IndexGroups {
  /** Key `k` owns the `indexes` from `[k]` up to, not including, `[k + 1]`. */
  offsets: Int32Array;
  indexes: Int32Array;
}

/** Groups the indexes of `keys` by their value in [0, keyCount), with a counting sort. */
export function groupIndexes(
  keys: Int32Array | number[],
  keyCount: number
): IndexGroups {
  const offsets = new Int32Array(keyCount + 1);
  for (const key of keys) offsets[key + 1]! += 1;
  for (let key = 0; key < keyCount; key++) offsets[key + 1]! += offsets[key]!;

  const nextSlots = offsets.slice();
  const indexes = new Int32Array(keys.length);
  keys.forEach((key, index) => {
    indexes[nextSlots[key]!++] = index;
  });
  return { offsets, indexes };
}
