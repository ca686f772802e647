import { createHash } from 'node:crypto';

/** Returns a generator of repeatable numbers in [0, 1). */
export function createSeededRandom(seed: string | number): () => number {
  let counter = 0;
  return () => {
    counter += 1;
    const digest = createHash('sha256').update(`${seed}:${counter}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  };
}
