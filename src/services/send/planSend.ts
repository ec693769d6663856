import type { FileSelection } from '@/types/files';
import { getNoteTargetName, isSignatureName } from '@/utils/attachmentNames';
import { throwIfCanceled } from '@/utils/errors';
import { getSelectionDirectoryId } from '@/utils/selection';
import { sortInPageOrder } from '@/utils/sortInPageOrder';

import { findSignedFile } from '../files/attachments';
import { expandSelection, type SelectedFile } from '../files/expandSelection';
import { listOwnerKeys, type KeyDependencies } from '../keys/keyLookup';
import type { StorageDependencies } from '../Services';
import {
  assertNoFileMatches,
  assertSendable,
  findOpenError,
  findRefusal,
  isReadableBy,
} from './sendChecks';
import type { SendContent, SendFormat } from './SendRequest';

export interface SendPlan {
  /** What is sent unless the user changes it. */
  defaultContent: SendContent;
  /** The formats that suit the files of `defaultContent`. */
  formats: SendFormat[];
  /** Sent only on request, and then in a ZIP. */
  optionalNotes: SelectedFile[];
  /** The directory that holds the selection. */
  directoryId: string;
}

function isNote({ kind, name }: SelectedFile): boolean {
  return kind === 'note' || getNoteTargetName(name) !== null;
}

/**
 * Notes are optional even when they are selected, because "Select all" selects them too. A detached
 * signature is left out, because it would not match a file that was decrypted or lost its metadata.
 */
async function partitionFiles(dependencies: StorageDependencies, allFiles: SelectedFile[]) {
  const notes = allFiles.filter(isNote);
  const files: SelectedFile[] = [];
  for (const file of allFiles) {
    const isSignature = isSignatureName(file.name) || (await findSignedFile(dependencies, file));
    if (!isNote(file) && !isSignature) files.push(file);
  }
  if (files.length > 0) return { files, optionalNotes: notes };
  return { files: notes.length > 0 ? notes : allFiles, optionalNotes: [] };
}

/** Lists what `selection` can be sent as. It rejects a selection that no option makes sendable. */
export async function planSend(
  dependencies: StorageDependencies & KeyDependencies,
  selection: FileSelection,
  signal?: AbortSignal,
): Promise<SendPlan> {
  const expanded = await expandSelection(dependencies, selection, {
    includeAttachments: true,
    signal,
  });
  const { files, optionalNotes } = await partitionFiles(
    dependencies,
    sortInPageOrder(expanded.files),
  );
  const ownerKeys = await listOwnerKeys(dependencies);
  assertNoFileMatches(files, 'notEncryptedToOwner', (file) => !isReadableBy(ownerKeys, file));

  const baseContent: SendContent = {
    format: files.length === 1 ? 'single' : 'zip',
    files,
    isOriginalQuality: false,
    keepMetadata: false,
  };
  const pdfContent: SendContent = { ...baseContent, format: 'pdf' };
  const hasOnlyPhotos = files.every(({ kind }) => kind === 'photo');
  const isPdfDefault = hasOnlyPhotos && files.length > 1 && !findRefusal(pdfContent);
  const defaultContent = isPdfDefault ? pdfContent : baseContent;
  assertSendable({ ...defaultContent, keepMetadata: true });

  const { fileStore } = dependencies;
  for (const file of files) {
    throwIfCanceled(signal);
    const error = await findOpenError(fileStore, ownerKeys, file);
    if (error) throw error;
  }
  const readableNotes: SelectedFile[] = [];
  for (const note of optionalNotes.filter((file) => isReadableBy(ownerKeys, file))) {
    throwIfCanceled(signal);
    if (!(await findOpenError(fileStore, ownerKeys, note))) readableNotes.push(note);
  }

  return {
    defaultContent,
    formats: hasOnlyPhotos ? ['pdf', baseContent.format] : [baseContent.format],
    optionalNotes: readableNotes,
    directoryId: getSelectionDirectoryId(selection),
  };
}
