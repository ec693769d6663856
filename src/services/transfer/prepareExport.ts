import { sortTargetsFirst } from '@/services/files/attachments';
import type { Services } from '@/services/Services';
import { throwIfCanceled } from '@/utils/errors';
import { appendCopyNumber } from '@/utils/fileNames';
import { getBaseName, getParentPath, joinPath } from '@/utils/paths';
import { foldCase } from '@/utils/text';

import { createUniquePathResolver } from '../files/createUniquePathResolver';
import type { ExportItem, ExportSource } from './exportFile';

export interface ExportContent {
  files: ExportSource[];
  /** The `directoryNames` of every directory to create, empty ones included. */
  directoryPaths: string[][];
}

/** Returns `name`, or its first numbered variant, that `usedPaths` lacks, and adds it to them. */
function reserveDirectoryName(usedPaths: Set<string>, name: string): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const candidate = appendCopyNumber(name, copyNumber);
    if (usedPaths.has(foldCase(candidate))) continue;
    usedPaths.add(foldCase(candidate));
    return candidate;
  }
}

/**
 * Creates the directories of `content` in `rootUri` and returns where each file goes. Nothing that
 * exists there is replaced or merged. Duplicates are numbered here, because a provider's
 * `a.jpg (1).asc` hides the type of a file and separates it from its notes and signatures.
 */
export async function prepareExport(
  { documentStore }: Pick<Services, 'documentStore'>,
  { files, directoryPaths }: ExportContent,
  rootUri: string,
  signal?: AbortSignal,
): Promise<ExportItem[]> {
  const existingItems = await documentStore.listDirectory(rootUri);
  const usedPaths = new Set(existingItems.map(({ name }) => foldCase(name)));
  const urisByPath = new Map<string, string>();

  async function ensureDirectory(directoryNames: string[]): Promise<string> {
    throwIfCanceled(signal);
    const name = directoryNames.at(-1);
    if (name === undefined) return rootUri;
    const path = joinPath(...directoryNames);
    const createdUri = urisByPath.get(path);
    if (createdUri !== undefined) return createdUri;

    const parentUri = await ensureDirectory(directoryNames.slice(0, -1));
    const unusedName = parentUri === rootUri ? reserveDirectoryName(usedPaths, name) : name;
    const uri = await documentStore.createDirectory(parentUri, unusedName);
    urisByPath.set(path, uri);
    return uri;
  }

  for (const directoryNames of directoryPaths) await ensureDirectory(directoryNames);
  const resolvePath = createUniquePathResolver(usedPaths);
  const items: ExportItem[] = [];
  for (const file of sortTargetsFirst(files)) {
    const { name, path, directoryNames = [] } = file;
    const directoryUri = await ensureDirectory(directoryNames);
    const exportPath = resolvePath({ name, directoryNames }, getParentPath(path));
    items.push({ ...file, name: getBaseName(exportPath), directoryUri });
  }
  return items;
}
