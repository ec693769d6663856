import { create } from 'zustand';

interface EntryTotals {
  entryCount: number;
  sizeBytes: number;
}

export interface SelectionState {
  isActive: boolean;
  /**
   * The totals that a partly loaded list had at "Select all". While they are set, `toggledIds` are
   * exclusions, so the selection needs no list of every row.
   */
  selectAllTotals: EntryTotals | null;
  /** IDs of files and directories. */
  toggledIds: ReadonlySet<string>;
}

const NO_SELECTION: SelectionState = {
  isActive: false,
  selectAllTotals: null,
  toggledIds: new Set(),
};

/** The selection in the file list that has the focus. */
export const useSelectionStore = create<SelectionState>(() => NO_SELECTION);

export function isEntrySelected(
  { selectAllTotals, toggledIds }: SelectionState,
  id: string,
): boolean {
  return selectAllTotals ? !toggledIds.has(id) : toggledIds.has(id);
}

/** Enters selection mode with nothing selected. */
export function startSelection(): void {
  useSelectionStore.setState({ ...NO_SELECTION, isActive: true });
}

export function selectEntries(ids: string[]): void {
  useSelectionStore.setState({ ...NO_SELECTION, isActive: true, toggledIds: new Set(ids) });
}

export function selectAllEntries(selectAllTotals: EntryTotals): void {
  useSelectionStore.setState({ ...NO_SELECTION, isActive: true, selectAllTotals });
}

export function toggleEntry(id: string): void {
  const toggledIds = new Set(useSelectionStore.getState().toggledIds);
  if (!toggledIds.delete(id)) toggledIds.add(id);
  useSelectionStore.setState({ isActive: true, toggledIds });
}

export function endSelection(): void {
  useSelectionStore.setState(NO_SELECTION, true);
}
