// Production adds the payment switch's settings and refuses to serve cleartext.
import { configSchema } from './config.js';
import { hyperswitchConfigSchema } from './hyperswitchConfig.js';

export const productionConfigSchema = configSchema
  .extend(hyperswitchConfigSchema.shape)
  .refine(config => config.PUBLIC_URL.startsWith('https://'), {
    path: ['PUBLIC_URL'],
    message: 'expected an https URL',
  })
  .refine(
    config =>
      Boolean(config.TLS_CERTIFICATE_FILE && config.TLS_KEY_FILE) ||
      Boolean(config.TLS_PROXY_ADDRESSES?.length),
    {
      path: ['TLS_CERTIFICATE_FILE'],
      message:
        'set it with TLS_KEY_FILE, or declare the TLS proxy in TLS_PROXY_ADDRESSES',
    }
  );
