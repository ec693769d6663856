import { Dialog, type DialogContent } from '@/components/primitives/Dialog';
import { showOverlay } from '@/store/overlayStore';

/** Resolves when the user closes the dialog. */
export async function showMessageDialog(content: DialogContent): Promise<void> {
  await showOverlay(
    (close) => (
      <Dialog
        {...content}
        actions={[{ label: 'Close', onPress: () => close(null) }]}
        onClose={() => close(null)}
      />
    ),
    { isPersistent: true },
  );
}
