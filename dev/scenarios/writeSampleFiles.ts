import { JSZip } from '@/services/archive/zip/JSZip';
import type { Adapters } from '@/types/adapters';
import { getBaseName, getParentPath, joinPath } from '@/utils/paths';
import { fetchSampleBytes, SAMPLE_IMAGES, SAMPLE_PDFS } from '@dev/samples';
import { encryptBytes, getTestKeys } from '@test/support/testKeys';

import { SAMPLE_FILES, type SampleFile } from './sampleFiles';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

type SeedAdapters = Pick<Adapters, 'clock' | 'fileStore' | 'storagePaths'>;

function getAsset(content: Extract<SampleFile['content'], { image: string } | { pdf: string }>) {
  return 'pdf' in content ? SAMPLE_PDFS[content.pdf] : SAMPLE_IMAGES[content.image];
}

async function createStoredBytes({
  path,
  content,
  recipients = ['owner'],
  signer = 'owner',
}: SampleFile): Promise<Uint8Array> {
  if ('entries' in content) {
    const archive = new JSZip();
    for (const entry of content.entries) archive.file(entry.path, await createStoredBytes(entry));
    return archive.generateAsync({ type: 'uint8array' });
  }
  const keys = await getTestKeys();
  const plaintext = 'text' in content ? content.text : await fetchSampleBytes(getAsset(content));
  return encryptBytes(plaintext, {
    recipients: recipients.map((name) => keys[name]),
    signer: keys[signer],
    armor: path.endsWith('.asc'),
    fileName: getBaseName(path).replace(/\.(asc|gpg)$/, ''),
  });
}

async function copyBackdatedFile(
  { clock, fileStore, storagePaths }: SeedAdapters,
  { sourcePath, relativePath, ageMs }: { sourcePath: string; relativePath: string; ageMs: number },
): Promise<void> {
  const targetPath = joinPath(storagePaths.appPublicDirectory, relativePath);
  await fileStore.createDirectory(getParentPath(targetPath));
  await fileStore.copyFile(sourcePath, targetPath, clock.getTimeMs() - ageMs);
}

/** Writes the files as a file manager would, without the app's services. */
export async function writeSampleFiles(adapters: SeedAdapters): Promise<void> {
  const sourcePath = joinPath(adapters.storagePaths.cacheDirectory, 'sample');
  for (const [index, file] of SAMPLE_FILES.entries()) {
    await adapters.fileStore.writeBytes(sourcePath, await createStoredBytes(file));
    await copyBackdatedFile(adapters, {
      sourcePath,
      relativePath: file.path,
      ageMs: index * DAY_MS,
    });
  }
  await adapters.fileStore.deletePath(sourcePath);
}

/** Fills the root directory with copies of its sample photos. The copies share their memory. */
export async function duplicateSampleFiles(
  adapters: SeedAdapters,
  fileCount: number,
): Promise<void> {
  const rootPhotos = SAMPLE_FILES.filter(
    ({ path, content }) => 'image' in content && !path.includes('/'),
  );
  const copyCount = fileCount - SAMPLE_FILES.length;
  for (const [photoIndex, { path }] of rootPhotos.entries()) {
    for (let index = photoIndex; index < copyCount; index += rootPhotos.length) {
      await copyBackdatedFile(adapters, {
        sourcePath: joinPath(adapters.storagePaths.appPublicDirectory, path),
        relativePath: `Scan ${String(index + 1).padStart(5, '0')}.jpg.asc`,
        ageMs: SAMPLE_FILES.length * DAY_MS + index * 90 * MINUTE_MS,
      });
    }
  }
}
