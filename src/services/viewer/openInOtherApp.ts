import { parseFileName } from '@/utils/fileNames';
import { sanitizeFileName } from '@/utils/nameRules';
import { getParentPath, joinPath } from '@/utils/paths';

import type { CryptoDependencies, Services } from '../Services';
import type { OpenOptions } from '../verification/checkFile';
import { assertNotInvalid, withFileContent, type FileContent } from '../verification/fileContent';

type Dependencies = CryptoDependencies & Pick<Services, 'shareSheet'>;

function retainNamedCopy(
  { fileStore, plaintextStore }: Dependencies,
  { file, contentPath, contentType, decryption }: FileContent,
): Promise<string> {
  const name = sanitizeFileName(parseFileName(file.name).stem + contentType.extension);
  const retainFile = (path: string) =>
    plaintextStore.retainFile(path, 'otherApps', joinPath(file.id, name));
  if (decryption) return retainFile(contentPath);

  // `contentPath` is the stored file itself, which must stay where it is.
  return plaintextStore.withWorkingFile(async (workingPath) => {
    await fileStore.copyFile(contentPath, workingPath);
    return retainFile(workingPath);
  });
}

/** Hands a plaintext copy to the app that views its type. The next purge deletes the copy. */
export async function openInOtherApp(
  dependencies: Dependencies,
  fileId: string,
  options?: OpenOptions,
): Promise<void> {
  const { path, mimeType } = await withFileContent(
    dependencies,
    fileId,
    async (content) => {
      assertNotInvalid(content);
      return { ...content.contentType, path: await retainNamedCopy(dependencies, content) };
    },
    options,
  );
  try {
    await dependencies.shareSheet.openInOtherApp(path, mimeType);
  } catch (error) {
    await dependencies.fileStore.deletePath(getParentPath(path));
    throw error;
  }
}
