import type { FileEntry } from '@/types/files';
import type { KeyRef, SignatureResult } from '@/types/keys';

import { getOwnerKeyIds, resolveKeyRef, type KeyDependencies } from '../keys/keyLookup';

/** A signature, a means of decryption or a text that a file has and its replacement cannot have. */
export type Loss =
  | { type: 'signature'; keyId: string; keyRef: KeyRef | null }
  | { type: 'unknownRecipient'; keyId: string }
  | { type: 'hiddenRecipient' }
  | { type: 'passphrase' }
  | { type: 'surroundingText' };

/** Resolves to true if the user accepts `losses`, and to false to leave `file` unchanged. */
export type ConfirmLosses = (file: FileEntry, losses: Loss[]) => Promise<boolean>;

/**
 * True if only the owner can have made `signature`. An issuer ID without the key is unverified, and
 * a revoked or weak key may have been used by someone else, so neither is renewed.
 */
export function isOwnerSignature(
  dependencies: KeyDependencies,
  { status, signerKeyId }: SignatureResult,
): boolean {
  const isAuthentic = status === 'valid' || status === 'expiredKey';
  return isAuthentic && getOwnerKeyIds(dependencies).some((keyId) => keyId === signerKeyId);
}

/** Describes those of `signatures` that the owner cannot make again. */
export async function listSignatureLosses(
  dependencies: KeyDependencies,
  signatures: SignatureResult[],
): Promise<Loss[]> {
  const losses: Loss[] = [];
  for (const signature of signatures) {
    const keyId = signature.signerKeyId;
    if (keyId === null || isOwnerSignature(dependencies, signature)) continue;
    losses.push({ type: 'signature', keyId, keyRef: await resolveKeyRef(dependencies, keyId) });
  }
  return losses;
}
