// Normalises typed text, then applies the server's own rule for each field.
import { z } from 'zod';
import { normalizePlate } from '../helpers/plates';
import {
  zEmailAddress,
  zNewPassword,
  zPersonName,
  zPhoneNumber,
  zPlate,
  zVehicleLabel,
} from './generated/zod.gen';

// Includes the direction marks that come with a number copied from Contacts.
const PHONE_SEPARATOR_PATTERN = /[\s()./\u200b-\u2015\u202a-\u202e-]/g;

export const emailSchema = z.string().trim().toLowerCase().pipe(zEmailAddress);

export const personNameSchema = z.string().trim().pipe(zPersonName);

export const currentPasswordSchema = z.string().min(1);

export const newPasswordSchema = zNewPassword;

export const optionalPhoneSchema = z
  .string()
  .transform(text => text.replace(PHONE_SEPARATOR_PATTERN, '') || null)
  .pipe(zPhoneNumber.nullable());

export const plateSchema = z.string().transform(normalizePlate).pipe(zPlate);

export const vehicleLabelSchema = z.string().trim().pipe(zVehicleLabel);
