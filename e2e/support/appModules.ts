// packages/mobile is CommonJS, and Node cannot import its TypeScript exports by name.
import { createRequire } from 'node:module';
import type * as Settings from '../../packages/mobile/dev/preview/settings';
import type * as StorageEntries from '../../packages/mobile/dev/preview/storageEntries';
import type * as I18n from '../../packages/mobile/src/i18n/createI18n';

const loadAppModule = createRequire(
  new URL('../../packages/mobile/', import.meta.url)
);

export const { SETTINGS_STORAGE_KEY } = loadAppModule(
  './dev/preview/settings'
) as typeof Settings;

export const { createSessionEntries } = loadAppModule(
  './dev/preview/storageEntries'
) as typeof StorageEntries;

export const { createI18n } = loadAppModule(
  './src/i18n/createI18n'
) as typeof I18n;
