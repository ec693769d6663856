import { AttachmentNameMap, sortTargetsFirst } from '@/services/files/attachments';
import type { Services } from '@/services/Services';
import { getAttachmentNames } from '@/utils/attachmentNames';
import { throwIfCanceled } from '@/utils/errors';
import { appendCopyNumber, parseFileName, replaceStem } from '@/utils/fileNames';
import { getParentPath, joinPath } from '@/utils/paths';
import { foldCase } from '@/utils/text';

import type { ExportItem, ExportSource } from './exportFile';

export interface ExportContent {
  files: ExportSource[];
  /** The `directoryNames` of every directory to create, empty ones included. */
  directoryPaths: string[][];
}

/**
 * Numbers duplicates in one external directory. A provider would name a duplicate `a.jpg (1).asc`,
 * which hides its type and separates it from its notes and signatures.
 */
class NameAllocator {
  private readonly nameMapsBySourceDirectory = new Map<string, AttachmentNameMap>();
  private readonly usedNames: Set<string>;

  constructor(existingNames: string[]) {
    this.usedNames = new Set(existingNames.map(foldCase));
  }

  allocateDirectoryName(name: string): string {
    return this.allocateGroup((copyNumber) => [appendCopyNumber(name, copyNumber)]);
  }

  allocateFileName({ path, name: originalName }: ExportSource): string {
    const sourceDirectory = getParentPath(path);
    const nameMap = this.nameMapsBySourceDirectory.get(sourceDirectory) ?? new AttachmentNameMap();
    this.nameMapsBySourceDirectory.set(sourceDirectory, nameMap);

    const name = nameMap.resolveName(originalName);
    const { stem } = parseFileName(name);
    const allocatedName = this.allocateGroup((copyNumber) => {
      const candidate = replaceStem(name, appendCopyNumber(stem, copyNumber));
      return [candidate, ...getAttachmentNames(candidate)];
    });
    nameMap.recordStoredName(originalName, allocatedName);
    return allocatedName;
  }

  /** Takes the first name of the first numbered group whose names are all unused. */
  private allocateGroup(getGroupNames: (copyNumber: number) => [string, ...string[]]): string {
    for (let copyNumber = 1; ; copyNumber += 1) {
      const names = getGroupNames(copyNumber);
      if (names.some((name) => this.usedNames.has(foldCase(name)))) continue;
      this.usedNames.add(foldCase(names[0]));
      return names[0];
    }
  }
}

/**
 * Creates the directories of `content` in `rootUri` and returns where each file goes. Nothing that
 * exists there is replaced or merged.
 */
export async function prepareExport(
  { documentStore }: Pick<Services, 'documentStore'>,
  { files, directoryPaths }: ExportContent,
  rootUri: string,
  signal?: AbortSignal,
): Promise<ExportItem[]> {
  const existingItems = await documentStore.listDirectory(rootUri);
  const rootNames = new NameAllocator(existingItems.map(({ name }) => name));
  const urisByPath = new Map<string, string>();

  async function ensureDirectory(directoryNames: string[]): Promise<string> {
    throwIfCanceled(signal);
    const name = directoryNames.at(-1);
    if (name === undefined) return rootUri;
    const path = joinPath(...directoryNames);
    const createdUri = urisByPath.get(path);
    if (createdUri !== undefined) return createdUri;

    const parentUri = await ensureDirectory(directoryNames.slice(0, -1));
    const unusedName = parentUri === rootUri ? rootNames.allocateDirectoryName(name) : name;
    const uri = await documentStore.createDirectory(parentUri, unusedName);
    urisByPath.set(path, uri);
    return uri;
  }

  for (const directoryNames of directoryPaths) await ensureDirectory(directoryNames);
  // Selected directories that have one name share their copy, so its files can collide too.
  const allocatorsByUri = new Map([[rootUri, rootNames]]);
  const items: ExportItem[] = [];
  for (const file of sortTargetsFirst(files)) {
    const directoryUri = await ensureDirectory(file.directoryNames ?? []);
    const allocator = allocatorsByUri.get(directoryUri) ?? new NameAllocator([]);
    allocatorsByUri.set(directoryUri, allocator);
    items.push({ ...file, name: allocator.allocateFileName(file), directoryUri });
  }
  return items;
}
