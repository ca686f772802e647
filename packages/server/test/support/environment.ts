// Settings that dev, tests and benchmarks share. These secrets are public.
import type { Environment } from '../../src/config/parseEnvironment.js';
import { createBikeEnvironment } from './bikeDependencies.js';
import { PAYMENT_ENVIRONMENT } from './paymentDependencies.js';

export const INSPECTION_API_KEY = 'development-inspection-key-000000';

export function createEnvironment(
  publicUrl: string,
  databaseUrl: string
): Environment {
  return {
    PUBLIC_URL: publicUrl,
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'warn',
    TOKEN_SECRET: 'development-token-secret-00000000',
    INSPECTION_API_KEYS: INSPECTION_API_KEY,
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Drumo <hello@drumo.example>',
    CITY_NAME: 'Brașov',
    ...PAYMENT_ENVIRONMENT,
    ...createBikeEnvironment(publicUrl),
  };
}
