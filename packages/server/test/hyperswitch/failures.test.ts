import { describe, expect, it } from 'vitest';
import {
  GatewayOutcomeUnknownError,
  GatewayUnavailableError,
} from '../../src/integrations/payments/gatewayErrors.js';
import { createHyperswitchGateway } from '../../src/integrations/payments/hyperswitch/hyperswitchGateway.js';
import { createHyperswitchDriver } from './gatewayDriver.js';

const PAYMENT = {
  paymentRef: 'pay_1',
  customerRef: 'cus_1',
  cardRef: 'pm_1',
  amountMinor: 400,
  currency: 'RON',
};

function createFailingDriver(method, failRequest) {
  return createHyperswitchDriver(app => {
    app.addHook('onRequest', (request, reply, done) => {
      if (request.method === method) failRequest(reply);
      else done();
    });
  });
}

function sendServerError(reply) {
  reply.status(500).send({});
}

describe('a Hyperswitch payment', () => {
  it('had no effect when the connection is refused', async () => {
    const { gateway, simulator } = await createHyperswitchDriver();
    await simulator.stopSimulator();

    await expect(gateway.createPayment(PAYMENT)).rejects.toThrow(
      GatewayUnavailableError
    );
  });

  it('had no effect when the API key is refused', async () => {
    const { simulator } = await createHyperswitchDriver();
    const gateway = createHyperswitchGateway({
      ...simulator.config,
      HYPERSWITCH_API_KEY: 'wrong',
    });

    await expect(gateway.createPayment(PAYMENT)).rejects.toThrow(
      GatewayUnavailableError
    );
  });

  it('has an unknown outcome after a 500 response', async () => {
    const { gateway } = await createFailingDriver('POST', sendServerError);

    await expect(gateway.createPayment(PAYMENT)).rejects.toThrow(
      GatewayOutcomeUnknownError
    );
  });

  it('has an unknown outcome after a lost connection', async () => {
    const { gateway } = await createFailingDriver('POST', reply =>
      reply.raw.destroy()
    );

    await expect(gateway.createPayment(PAYMENT)).rejects.toThrow(
      GatewayOutcomeUnknownError
    );
  });

  it('has an unknown outcome when it exists but cannot be fetched', async () => {
    const { gateway } = await createFailingDriver('GET', sendServerError);
    await gateway.createPayment(PAYMENT);

    await expect(gateway.createPayment(PAYMENT)).rejects.toThrow(
      GatewayOutcomeUnknownError
    );
  });
});
