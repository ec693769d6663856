import { create } from 'zustand';

import type { ExternalFile } from '@/types/documents';

interface IncomingFileState {
  /** Received and not yet confirmed, in order of arrival. They outlive a return to Setup check. */
  pendingFiles: ExternalFile[];
  /** The directory that the user chose for `pendingFiles`. */
  directoryId: string | null;
  isImporting: boolean;
}

export const useIncomingFileStore = create<IncomingFileState>(() => ({
  pendingFiles: [],
  directoryId: null,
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
  useIncomingFileStore.setState((state) => {
    const pendingFiles = state.pendingFiles.filter(({ uri }) => !removedUris.has(uri));
    return { pendingFiles, directoryId: pendingFiles.length > 0 ? state.directoryId : null };
  });
}

export function setIncomingDirectoryId(directoryId: string): void {
  useIncomingFileStore.setState({ directoryId });
}
