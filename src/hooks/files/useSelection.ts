import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import {
  createScopeSnapshot,
  listAllFiles,
  listRepresentativeFiles,
} from '@/database/files/filePages';
import { useScreenBackHandler } from '@/hooks/useScreenBackHandler';
import type { TaskControl } from '@/services/batch/runBatch';
import {
  endSelection,
  isEntrySelected,
  selectAllEntries,
  selectEntries,
  startSelection,
  useSelectionStore,
} from '@/store/selectionStore';
import type { FileEntry, FileSelection } from '@/types/files';
import { AppError, throwIfCanceled } from '@/utils/errors';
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
  const { listSnapshot, toggledIds } = state;
  const { scope, sort, totals } = listing;
  const listedCount = totals.fileCount + listing.directories.length;

  const isSelected = ({ id }: { id: string }) => isEntrySelected(state, id);
  const files = listing.files.filter(isSelected);
  const directories = listing.directories.filter(isSelected);
  const loadedCount = files.length + directories.length;
  const expectedCount = listSnapshot ? listedCount - toggledIds.size : toggledIds.size;
  // Also without "Select all": new files can shift a selected file to an unloaded page.
  const hasUnloadedFiles =
    listing.hasUnloadedFiles && (listSnapshot !== null || expectedCount > loadedCount);
  const entryCount = hasUnloadedFiles ? expectedCount : loadedCount;
  const unloadedBytes = listSnapshot ? totals.sizeBytes - sumSizeBytes(listing.files) : 0;

  async function selectAll(): Promise<void> {
    const directoryIds = listing.directories.map(({ id }) => id);
    if (!listing.hasUnloadedFiles) {
      selectEntries([...directoryIds, ...listing.files.map(({ id }) => id)]);
      return;
    }
    const fileIds = await createScopeSnapshot(database, scope);
    if (useSelectionStore.getState().isActive) selectAllEntries({ fileIds, directoryIds });
    else fileIds.release();
  }

  /** Exclusions cannot tell an entry that arrived after "Select all" from a selected one. */
  async function assertListUnchanged(allFiles: FileEntry[]): Promise<void> {
    if (!listSnapshot) return;
    const { fileIds, directoryIds } = listSnapshot;
    const expectedIds = new Set(directoryIds.concat(await fileIds.readRows()));
    const entries = [...listing.directories, ...allFiles];
    const newEntry = entries.find(({ id }) => !expectedIds.has(id));
    if (!newEntry && entries.length === expectedIds.size) return;
    startSelection();
    throw new AppError(
      'selectionChanged',
      `list differs from listSnapshot (entryCount=${entries.length}, expectedCount=${expectedIds.size}, newId=${newEntry?.id})`,
    );
  }

  /** Returns enough of the selection to tell which actions apply. A file may occur twice. */
  async function loadSample(): Promise<FileSelection> {
    if (!hasUnloadedFiles || !listSnapshot) return { files, directories };
    const otherFiles = await listRepresentativeFiles(database, scope, [...toggledIds]);
    return { files: [...files, ...otherFiles], directories };
  }

  async function loadAllEntries({ signal, onProgress }: TaskControl): Promise<FileSelection> {
    const allFiles = await listAllFiles(database, { scope }, sort, (completedCount) => {
      throwIfCanceled(signal);
      onProgress?.({ completedCount, totalCount: totals.fileCount });
    });
    await assertListUnchanged(allFiles);
    return { files: allFiles.filter(isSelected), directories };
  }

  return {
    entryCount,
    sizeBytes: sumSizeBytes(files) + sumSizeBytes(directories) + unloadedBytes,
    areAllSelected: entryCount === listedCount,
    loadedEntries: { files, directories },
    /** Whether an action needs `loadAllEntries` in place of `loadedEntries`. */
    needsLoading: hasUnloadedFiles || listSnapshot !== null,
    selectAll,
    loadSample,
    loadAllEntries,
  };
}
