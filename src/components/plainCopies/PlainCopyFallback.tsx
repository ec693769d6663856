import type { UseQueryResult } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';

import { EmptyState } from '@/components/primitives/EmptyState';
import { ErrorState } from '@/components/primitives/ErrorState';
import { SkeletonRows } from '@/components/primitives/SkeletonRows';

export const LIFETIME_MESSAGE =
  'Plain copies are removed a minute after you leave Sealfolio, and when it restarts. Your encrypted files stay.';

interface PlainCopyFallbackProps {
  query: Pick<UseQueryResult, 'isPending' | 'error' | 'refetch'>;
  emptyTitle: string;
}

/** The loading, error and empty states of a query that has no copy to show. */
export function PlainCopyFallback({ query, emptyTitle }: PlainCopyFallbackProps) {
  if (query.isPending) return <SkeletonRows label="Loading plain copies" />;
  if (query.error) {
    return (
      <ErrorState
        title="Could not read the plain copies"
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  const message = `To make one, select a file and choose Decrypt. ${LIFETIME_MESSAGE}`;
  return <EmptyState icon={Lock} title={emptyTitle} message={message} />;
}
