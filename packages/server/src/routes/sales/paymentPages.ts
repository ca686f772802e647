// The web view sends no token: the unguessable setup id is the page's credential.
import type { RouteShorthandOptions } from 'fastify';
import type { AppContext } from '../../appContext.js';
import { NotFoundError } from '../../errors/ApiError.js';
import { findCardSetup } from '../../services/cards/cardSetups.js';
import {
  CARD_FORM_PAGE_PATH,
  RETURN_PAGE_PATH,
} from '../../services/cards/paymentPages.js';
import {
  renderCardFormPage,
  renderReturnPage,
} from '../../views/pages/paymentPages.js';
import { HTML_CONTENT_TYPE } from '../../views/renderPage.js';
import type { Api } from '../Api.js';
import { idParamsSchema } from '../commonSchemas.js';
import { pageAppearanceSchema } from './cardSetups.js';

// The frame navigates to whichever bank issued the card, and that bank's frame
// loads the return page. Neither page has a script, a cookie or a control.
const PAGE_OPTIONS = {
  config: { access: 'public' },
  helmet: {
    frameguard: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'unsafe-inline'"],
        imgSrc: ['data:'],
        frameSrc: ["'self'", 'https:'],
      },
    },
  },
} satisfies RouteShorthandOptions;

export function registerPaymentPages(api: Api, context: AppContext): void {
  api.get(
    `${CARD_FORM_PAGE_PATH}/:id`,
    { ...PAGE_OPTIONS, schema: { hide: true, params: idParamsSchema } },
    async ({ params }, reply) => {
      const setup = await findCardSetup(context.database, 'id', params.id);
      if (!setup) {
        throw new NotFoundError(
          'not_found',
          `Card setup ${params.id} not found`
        );
      }
      const page =
        setup.status === 'pending'
          ? renderCardFormPage(setup, setup.gatewayFormUrl)
          : renderReturnPage(setup);
      return reply.type(HTML_CONTENT_TYPE).send(page);
    }
  );

  api.get(
    `${RETURN_PAGE_PATH}/:language/:theme`,
    { ...PAGE_OPTIONS, schema: { hide: true, params: pageAppearanceSchema } },
    ({ params }, reply) =>
      reply.type(HTML_CONTENT_TYPE).send(renderReturnPage(params))
  );
}
