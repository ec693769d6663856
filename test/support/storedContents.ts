import { createHash } from 'node:crypto';

import { listSubtree } from '@/database/directories';
import { getSubtreeTotals, listCategoryTotals } from '@/database/directoryTotals';
import { listTopDirectories } from '@/database/health/integrityChecks';
import { getLocationPath } from '@/services/directories/locationRoots';
import { listSignatures } from '@/services/files/attachments';
import { scanAllFiles } from '@/services/health/scanAllFiles';
import type { Services } from '@/services/Services';
import { verifyFile } from '@/services/verification/verifyFile';
import type { FileEntry } from '@/types/files';

import { listFiles, listPathsBelow } from './testFiles';
import { decryptBytes, getTestKeys } from './testKeys';

/** Maps `<location>/<path>`, or `<location>/trash/<original path>`, to the digest of the content. */
export type StoredContents = Record<string, string>;

/** Stands for the content of a detached signature, which only a verification can judge. */
export const SIGNATURE = 'signature';

const LOCATIONS = ['appPublic', 'private'] as const;
const verifiedHashLists = new Set<string>();
const digestsByCiphertext = new Map<string, string>();

export function computeDigest(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

async function readContentDigest({ fileStore }: Services, path: string): Promise<string> {
  if (path.endsWith('.sig')) return SIGNATURE;
  const bytes = await fileStore.readBytes(path);
  const storedDigest = computeDigest(bytes);
  if (!/\.(asc|gpg)$/.test(path)) return storedDigest;
  const { owner: recipient } = await getTestKeys();
  const digest =
    digestsByCiphertext.get(storedDigest) ??
    computeDigest((await decryptBytes(bytes, { recipient })).bytes);
  digestsByCiphertext.set(storedDigest, digest);
  return digest;
}

async function listDiskFiles({ fileStore, storagePaths }: Services) {
  const files: { path: string; key: string }[] = [];
  for (const location of LOCATIONS) {
    const rootPath = getLocationPath(storagePaths, location) ?? '';
    for (const path of await listPathsBelow(fileStore, rootPath)) {
      const key = path.replace(rootPath, location).replace(/\.sealfolio-trash\/[^/]+/, 'trash');
      if (!path.endsWith('/.nomedia')) files.push({ path, key });
    }
  }
  return files;
}

/** Decrypts every file on disk without the index or the key manager. Keys in the trash can repeat. */
export async function listStoredContents(services: Services): Promise<[string, string][]> {
  const entries: [string, string][] = [];
  for (const { path, key } of await listDiskFiles(services)) {
    entries.push([key, await readContentDigest(services, path)]);
  }
  return entries.sort();
}

export async function readStoredContents(services: Services): Promise<StoredContents> {
  return Object.fromEntries(await listStoredContents(services));
}

/** Lists the files of every location and of the trash. */
export async function listIndexedFiles(services: Services): Promise<FileEntry[]> {
  const files: FileEntry[] = [];
  for (const topDirectory of await listTopDirectories(services.database)) {
    for (const { id } of await listSubtree(services.database, topDirectory.id)) {
      files.push(...(await listFiles(services, id)));
    }
  }
  return files;
}

export async function scanStorage(services: Services): Promise<void> {
  expect(await scanAllFiles(services, new AbortController().signal)).toBe(0);
}

function sumSizeBytes(items: { sizeBytes: number }[]): number {
  return items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** A temporary file on disk fails this too, because it has no row. */
export async function expectIndexToMatchDisk(services: Services): Promise<void> {
  const { database, fileStore, storagePaths } = services;
  const files = await listIndexedFiles(services);
  const sizesByPath: Record<string, number | undefined> = {};
  for (const { path } of await listDiskFiles(services)) {
    sizesByPath[path] = (await fileStore.getFileStat(path))?.sizeBytes;
  }
  expect(files.map(({ path, sizeBytes }) => [path, sizeBytes]).sort()).toEqual(
    Object.entries(sizesByPath).sort(),
  );

  expect(sumSizeBytes(await listCategoryTotals(database))).toBe(sumSizeBytes(files));
  for (const location of LOCATIONS) {
    const liveFiles = files.filter((file) => file.location === location && !file.trashedAt);
    expect(await getSubtreeTotals(database, getLocationPath(storagePaths, location) ?? '')).toEqual(
      {
        fileCount: liveFiles.length,
        encryptedCount: liveFiles.filter(({ encrypted }) => encrypted).length,
        sizeBytes: sumSizeBytes(liveFiles),
      },
    );
  }
}

/** The result depends only on the recorded hash and the stored bytes, so each case runs once. */
export async function expectNoInvalidFile(services: Services): Promise<void> {
  const { fileStore } = services;
  const files = await listIndexedFiles(services);
  expect(files.filter(({ sigStatus }) => sigStatus === 'invalid')).toEqual([]);
  for (const file of files.filter(({ name }) => !name.endsWith('.sig'))) {
    const hashes = [file.sha256];
    for (const { path } of [file, ...(await listSignatures(services, file))]) {
      hashes.push(computeDigest(await fileStore.readBytes(path)));
    }
    // With one distinct hash, the file is as recorded and has no detached signature.
    if (new Set(hashes.filter(Boolean)).size === 1 || verifiedHashLists.has(hashes.join()))
      continue;
    expect((await verifyFile(services, file.id)).file).not.toMatchObject({ sigStatus: 'invalid' });
    verifiedHashLists.add(hashes.join());
  }
}
