import { getAttachmentNames } from '@/utils/attachmentNames';
import { appendCopyNumber, parseFileName, replaceStem } from '@/utils/fileNames';
import { joinPath } from '@/utils/paths';
import { foldCase } from '@/utils/text';

import { AttachmentNameMap } from './attachments';
import type { SelectedFile } from './expandSelection';

type NamedFile = Pick<SelectedFile, 'name' | 'directoryNames'>;

/**
 * Returns a function that gives each file, in `sortTargetsFirst` order, a relative path that is not
 * among the case-folded `usedPaths`, and adds it to them. Where names collide, a whole group gets a
 * number. An attachment follows only a file with the same `scopeId`.
 */
export function createUniquePathResolver(
  usedPaths = new Set<string>(),
): (file: NamedFile, scopeId: string) => string {
  const nameMapsByScopeId = new Map<string, AttachmentNameMap>();

  return ({ name, directoryNames }, scopeId) => {
    const nameMap = nameMapsByScopeId.get(scopeId) ?? new AttachmentNameMap();
    nameMapsByScopeId.set(scopeId, nameMap);
    const getPath = (entryName: string) => joinPath(...directoryNames, entryName);
    const isUsed = (entryName: string) => usedPaths.has(foldCase(getPath(entryName)));

    const requestedName = nameMap.resolveName(name);
    const { stem } = parseFileName(requestedName);
    for (let copyNumber = 1; ; copyNumber += 1) {
      const candidate = replaceStem(requestedName, appendCopyNumber(stem, copyNumber));
      if ([candidate, ...getAttachmentNames(candidate)].some(isUsed)) continue;
      nameMap.recordStoredName(name, candidate);
      usedPaths.add(foldCase(getPath(candidate)));
      return getPath(candidate);
    }
  };
}
