import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';

export function QueryProvider({ children }: { children: ReactNode }) {
  const { queryClient } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const ownerId = useAppStore('session', state => state.ownerId);
  const previousOwnerId = useRef<string | null>(null);

  // Queries pause while offline, and polling pauses in the background.
  useLayoutEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useLayoutEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  // A parent's effect runs last, so the queries that need a rider are already
  // disabled and only public ones are refetched after a sign-out.
  useEffect(() => {
    if (previousOwnerId.current) void queryClient.resetQueries();
    previousOwnerId.current = ownerId;
  }, [ownerId, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
