import { DEMO_USER_ID } from '@/constants/keys';
import type {
  ConnectionStatus,
  DecryptRequest,
  DecryptResult,
  DetachedSignRequest,
  DetachedVerifyRequest,
  EncryptRequest,
  KeyService,
} from '@/security/KeyService';
import type { KeyRef, KeyUsability, SignatureResult } from '@/types/keys';
import type { OpenKeychainModule } from '@/types/openKeychain';

import { decryptData } from './decryptData';
import { createDetachedSignature, verifyDetachedSignature } from './detachedSignatures';
import { encryptData } from './encryptData';
import { exportKey, getKeyRef } from './keyLookup';
import { getKeyUsability, hasSecretKey } from './keyProbes';
import { selectPublicKeys, selectSecretKey } from './keySelection';
import type { OperationContext } from './operationContext';
import { isUnavailableError, RequestQueue } from './RequestQueue';
import { requireSuccess } from './responses';

interface KeyServiceDependencies extends Omit<OperationContext, 'queue'> {
  openKeychain: OpenKeychainModule;
  /** Called when an operation fails with `keyManagerUnavailable` or `keyManagerTimeout`. */
  onUnavailable: () => void;
}

const CONNECTION_STATUSES = {
  success: 'granted',
  interactionRequired: 'notGranted',
  error: 'unreachable',
} as const;

export class OpenKeychainKeyService implements KeyService {
  private readonly openKeychain: OpenKeychainModule;
  private readonly context: OperationContext;

  constructor({
    openKeychain,
    fileStore,
    cryptoProvider,
    clock,
    onUnavailable,
  }: KeyServiceDependencies) {
    this.openKeychain = openKeychain;
    const queue = new RequestQueue(openKeychain, onUnavailable);
    this.context = { queue, fileStore, cryptoProvider, clock };
  }

  isInstalled(): Promise<boolean> {
    return this.openKeychain.isInstalled();
  }

  async getConnectionStatus(): Promise<ConnectionStatus> {
    if (!(await this.isInstalled())) return 'notInstalled';
    try {
      const { status } = await this.context.queue.checkPermission();
      return CONNECTION_STATUSES[status];
    } catch (error) {
      if (isUnavailableError(error)) return 'unreachable';
      throw error;
    }
  }

  async requestConnection(): Promise<void> {
    const response = await this.context.queue.sendRequest({ action: 'CHECK_PERMISSION' }, 1);
    requireSuccess(response, 'CHECK_PERMISSION');
  }

  selectOwnerKey(): Promise<KeyRef | null> {
    return selectSecretKey(this.context);
  }

  createDemoKey(): Promise<KeyRef | null> {
    return selectSecretKey(this.context, { userId: DEMO_USER_ID });
  }

  selectPublicKeys(): Promise<KeyRef[]> {
    return selectPublicKeys(this.context);
  }

  getKeyRef(keyId: string): Promise<KeyRef | null> {
    return getKeyRef(this.context, keyId);
  }

  getKeyUsability(keyId: string): Promise<KeyUsability> {
    return getKeyUsability(this.context, keyId);
  }

  hasSecretKey(keyId: string): Promise<boolean> {
    return hasSecretKey(this.context, keyId);
  }

  exportPublicKey(keyId: string): Promise<Uint8Array> {
    return exportKey(this.context, { keyId, armor: true });
  }

  async encryptData(request: EncryptRequest): Promise<void> {
    try {
      await encryptData(this.context, request);
    } catch (error) {
      await this.context.fileStore.deletePath(request.outputPath);
      throw error;
    }
  }

  async decryptData(request: DecryptRequest): Promise<DecryptResult> {
    try {
      return await decryptData(this.context, request);
    } catch (error) {
      // OpenKeychain streams all plaintext before it checks integrity.
      if (request.outputPath) await this.context.fileStore.deletePath(request.outputPath);
      throw error;
    }
  }

  createDetachedSignature(request: DetachedSignRequest): Promise<Uint8Array> {
    return createDetachedSignature(this.context, request);
  }

  verifyDetachedSignature(request: DetachedVerifyRequest): Promise<SignatureResult> {
    return verifyDetachedSignature(this.context, request);
  }

  suspendPrompts(): () => void {
    return this.context.queue.suspendPrompts();
  }
}
