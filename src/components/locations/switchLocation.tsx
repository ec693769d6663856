import { copyIn } from '@/components/transfer/copyIn';
import {
  getLegacyAccess,
  requestLegacyAccess,
  resolveLocation,
} from '@/services/locations/locationAccess';
import type { Services } from '@/services/Services';
import { showOverlay } from '@/store/overlayStore';

import { explainCopyOut } from './explainCopyOut';
import { LocationSheet, type LocationChoice } from './LocationSheet';
import { requestLocationAccess } from './requestLocationAccess';

async function restoreLegacyAccess(services: Services): Promise<void> {
  if ((await getLegacyAccess(services)) === 'blocked') await services.device.openAppSettings();
  else if (await requestLegacyAccess(services)) await switchLocation(services);
}

/** Shows the location sheet and carries out the user's choice. */
export async function switchLocation(services: Services): Promise<void> {
  const { settingsStore } = services;
  const currentLocation = await resolveLocation(services, settingsStore.getSettings().location);
  const legacyAccess = await getLegacyAccess(services);
  const choice = await showOverlay<LocationChoice>((close) => (
    <LocationSheet currentLocation={currentLocation} legacyAccess={legacyAccess} onClose={close} />
  ));

  if (choice === null) return;
  if (choice === 'copyIn') return copyIn(services, currentLocation);
  if (choice === 'copyOut') return explainCopyOut(services, currentLocation);
  if (choice === 'restoreAccess') return restoreLegacyAccess(services);
  if (await requestLocationAccess(services, choice)) {
    await settingsStore.updateSettings({ location: choice });
  }
}
