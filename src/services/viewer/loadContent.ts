import { readMessageHeader } from '@/security/packets/messageHeader';
import type { FileEntry } from '@/types/files';
import { PDF_MIME_TYPE } from '@/utils/contentTypes';
import { waitForState } from '@/utils/waitForState';

import type { CryptoDependencies, Services } from '../Services';
import type { OpenOptions } from '../verification/checkFile';
import { withFileContent, type FileContent } from '../verification/fileContent';
import { inspectPdf } from './inspectPdf';
import type { ViewerContent } from './viewerContent';

export type ViewerDependencies = CryptoDependencies & Pick<Services, 'imageCache' | 'pdfRenderer'>;

/** A cache hit skips verification, so a photo whose status needs another check is not cached. */
function isCacheable(
  { settingsStore }: ViewerDependencies,
  { kind, sigStatus }: FileEntry,
): boolean {
  const isStatusFinal = sigStatus === 'valid' || sigStatus === 'none';
  return settingsStore.getSettings().imageCache && kind === 'photo' && isStatusFinal;
}

async function retainContent(
  dependencies: ViewerDependencies,
  { file, contentPath, contentType, decryption }: FileContent,
): Promise<ViewerContent> {
  const { cryptoProvider, fileStore, imageCache, plaintextStore } = dependencies;
  const header = file.kind === 'document' ? await readMessageHeader(fileStore, contentPath) : null;
  const encryption = decryption?.encryption ?? 'none';
  const isPdf = contentType.mimeType === PDF_MIME_TYPE;
  const pdfState = isPdf ? await inspectPdf(dependencies, contentPath) : { pageCount: 0 };
  const content = { file, contentType, encryption, openPgpType: header?.type ?? null, ...pdfState };
  const isDisplayable = file.kind === 'photo' || content.pageCount > 0;
  if (!isDisplayable || !decryption) return { ...content, plaintextPath: null };

  // A prompt's result can arrive before the app is active again. Discarding it would repeat the
  // prompt, and the `viewer` area must stay empty in the background.
  await waitForState(plaintextStore.state, ({ backgroundSinceMs }) => backgroundSinceMs === null);
  const area = isCacheable(dependencies, file) ? 'imageCache' : 'viewer';
  const name = cryptoProvider.createUuid();
  const plaintextPath = await plaintextStore.retainFile(contentPath, area, name);
  if (area === 'imageCache') await imageCache.addImage({ ...content, plaintextPath });
  return { ...content, plaintextPath };
}

/**
 * Decrypts and verifies a file, and keeps the plaintext of a photo or a readable PDF. Returns null,
 * and keeps nothing, if `isRequested` is false by the time the decryption ends.
 */
export async function loadContent(
  dependencies: ViewerDependencies,
  fileId: string,
  options: OpenOptions,
  isRequested: () => boolean,
): Promise<ViewerContent | null> {
  const cachedContent = await dependencies.imageCache.findImage(fileId);
  if (cachedContent) return cachedContent;
  return withFileContent(
    dependencies,
    fileId,
    async (content) => (isRequested() ? retainContent(dependencies, content) : null),
    options,
  );
}
