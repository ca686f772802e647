export * from './ApiError';
export type { ApiClient } from './createApiClient';
