import { findDirectory } from '@/database/directories';
import { useCurrentLocation } from '@/hooks/locations/useCurrentLocation';
import { useIndexQuery } from '@/hooks/useIndexQuery';

/** The directory for new files. It falls back to the root of the current location. */
export function useTargetDirectory(requestedDirectoryId: string | undefined) {
  const location = useCurrentLocation();
  const directoryId = requestedDirectoryId ?? location;
  const { data: directory } = useIndexQuery(
    ['targetDirectory', directoryId, location],
    async ({ database }) =>
      (await findDirectory(database, directoryId)) ?? findDirectory(database, location),
  );
  return directory;
}
