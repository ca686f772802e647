import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ErrorState } from './ErrorState';
import { OfflineState } from './OfflineState';
import { SkeletonRows } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  offlineMessage?: string;
  isCompact?: boolean;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
  offlineMessage,
  isCompact,
}: QueryFallbackProps) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineState message={offlineMessage} isCompact={isCompact} />;
  }
  if (!query.error) return skeleton;
  return (
    <ErrorState
      error={query.error}
      onRetry={() => void query.refetch()}
      isCompact={isCompact}
    />
  );
}
