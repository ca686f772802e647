import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Compares in constant time, whatever the two lengths. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(
    Buffer.from(hashToken(actual)),
    Buffer.from(hashToken(expected))
  );
}
