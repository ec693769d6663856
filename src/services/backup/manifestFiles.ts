import { MANIFESTS_DIRECTORY_NAME, MAX_MANIFEST_BYTES } from '@/constants/backup';
import type { ErrorCode } from '@/constants/errorMessages';
import type { DecryptResult } from '@/security/KeyService';
import { AppError, getErrorCode } from '@/utils/errors';
import { joinPath } from '@/utils/paths';

import { withStagingFile } from '../files/staging';
import { getOwnerKeyIds } from '../keys/keyLookup';
import type { BackupContext } from './backupContext';
import { decryptWithAnyKey, withOwnerCiphertext } from './backupCryptography';
import {
  assertManifestFits,
  parseManifest,
  serializeManifest,
  type Manifest,
} from './manifestFormat';

/** What the name of a manifest claims, so that a list of backups needs no decryption. */
export interface ManifestSummary {
  name: string;
  createdAt: string;
  fileCount: number;
}

export interface VerifiedManifest extends Manifest {
  name: string;
  isSignedByOwner: boolean;
}

const MANIFEST_NAME = /^([\d-]{10})T(\d\d)-(\d\d)-(\d\d)Z_(\d{1,9})-files_[\da-f]{8}\.json\.gpg$/;
// Wider, so that it includes the copies that a sync tool makes, but no hidden or temporary file.
const POSSIBLE_MANIFEST_NAME = /^[^.].*\.(json|gpg)/i;

const MANIFEST_ERROR_CODES: Partial<Record<ErrorCode, ErrorCode>> = {
  contentTooLarge: 'manifestTooLarge',
  fileDamaged: 'manifestInvalid',
  fileEmpty: 'manifestInvalid',
  notOpenPgp: 'manifestInvalid',
  notOpenPgpMessage: 'manifestInvalid',
  notEncryptedToOwner: 'manifestNotForOwner',
  secretKeyMissing: 'manifestNotForOwner',
};

export function getManifestPath(name: string): string {
  return joinPath(MANIFESTS_DIRECTORY_NAME, name);
}

export function parseManifestName(name: string): ManifestSummary | null {
  if (!MANIFEST_NAME.test(name)) return null;
  const createdAt = name.replace(MANIFEST_NAME, '$1T$2:$3:$4.000Z');
  const fileCount = Number(name.replace(MANIFEST_NAME, '$5'));
  return Number.isNaN(Date.parse(createdAt)) ? null : { name, createdAt, fileCount };
}

/** Lists every file that may be a manifest, newest first. */
export async function listManifestNames({ repository }: BackupContext): Promise<string[]> {
  const names = (await repository.listFiles(MANIFESTS_DIRECTORY_NAME)).map(({ name }) => name);
  return names
    .filter((name) => POSSIBLE_MANIFEST_NAME.test(name))
    .sort()
    .reverse();
}

/** Signs and encrypts `manifest`, writes it under a new name and returns that name. */
export async function writeManifest(context: BackupContext, manifest: Manifest): Promise<string> {
  const time = manifest.createdAt.replace(/\.\d+Z$/, 'Z').replaceAll(':', '-');
  const suffix = context.cryptoProvider.createUuid().slice(0, 8);
  const name = `${time}_${manifest.files.length}-files_${suffix}.json.gpg`;
  const input = { bytes: serializeManifest(manifest) };
  await withOwnerCiphertext(
    context,
    { input, innerFileName: 'manifest.json', sign: true },
    ({ path, sha256 }) => context.repository.writeFile(getManifestPath(name), path, sha256),
  );
  return name;
}

async function decryptManifest(context: BackupContext, name: string): Promise<DecryptResult> {
  const { repository } = context;
  const item = await repository.findFile(getManifestPath(name));
  if (!item) throw new AppError('fileNotFound', `manifest is missing (name=${name})`);
  assertManifestFits(item.sizeBytes ?? 0);
  try {
    return await withStagingFile(context, async (path) => {
      await repository.copyToPath(item, path);
      return decryptWithAnyKey(context, { input: { path }, maxOutputBytes: MAX_MANIFEST_BYTES });
    });
  } catch (error) {
    const errorCode = MANIFEST_ERROR_CODES[getErrorCode(error)];
    if (!errorCode) throw error;
    throw new AppError(errorCode, `manifest does not decrypt (name=${name})`, { cause: error });
  }
}

/** Rejects unless the manifest decrypts, has no invalid signature and matches the schema. */
export async function readManifest(
  context: BackupContext,
  name: string,
): Promise<VerifiedManifest> {
  const { bytes, signature } = await decryptManifest(context, name);
  if (signature.status === 'invalid') {
    throw new AppError('manifestSignatureInvalid', `signature is invalid (name=${name})`);
  }
  const isOwnerKey = getOwnerKeyIds(context).some((keyId) => keyId === signature.signerKeyId);
  return {
    ...parseManifest(bytes),
    name,
    isSignedByOwner: signature.status === 'valid' && isOwnerKey,
  };
}
