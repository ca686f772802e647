/** Returns the value of `key`, after storing `computeValue()` if there is none. */
export function getOrCompute<Key, Value extends object>(
  map: Map<Key, Value>,
  key: Key,
  computeValue: () => Value
): Value {
  let value = map.get(key);
  if (!value) {
    value = computeValue();
    map.set(key, value);
  }
  return value;
}
