// The field schemas have ids, so the app's forms validate with the same rules.
import { z } from 'zod';
import { THEMES } from '../../db/tables/account.js';
import { languageSchema } from '../commonSchemas.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email())
  .meta({ id: 'EmailAddress' });

export const newPasswordSchema = z
  .string()
  .min(8)
  .max(128)
  .meta({ id: 'NewPassword' });

export const currentPasswordSchema = z.string().max(128);

export const personNameSchema = z
  .string()
  .overwrite(name => name.replace(/\s+/g, ' ').trim())
  .min(1)
  .max(100)
  .meta({ id: 'PersonName' });

export const phoneSchema = z
  .string()
  .overwrite(phone => phone.replace(/[\s()./\p{Pd}\p{Cf}]/gu, ''))
  .regex(/^\+?\d{6,15}$/)
  .meta({ id: 'PhoneNumber' });

export const plateSchema = z
  .string()
  .overwrite(plate =>
    plate
      .normalize('NFKD')
      .replace(/[\s\p{P}\p{M}\p{Cf}]/gu, '')
      .toUpperCase()
  )
  .regex(/^[A-Z0-9]{4,10}$/)
  .meta({ id: 'Plate' });

export const themeSchema = z.enum(THEMES).meta({ id: 'ThemePreference' });

export const tokenSchema = z.string().max(128);

export const userSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    email: z.string(),
    isEmailConfirmed: z.boolean(),
    pendingEmail: z.string().nullable(),
    phone: z.string().nullable(),
    hasPassword: z.boolean(),
    theme: themeSchema,
    language: languageSchema,
    createdAt: z.date(),
    deletionRequestedAt: z.date().nullable(),
    erasureAt: z.date().nullable(),
  })
  .meta({ id: 'User' });

export const authSessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    user: userSchema,
  })
  .meta({ id: 'AuthSession' });
