import { create } from 'zustand';

import type { ExternalFile } from '@/types/documents';

interface IncomingFileState {
  /** Received and not yet confirmed, in order of arrival. They outlive a return to Setup check. */
  pendingFiles: ExternalFile[];
  isImporting: boolean;
}

export const useIncomingFileStore = create<IncomingFileState>(() => ({
  pendingFiles: [],
  isImporting: false,
}));

/** A URI that is pending already stays listed once. */
export function addPendingFiles(files: ExternalFile[]): void {
  useIncomingFileStore.setState(({ pendingFiles }) => {
    const filesByUri = new Map([...pendingFiles, ...files].map((file) => [file.uri, file]));
    return { pendingFiles: [...filesByUri.values()] };
  });
}

export function removePendingFiles(files: ExternalFile[]): void {
  const removedUris = new Set(files.map(({ uri }) => uri));
  useIncomingFileStore.setState(({ pendingFiles }) => ({
    pendingFiles: pendingFiles.filter(({ uri }) => !removedUris.has(uri)),
  }));
}
