// The pages that mailed links open. They only pass the token on to the app, so
// a mail scanner's GET does not consume it.
import { z } from 'zod';
import { EMAIL_LINK_PATHS } from '../../services/auth/emailLinks.js';
import { renderOpenAppPage } from '../../views/pages/openAppPage.js';
import { HTML_CONTENT_TYPE } from '../../views/renderPage.js';
import type { Api } from '../Api.js';
import { languageSchema } from '../commonSchemas.js';
import { tokenSchema } from './schemas.js';

export const linkQuerySchema = z.object({
  // A truncated link is then refused in the rider's words, as an expired one is.
  token: tokenSchema.catch(''),
  language: languageSchema.catch('ro'),
});

/** On Android an intent URL names our package, so no other app gets the token. */
function buildAppUrl(path: string, token: string, userAgent = ''): string {
  const target = `/${path}?${new URLSearchParams({ token }).toString()}`;
  return userAgent.includes('Android')
    ? `intent:${target}#Intent;scheme=drumo;package=ro.drumo.app;end`
    : `drumo:${target}`;
}

export function registerLinkPages(api: Api): void {
  for (const purpose of ['sign_in', 'confirm_email'] as const) {
    const path = EMAIL_LINK_PATHS[purpose];
    api.get(
      path,
      {
        config: { access: 'public' },
        schema: { hide: true, querystring: linkQuerySchema },
      },
      ({ query, headers }, reply) => {
        const appUrl = buildAppUrl(path, query.token, headers['user-agent']);
        return reply
          .type(HTML_CONTENT_TYPE)
          .send(renderOpenAppPage(purpose, query.language, appUrl));
      }
    );
  }
}
