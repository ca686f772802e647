import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A retry would hide a failure for a second 15 s timeout. Queries refetch
      // on reconnection, in the foreground and when the rider asks.
      queries: { retry: false },
      // The default mode pauses an offline mutation and sends it later by itself.
      // `gcTime` drops its variables, which may hold a password, once unused.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
