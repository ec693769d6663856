import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { saveKeyRef } from '@/database/keyRefs';
import type { ConnectionStatus } from '@/security/KeyService';
import type { KeyRef } from '@/types/keys';
import { hasErrorCode, ignoreFailure } from '@/utils/errors';

import type { Services } from '../Services';

export interface SetupStatus {
  connectionStatus: ConnectionStatus | 'checking';
  /** Null until a key is chosen, and while the key manager cannot decrypt with it. */
  ownerKey: KeyRef | null;
}

type Dependencies = Pick<Services, 'database' | 'keyService' | 'settingsStore'>;

/** Tracks whether the key manager is installed, is connected and holds the owner key. */
export class SetupCheck {
  readonly state = createStore<SetupStatus>(() => ({
    connectionStatus: 'checking',
    ownerKey: null,
  }));

  // Closing a prompt resumes the app, whose check must not overwrite the one for the new key.
  private readonly runExclusively = pLimit(1);

  constructor(private readonly dependencies: Dependencies) {}

  /** Never prompts and never rejects. */
  refreshStatus(): Promise<void> {
    return this.runExclusively(async () => {
      const { database, keyService } = this.dependencies;
      try {
        const connectionStatus = await keyService.getConnectionStatus();
        const ownerKey = connectionStatus === 'granted' ? await this.loadOwnerKey() : null;
        // Set before the write, during which another request may report a newer status.
        this.state.setState({ connectionStatus, ownerKey });
        // The row is only a cache, and a full disk must not keep the user from deleting files.
        if (ownerKey) await ignoreFailure(saveKeyRef(database, ownerKey));
      } catch (error) {
        if (hasErrorCode(error, 'keyMissing', 'keyUnreadable', 'contentTooLarge')) {
          // The connection works, so the user must be able to choose another key.
          this.state.setState({ connectionStatus: 'granted', ownerKey: null });
        } else {
          await this.reportUnavailable();
        }
      }
    });
  }

  /** Records that a request could not reach the key manager, without sending it another. */
  async reportUnavailable(): Promise<void> {
    const connectionStatus = await this.dependencies.keyService.isInstalled().then(
      (isInstalled): ConnectionStatus => (isInstalled ? 'unreachable' : 'notInstalled'),
      (): ConnectionStatus => 'unreachable',
    );
    this.state.setState({ connectionStatus, ownerKey: null });
  }

  /** Makes `keyRef` the owner key. Files encrypted to the previous one stay readable. */
  async setOwnerKey(keyRef: KeyRef): Promise<void> {
    const { settingsStore } = this.dependencies;
    const { ownKeyId, formerOwnKeyIds, defaultRecipientKeyIds } = settingsStore.getSettings();
    await settingsStore.updateSettings({
      ownKeyId: keyRef.keyId,
      formerOwnKeyIds: [...formerOwnKeyIds, ownKeyId].filter((id) => id && id !== keyRef.keyId),
      defaultRecipientKeyIds: defaultRecipientKeyIds.filter((id) => id !== keyRef.keyId),
    });
    await this.refreshStatus();
  }

  private async loadOwnerKey(): Promise<KeyRef | null> {
    const { keyService, settingsStore } = this.dependencies;
    const { ownKeyId } = settingsStore.getSettings();
    const keyRef = ownKeyId ? await keyService.getKeyRef(ownKeyId) : null;
    if (!keyRef || !(await keyService.hasSecretKey(ownKeyId))) return null;
    return { ...keyRef, isOwn: true };
  }
}
