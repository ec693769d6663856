import { create } from 'zustand';

export interface SelectionState {
  isActive: boolean;
  /** After "Select all" the IDs are exclusions, so the selection needs no list of every row. */
  isInverted: boolean;
  /** IDs of files and directories. */
  toggledIds: ReadonlySet<string>;
}

const NO_SELECTION: SelectionState = { isActive: false, isInverted: false, toggledIds: new Set() };

/** The selection in the file list that has the focus. */
export const useSelectionStore = create<SelectionState>(() => NO_SELECTION);

export function isEntrySelected({ isInverted, toggledIds }: SelectionState, id: string): boolean {
  return isInverted !== toggledIds.has(id);
}

/** Enters selection mode with nothing selected. */
export function startSelection(): void {
  useSelectionStore.setState({ ...NO_SELECTION, isActive: true });
}

export function selectAllEntries(): void {
  useSelectionStore.setState({ ...NO_SELECTION, isActive: true, isInverted: true });
}

export function toggleEntry(id: string): void {
  const toggledIds = new Set(useSelectionStore.getState().toggledIds);
  if (!toggledIds.delete(id)) toggledIds.add(id);
  useSelectionStore.setState({ isActive: true, toggledIds });
}

export function endSelection(): void {
  useSelectionStore.setState(NO_SELECTION, true);
}
