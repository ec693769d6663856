import { MIB } from '@/constants/limits';
import type { CryptoProvider } from '@/types/adapters';
import { AppError } from '@/utils/errors';

import { parseKeySignature, type KeySignature } from './keySignature';
import { encodeHex, KEY_ID_BYTES, PacketTag, readPackets, readUint } from './packet';

export const MAX_PUBLIC_KEY_BYTES = 2 * MIB;
const MAX_PACKET_COUNT = 10_000;
const MIN_KEY_PACKET_BYTES = 6;
const MAX_KEY_PACKET_BYTES = 0xffff;
const FINGERPRINT_PREFIX = 0x99;

// The four user ID certifications and the subkey binding.
const BINDING_TYPES = new Set([0x10, 0x11, 0x12, 0x13, 0x18]);
// Revocations of the primary key and of a subkey. That of a user ID leaves the key valid.
const REVOCATION_TYPES = new Set([0x20, 0x28]);

/** The primary key or one subkey. */
interface KeyComponent {
  isRevoked: boolean;
  /** `Infinity` when the component does not expire. */
  expiresAtMs: number;
  allowsEncryption: boolean;
}

export interface PublicKey {
  keyId: string;
  fingerprint: string;
  /** `keyId`, then the ID of each subkey. */
  subkeyIds: string[];
  primaryKey: KeyComponent;
  subkeys: KeyComponent[];
}

/** A key packet and the signatures between it and the next key packet. */
interface PacketGroup {
  keyBody: Uint8Array;
  signatures: KeySignature[];
}

type Sha1Provider = Pick<CryptoProvider, 'computeSha1'>;

function createPacketGroup(keyBody: Uint8Array): PacketGroup {
  if (keyBody.length < MIN_KEY_PACKET_BYTES || keyBody.length > MAX_KEY_PACKET_BYTES) {
    throw new AppError('keyUnreadable', `Key packet is malformed (length=${keyBody.length})`);
  }
  // OpenKeychain stores no other version.
  if (keyBody[0] !== 4) {
    throw new AppError('keyUnreadable', `Key version must be 4 (version=${keyBody[0]})`);
  }
  return { keyBody, signatures: [] };
}

function groupPackets(bytes: Uint8Array): PacketGroup[] {
  const groups: PacketGroup[] = [];
  let packetCount = 0;
  for (const { tag, body, isComplete } of readPackets(bytes)) {
    packetCount += 1;
    if (packetCount > MAX_PACKET_COUNT) {
      throw new AppError('keyUnreadable', `Key has more than ${MAX_PACKET_COUNT} packets`);
    }
    const isPrimaryKey = tag === PacketTag.publicKey;
    if (!isComplete || isPrimaryKey !== (packetCount === 1)) {
      throw new AppError(
        'keyUnreadable',
        `Packet is truncated or out of order (tag=${tag}, packetCount=${packetCount})`,
      );
    }
    if (isPrimaryKey || tag === PacketTag.publicSubkey) groups.push(createPacketGroup(body));
    const signature = tag === PacketTag.signature ? parseKeySignature(body) : null;
    if (signature) groups[groups.length - 1]?.signatures.push(signature);
  }
  return groups;
}

/** RFC 9580, section 5.5.4.2. */
async function computeFingerprint(keyBody: Uint8Array, cryptoProvider: Sha1Provider) {
  const prefix = [FINGERPRINT_PREFIX, keyBody.length >> 8, keyBody.length & 0xff];
  const hashInput = new Uint8Array(prefix.length + keyBody.length);
  hashInput.set(prefix);
  hashInput.set(keyBody, prefix.length);
  return encodeHex(await cryptoProvider.computeSha1(hashInput));
}

function getKeyId(fingerprint: string): string {
  return fingerprint.slice(-2 * KEY_ID_BYTES);
}

function createComponent({ keyBody, signatures }: PacketGroup, primaryKeyId: string): KeyComponent {
  const [latestBinding] = signatures
    .filter(({ type, issuerKeyId }) => BINDING_TYPES.has(type) && issuerKeyId === primaryKeyId)
    .sort((first, second) => second.createdAtSeconds - first.createdAtSeconds);
  const createdAtSeconds = readUint(keyBody, 1, 4);
  const lifetimeSeconds = latestBinding?.keyLifetimeSeconds ?? 0;
  return {
    isRevoked: signatures.some(({ type }) => REVOCATION_TYPES.has(type)),
    expiresAtMs: lifetimeSeconds === 0 ? Infinity : (createdAtSeconds + lifetimeSeconds) * 1000,
    allowsEncryption: latestBinding?.allowsEncryption ?? false,
  };
}

/**
 * Parses one binary public key as the key manager exports it, or rejects with `keyUnreadable`.
 * Signatures are not verified: the key manager drops invalid self-signatures on import.
 */
export async function parsePublicKey(
  bytes: Uint8Array,
  cryptoProvider: Sha1Provider,
): Promise<PublicKey> {
  if (bytes.length > MAX_PUBLIC_KEY_BYTES) {
    const message = `Key exceeds ${MAX_PUBLIC_KEY_BYTES} bytes (length=${bytes.length})`;
    throw new AppError('keyUnreadable', message);
  }
  const [primaryGroup, ...subkeyGroups] = groupPackets(bytes);
  if (!primaryGroup) throw new AppError('keyUnreadable', 'bytes must not be empty');

  const fingerprint = await computeFingerprint(primaryGroup.keyBody, cryptoProvider);
  const keyId = getKeyId(fingerprint);
  const subkeyIds = [keyId];
  for (const { keyBody } of subkeyGroups) {
    subkeyIds.push(getKeyId(await computeFingerprint(keyBody, cryptoProvider)));
  }
  return {
    keyId,
    fingerprint,
    subkeyIds,
    primaryKey: createComponent(primaryGroup, keyId),
    subkeys: subkeyGroups.map((group) => createComponent(group, keyId)),
  };
}

/** Returns what the self-signatures give as the reason not to encrypt to a key at `timeMs`. */
export function getInvalidityCause(
  { primaryKey, subkeys }: PublicKey,
  timeMs: number,
): 'revoked' | 'expired' | null {
  if (primaryKey.isRevoked) return 'revoked';
  if (primaryKey.expiresAtMs <= timeMs) return 'expired';

  const encryptionKeys = [primaryKey, ...subkeys].filter((key) => key.allowsEncryption);
  if (encryptionKeys.length === 0) return null;
  const unrevokedKeys = encryptionKeys.filter((key) => !key.isRevoked);
  if (unrevokedKeys.length === 0) return 'revoked';
  return unrevokedKeys.every((key) => key.expiresAtMs <= timeMs) ? 'expired' : null;
}
