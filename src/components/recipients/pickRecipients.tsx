import { showOverlay } from '@/store/overlayStore';

import { RecipientPicker, type RecipientPickerOptions } from './RecipientPicker';

/** Resolves to the IDs of usable keys, without the owner's, or to null if the user cancels. */
export function pickRecipients(options: RecipientPickerOptions): Promise<string[] | null> {
  return showOverlay<string[]>((close) => <RecipientPicker {...options} onClose={close} />);
}
