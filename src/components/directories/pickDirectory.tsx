import { showOverlay } from '@/store/overlayStore';
import type { DirectoryEntry } from '@/types/files';

import { DirectoryPicker, type DirectoryPickerOptions } from './DirectoryPicker';

/** Resolves to a directory in any location, or to null if the user cancels. */
export function pickDirectory(options: DirectoryPickerOptions): Promise<DirectoryEntry | null> {
  return showOverlay<DirectoryEntry>((close) => <DirectoryPicker {...options} onClose={close} />);
}
