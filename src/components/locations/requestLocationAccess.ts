import { LOCATION_NAMES } from '@/constants/locations';
import { isLegacyLocation, requestLegacyAccess } from '@/services/locations/locationAccess';
import type { Services } from '@/services/Services';
import { showToast } from '@/store/toastStore';
import type { StorageLocation } from '@/types/files';

/** Requests the permission that `location` needs, if any, and explains a denial in a toast. */
export async function requestLocationAccess(
  services: Services,
  location: StorageLocation,
): Promise<boolean> {
  if (!isLegacyLocation(location) || (await requestLegacyAccess(services))) return true;
  showToast({
    tone: 'warning',
    message: `The ${LOCATION_NAMES[location]} folder is hidden because it needs the storage permission.`,
    action: { label: 'System settings', onPress: () => services.device.openAppSettings() },
  });
  return false;
}
