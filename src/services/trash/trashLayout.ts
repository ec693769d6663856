import { LOCATION_NAMES } from '@/constants/locations';
import { getDirectory } from '@/database/directories';
import type { Database } from '@/database/Database';
import type { TrashItem } from '@/database/trashItems';
import type { StorageLocation } from '@/types/files';
import { getRelativeSegments, joinPath } from '@/utils/paths';

import { isHiddenName } from '../files/hiddenNames';
import type { Services } from '../Services';

// Each deletion is one entry directory, which repeats the original path below it:
//
//   <root>/.sealfolio-trash/<epoch ms>-file-2-<uuid>/Tax/2026/Receipt.jpg.asc
//   <root>/.sealfolio-trash/<epoch ms>-directory-1-<uuid>/Tax/
//
// The number is the depth of the item's directory below the entry. So a single rename both moves
// an item and records where it came from, and no metadata file can disagree with it.

const TRASH_DIRECTORY_NAME = '.sealfolio-trash';
const ENTRY_NAME = /^(\d{1,15})-(file|directory)-(\d{1,3})-[\da-f-]{36}$/;

type Dependencies = Pick<Services, 'clock' | 'cryptoProvider' | 'database' | 'fileStore'>;

export async function getTrashPath(database: Database, location: StorageLocation): Promise<string> {
  const root = await getDirectory(database, location);
  return joinPath(root.path, TRASH_DIRECTORY_NAME);
}

export function isEntryName(name: string): boolean {
  return ENTRY_NAME.test(name);
}

/** Returns the item for deleting the directory at `path` or, with the type `file`, a file in it. */
export async function planTrashItem(
  { clock, cryptoProvider, database }: Dependencies,
  type: TrashItem['type'],
  { location, name, path }: Pick<TrashItem, 'location' | 'name' | 'path'>,
): Promise<TrashItem> {
  const root = await getDirectory(database, location);
  const names = getRelativeSegments(path, root.path);
  const id = cryptoProvider.createUuid();
  const timeMs = clock.getTimeMs();
  const entryName = [timeMs, type, names.length, id].join('-');
  return {
    id,
    type,
    location,
    name,
    path: joinPath(root.path, TRASH_DIRECTORY_NAME, entryName, ...names),
    trashedAt: new Date(timeMs).toISOString(),
  };
}

/** `originalNames` lead from the root of the location to `originalPath`, the item's directory. */
export async function getItemOrigin(database: Database, item: TrashItem) {
  const root = await getDirectory(database, item.location);
  const segments = getRelativeSegments(item.path, root.path);
  const originalNames = segments.slice(2);
  return {
    entryPath: joinPath(root.path, ...segments.slice(0, 2)),
    originalNames,
    originalPath: joinPath(root.path, ...originalNames),
  };
}

/**
 * Reads the item of an entry from the disk alone, or returns null if the entry is malformed. Other
 * apps can write there, so the original path consists only of listed, visible directory names.
 */
export async function readTrashItem(
  { clock, cryptoProvider, database, fileStore }: Dependencies,
  location: StorageLocation,
  entryName: string,
): Promise<TrashItem | null> {
  const [, timeText, type, depthText] = ENTRY_NAME.exec(entryName) ?? [];
  const depth = Number(depthText);
  if (type !== 'file' && (type !== 'directory' || depth === 0)) return null;

  let name = LOCATION_NAMES[location];
  let path = joinPath(await getTrashPath(database, location), entryName);
  for (let level = 0; level < depth; level += 1) {
    const children = await fileStore.listDirectory(path);
    const [child, ...otherChildren] = children.filter((item) => !isHiddenName(item.name));
    if (!child?.isDirectory || otherChildren.length > 0) return null;
    name = child.name;
    path = joinPath(path, name);
  }
  // A time in the future would keep the item from expiring.
  const trashedAt = new Date(Math.min(Number(timeText), clock.getTimeMs())).toISOString();
  return { id: cryptoProvider.createUuid(), type, location, name, path, trashedAt };
}
