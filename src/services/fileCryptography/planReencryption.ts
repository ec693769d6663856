import type { DataInput } from '@/security/KeyService';
import { readMessageHeader } from '@/security/packets/messageHeader';

import { readArmoredBlockHeader } from '../files/armoredBlock';
import { hasSurroundingText } from '../files/inspectFile';
import type { CryptoDependencies } from '../Services';
import type { FileCheck } from '../verification/checkFile';
import { verifyDetachedSignatures } from '../verification/detachedSignatures';
import { assertUnchanged } from '../verification/fileHashes';
import { isOwnerSignature, listSignatureLosses, type Loss } from './losses';
import { resolveRecipients } from './resolveRecipients';

export interface ReencryptionPlan {
  /** Primary key IDs of the known recipients, without the current and former owner keys. */
  recipientKeyIds: string[];
  /** True if the file is encrypted to the current owner key and to no former one. */
  isOwnerKeyCurrent: boolean;
  /** True if one of the signatures that the replacement invalidates is the owner's. */
  isSignedByOwner: boolean;
  /** The user must accept these before the file is replaced. */
  losses: Loss[];
  /** The `.sig` files that will not match the replacement. */
  staleSignatureIds: string[];
}

/**
 * Tells what encrypting a checked file again would keep and drop. It never prompts. If the content
 * will change too, pass the old one as `replacedContent`: signatures over it become stale as well.
 */
export async function planReencryption(
  dependencies: CryptoDependencies,
  { file, actualSha256, decryption }: FileCheck,
  replacedContent: DataInput | null = null,
): Promise<ReencryptionPlan> {
  const staleSignatures = await verifyDetachedSignatures(dependencies, file, replacedContent);
  const signatures = decryption ? [decryption.signature, ...staleSignatures] : staleSignatures;
  // This indexes the signers, so a sender who is also a recipient is then found by subkey ID.
  const losses = await listSignatureLosses(dependencies, signatures);

  const { fileStore } = dependencies;
  const readHeader = (await hasSurroundingText(fileStore, file))
    ? readArmoredBlockHeader
    : readMessageHeader;
  const header = await readHeader(fileStore, file.path);
  // A prompt may have been open since the check, and a changed header would add a recipient.
  await assertUnchanged(fileStore, { path: file.path, sha256: actualSha256 });
  const resolved = await resolveRecipients(dependencies, header.recipientKeyIds);
  for (const keyId of resolved.unknownKeyIds) losses.push({ type: 'unknownRecipient', keyId });
  if (header.hasHiddenRecipient) losses.push({ type: 'hiddenRecipient' });
  if (header.hasPassphrase) losses.push({ type: 'passphrase' });

  const { ownKeyId } = dependencies.settingsStore.getSettings();
  return {
    recipientKeyIds: resolved.recipients.map(({ keyId }) => keyId),
    isOwnerKeyCurrent: resolved.ownerKeyIds.length === 1 && resolved.ownerKeyIds[0] === ownKeyId,
    isSignedByOwner: signatures.some((signature) => isOwnerSignature(dependencies, signature)),
    losses,
    staleSignatureIds: staleSignatures.map(({ signatureFile }) => signatureFile.id),
  };
}
