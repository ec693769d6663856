import type { ButtonProps } from '@/components/primitives/Button';
import { Dialog, type DialogContent } from '@/components/primitives/Dialog';
import { showOverlay, type OverlayOptions } from '@/store/overlayStore';

interface ChoiceDialogOptions<Value> extends DialogContent, OverlayOptions {
  /** Main choice first. */
  choices: readonly (Pick<ButtonProps, 'label' | 'variant'> & { value: Value })[];
  cancelLabel?: string;
}

/** Resolves to the chosen value, or to null if the user cancels. */
export function showChoiceDialog<const Value>({
  choices,
  cancelLabel = 'Cancel',
  isPersistent,
  ...content
}: ChoiceDialogOptions<Value>): Promise<Value | null> {
  return showOverlay<Value>(
    (close) => {
      const cancelDialog = () => close(null);
      const choiceActions = choices.map(({ label, variant, value }, index): ButtonProps => ({
        label,
        variant: variant ?? (index === 0 ? 'primary' : 'tonal'),
        onPress: () => close(value),
      }));
      return (
        <Dialog
          {...content}
          actions={[
            ...choiceActions,
            { label: cancelLabel, variant: 'neutral', onPress: cancelDialog },
          ]}
          onClose={cancelDialog}
        />
      );
    },
    { isPersistent },
  );
}
