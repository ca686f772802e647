import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useSessionGeneration } from '../../hooks/useSessionGeneration';

export function QueryProvider({ children }: { children: ReactNode }) {
  const { queryClient } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const sessionGeneration = useSessionGeneration();

  // Queries pause while offline, and polling pauses in the background.
  useLayoutEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useLayoutEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  // A parent's effect runs last, so the queries that need a rider are already
  // disabled and only public ones are refetched after a sign-out.
  useEffect(() => {
    if (sessionGeneration > 0) void queryClient.resetQueries();
  }, [sessionGeneration, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
