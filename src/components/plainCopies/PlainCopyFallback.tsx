import type { UseQueryResult } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Skeleton } from '@/components/primitives/Skeleton';
import { SIZES } from '@/constants/layout';
import { getUserMessage } from '@/utils/errors';

export const LIFETIME_MESSAGE =
  'Plain copies are removed a minute after you leave Sealfolio, and when it restarts. Your encrypted files stay.';

interface PlainCopyFallbackProps {
  query: Pick<UseQueryResult, 'isPending' | 'error' | 'refetch'>;
  emptyTitle: string;
}

/** The loading, error and empty states of a query that has no copy to show. */
export function PlainCopyFallback({ query, emptyTitle }: PlainCopyFallbackProps) {
  if (query.isPending) return <Skeleton height={SIZES.row} />;
  if (query.error) {
    return (
      <EmptyState icon={TriangleAlert} tone="error" title={getUserMessage(query.error)}>
        <Button label="Try again" onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  const message = `To make one, select a file and choose Decrypt. ${LIFETIME_MESSAGE}`;
  return <EmptyState icon={Lock} title={emptyTitle} message={message} />;
}
