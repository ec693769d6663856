import { DEFAULT_LOCATION, LOCATION_NAMES } from '@/constants/locations';
import type { PathFailure } from '@/services/backup/coveredLocations';
import { findPathLocation } from '@/services/backup/manifestFormat';
import type { BatchFailure } from '@/services/batch/runBatch';

/** Returns "Tax / Receipt.jpg.asc". It names the location unless that is the default one. */
export function formatManifestPath(path: string): string {
  const location = findPathLocation(path) ?? DEFAULT_LOCATION;
  const names = path.split('/').slice(1);
  const isLocationImplied = location === DEFAULT_LOCATION && names.length > 0;
  return (isLocationImplied ? names : [LOCATION_NAMES[location], ...names]).join(' / ');
}

export function nameFailures(failures: PathFailure[]): BatchFailure<{ name: string }>[] {
  return failures.map(({ path, error }) => ({ item: { name: formatManifestPath(path) }, error }));
}
