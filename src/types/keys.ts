/** Display data of a key. The key itself stays in the key manager. IDs are uppercase hex. */
export interface KeyRef {
  keyId: string;
  userId: string;
  fingerprint: string;
  /** The IDs by which a message can name this key: `keyId` and each subkey ID. */
  subkeyIds: string[];
  /** True for the current owner key and for former ones. */
  isOwn: boolean;
}

/** Whether the key manager encrypts to a key and, if it does not, the cause. */
export type KeyUsability = 'usable' | 'missing' | 'expired' | 'revoked' | 'unusable';

export type SignatureStatus =
  | 'none'
  | 'unchecked'
  | 'valid'
  | 'invalid'
  | 'unknownKey'
  | 'expiredKey'
  | 'revokedKey'
  | 'weakKey';

export interface SignatureResult {
  status: Exclude<SignatureStatus, 'unchecked'>;
  /** Null for `none` and `invalid`. For `unknownKey` it may be a subkey ID. */
  signerKeyId: string | null;
}
