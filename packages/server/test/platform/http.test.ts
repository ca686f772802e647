import { describe, expect } from 'vitest';
import { dropDatabase } from '../support/databases.js';
import { it } from '../support/fixtures.js';
import { createRider } from '../support/riders.js';

describe('problem responses', () => {
  it('follow RFC 9457', async ({ server }) => {
    const response = await server.guest.get('/me');

    expect(response.headers['content-type']).toContain(
      'application/problem+json'
    );
    expect(response.json()).toEqual({
      title: 'Unauthorized',
      status: 401,
      code: 'unauthorized',
      detail: 'The access token is missing, expired or revoked',
    });
  });

  it('report an unknown route', async ({ server }) => {
    expect((await server.guest.get('/unknown')).json().code).toBe('not_found');
  });

  it('report malformed JSON', async ({ rider }) => {
    const response = await rider.patch('/me', '{', {
      'content-type': 'application/json',
    });

    expect(response.json()).toMatchObject({
      status: 400,
      code: 'invalid_request',
    });
  });

  it('report a body over 64 KiB', async ({ rider }) => {
    const response = await rider.patch('/me', { name: 'a'.repeat(65_536) });

    expect(response.statusCode).toBe(413);
  });

  it('report a NUL character', async ({ rider }) => {
    const response = await rider.patch('/me', { name: 'Ana\u0000' });

    expect(response.json().detail).toBe(
      'A text value contains the NUL character'
    );
  });
});

describe('X-Server-Time', () => {
  it("carries the server's clock", async ({ server }) => {
    const response = await server.guest.get('/health/live');

    expect(response.headers['x-server-time']).toBe('2027-01-11T07:00:00.000Z');
  });
});

describe('GET /health/ready', () => {
  it('succeeds with a database', async ({ server }) => {
    expect((await server.guest.get('/health/ready')).statusCode).toBe(200);
  });

  it('fails without one', async ({ server, databaseUrl }) => {
    await dropDatabase(databaseUrl);

    expect((await server.guest.get('/health/ready')).statusCode).toBe(503);
  });
});

describe('rate limit', () => {
  it('counts unauthorized requests', async ({ startServer }) => {
    const server = await startServer({
      environment: { ADDRESS_REQUESTS_PER_MINUTE: '1' },
    });
    await server.guest.get('/me');

    expect((await server.guest.get('/me')).json().code).toBe('rate_limited');
  });

  it('gives each rider behind one IP address their own budget', async ({
    startServer,
  }) => {
    const server = await startServer({
      environment: {
        ADDRESS_REQUESTS_PER_MINUTE: '2',
        RIDER_REQUESTS_PER_MINUTE: '1',
      },
    });
    const limitedRider = await createRider(server);
    const otherRider = await createRider(server);
    await limitedRider.get('/me');

    expect((await limitedRider.get('/me')).statusCode).toBe(429);
    expect((await otherRider.get('/me')).statusCode).toBe(200);
  });
});

describe('request logs', () => {
  it('name the route and hold no token, address or coordinates', async ({
    startServer,
  }) => {
    const server = await startServer({ environment: { LOG_LEVEL: 'debug' } });
    const rider = await createRider(server, { email: 'ana@example.com' });
    server.logLines.length = 0;

    await rider.get('/links/sign-in?token=secret-token');
    await rider.get('/stops?lat=45.6512&lon=25.6098');
    await rider.get('/unknown?email=ana@example.com');

    const log = server.logLines.join('');
    expect(log).toContain('"route":"/links/sign-in"');
    expect(log).not.toMatch(/secret-token|45\.6512|ana@|127\.0\.0\.1|Bearer/);
  });
});
