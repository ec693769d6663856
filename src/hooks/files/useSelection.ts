import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { listAllFiles, listRepresentativeFiles } from '@/database/files/filePages';
import { useScreenBackHandler } from '@/hooks/useScreenBackHandler';
import type { TaskControl } from '@/services/batch/runBatch';
import { endSelection, isEntrySelected, useSelectionStore } from '@/store/selectionStore';
import type { FileSelection } from '@/types/files';
import { throwIfCanceled } from '@/utils/errors';
import { sumSizeBytes } from '@/utils/sumSizeBytes';

import type { FileListing } from './useFileListing';

/** Returns whether this screen is in selection mode, which ends on Back and when it loses focus. */
export function useSelectionMode(): boolean {
  const isFocused = useIsFocused();
  const isSelecting = useSelectionStore((state) => isFocused && state.isActive);
  useScreenBackHandler(endSelection, isSelecting);
  useFocusEffect(useCallback(() => endSelection, []));
  return isSelecting;
}

/** Resolves the selected IDs against `listing`. */
export function useSelection(listing: FileListing) {
  const { database } = useServices();
  const state = useSelectionStore();
  const { scope, sort, totals } = listing;

  const isSelected = ({ id }: { id: string }) => isEntrySelected(state, id);
  const files = listing.files.filter(isSelected);
  const directories = listing.directories.filter(isSelected);
  const hasUnloadedFiles = state.isInverted && listing.hasUnloadedFiles;
  const unloadedCount = hasUnloadedFiles ? totals.fileCount - listing.files.length : 0;
  const unloadedBytes = hasUnloadedFiles ? totals.sizeBytes - sumSizeBytes(listing.files) : 0;
  const entryCount = files.length + directories.length + unloadedCount;

  /** Returns enough of the selection to tell which actions apply. A file may occur twice. */
  async function loadSample(): Promise<FileSelection> {
    if (!hasUnloadedFiles) return { files, directories };
    const otherFiles = await listRepresentativeFiles(database, scope, [...state.toggledIds]);
    return { files: [...files, ...otherFiles], directories };
  }

  async function loadAllEntries({ signal, onProgress }: TaskControl): Promise<FileSelection> {
    const allFiles = await listAllFiles(database, { scope }, sort, (completedCount) => {
      throwIfCanceled(signal);
      onProgress?.({ completedCount, totalCount: totals.fileCount });
    });
    return { files: allFiles.filter(isSelected), directories };
  }

  return {
    entryCount,
    sizeBytes: sumSizeBytes(files) + sumSizeBytes(directories) + unloadedBytes,
    areAllSelected: entryCount === totals.fileCount + listing.directories.length,
    loadedEntries: { files, directories },
    hasUnloadedFiles,
    loadSample,
    loadAllEntries,
  };
}
