import { Dialog, type DialogContent } from '@/components/primitives/Dialog';
import { showOverlay } from '@/store/overlayStore';

interface MessageDialogOptions extends DialogContent {
  closeLabel?: string;
}

/** Resolves when the user closes the dialog. */
export async function showMessageDialog({
  closeLabel = 'OK',
  ...content
}: MessageDialogOptions): Promise<void> {
  await showOverlay(
    (close) => (
      <Dialog
        {...content}
        actions={[{ label: closeLabel, onPress: () => close(null) }]}
        onClose={() => close(null)}
      />
    ),
    { isPersistent: true },
  );
}
