// Schemas that several environment variables share.
import { z } from 'zod';

export const secretSchema = z.string().min(32);

export const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** An HTTP URL without a trailing slash, so that a path can be appended. */
export const baseUrlSchema = httpUrlSchema.overwrite(url =>
  url.replace(/\/+$/, '')
);

export const commaSeparatedSchema = z.string().transform(value =>
  value
    .split(',')
    .map(item => item.trim())
    .filter(item => item !== '')
);
