import { describe, expect } from 'vitest';
import { it } from '../support/fixtures.js';

describe('PATCH /me', () => {
  it('stores theme and language on the account', async ({ rider }) => {
    await rider.patch('/me', { theme: 'dark', language: 'ro' });

    expect((await rider.get('/me')).json()).toMatchObject({
      theme: 'dark',
      language: 'ro',
    });
  });

  it.for([
    ['0722 123 456', '0722123456'],
    ['+40 (722) 123-456', '+40722123456'],
    ['0268/123.456', '0268123456'],
  ])(
    'stores the phone number %s as %s',
    async ([phone, expected], { rider }) => {
      const response = await rider.patch('/me', { phone });

      expect(response.json().phone).toBe(expected);
    }
  );

  it('clears the phone number', async ({ rider }) => {
    await rider.patch('/me', { phone: '0722123456' });

    const response = await rider.patch('/me', { phone: null });

    expect(response.json().phone).toBeNull();
  });

  it('does not change the address', async ({ rider }) => {
    const response = await rider.patch('/me', { email: 'new@example.com' });

    expect(response.json().email).toBe(rider.email);
  });
});
