// The signed text of a QR code. docs/inspection.md specifies the format.
import {
  createHash,
  createPublicKey,
  sign,
  verify,
  type KeyObject,
} from 'node:crypto';
import type { Config } from '../../config/config.js';
import { SECOND_MS } from '../../helpers/time.js';

interface QrClaims {
  kind: 'ticket' | 'subscription';
  id: string;
  productId: string;
  validFrom: Date;
  validUntil: Date;
}

type SigningConfig = Pick<Config, 'TICKET_SIGNING_KEYS'>;

const FORMAT_VERSION = 'D1';
const KEY_ID_LENGTH = 6;

// Deriving a public key costs as much as a signature.
const keyIds = new WeakMap<KeyObject, string>();

function exportPublicKey(privateKey: KeyObject): string {
  return String(createPublicKey(privateKey).export({ format: 'jwk' }).x);
}

function getKeyId(privateKey: KeyObject): string {
  const keyId =
    keyIds.get(privateKey) ??
    createHash('sha256')
      .update(exportPublicKey(privateKey))
      .digest('base64url')
      .slice(0, KEY_ID_LENGTH);
  keyIds.set(privateKey, keyId);
  return keyId;
}

/** Returns the verification keys as JSON Web Keys (RFC 8037). */
export function listPublicKeys(config: SigningConfig) {
  return config.TICKET_SIGNING_KEYS.map(privateKey => ({
    kty: 'OKP' as const,
    crv: 'Ed25519' as const,
    kid: getKeyId(privateKey),
    x: exportPublicKey(privateKey),
  }));
}

function encodeInstant(instant: Date): string {
  return Math.floor(instant.getTime() / SECOND_MS).toString(36);
}

/** Ed25519 is deterministic: the same claims and key give the same payload. */
export function signQrPayload(config: SigningConfig, claims: QrClaims): string {
  const [signingKey] = config.TICKET_SIGNING_KEYS;
  const message = [
    FORMAT_VERSION,
    getKeyId(signingKey),
    claims.kind === 'ticket' ? 'T' : 'S',
    Buffer.from(claims.id.replaceAll('-', ''), 'hex').toString('base64url'),
    claims.productId,
    encodeInstant(claims.validFrom),
    encodeInstant(claims.validUntil),
  ].join('.');
  const signature = sign(null, Buffer.from(message), signingKey);
  return `${message}.${signature.toString('base64url')}`;
}

/** Returns the payload's id, or undefined unless one of our keys signed it. */
export function verifyQrPayload(
  config: SigningConfig,
  payload: string
): string | undefined {
  const fields = payload.split('.');
  const signature = Buffer.from(fields.pop() ?? '', 'base64url');
  const [, keyId, , encodedId = ''] = fields;
  const key = config.TICKET_SIGNING_KEYS.find(
    candidate => getKeyId(candidate) === keyId
  );
  if (!key || !verify(null, Buffer.from(fields.join('.')), key, signature)) {
    return undefined;
  }
  // PostgreSQL reads a UUID without hyphens.
  return Buffer.from(encodedId, 'base64url').toString('hex');
}
