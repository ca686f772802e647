import { z } from 'zod';
import {
  baseUrlSchema,
  commaSeparatedSchema,
  secretSchema,
} from './variableSchemas.js';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const countSchema = z.coerce.number().int().positive();

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: countSchema.default(10),
});

export const coreConfigShape = {
  ...databaseConfigSchema.shape,
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: baseUrlSchema,
  TLS_CERTIFICATE_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TLS_PROXY_ADDRESSES: commaSeparatedSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.default(9464),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  RIDER_REQUESTS_PER_MINUTE: countSchema.default(600),
  ADDRESS_REQUESTS_PER_MINUTE: countSchema.default(12_000),
  TOKEN_SECRET: secretSchema,
  INSPECTION_API_KEYS: commaSeparatedSchema
    .pipe(z.array(secretSchema))
    .default([]),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  CITY_NAME: z.string(),
  CITY_TIME_ZONE: z
    .string()
    .refine(
      timeZone => Intl.supportedValuesOf('timeZone').includes(timeZone),
      'expected an IANA time zone such as Europe/Bucharest'
    )
    .default('Europe/Bucharest'),
};
