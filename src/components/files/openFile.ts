import { router } from 'expo-router';

import type { FileEntry, FileScope } from '@/types/files';

// `navigate` ignores the route that is already on top, so a double tap opens one screen.

/** Opens the screen for the kind of `file`. Viewer pages through the files of `scope`. */
export function openFile(
  file: FileEntry,
  scope: FileScope = { type: 'directory', directoryId: file.directoryId },
): void {
  const params = { fileId: file.id };
  if (file.kind === 'note') {
    router.navigate({ pathname: '/note', params });
  } else if (file.kind === 'zip') {
    router.navigate({ pathname: '/archive', params });
  } else {
    router.navigate({ pathname: '/viewer', params: { ...params, scope: JSON.stringify(scope) } });
  }
}

export function openDirectory(directoryId: string): void {
  router.navigate({ pathname: '/directory/[id]', params: { id: directoryId } });
}
