import type { FileSelection } from '@/types/files';
import { getNoteTargetName, isSignatureName } from '@/utils/attachmentNames';
import { getSortKey } from '@/utils/fileNames';
import { getSelectionDirectoryId } from '@/utils/selection';

import { expandSelection, type SelectedFile } from '../files/expandSelection';
import type { StorageDependencies } from '../Services';
import { assertSendable, findRefusal } from './sendChecks';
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

/** Within a directory: captured photos, oldest first, then other files in natural name order. */
function sortInPageOrder(files: SelectedFile[]): SelectedFile[] {
  const getOrderKey = ({ directoryNames, capturedAt, name }: SelectedFile) =>
    [
      directoryNames.map(getSortKey).join('/'),
      capturedAt ? 0 : 1,
      capturedAt,
      getSortKey(name),
    ].join('\0');
  return files
    .map((file) => ({ file, key: getOrderKey(file) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ file }) => file);
}

/**
 * Notes are optional even when they are selected, because "Select all" selects them too. A detached
 * signature is left out, because it would not match a file that was decrypted or lost its metadata.
 */
function partitionFiles(allFiles: SelectedFile[]) {
  const notes = allFiles.filter(isNote);
  const files = allFiles.filter((file) => !isNote(file) && !isSignatureName(file.name));
  if (files.length > 0) return { files, optionalNotes: notes };
  return { files: notes.length > 0 ? notes : allFiles, optionalNotes: [] };
}

/** Lists what `selection` can be sent as. It rejects a selection that no format can hold. */
export async function planSend(
  dependencies: StorageDependencies,
  selection: FileSelection,
  signal?: AbortSignal,
): Promise<SendPlan> {
  const expanded = await expandSelection(dependencies, selection, {
    includeAttachments: true,
    signal,
  });
  const { files, optionalNotes } = partitionFiles(sortInPageOrder(expanded.files));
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
  assertSendable(defaultContent);

  return {
    defaultContent,
    formats: hasOnlyPhotos ? ['pdf', baseContent.format] : [baseContent.format],
    optionalNotes,
    directoryId: getSelectionDirectoryId(selection),
  };
}
