// The fake gateway's hosted pages. `api` must parse form bodies.
import { z } from 'zod';
import { NotFoundError } from '../../../src/errors/ApiError.js';
import type { Api } from '../../../src/routes/Api.js';
import { HTML_CONTENT_TYPE } from '../../../src/views/renderPage.js';
import type { FakeGateway } from '../fakeGateway.js';
import {
  cardFormSchema,
  renderCardForm,
  validateCardForm,
} from './cardForm.js';
import { renderChallengePage } from './challengePage.js';

const params = z.object({ ref: z.string() });

function registerCardForm(api: Api, gateway: FakeGateway) {
  function getPageOptions(setupRef: string) {
    const setup = gateway.findSetup(setupRef);
    if (!setup) throw new NotFoundError('not_found', `Unknown ${setupRef}`);
    return setup.pageOptions;
  }

  api.get('/card-setups/:ref', { schema: { params } }, (request, reply) => {
    // The real gateway also requires the framing page to send a referrer.
    if (!request.headers.referer) {
      return reply.status(403).send('The card form needs a Referer header');
    }
    const page = renderCardForm(getPageOptions(request.params.ref));
    return reply.type(HTML_CONTENT_TYPE).send(page);
  });

  api.post(
    '/card-setups/:ref',
    { schema: { params, body: cardFormSchema } },
    ({ params: { ref }, body }, reply) => {
      const pageOptions = getPageOptions(ref);
      const submission = validateCardForm(body, new Date());
      if (submission.invalidFields.length > 0) {
        const page = renderCardForm(pageOptions, submission);
        return reply.type(HTML_CONTENT_TYPE).send(page);
      }
      gateway.completeCardSetup(ref, submission.entry);
      return reply.redirect(pageOptions.returnUrl, 303);
    }
  );
}

function registerChallenge(api: Api, gateway: FakeGateway) {
  function getChallenge(paymentRef: string) {
    const payment = gateway.findPayment(paymentRef);
    if (!payment?.pageOptions) {
      throw new NotFoundError('not_found', `Unknown ${paymentRef}`);
    }
    return { ...payment, pageOptions: payment.pageOptions };
  }

  api.get('/challenges/:ref', { schema: { params } }, (request, reply) => {
    const { pageOptions, amountMinor, cardRef } = getChallenge(
      request.params.ref
    );
    const last4 = gateway.findCard(cardRef)?.last4;
    const page = renderChallengePage(pageOptions, amountMinor, last4);
    return reply.type(HTML_CONTENT_TYPE).send(page);
  });

  const answerSchema = z.object({ result: z.enum(['passed', 'failed']) });
  api.post(
    '/challenges/:ref',
    { schema: { params, body: answerSchema } },
    ({ params: { ref }, body }, reply) => {
      gateway.completeChallenge(ref, body.result);
      return reply.redirect(getChallenge(ref).pageOptions.returnUrl, 303);
    }
  );
}

export function registerGatewayPages(api: Api, gateway: FakeGateway): void {
  registerCardForm(api, gateway);
  registerChallenge(api, gateway);
}
