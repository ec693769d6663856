import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getFile } from '@/database/files/fileLookups';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { listArchiveEntries } from '@/services/archive/openArchive';
import type { OpenOptions } from '@/services/verification/checkFile';

interface Attempt {
  attemptNumber: number;
  openOptions?: OpenOptions;
}

/** Lists a ZIP once, because that may prompt. Its index entry stays current. */
export function useArchive(fileId: string) {
  const services = useServices();
  const [{ attemptNumber, openOptions }, setAttempt] = useState<Attempt>({ attemptNumber: 1 });
  const fileQuery = useIndexQuery(['archiveFile', fileId], ({ database }) =>
    getFile(database, fileId),
  );
  const entriesQuery = useQuery({
    queryKey: ['archiveEntries', fileId, attemptNumber, openOptions],
    queryFn: () => listArchiveEntries(services, fileId, openOptions),
    refetchOnWindowFocus: false,
  });

  return {
    file: fileQuery.isError ? undefined : fileQuery.data,
    entries: entriesQuery.data,
    error: fileQuery.error ?? entriesQuery.error,
    openOptions,
    retryListing: (nextOptions = openOptions) =>
      setAttempt({ attemptNumber: attemptNumber + 1, openOptions: nextOptions }),
  };
}
