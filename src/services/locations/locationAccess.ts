import { DEFAULT_LOCATION } from '@/constants/locations';
import type { Services } from '@/services/Services';
import { STORAGE_LOCATIONS, type StorageLocation } from '@/types/files';
import type { PermissionStatus } from '@/types/imaging';

type Dependencies = Pick<Services, 'device' | 'storagePaths'>;

/** The storage permission, or `unsupported` above API 29. */
export type LegacyAccess = PermissionStatus | 'unsupported';

/** True for Download, Pictures and DCIM, which need API 29 or lower and the storage permission. */
export function isLegacyLocation(location: StorageLocation): boolean {
  return location !== 'appPublic' && location !== 'private';
}

export async function getLegacyAccess({
  device,
  storagePaths,
}: Dependencies): Promise<LegacyAccess> {
  return storagePaths.legacyDirectories ? device.getStoragePermission() : 'unsupported';
}

/** Includes the legacy locations on an older device, unless the user has denied the permission. */
export function listVisibleLocations(access: LegacyAccess): StorageLocation[] {
  const hasLegacyLocations = access === 'granted' || access === 'undetermined';
  return STORAGE_LOCATIONS.filter((location) => hasLegacyLocations || !isLegacyLocation(location));
}

/** Includes the legacy locations only while the app may use them. It never prompts. */
export async function listAccessibleLocations(
  dependencies: Dependencies,
): Promise<StorageLocation[]> {
  const hasLegacyAccess = (await getLegacyAccess(dependencies)) === 'granted';
  return STORAGE_LOCATIONS.filter((location) => hasLegacyAccess || !isLegacyLocation(location));
}

export async function isLocationAccessible(
  dependencies: Dependencies,
  location: StorageLocation,
): Promise<boolean> {
  return !isLegacyLocation(location) || (await getLegacyAccess(dependencies)) === 'granted';
}

/** Returns `location` if the app may use it now, and otherwise the default. It never prompts. */
export async function resolveLocation(
  dependencies: Dependencies,
  location: StorageLocation,
): Promise<StorageLocation> {
  return (await isLocationAccessible(dependencies, location)) ? location : DEFAULT_LOCATION;
}

/** Requests the storage permission unless the app has it. Resolves to whether it is granted. */
export async function requestLegacyAccess(dependencies: Dependencies): Promise<boolean> {
  const access = await getLegacyAccess(dependencies);
  if (access === 'unsupported') return false;
  if (access === 'granted') return true;
  return (await dependencies.device.requestStoragePermission()) === 'granted';
}
