import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/primitives/EmptyState';
import type { SearchFilter } from '@/types/files';

export function NoResults({ filter }: { filter: SearchFilter }) {
  const message =
    filter === 'all'
      ? 'Check the spelling, or try fewer letters.'
      : 'Try another filter, or choose All.';
  return <EmptyState icon={SearchX} title="No results" message={message} />;
}
