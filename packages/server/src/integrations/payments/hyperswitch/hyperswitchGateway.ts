// PaymentGateway on a self-hosted Hyperswitch. docs/hyperswitch.md has its set-up.
import { createHmac } from 'node:crypto';
import type { HyperswitchConfig } from '../../../config/hyperswitchConfig.js';
import type { Language } from '../../../config/language.js';
import { isSameSecret } from '../../../helpers/secrets.js';
import { InvalidWebhookError } from '../gatewayErrors.js';
import type {
  GatewayPayment,
  PaymentGateway,
  PaymentRequest,
} from '../PaymentGateway.js';
import {
  ignoreRefusals,
  recoverExisting,
  sendRequest,
} from './hyperswitchClient.js';
import {
  buildCardSetupBody,
  buildOffSessionBody,
  buildOnSessionBody,
} from './hyperswitchRequests.js';
import {
  findPaymentToken,
  parseCardSetup,
  parseEvent,
  parseFormUrl,
  parsePayment,
  parseRefund,
} from './hyperswitchResponses.js';

const NOT_FOUND = 'HE_02';
const CUSTOMER_REDACTED = 'IR_11';
const CUSTOMER_EXISTS = 'IR_12';
const UNEXPECTED_STATE = 'IR_14';
const PRECONDITION_FAILED = 'IR_16';

function declinePayment({
  paymentRef,
  amountMinor,
  currency,
}: PaymentRequest): GatewayPayment {
  return {
    paymentRef,
    amountMinor,
    currency,
    status: 'failed',
    declineReason: 'card_declined',
  };
}

export function createHyperswitchGateway(
  config: HyperswitchConfig
): PaymentGateway {
  function findResource(path: string) {
    return sendRequest(config, { method: 'GET', path }).catch(
      ignoreRefusals(NOT_FOUND)
    );
  }

  function postResource(path: string, body: object, language?: Language) {
    return sendRequest(config, { method: 'POST', path, body, language });
  }

  async function deleteResource(path: string) {
    await sendRequest(config, { method: 'DELETE', path }).catch(
      ignoreRefusals(NOT_FOUND, CUSTOMER_REDACTED)
    );
  }

  // force_sync asks the processor, in case its webhook to Hyperswitch was lost.
  function findPaymentBody(paymentId: string) {
    return findResource(`/payments/${paymentId}?force_sync=true`);
  }

  function postPayment(body: { payment_id: string }, language?: Language) {
    const profileBody = { ...body, profile_id: config.HYPERSWITCH_PROFILE_ID };
    return postResource('/payments', profileBody, language).catch(
      recoverExisting(() => findPaymentBody(body.payment_id))
    );
  }

  async function getPayment(paymentRef: string) {
    const body = await findPaymentBody(paymentRef);
    return body ? parsePayment(body) : undefined;
  }

  async function getRefund(refundRef: string) {
    const body = await findResource(`/refunds/${refundRef}?force_sync=true`);
    return body ? parseRefund(body) : undefined;
  }

  async function createPayment(request: PaymentRequest) {
    if (!request.pageOptions) {
      return parsePayment(await postPayment(buildOffSessionBody(request)));
    }
    const cards = await findResource(
      `/customers/${request.customerRef}/payment_methods`
    );
    const paymentToken = cards
      ? findPaymentToken(cards, request.cardRef)
      : undefined;
    if (!paymentToken) {
      return (await getPayment(request.paymentRef)) ?? declinePayment(request);
    }
    const body = buildOnSessionBody(request, paymentToken);
    return parsePayment(await postPayment(body, request.pageOptions.language));
  }

  return {
    async createCustomer(customerRef) {
      await postResource('/customers', { customer_id: customerRef }).catch(
        ignoreRefusals(CUSTOMER_EXISTS)
      );
    },
    deleteCustomer: customerRef => deleteResource(`/customers/${customerRef}`),

    async createCardSetup(request) {
      const body = await postPayment(
        buildCardSetupBody(request),
        request.pageOptions.language
      );
      return { formUrl: parseFormUrl(body) };
    },
    async getCardSetup(setupRef) {
      const body = await findPaymentBody(setupRef);
      return body ? parseCardSetup(body) : undefined;
    },
    removeCard: cardRef =>
      deleteResource(`/payment_methods/${encodeURIComponent(cardRef)}`),

    createPayment,
    getPayment,
    async cancelPayment(paymentRef) {
      const body = await postResource(`/payments/${paymentRef}/cancel`, {
        cancellation_reason: 'abandoned',
      }).catch(
        ignoreRefusals(NOT_FOUND, UNEXPECTED_STATE, PRECONDITION_FAILED)
      );
      return body ? parsePayment(body) : getPayment(paymentRef);
    },

    createRefund: ({ refundRef, paymentRef, amountMinor }) =>
      postResource('/refunds', {
        refund_id: refundRef,
        payment_id: paymentRef,
        amount: amountMinor,
      }).then(
        parseRefund,
        recoverExisting(() => getRefund(refundRef))
      ),
    getRefund,

    parseWebhook(rawBody, headers) {
      const expectedSignature = createHmac(
        'sha512',
        config.HYPERSWITCH_WEBHOOK_SECRET
      )
        .update(rawBody)
        .digest('hex');
      if (
        !isSameSecret(
          String(headers['x-webhook-signature-512']),
          expectedSignature
        )
      ) {
        throw new InvalidWebhookError(
          'Header X-Webhook-Signature-512 does not match the body'
        );
      }
      return parseEvent(JSON.parse(rawBody.toString()));
    },
  };
}
