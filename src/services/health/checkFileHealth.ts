import type { ErrorCode } from '@/constants/errorMessages';
import { saveCheckResult, type CheckResult } from '@/database/health/integrityChecks';
import type { FileEntry } from '@/types/files';
import { getErrorCode, hasErrorCode } from '@/utils/errors';

import { refreshFile } from '../scan/reconcileFiles';
import type { CryptoDependencies, Services } from '../Services';
import type { FileCheck } from '../verification/checkFile';
import { withFileContent } from '../verification/fileContent';
import { verifyFile } from '../verification/verifyFile';
import { isTaskFailure } from './processFiles';
import { assertAccessible } from './scanAllFiles';

export type HealthDependencies = CryptoDependencies &
  Pick<Services, 'device' | 'maintenanceRunner' | 'preferenceStore'>;

/** Only a photo that lacks its thumbnail is decrypted to disk. */
function verifyWithThumbnail(
  dependencies: HealthDependencies,
  file: FileEntry,
): Promise<FileCheck> {
  const { settingsStore, thumbnailCache } = dependencies;
  const needsThumbnail =
    file.kind === 'photo' && file.thumbnailId === null && settingsStore.getSettings().thumbCache;
  if (!needsThumbnail) return verifyFile(dependencies, file.id);

  return withFileContent(dependencies, file.id, async (content) => {
    if (content.contentType.kind === 'photo' && content.file.sigStatus !== 'invalid') {
      await thumbnailCache.ensureThumbnail(content.file, content.contentPath);
    }
    return content;
  });
}

function getMismatchCode({ file, actualSha256 }: FileCheck): ErrorCode | null {
  if (file.sigStatus !== 'invalid') return null;
  return file.sha256 === actualSha256 ? 'signatureMismatch' : 'hashMismatch';
}

/** Checks the hash, decryption and signatures of one file, and stores the result for its group. */
export async function checkFileHealth(
  dependencies: HealthDependencies,
  listedFile: FileEntry,
): Promise<CheckResult> {
  const { database, fileStore } = dependencies;
  let file = listedFile;
  try {
    await assertAccessible(dependencies, file);
    file = await refreshFile(dependencies, file.id);
    const check = await verifyWithThumbnail(dependencies, file);
    const result = { actualSha256: check.actualSha256, errorCode: getMismatchCode(check) };
    await saveCheckResult(database, check.file, result);
    return result;
  } catch (error) {
    if (isTaskFailure(error)) throw error;
    const actualSha256 = await fileStore.computeSha256(file.path).catch(() => null);
    const result = { actualSha256, errorCode: getErrorCode(error) };
    await saveCheckResult(database, file, result);
    // Each later file might wait for its own timeout. A resumed task continues after this one.
    if (hasErrorCode(error, 'keyManagerTimeout')) throw error;
    return result;
  }
}
