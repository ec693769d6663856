import { Buffer } from 'buffer';
import pLimit from 'p-limit';

import { parseJson } from '@/utils/json';
import { joinPath } from '@/utils/paths';

import { listDirectoryIfPresent } from '../files/listDirectoryIfPresent';
import { withStagingFile } from '../files/staging';
import type { Services } from '../Services';
import { noteDraftSchema, type NoteDraft } from './noteSchemas';

// Drafts are files encrypted under a device key, so they need neither the index nor a prompt.

export type DraftDependencies = Pick<
  Services,
  'cryptoProvider' | 'draftCipher' | 'fileStore' | 'storagePaths'
>;

const TEMPORARY_NAME = 'partial';

const runExclusively = pLimit(1);

function getDraftDirectory({ storagePaths }: DraftDependencies): string {
  return joinPath(storagePaths.filesDirectory, 'drafts');
}

function getDraftPath(dependencies: DraftDependencies, draftId: string): string {
  return joinPath(getDraftDirectory(dependencies), draftId);
}

async function readDraftFile(
  dependencies: DraftDependencies,
  draftId: string,
): Promise<NoteDraft | null> {
  const { draftCipher, fileStore } = dependencies;
  const path = getDraftPath(dependencies, draftId);
  if (!(await fileStore.getFileStat(path))) return null;
  const bytes = await draftCipher.decryptBytes(await fileStore.readBytes(path));
  if (!bytes) return null;
  return noteDraftSchema.safeParse(parseJson(Buffer.from(bytes).toString())).data ?? null;
}

async function readDraftFiles(dependencies: DraftDependencies): Promise<NoteDraft[]> {
  const items = await listDirectoryIfPresent(
    dependencies.fileStore,
    getDraftDirectory(dependencies),
  );
  const draftIds = items.map(({ name }) => name).filter((name) => name !== TEMPORARY_NAME);
  const drafts = await Promise.all(draftIds.map((id) => readDraftFile(dependencies, id)));
  return drafts.filter((draft) => draft !== null);
}

async function writeDraftFile(dependencies: DraftDependencies, draft: NoteDraft): Promise<void> {
  const { draftCipher, fileStore } = dependencies;
  const ciphertext = await draftCipher.encryptBytes(Buffer.from(JSON.stringify(draft)));
  const temporaryPath = getDraftPath(dependencies, TEMPORARY_NAME);
  await fileStore.createDirectory(getDraftDirectory(dependencies));
  await withStagingFile(dependencies, async (stagingPath) => {
    await fileStore.writeBytes(stagingPath, ciphertext);
    // Unlike `writeBytes`, a copy is synced.
    await fileStore.copyFile(stagingPath, temporaryPath);
  });
  const path = getDraftPath(dependencies, draft.id);
  await fileStore.renamePath(temporaryPath, path, { overwrite: true });
}

export function findDraft(
  dependencies: DraftDependencies,
  draftId: string,
): Promise<NoteDraft | null> {
  return runExclusively(() => readDraftFile(dependencies, draftId));
}

export function listDrafts(dependencies: DraftDependencies): Promise<NoteDraft[]> {
  return runExclusively(() => readDraftFiles(dependencies));
}

export function writeDraft(dependencies: DraftDependencies, draft: NoteDraft): Promise<void> {
  return runExclusively(() => writeDraftFile(dependencies, draft));
}

export function deleteDraft(dependencies: DraftDependencies, draftId: string): Promise<void> {
  const path = getDraftPath(dependencies, draftId);
  return runExclusively(() => dependencies.fileStore.deletePath(path));
}
