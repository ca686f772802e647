import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import { requestEmailLink } from '../../services/auth/emailLinks.js';
import { signInWithLink } from '../../services/auth/linkSignIn.js';
import {
  createAccount,
  signInWithPassword,
} from '../../services/auth/passwordSignIn.js';
import {
  refreshSession,
  revokeSession,
  type SessionGrant,
} from '../../services/auth/sessions.js';
import { describeUser } from '../../services/users/profile.js';
import type { Api } from '../Api.js';
import { emptyResponseSchema, languageSchema } from '../commonSchemas.js';
import {
  authSessionSchema,
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
  personNameSchema,
  themeSchema,
  tokenSchema,
} from './schemas.js';

const signUpSchema = z.object({
  name: personNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  acceptsTerms: z.literal(true),
  language: languageSchema.default('ro'),
  theme: themeSchema.default('system'),
});

const linkSessionSchema = authSessionSchema.extend({
  credentialsReset: z
    .boolean()
    .describe('The earlier password, sessions and saved cards were removed'),
});

const refreshTokenBodySchema = z.object({ refreshToken: tokenSchema });

export function registerAuthRoutes(api: Api, context: AppContext): void {
  const config = { access: 'public' } as const;

  function describeGrant({ sessionId, refreshToken, user }: SessionGrant) {
    return {
      accessToken: api.jwt.sign({ userId: user.id, sessionId }),
      refreshToken,
      user: describeUser(user),
    };
  }

  api.post(
    '/auth/sign-up',
    {
      config,
      schema: {
        operationId: 'signUp',
        body: signUpSchema,
        response: { 201: authSessionSchema },
      },
    },
    async (request, reply) => {
      const grant = await createAccount(context, request.body);
      return reply.status(201).send(describeGrant(grant));
    }
  );

  api.post(
    '/auth/sign-in',
    {
      config,
      schema: {
        operationId: 'signIn',
        body: z.object({ email: emailSchema, password: currentPasswordSchema }),
        response: { 200: authSessionSchema },
      },
    },
    async request =>
      describeGrant(await signInWithPassword(context, request.body))
  );

  api.post(
    '/auth/link',
    {
      config,
      schema: {
        operationId: 'requestSignInLink',
        body: z.object({ email: emailSchema }),
        response: { 202: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await requestEmailLink(context, request.body.email, 'sign_in');
      return reply.status(202).send();
    }
  );

  api.post(
    '/auth/link/verify',
    {
      config,
      schema: {
        operationId: 'verifySignInLink',
        body: z.object({ token: tokenSchema }),
        response: { 200: linkSessionSchema },
      },
    },
    async request => {
      const { grant, credentialsReset } = await signInWithLink(
        context,
        request.body.token
      );
      return { ...describeGrant(grant), credentialsReset };
    }
  );

  api.post(
    '/auth/refresh',
    {
      config,
      schema: {
        operationId: 'refreshSession',
        body: refreshTokenBodySchema,
        response: { 200: authSessionSchema },
      },
    },
    async request =>
      describeGrant(await refreshSession(context, request.body.refreshToken))
  );

  api.post(
    '/auth/sign-out',
    {
      config,
      schema: {
        operationId: 'signOut',
        body: refreshTokenBodySchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await revokeSession(context.database, request.body.refreshToken);
      return reply.status(204).send();
    }
  );
}
