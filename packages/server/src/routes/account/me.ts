import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import {
  confirmEmail,
  requestEmailChange,
  resendConfirmation,
} from '../../services/auth/emailAddress.js';
import { changePassword } from '../../services/auth/passwords.js';
import {
  describeUser,
  getUser,
  updateUser,
} from '../../services/users/profile.js';
import type { Api } from '../Api.js';
import { emptyResponseSchema, languageSchema } from '../commonSchemas.js';
import {
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
  personNameSchema,
  phoneSchema,
  themeSchema,
  tokenSchema,
  userSchema,
} from './schemas.js';

const profileChangesSchema = z
  .object({
    name: personNameSchema,
    phone: phoneSchema.nullable(),
    theme: themeSchema,
    language: languageSchema,
  })
  .partial();

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema.optional(),
  newPassword: newPasswordSchema,
});

const emailChangeSchema = z.object({
  currentPassword: currentPasswordSchema.optional(),
  email: emailSchema,
});

export function registerMeRoutes(api: Api, context: AppContext): void {
  const response = { 200: userSchema };

  api.get(
    '/me',
    {
      config: { access: 'rider_or_pending_deletion' },
      schema: { operationId: 'getProfile', response },
    },
    async ({ rider }) =>
      describeUser(await getUser(context.database, rider.userId))
  );

  api.patch(
    '/me',
    {
      schema: {
        operationId: 'updateProfile',
        body: profileChangesSchema,
        response,
      },
    },
    async ({ rider, body }) =>
      describeUser(await updateUser(context.database, rider.userId, body))
  );

  api.put(
    '/me/password',
    {
      schema: {
        operationId: 'changePassword',
        body: passwordChangeSchema,
        response,
      },
    },
    async ({ rider, body }) =>
      describeUser(await changePassword(context, rider, body))
  );

  api.post(
    '/me/email',
    {
      schema: {
        operationId: 'requestEmailChange',
        body: emailChangeSchema,
        response,
      },
    },
    async ({ rider, body }) =>
      describeUser(await requestEmailChange(context, rider, body))
  );

  api.post(
    '/me/email/confirm',
    {
      schema: {
        operationId: 'confirmEmail',
        body: z.object({ token: tokenSchema }),
        response,
      },
    },
    async ({ rider, body }) =>
      describeUser(await confirmEmail(context, rider.userId, body.token))
  );

  api.post(
    '/me/email/resend',
    {
      schema: {
        operationId: 'resendConfirmation',
        response: { 202: emptyResponseSchema },
      },
    },
    async ({ rider }, reply) => {
      await resendConfirmation(context, rider.userId);
      return reply.status(202).send();
    }
  );
}
