import type { SetupStatus } from './SetupCheck';

/** What the user has to do next. `backUpKey` follows once all three items pass. */
export type SetupStep = 'install' | 'launch' | 'connect' | 'chooseKey' | 'backUpKey';

export function getSetupStep({ connectionStatus, ownerKey }: SetupStatus): SetupStep {
  if (connectionStatus === 'notInstalled') return 'install';
  if (connectionStatus === 'unreachable') return 'launch';
  if (connectionStatus !== 'granted') return 'connect';
  return ownerKey ? 'backUpKey' : 'chooseKey';
}
