import { randomBytes } from 'node:crypto';

const PREFIXES = {
  customer: 'cus',
  cardSetup: 'set',
  payment: 'pay',
  refund: 'ref',
};
const RANDOM_BYTE_COUNT = 13;

/** Returns 30 characters unrelated to any row id, so erasure can cut the link. */
export function generateProviderRef(kind: keyof typeof PREFIXES): string {
  return `${PREFIXES[kind]}_${randomBytes(RANDOM_BYTE_COUNT).toString('hex')}`;
}
