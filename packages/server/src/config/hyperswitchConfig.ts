import { z } from 'zod';
import { isLoopbackUrl } from '../helpers/isLoopbackUrl.js';
import { baseUrlSchema } from './variableSchemas.js';

export const hyperswitchConfigSchema = z.object({
  HYPERSWITCH_URL: baseUrlSchema.refine(
    url => url.startsWith('https://') || isLoopbackUrl(url),
    'expected an https URL, or an http URL on the loopback interface'
  ),
  HYPERSWITCH_API_KEY: z.string(),
  HYPERSWITCH_PROFILE_ID: z.string(),
  HYPERSWITCH_WEBHOOK_SECRET: z.string(),
});

export type HyperswitchConfig = z.infer<typeof hyperswitchConfigSchema>;
