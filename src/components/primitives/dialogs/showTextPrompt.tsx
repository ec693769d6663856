import { useState } from 'react';

import { Dialog, type DialogContent } from '@/components/primitives/Dialog';
import { TextField } from '@/components/primitives/TextField';
import { useExclusiveHandler } from '@/hooks/useExclusiveHandler';
import { showOverlay } from '@/store/overlayStore';
import { getUserMessage, OperationCanceled } from '@/utils/errors';

import { confirmDiscard } from './confirmDiscard';

interface TextPromptOptions extends Omit<DialogContent, 'children'> {
  label: string;
  confirmLabel: string;
  initialValue?: string;
  helperText?: string;
  /** Returns the message to show below the field, or null if `text` is valid. */
  validate?: (text: string) => string | null;
  /** Runs while the dialog is open. A rejection is shown below the field and keeps `text`. */
  onSubmit?: (text: string) => unknown;
}

/** Resolves to the submitted text, or to null if the user cancels. */
export function showTextPrompt(options: TextPromptOptions): Promise<string | null> {
  return showOverlay<string>((close) => <TextPrompt {...options} onClose={close} />);
}

function TextPrompt({
  label,
  confirmLabel,
  initialValue = '',
  helperText,
  validate,
  onSubmit,
  onClose,
  ...content
}: TextPromptOptions & { onClose: (text: string | null) => void }) {
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function changeText(nextText: string) {
    setText(nextText);
    // Incomplete text is often invalid, so validation while typing only updates a visible error.
    if (errorMessage) setErrorMessage(validate?.(nextText) ?? null);
  }

  const submitText = useExclusiveHandler(async () => {
    const validationMessage = validate?.(text) ?? null;
    setErrorMessage(validationMessage);
    if (validationMessage) return;
    setIsSubmitting(true);
    try {
      await onSubmit?.(text);
      onClose(text);
    } catch (error) {
      if (!(error instanceof OperationCanceled)) setErrorMessage(getUserMessage(error));
      setIsSubmitting(false);
    }
  });

  async function confirmClose() {
    if (text === initialValue) return onClose(null);
    setIsConfirmingDiscard(true);
    if (await confirmDiscard('Keep editing')) onClose(null);
    else setIsConfirmingDiscard(false);
  }

  // The prompt is taller than the confirmation and would show around it.
  if (isConfirmingDiscard) return null;

  return (
    <Dialog
      {...content}
      actions={[
        { label: confirmLabel, isLoading: isSubmitting, onPress: submitText },
        {
          label: 'Cancel',
          variant: 'neutral',
          isDisabled: isSubmitting,
          onPress: () => onClose(null),
        },
      ]}
      onClose={isSubmitting ? undefined : confirmClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus={text === initialValue}
        label={label}
        value={text}
        helperText={helperText}
        error={errorMessage}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
