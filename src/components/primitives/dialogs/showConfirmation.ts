import type { DialogContent } from '@/components/primitives/Dialog';
import type { OverlayOptions } from '@/store/overlayStore';

import { showChoiceDialog } from './showChoiceDialog';

interface ConfirmationOptions extends DialogContent, OverlayOptions {
  confirmLabel: string;
  cancelLabel?: string;
}

/** Resolves to true only if the user confirms. The `error` tone makes the button destructive. */
export async function showConfirmation({
  confirmLabel,
  ...options
}: ConfirmationOptions): Promise<boolean> {
  const variant = options.tone === 'error' ? 'danger' : 'primary';
  const result = await showChoiceDialog({
    ...options,
    choices: [{ label: confirmLabel, variant, value: true }],
  });
  return result === true;
}
