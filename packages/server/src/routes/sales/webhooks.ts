import type { AppContext } from '../../appContext.js';
import { handlePaymentWebhook } from '../../services/fulfilment/paymentWebhooks.js';
import type { Api } from '../Api.js';
import { emptyResponseSchema } from '../commonSchemas.js';

const BODY_LIMIT_BYTES = 512 * 1024;

/** Needs a scope of its own: the signature covers the unparsed body. */
export function registerWebhookRoute(api: Api, context: AppContext): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body)
  );

  api.post(
    '/webhooks/payments',
    {
      // Every sale's webhook comes from the gateway's one address.
      config: { access: 'public', rateLimit: false },
      bodyLimit: BODY_LIMIT_BYTES,
      schema: {
        operationId: 'receivePaymentWebhook',
        response: { 200: emptyResponseSchema },
      },
    },
    async ({ body, headers }, reply) => {
      const rawBody = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      await handlePaymentWebhook(context, rawBody, headers);
      return reply.status(200).send();
    }
  );
}
