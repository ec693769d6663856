import type { SyntheticEvent } from 'react';
import { createRoot } from 'react-dom/client';

import type { Prompt, PromptChoice, PromptType } from '@dev/fakes/openKeychain/prompts';

const PROMPT_TEXTS: Record<PromptType, string> = {
  registration: 'Allow Sealfolio to use OpenKeychain?',
  selectSigningKey: 'Choose your key.',
  createKey: 'Create a key without a passphrase?',
  selectRecipients: 'Choose the recipients.',
  allowKey: 'Allow Sealfolio to use this key?',
  passphrase: 'Your key needs its passphrase. Confirm to act as if you had typed it.',
  keyserverImport: 'This key is not in OpenKeychain.',
};

const INPUT_TYPES: Partial<Record<PromptType, string>> = {
  selectSigningKey: 'radio',
  selectRecipients: 'checkbox',
};

interface PromptDialogProps {
  prompt: Prompt;
  onChoice: (choice: PromptChoice) => void;
}

function PromptDialog({ prompt, onChoice }: PromptDialogProps) {
  const inputType = INPUT_TYPES[prompt.type];
  const firstSelectableKey = prompt.candidateKeys.find((key) => key.isSelectable);

  function handleClose({ currentTarget: dialog }: SyntheticEvent<HTMLDialogElement>) {
    const checkedInputs = [...dialog.querySelectorAll<HTMLInputElement>('input:checked')];
    onChoice({
      result: dialog.returnValue === 'confirmed' ? 'confirmed' : 'canceled',
      keyIds: checkedInputs.map((input) => input.value),
    });
  }

  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="system-prompt"
      aria-labelledby="prompt-title"
      onClose={handleClose}
    >
      <form method="dialog">
        <h2 id="prompt-title">OpenKeychain (simulated)</h2>
        <p>{PROMPT_TEXTS[prompt.type]}</p>
        {prompt.userId && <p>{prompt.userId}</p>}
        {prompt.candidateKeys.map((key) => (
          <label key={key.keyId}>
            {inputType && (
              <input
                type={inputType}
                name="keyId"
                value={key.keyId}
                disabled={!key.isSelectable}
                defaultChecked={inputType === 'radio' && key === firstSelectableKey}
              />
            )}
            {key.userId}
          </label>
        ))}
        <footer>
          <button value="canceled">Cancel</button>
          <button value="confirmed">Confirm</button>
        </footer>
      </form>
    </dialog>
  );
}

/** Draws `prompt` outside the app's React tree, as OpenKeychain draws its own activity. */
export async function showKeychainPrompt(prompt: Prompt): Promise<PromptChoice> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const choice = await new Promise<PromptChoice>((resolve) => {
    root.render(<PromptDialog prompt={prompt} onChoice={resolve} />);
  });
  root.unmount();
  container.remove();
  return choice;
}
