import { create } from 'zustand';

import type { Snapshot } from '@/database/Database';

interface ListSnapshot {
  fileIds: Snapshot<string>;
  directoryIds: string[];
}

export interface SelectionState {
  isActive: boolean;
  /**
   * The entries that a partly loaded list had at "Select all". While it is set, `toggledIds` are
   * exclusions, so the selection needs no list of every row.
   */
  listSnapshot: ListSnapshot | null;
  /** IDs of files and directories. */
  toggledIds: ReadonlySet<string>;
}

const NO_SELECTION: SelectionState = {
  isActive: false,
  listSnapshot: null,
  toggledIds: new Set(),
};

/** The selection in the file list that has the focus. */
export const useSelectionStore = create<SelectionState>(() => NO_SELECTION);

useSelectionStore.subscribe(({ listSnapshot }, previousState) => {
  if (listSnapshot !== previousState.listSnapshot) previousState.listSnapshot?.fileIds.release();
});

export function isEntrySelected({ listSnapshot, toggledIds }: SelectionState, id: string): boolean {
  return listSnapshot ? !toggledIds.has(id) : toggledIds.has(id);
}

/** Enters selection mode with nothing selected. */
export function startSelection(): void {
  useSelectionStore.setState({ ...NO_SELECTION, isActive: true });
}

export function selectEntries(ids: string[]): void {
  useSelectionStore.setState({ ...NO_SELECTION, isActive: true, toggledIds: new Set(ids) });
}

export function selectAllEntries(listSnapshot: ListSnapshot): void {
  useSelectionStore.setState({ ...NO_SELECTION, isActive: true, listSnapshot });
}

export function toggleEntry(id: string): void {
  const toggledIds = new Set(useSelectionStore.getState().toggledIds);
  if (!toggledIds.delete(id)) toggledIds.add(id);
  useSelectionStore.setState({ isActive: true, toggledIds });
}

export function endSelection(): void {
  useSelectionStore.setState(NO_SELECTION, true);
}
