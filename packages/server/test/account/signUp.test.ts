import { describe, expect } from 'vitest';
import { it } from '../support/fixtures.js';

const SIGN_UP = {
  name: 'Ana Pop',
  email: 'ana@example.com',
  password: 'long enough password',
  acceptsTerms: true,
};

describe('POST /auth/sign-up', () => {
  it('signs the new rider in', async ({ server }) => {
    const session = (await server.guest.post('/auth/sign-up', SIGN_UP)).json();

    const response = await server.guest.get('/me', undefined, {
      authorization: `Bearer ${session.accessToken}`,
    });

    expect(response.json()).toMatchObject({
      name: 'Ana Pop',
      isEmailConfirmed: false,
    });
  });

  it('normalises the name and the address', async ({ server }) => {
    const response = await server.guest.post('/auth/sign-up', {
      ...SIGN_UP,
      name: '  Ana \n Pop ',
      email: ' Ana@Example.COM ',
    });

    expect(response.json().user).toMatchObject({
      name: 'Ana Pop',
      email: 'ana@example.com',
    });
  });

  it('stores an argon2id hash of the password', async ({ server }) => {
    await server.guest.post('/auth/sign-up', SIGN_UP);

    const user = await server.database
      .selectFrom('users')
      .select('passwordHash')
      .executeTakeFirstOrThrow();

    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  });

  it('mails a confirmation link in the chosen language', async ({ server }) => {
    await server.guest.post('/auth/sign-up', { ...SIGN_UP, language: 'ro' });

    await server.runDueJobs();

    expect(server.mailer.messages).toMatchObject([
      { recipient: 'ana@example.com', subject: 'Confirmă adresa de e-mail' },
    ]);
  });

  it('refuses an address that has an account', async ({ server }) => {
    await server.guest.post('/auth/sign-up', SIGN_UP);

    const response = await server.guest.post('/auth/sign-up', {
      ...SIGN_UP,
      email: 'ANA@example.com',
    });

    expect(response.json()).toMatchObject({ status: 409, code: 'email_taken' });
  });

  it.for([
    ['acceptsTerms', false],
    ['password', 'short'],
    ['email', 'ana@example.com\r\nBcc: other@example.com'],
    ['name', '   '],
  ])('names an invalid %s', async ([field, value], { server }) => {
    const response = await server.guest.post('/auth/sign-up', {
      ...SIGN_UP,
      [field]: value,
    });

    expect(response.json()).toMatchObject({
      code: 'invalid_request',
      detail: expect.stringContaining(field),
    });
  });
});
