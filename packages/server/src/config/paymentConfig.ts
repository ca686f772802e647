import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { commaSeparatedSchema } from './variableSchemas.js';

export const CURRENCY = 'RON';

const vatPercentSchema = z.coerce.number().int().min(0).max(100).default(21);

function parsePrivateKey(encodedKey: string): KeyObject | undefined {
  try {
    const key = Buffer.from(encodedKey, 'base64');
    return createPrivateKey({ key, format: 'der', type: 'pkcs8' });
  } catch {
    return undefined;
  }
}

const signingKeySchema = z.string().transform((encodedKey, context) => {
  const key = parsePrivateKey(encodedKey);
  if (key?.asymmetricKeyType === 'ed25519') return key;
  context.addIssue(
    'expected the output of: openssl genpkey -algorithm ed25519 -outform DER | base64'
  );
  return z.NEVER;
});

export const paymentConfigShape = {
  /** The first key signs QR codes; all of them verify. */
  TICKET_SIGNING_KEYS: commaSeparatedSchema.pipe(
    z.tuple([signingKeySchema], signingKeySchema)
  ),
  SELLER_NAME: z.string(),
  SELLER_TAX_ID: z.string(),
  SELLER_ADDRESS: z.string(),
  VAT_PERCENT_TICKET: vatPercentSchema,
  VAT_PERCENT_SUBSCRIPTION: vatPercentSchema,
  VAT_PERCENT_PARKING: vatPercentSchema,
  VAT_PERCENT_BIKE: vatPercentSchema,
};
