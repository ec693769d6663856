import type { PlaintextStore } from '@/security/PlaintextStore';
import type { Adapters } from '@/types/adapters';
import { waitForState } from '@/utils/waitForState';

type ExternalScreens = Pick<Adapters, 'openKeychainLauncher' | 'shareSheet' | 'systemPicker'>;

/**
 * Returns adapters that wait while the app is locked. Work that ends after the lock would otherwise
 * open a share sheet or a picker above the lock screen, and hand its files to anyone.
 */
export function deferExternalScreens(
  { openKeychainLauncher, shareSheet, systemPicker }: ExternalScreens,
  plaintextStore: PlaintextStore,
): ExternalScreens {
  async function runUnlocked<Result>(operation: () => Promise<Result>): Promise<Result> {
    await waitForState(plaintextStore.state, ({ isLocked }) => !isLocked);
    return operation();
  }

  return {
    openKeychainLauncher: {
      openApp: () => runUnlocked(() => openKeychainLauncher.openApp()),
      openStorePage: () => runUnlocked(() => openKeychainLauncher.openStorePage()),
      openKeyImport: (keyBytes) => runUnlocked(() => openKeychainLauncher.openKeyImport(keyBytes)),
    },
    shareSheet: {
      shareFile: (...args) => runUnlocked(() => shareSheet.shareFile(...args)),
      openInOtherApp: (...args) => runUnlocked(() => shareSheet.openInOtherApp(...args)),
    },
    systemPicker: {
      pickFiles: () => runUnlocked(() => systemPicker.pickFiles()),
      pickSaveTarget: (fileName) => runUnlocked(() => systemPicker.pickSaveTarget(fileName)),
      pickDirectory: (options) => runUnlocked(() => systemPicker.pickDirectory(options)),
    },
  };
}
