// The settings that every entry point needs. docs/deployment.md describes each.
import { z } from 'zod';
import { bikeConfigShape } from './bikeConfig.js';
import { coreConfigShape } from './coreConfig.js';
import { journeyConfigShape } from './journeyConfig.js';
import { paymentConfigShape } from './paymentConfig.js';
import { transitConfigShape } from './transitConfig.js';

export const configSchema = z.object({
  ...coreConfigShape,
  ...paymentConfigShape,
  ...transitConfigShape,
  ...journeyConfigShape,
  ...bikeConfigShape,
});

export type Config = z.infer<typeof configSchema>;
