// Checks the adapter's requests and the simulator's answers against Hyperswitch's OpenAPI file.
import { readFileSync } from 'node:fs';
import { Ajv } from 'ajv';
import { beforeEach, describe, expect, it } from 'vitest';
import { generateProviderRef } from '../../src/integrations/payments/providerRefs.js';
import {
  createHyperswitchDriver,
  REFUND,
} from '../hyperswitch/gatewayDriver.js';
import { getReferencePath } from '../support/referenceDirectory.js';

// Ajv refuses `nullable` without `type`; no body under test holds a null.
const contract = JSON.parse(
  readFileSync(getReferencePath('contracts/hyperswitch-openapi.json'), 'utf8'),
  (key, value) => (key === 'nullable' ? undefined : value)
);
const ajv = new Ajv({
  strict: false,
  allErrors: true,
  validateFormats: false,
}).addSchema(contract, 'contract');

function listViolations(schemaRef, body) {
  ajv.validate(`contract${schemaRef}`, body);
  return (ajv.errors ?? []).map(
    error => `${error.instancePath} ${error.message}`
  );
}

function getSchemaRef(message) {
  return message.content['application/json'].schema.$ref;
}

function getOperation({ route, method }) {
  const path = Object.keys(contract.paths).find(
    template => template.replace(/{\w+}/, ':id') === route
  );
  return contract.paths[path][method.toLowerCase()];
}

function listUnknownFields(schemaRef, body) {
  const { properties } =
    contract.components.schemas[schemaRef.split('/').at(-1)];
  return Object.keys(body).filter(
    name => !properties[name] || properties[name].deprecated
  );
}

async function callEveryOperation(driver) {
  const { gateway } = driver;
  const cancelledRef = generateProviderRef('payment');
  const request = await driver.preparePayment('challenge');
  await gateway.createPayment(request);
  driver.completeChallenge(request.paymentRef, 'passed');
  await gateway.createPayment({ ...request, paymentRef: cancelledRef });
  await gateway.cancelPayment(cancelledRef);
  await gateway.createPayment({
    ...request,
    paymentRef: generateProviderRef('payment'),
    pageOptions: undefined,
  });
  await gateway.createRefund(REFUND);
  await gateway.getRefund('ref_1');
  await gateway.removeCard(request.cardRef);
  await gateway.deleteCustomer('cus_1');
}

let exchanges;
let webhooks;

beforeEach(async () => {
  exchanges = [];
  const driver = await createHyperswitchDriver(app => {
    app.addHook(
      'onSend',
      async ({ method, routeOptions, query, body }, _reply, payload) => {
        exchanges.push({
          method,
          route: routeOptions.url,
          query,
          body,
          response: JSON.parse(payload),
        });
      }
    );
  });
  await callEveryOperation(driver);
  webhooks = driver.webhooks;
});

describe('the Hyperswitch adapter', () => {
  it('is checked on every route that it calls', () => {
    const routes = new Set(
      exchanges.map(({ method, route }) => `${method} ${route}`)
    );

    expect([...routes].sort()).toEqual([
      'DELETE /customers/:id',
      'DELETE /payment_methods/:id',
      'GET /customers/:id/payment_methods',
      'GET /payments/:id',
      'GET /refunds/:id',
      'POST /customers',
      'POST /payments',
      'POST /payments/:id/cancel',
      'POST /refunds',
    ]);
  });

  it.for([
    ['valid bodies', listViolations],
    ['only current, documented fields', listUnknownFields],
  ])('sends %s', ([, listProblems]) => {
    const problems = exchanges
      .filter(exchange => exchange.body)
      .flatMap(exchange =>
        listProblems(
          getSchemaRef(getOperation(exchange).requestBody),
          exchange.body
        )
      );

    expect(problems).toEqual([]);
  });

  it('sends only documented query parameters', () => {
    const unknownNames = exchanges.flatMap(exchange =>
      Object.keys(exchange.query).filter(
        name =>
          !getOperation(exchange).parameters.some(
            parameter => parameter.name === name
          )
      )
    );

    expect(unknownNames).toEqual([]);
  });
});

describe('the Hyperswitch simulator', () => {
  it('sends valid responses', () => {
    const violations = exchanges.flatMap(exchange =>
      listViolations(
        getSchemaRef(getOperation(exchange).responses[200]),
        exchange.response
      )
    );

    expect(violations).toEqual([]);
  });

  it('sends valid webhooks', () => {
    const violations = webhooks.flatMap(({ body }) =>
      listViolations('#/components/schemas/OutgoingWebhook', JSON.parse(body))
    );

    expect(webhooks).toHaveLength(7);
    expect(violations).toEqual([]);
  });
});
