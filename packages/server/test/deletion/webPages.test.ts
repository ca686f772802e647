import { describe, expect } from 'vitest';
import { it } from '../support/fixtures.js';
import { completePurchase, createPayingRider } from '../support/payments.js';

function submitForm(server, url, fields = {}) {
  return server.guest.post(url, new URLSearchParams(fields).toString(), {
    'content-type': 'application/x-www-form-urlencoded',
  });
}

function submitAddress(server, email) {
  return submitForm(server, '/delete-data?language=en', { email });
}

async function requestLink(server, rider) {
  await submitAddress(server, ` ${rider.email.toUpperCase()} `);
  await server.runDueJobs();
  return server.mailer.getLastLink(rider.email).href;
}

describe('the deletion form', () => {
  it.for([
    ['/delete-data', '<h1>Șterge-mi datele</h1>'],
    ['/delete-data?language=en', '<h1>Delete my data</h1>'],
  ])('at %s has the heading %s', async ([url, expected], { server }) => {
    expect((await server.guest.get(url)).body).toContain(expected);
  });

  it('does not reveal whether an address has an account', async ({
    server,
    rider,
  }) => {
    const known = await submitAddress(server, rider.email);
    const unknown = await submitAddress(server, 'nobody@example.com');

    expect(known.body).toContain('Check your inbox');
    expect(unknown.body).toBe(known.body);
  });

  it('keeps an invalid address in the field, as text', async ({ server }) => {
    const response = await submitAddress(server, '"><b>ana');

    expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;ana"');
  });
});

describe('the deletion link', () => {
  it('deletes nothing when it is only opened', async ({ server, rider }) => {
    await server.guest.get(await requestLink(server, rider));

    expect((await rider.get('/me')).json().deletionRequestedAt).toBeNull();
  });

  it('requests the deletion on confirmation', async ({ server, rider }) => {
    const response = await submitForm(server, await requestLink(server, rider));

    expect(response.body).toContain('erase your data on 25 January 2027');
    expect((await rider.get('/me')).statusCode).toBe(401);
  });

  it('applies the block rules', async ({ server }) => {
    const rider = await createPayingRider(server);
    await completePurchase(server, rider);

    const response = await submitForm(server, await requestLink(server, rider));

    expect(response.statusCode).toBe(409);
    expect(response.body).toContain('until 11 January 2027 at 10:00');
  });

  it('offers a new link when its token is missing', async ({ server }) => {
    const response = await server.guest.get('/delete-data/confirm?language=en');

    expect(response.body).toContain('Ask for a new one');
  });

  it('works once', async ({ server, rider }) => {
    const link = await requestLink(server, rider);
    await submitForm(server, link);

    expect((await submitForm(server, link)).body).toContain(
      'That link has expired'
    );
  });
});
