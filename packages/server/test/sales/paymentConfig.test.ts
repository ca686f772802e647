import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { parseEnvironment } from '../../src/config/parseEnvironment.js';
import { paymentConfigShape } from '../../src/config/paymentConfig.js';
import { PAYMENT_ENVIRONMENT } from '../support/paymentDependencies.js';

const X25519_KEY = generateKeyPairSync('x25519')
  .privateKey.export({ format: 'der', type: 'pkcs8' })
  .toString('base64');

it.for([
  ['text that is no key', 'secret'],
  ['a key of another algorithm', X25519_KEY],
])('explains how to make a signing key when given %s', ([, key]) => {
  const environment = { ...PAYMENT_ENVIRONMENT, TICKET_SIGNING_KEYS: key };

  expect(() =>
    parseEnvironment(z.object(paymentConfigShape), environment)
  ).toThrow('TICKET_SIGNING_KEYS: expected the output of: openssl genpkey');
});
