import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useIsLocked } from '@/hooks/lock/useIsLocked';
import type { FileEntry } from '@/types/files';

/** Returns the cached thumbnail of `file`, or null. It never calls the key manager. */
export function useThumbnailUri(file: Pick<FileEntry, 'thumbnailId'>): string | null {
  const { thumbnailCache } = useServices();
  const isLocked = useIsLocked();
  const thumbnailId = isLocked ? null : file.thumbnailId;
  const { data } = useQuery({
    queryKey: ['thumbnail', thumbnailId],
    queryFn: thumbnailId === null ? skipToken : () => thumbnailCache.loadUri(thumbnailId),
    // A changed image gets a new `thumbnailId`.
    staleTime: Infinity,
  });
  return thumbnailId === null ? null : (data ?? thumbnailCache.getLoadedUri(thumbnailId));
}
