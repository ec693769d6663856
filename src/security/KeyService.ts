import type { KeyRef, KeyUsability, SignatureResult } from '@/types/keys';

/** Photos go by path and never enter the JS heap. Notes go as bytes and never reach the disk. */
export type DataInput = { path: string } | { bytes: Uint8Array };

export type ConnectionStatus = 'notInstalled' | 'unreachable' | 'notGranted' | 'granted';

interface PromptOption {
  /** When false, a request that needs interaction rejects with `promptRequired`. Default true. */
  allowPrompt?: boolean;
}

export interface EncryptOptions {
  /** Always added to the recipients. It signs when `sign` is true. */
  ownerKeyId: string;
  /** Primary key IDs of the recipients besides the owner. */
  recipientKeyIds: string[];
  sign: boolean;
  armor: boolean;
}

export interface EncryptRequest extends EncryptOptions, PromptOption {
  input: DataInput;
  /** A private path. It is deleted unless the call succeeds and the output is encrypted. */
  outputPath: string;
  /** Stored in the literal packet. Its extension decides whether compression is on. */
  innerFileName: string;
}

export interface DecryptRequest extends PromptOption {
  input: DataInput;
  /** A private path. It is deleted unless the call succeeds. */
  outputPath?: string;
  /**
   * Larger content rejects with `contentTooLarge`. Without `outputPath`, setting it returns the
   * content as `bytes`; with neither field the content is verified and discarded.
   */
  maxOutputBytes?: number;
  /**
   * A message that names none of these IDs rejects with `notEncryptedToOwner` before any call.
   * Null skips that check, so the key manager tries all its secret keys.
   */
  ownerKeys: Pick<KeyRef, 'keyId' | 'subkeyIds'>[] | null;
}

export interface DecryptResult {
  signature: SignatureResult;
  /** `none` is a signed-only message; `weak` is an outdated cipher or key. */
  encryption: 'strong' | 'weak' | 'none';
  /** From the literal packet: untrusted, and empty when absent. */
  innerFileName: string;
  /** Empty unless the request asked for the content in memory. */
  bytes: Uint8Array;
}

export interface DetachedSignRequest extends PromptOption {
  input: DataInput;
  ownerKeyId: string;
  armor: boolean;
}

export interface DetachedVerifyRequest extends PromptOption {
  input: DataInput;
  signature: Uint8Array;
}

/**
 * OpenPGP operations, performed by the key manager. Failures are `AppError`s. Canceling a prompt is
 * not a failure: a picker returns no key, and any other method rejects with `OperationCanceled`.
 */
export interface KeyService {
  isInstalled(): Promise<boolean>;
  /** Never prompts. */
  getConnectionStatus(): Promise<ConnectionStatus>;
  requestConnection(): Promise<void>;
  selectOwnerKey(): Promise<KeyRef | null>;
  /** Has the key manager offer to generate a key with the user ID `DEMO_USER_ID`. */
  createDemoKey(): Promise<KeyRef | null>;
  selectPublicKeys(): Promise<KeyRef[]>;
  /** Never prompts. Returns null when the key manager lacks the key. `isOwn` is false. */
  getKeyRef(keyId: string): Promise<KeyRef | null>;
  /** Never prompts. Encrypts one byte to the key. */
  getKeyUsability(keyId: string): Promise<KeyUsability>;
  /** Never prompts. False if the app could not decrypt what it encrypts to the key now. */
  hasSecretKey(keyId: string): Promise<boolean>;
  /** Never prompts. Returns the armored public key, or rejects with `keyMissing`. */
  exportPublicKey(keyId: string): Promise<Uint8Array>;
  encryptData(request: EncryptRequest): Promise<void>;
  decryptData(request: DecryptRequest): Promise<DecryptResult>;
  createDetachedSignature(request: DetachedSignRequest): Promise<Uint8Array>;
  /** A `signature` that cannot be parsed gives the status `invalid`. */
  verifyDetachedSignature(request: DetachedVerifyRequest): Promise<SignatureResult>;
  /**
   * Defers every prompt until the returned function is called. A deferred request leaves the queue,
   * so requests that need no prompt keep running.
   */
  suspendPrompts(): () => void;
}
