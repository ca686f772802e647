// The deletion request without the app, which Google Play requires.
import fastifyFormBody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import type { Language } from '../../config/language.js';
import { hasErrorCode } from '../../errors/ApiError.js';
import {
  EMAIL_LINK_PATHS,
  requestEmailLink,
} from '../../services/auth/emailLinks.js';
import {
  getDeletionStatusByLink,
  requestDeletionByLink,
} from '../../services/deletion/deletionRequests.js';
import {
  renderAcceptedPage,
  renderLinkStatusPage,
  renderRequestPage,
  renderReviewPage,
  type DeletionPageOptions,
} from '../../views/pages/deletionPages.js';
import { HTML_CONTENT_TYPE } from '../../views/renderPage.js';
import type { Api } from '../Api.js';
import { linkQuerySchema } from './linkPages.js';
import { emailSchema } from './schemas.js';

const FORM_PATH = '/delete-data';

const formQuerySchema = linkQuerySchema.pick({ language: true });

type LinkQuery = z.infer<typeof linkQuerySchema>;

interface PageResponse {
  status: number;
  page: string;
}

function getPageOptions(
  { config }: AppContext,
  language: Language
): DeletionPageOptions {
  return {
    language,
    timeZone: config.CITY_TIME_ZONE,
    formUrl: config.PUBLIC_URL + FORM_PATH,
  };
}

function sendPage(reply: FastifyReply, { status, page }: PageResponse) {
  return reply.status(status).type(HTML_CONTENT_TYPE).send(page);
}

async function submitAddress(
  context: AppContext,
  language: Language,
  email: string
): Promise<PageResponse> {
  const options = getPageOptions(context, language);
  const address = emailSchema.safeParse(email);
  if (!address.success) {
    return {
      status: 400,
      page: renderRequestPage(options, { email, error: 'invalid_email' }),
    };
  }
  try {
    await requestEmailLink(context, address.data, 'delete_data');
    return { status: 202, page: renderLinkStatusPage(options, 'sent') };
  } catch (error) {
    if (!hasErrorCode(error, 'too_many_attempts')) throw error;
    return {
      status: 429,
      page: renderRequestPage(options, { email, error: 'too_many_attempts' }),
    };
  }
}

async function reviewRequest(
  context: AppContext,
  { token, language }: LinkQuery
): Promise<PageResponse> {
  const options = getPageOptions(context, language);
  try {
    const deletionStatus = await getDeletionStatusByLink(context, token);
    const status = deletionStatus.blockers.length > 0 ? 409 : 200;
    return { status, page: renderReviewPage(options, deletionStatus) };
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_link')) throw error;
    return { status: 400, page: renderLinkStatusPage(options, 'expired') };
  }
}

async function confirmRequest(
  context: AppContext,
  query: LinkQuery
): Promise<PageResponse> {
  try {
    const erasureAt = await requestDeletionByLink(context, query.token);
    const options = getPageOptions(context, query.language);
    return { status: 202, page: renderAcceptedPage(options, erasureAt) };
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_link', 'deletion_blocked')) throw error;
    // The review page explains either refusal.
    return reviewRequest(context, query);
  }
}

export async function registerDeletionPages(
  api: Api,
  context: AppContext
): Promise<void> {
  const config = { access: 'public' } as const;
  const formSchema = { hide: true, querystring: formQuerySchema };
  const linkOptions = {
    config,
    schema: { hide: true, querystring: linkQuerySchema },
  };
  await api.register(fastifyFormBody);

  api.get(FORM_PATH, { config, schema: formSchema }, ({ query }, reply) => {
    const page = renderRequestPage(getPageOptions(context, query.language));
    return sendPage(reply, { status: 200, page });
  });

  api.post(
    FORM_PATH,
    {
      config,
      schema: { ...formSchema, body: z.object({ email: z.string() }) },
    },
    async ({ query, body }, reply) =>
      sendPage(reply, await submitAddress(context, query.language, body.email))
  );

  api.get(EMAIL_LINK_PATHS.delete_data, linkOptions, async ({ query }, reply) =>
    sendPage(reply, await reviewRequest(context, query))
  );

  api.post(
    EMAIL_LINK_PATHS.delete_data,
    linkOptions,
    async ({ query }, reply) =>
      sendPage(reply, await confirmRequest(context, query))
  );
}
