// Passes large, rarely changing values to worker threads. A value is serialized
// once into shared memory, so a task carries a reference to it and not a copy.
import { deserialize, serialize } from 'node:v8';

export interface SharedValue<Value> {
  version: number;
  buffer: SharedArrayBuffer;
  /** Never set: it carries the type. */
  valueType?: Value;
}

function serializeToSharedMemory(value: unknown): SharedArrayBuffer {
  const bytes = serialize(value);
  const buffer = new SharedArrayBuffer(bytes.length);
  new Uint8Array(buffer).set(bytes);
  return buffer;
}

/** Returns a function that serializes its argument only when its identity has changed. */
export function createValueSharer<Value>(): (
  value: Value
) => SharedValue<Value> {
  let last: { value: Value; shared: SharedValue<Value> } | undefined;
  return value => {
    if (!last || last.value !== value) {
      const version = (last?.shared.version ?? 0) + 1;
      last = {
        value,
        shared: { version, buffer: serializeToSharedMemory(value) },
      };
    }
    return last.shared;
  };
}

export function readSharedValue<Value>({ buffer }: SharedValue<Value>): Value {
  return deserialize(Buffer.from(buffer)) as Value;
}
