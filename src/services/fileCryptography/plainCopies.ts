import { Buffer } from 'buffer';

import { MAX_NOTE_BYTES } from '@/constants/limits';
import type { DirectoryItem } from '@/types/fileStore';
import { PDF_MIME_TYPE, type ContentType } from '@/utils/contentTypes';
import { joinPath } from '@/utils/paths';

import { readContentType } from '../files/readContentType';
import { listDirectoryIfPresent } from '../files/listDirectoryIfPresent';
import type { Services } from '../Services';
import { inspectPdf, type PdfInspection } from '../viewer/inspectPdf';

// A copy is stored as `<file ID>/<name>`. The native purge job deletes it, so it has no index row.

type Dependencies = Pick<Services, 'fileStore' | 'plaintextStore'>;

export interface PlainCopy extends DirectoryItem {
  /** The ID of the encrypted file. */
  fileId: string;
  path: string;
}

export interface PlainCopyContent extends PlainCopy, PdfInspection {
  contentType: ContentType;
  /** Set for text of at most `MAX_NOTE_BYTES`. */
  text: string | null;
}

export async function listPlainCopyIds({
  fileStore,
  plaintextStore,
}: Dependencies): Promise<string[]> {
  const items = await listDirectoryIfPresent(fileStore, plaintextStore.getAreaPath('plainCopies'));
  return items.map(({ name }) => name);
}

function getCopyDirectory({ plaintextStore }: Dependencies, fileId: string): string {
  return joinPath(plaintextStore.getAreaPath('plainCopies'), fileId);
}

async function findPlainCopy(dependencies: Dependencies, fileId: string) {
  const directoryPath = getCopyDirectory(dependencies, fileId);
  const [item] = await listDirectoryIfPresent(dependencies.fileStore, directoryPath);
  return item ? { ...item, fileId, path: joinPath(directoryPath, item.name) } : null;
}

/** Returns the newest copy first. */
export async function listPlainCopies(dependencies: Dependencies): Promise<PlainCopy[]> {
  const fileIds = await listPlainCopyIds(dependencies);
  const copies = await Promise.all(fileIds.map((fileId) => findPlainCopy(dependencies, fileId)));
  return copies
    .filter((copy) => copy !== null)
    .sort((left, right) => right.modifiedAtMs - left.modifiedAtMs);
}

/** `fileId` is a route parameter, so it becomes a path only if the listing has it. */
export async function loadPlainCopy(
  dependencies: Dependencies & Pick<Services, 'pdfRenderer'>,
  fileId: string,
): Promise<PlainCopyContent | null> {
  const { fileStore } = dependencies;
  const isListed = (await listPlainCopyIds(dependencies)).includes(fileId);
  const copy = isListed ? await findPlainCopy(dependencies, fileId) : null;
  if (!copy) return null;
  const contentType = await readContentType(fileStore, copy.path, copy.name);
  const isShortText = contentType.kind === 'note' && copy.sizeBytes <= MAX_NOTE_BYTES;
  const text = isShortText ? Buffer.from(await fileStore.readBytes(copy.path)).toString() : null;
  const isPdf = contentType.mimeType === PDF_MIME_TYPE;
  const pdfState = isPdf ? await inspectPdf(dependencies, copy.path) : { pageCount: 0 };
  return { ...copy, contentType, text, ...pdfState };
}

export function deletePlainCopy(dependencies: Dependencies, fileId: string): Promise<void> {
  return dependencies.fileStore.deletePath(getCopyDirectory(dependencies, fileId));
}
