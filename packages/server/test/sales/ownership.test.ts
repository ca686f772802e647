// Routes come from the OpenAPI description, so a new route cannot go untested.
import { expect } from 'vitest';
import {
  completePurchase,
  createIdempotencyHeaders,
  createPayingRider,
  purchaseProduct,
} from '../support/payments.js';
import { listItems } from './salesHelpers.js';
import { it as baseIt } from './subscriptionFixtures.js';

const RESOURCE_PATTERN =
  /^\/(orders|tickets|subscriptions|payment-methods|card-setups)\b/;

/** `ownerIds` maps the start of a path to a value of the payer's for its parameter. */
const it = baseIt.extend({
  otherRider: async ({ server }, provideFixture) => {
    await provideFixture(await createPayingRider(server));
  },
  ownerIds: async ({ server, payer, pass }, provideFixture) => {
    await completePurchase(server, payer, { idempotencyKey: 'owner-key' });
    const setup = await payer.post('/card-setups', {
      language: 'en',
      theme: 'light',
    });
    await provideFixture({
      '/orders/': pass.orderId,
      '/orders/by-key/': 'owner-key',
      '/tickets/': (await listItems(payer, '/tickets'))[0].id,
      '/subscriptions/': (await pass.fetchStatus()).id,
      '/payment-methods/': payer.paymentMethodId,
      '/card-setups/': setup.json().id,
    });
  },
});

function listRoutes(server) {
  return Object.entries(server.app.swagger().paths)
    .filter(([path]) => RESOURCE_PATTERN.test(path))
    .flatMap(([path, operations]) =>
      Object.keys(operations).map(method => ({ method, path }))
    );
}

/** Returns the status code of each route that has a path parameter. */
async function requestEachResource(server, rider, ownerIds) {
  const renewal = {
    paymentMethodId: rider.paymentMethodId,
    expectedAmountMinor: 8000,
    expectedPeriodEnd: '2027-02-09',
  };
  const results = [];
  for (const { method, path } of listRoutes(server)) {
    const [prefix, suffix] = path.split(/\{\w+\}/);
    if (suffix === undefined) continue;
    const { statusCode } = await rider[method](
      prefix + ownerIds[prefix] + suffix,
      suffix === '/renew' ? renewal : undefined,
      createIdempotencyHeaders()
    );
    results.push({ method, path, statusCode });
  }
  return results;
}

it('accepts the owner on every route with an id', async ({
  server,
  payer,
  ownerIds,
}) => {
  const results = await requestEachResource(server, payer, ownerIds);

  expect(results).toHaveLength(13);
  expect(results.filter(({ statusCode }) => statusCode >= 300)).toEqual([]);
});

it('answers another rider with 404 on every route with an id', async ({
  server,
  otherRider,
  ownerIds,
}) => {
  const results = await requestEachResource(server, otherRider, ownerIds);

  expect(results.filter(({ statusCode }) => statusCode !== 404)).toEqual([]);
});

it("shows none of the owner's rows in another rider's lists", async ({
  server,
  otherRider,
  ownerIds,
}) => {
  const paths = listRoutes(server)
    .filter(({ method, path }) => method === 'get' && `${path}/` in ownerIds)
    .map(({ path }) => path);

  const lists = await Promise.all(
    [...paths, '/tickets?segment=active'].map(path =>
      listItems(otherRider, path)
    )
  );

  expect(lists.flat().map(({ id }) => id)).toEqual([
    otherRider.paymentMethodId,
  ]);
});

it("refuses a purchase with another rider's card", async ({
  payer,
  otherRider,
}) => {
  const response = await purchaseProduct(otherRider, {
    paymentMethodId: payer.paymentMethodId,
  });

  expect(response.statusCode).toBe(404);
});

it("refuses a renewal with another rider's card", async ({
  pass,
  otherRider,
}) => {
  const response = await pass.renewNow({
    paymentMethodId: otherRider.paymentMethodId,
  });

  expect(response.statusCode).toBe(404);
});
