import { router, type Href } from 'expo-router';

import type { FileEntry, FileScope } from '@/types/files';

/** Returns the screen for the kind of `file`. Viewer pages through the files of `scope`. */
export function getFileHref(
  file: FileEntry,
  scope: FileScope = { type: 'directory', directoryId: file.directoryId },
): Href {
  const params = { fileId: file.id };
  if (file.kind === 'note') return { pathname: '/note', params };
  if (file.kind === 'zip') return { pathname: '/archive', params };
  return { pathname: '/viewer', params: { ...params, scope: JSON.stringify(scope) } };
}

/** `navigate` reuses a top screen of the same route, so a double tap opens one screen. */
export function openFile(file: FileEntry, scope?: FileScope): void {
  router.navigate(getFileHref(file, scope));
}

export function openDirectory(directoryId: string): void {
  router.navigate({ pathname: '/directory/[id]', params: { id: directoryId } });
}
