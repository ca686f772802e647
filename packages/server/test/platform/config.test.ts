import { describe, expect, it } from 'vitest';
import { parseEnvironment } from '../../src/config/parseEnvironment.js';
import { productionConfigSchema } from '../../src/config/productionConfig.js';
import { createEnvironment } from '../support/environment.js';

const ENVIRONMENT = {
  ...createEnvironment('https://drumo.example/', 'postgres://db.example/drumo'),
  TLS_PROXY_ADDRESSES: 'loopback',
  HYPERSWITCH_URL: 'https://hyperswitch.example',
  HYPERSWITCH_API_KEY: 'key',
  HYPERSWITCH_PROFILE_ID: 'profile',
  HYPERSWITCH_WEBHOOK_SECRET: 'secret',
};

function parseConfig(overrides) {
  return parseEnvironment(productionConfigSchema, {
    ...ENVIRONMENT,
    ...overrides,
  });
}

describe('production configuration', () => {
  it('drops the trailing slash of PUBLIC_URL', () => {
    expect(parseConfig({}).PUBLIC_URL).toBe('https://drumo.example');
  });

  it.for([
    'DATABASE_URL',
    'TOKEN_SECRET',
    'TICKET_SIGNING_KEYS',
    'HYPERSWITCH_URL',
    'HYPERSWITCH_WEBHOOK_SECRET',
  ])('names %s among the missing variables', name => {
    expect(() => parseEnvironment(productionConfigSchema, {})).toThrow(
      `${name} is not set`
    );
  });

  it('treats a blank variable as missing', () => {
    expect(() => parseConfig({ MAIL_FROM: ' ' })).toThrow(
      'MAIL_FROM is not set'
    );
  });

  it('refuses to start without TLS or a TLS proxy', () => {
    expect(() => parseConfig({ TLS_PROXY_ADDRESSES: '' })).toThrow(
      'declare the TLS proxy'
    );
  });

  it.for(['PUBLIC_URL', 'HYPERSWITCH_URL'])('refuses a cleartext %s', name => {
    expect(() => parseConfig({ [name]: 'http://drumo.example' })).toThrow(
      `${name}: expected an https URL`
    );
  });
});
