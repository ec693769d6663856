import { AttachmentNameMap, sortTargetsFirst } from '@/services/files/attachments';
import type { ExternalFile } from '@/types/documents';
import { getAttachmentNames } from '@/utils/attachmentNames';
import { AppError } from '@/utils/errors';
import { foldCase } from '@/utils/text';

import { importFile, type ImportDependencies, type ImportResult } from './importFile';

interface ImportBatch {
  items: ExternalFile[];
  operation: (externalFile: ExternalFile) => Promise<ImportResult>;
}

/** Returns a batch that imports each file together with its notes and signatures, on a retry too. */
export function createImportBatch(
  dependencies: ImportDependencies,
  externalFiles: ExternalFile[],
  directoryId: string,
): ImportBatch {
  const nameMap = new AttachmentNameMap();
  // Without its own target, an attachment could attach to a stored file that has the same name.
  const blockedNames = new Set<string>();

  async function importGroupMember(externalFile: ExternalFile): Promise<ImportResult> {
    const { name } = externalFile;
    if (blockedNames.has(foldCase(name))) {
      throw new AppError('importTargetFailed', `target of attachment is not stored (name=${name})`);
    }
    const attachmentNames = getAttachmentNames(name).map(foldCase);
    attachmentNames.forEach((attachmentName) => blockedNames.add(attachmentName));
    const result = await importFile(dependencies, externalFile, directoryId, nameMap);
    attachmentNames.forEach((attachmentName) => blockedNames.delete(attachmentName));
    return result;
  }

  // Name order puts `a.jpg` before `a.jpg.asc`, which may turn out to be its armored signature.
  const sortedFiles = [...externalFiles].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  return { items: sortTargetsFirst(sortedFiles), operation: importGroupMember };
}
