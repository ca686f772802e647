interface IndexGroups {
  /** Key `k` owns the `indexes` from `[k]` up to, not including, `[k + 1]`. */
  offsets: Int32Array;
  indexes: Int32Array;
}

/** Returns where each group starts when they are stored in sequence, and then the total. */
export function calculateOffsets(
  groupSizes: Int32Array | number[]
): Int32Array {
  const offsets = new Int32Array(groupSizes.length + 1);
  groupSizes.forEach((size, index) => {
    offsets[index + 1] = offsets[index]! + size;
  });
  return offsets;
}

/** Groups the indexes of `keys` by their value in [0, keyCount), with a counting sort. */
export function groupIndexes(
  keys: Int32Array | number[],
  keyCount: number
): IndexGroups {
  const groupSizes = new Int32Array(keyCount);
  for (const key of keys) groupSizes[key]! += 1;
  const offsets = calculateOffsets(groupSizes);

  const nextSlots = offsets.slice();
  const indexes = new Int32Array(keys.length);
  keys.forEach((key, index) => {
    indexes[nextSlots[key]!++] = index;
  });
  return { offsets, indexes };
}
