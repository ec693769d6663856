import { findFile } from '@/database/files/fileLookups';
import type { CaptureJob } from '@/types/capture';
import { AppError } from '@/utils/errors';

import { replaceEncryptedFile } from '../files/replaceFile';
import type { CryptoDependencies } from '../Services';
import { assertNotInvalid, withFileContent, type FileContent } from '../verification/fileContent';
import { getJobEncryptOptions } from './encryptFrame';

/**
 * Signs the stored photo of `job` by atomic replacement. It decrypts the stored file, so that no
 * frame waits on disk for a prompt. Returns false if the photo was deleted or signed meanwhile.
 */
export async function signPhoto(
  dependencies: CryptoDependencies,
  job: CaptureJob,
  allowPrompt: boolean,
): Promise<boolean> {
  const file = await findFile(dependencies.database, job.fileId);
  if (!file || file.signed) return false;

  async function replaceWithSigned(content: FileContent) {
    assertNotInvalid(content);
    if (content.file.signed) return;
    // Other bytes may have other content or other recipients than the job recorded.
    if (content.actualSha256 !== job.ciphertextSha256) {
      throw new AppError('fileChanged', `file changed after capture (path=${content.file.path})`);
    }
    await replaceEncryptedFile(dependencies, content.file, {
      input: { path: content.contentPath },
      encryptOptions: getJobEncryptOptions(dependencies, job),
      hasSameContent: true,
      allowPrompt,
    });
  }

  await withFileContent(dependencies, file.id, replaceWithSigned, { allowPrompt });
  return true;
}
