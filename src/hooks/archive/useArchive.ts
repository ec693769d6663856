import { useServices } from '@/contexts/ServicesContext';
import { getFile } from '@/database/files/fileLookups';
import { useContentQuery } from '@/hooks/useContentQuery';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { listArchiveEntries } from '@/services/archive/openArchive';

/** Lists a ZIP once. Its index entry stays current. */
export function useArchive(fileId: string) {
  const services = useServices();
  const fileQuery = useIndexQuery(['archiveFile', fileId], ({ database }) =>
    getFile(database, fileId),
  );
  const entriesQuery = useContentQuery(['archiveEntries', fileId], (openOptions) =>
    listArchiveEntries(services, fileId, openOptions),
  );

  return {
    file: fileQuery.isError ? undefined : fileQuery.data,
    entries: entriesQuery.content,
    error: fileQuery.error ?? entriesQuery.error,
    openOptions: entriesQuery.openOptions,
    retryListing: entriesQuery.reloadContent,
  };
}
