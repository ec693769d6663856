import type { LucideIcon } from 'lucide-react-native';

import { showTextPrompt } from '@/components/primitives/dialogs/showTextPrompt';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { getNameError } from '@/utils/nameRules';

interface NamePrompt<Result> {
  icon: LucideIcon;
  title: string;
  message?: string;
  confirmLabel: string;
  initialValue?: string;
  applyName: (name: string) => Promise<Result>;
}

// Keyboards append a space to a completed word, so the name is trimmed instead of refused.
function validateName(text: string): string | null {
  const errorCode = getNameError(text.trim());
  return errorCode && ERROR_MESSAGES[errorCode];
}

/** Asks for a file or directory name. Resolves to the result of `applyName`, or null on Cancel. */
export async function promptName<Result>({
  applyName,
  ...content
}: NamePrompt<Result>): Promise<Result | null> {
  let result: Result | null = null;
  await showTextPrompt({
    ...content,
    label: 'Name',
    helperText: 'Names are not encrypted. Leave out anything secret.',
    validate: validateName,
    onSubmit: async (text) => {
      result = await applyName(text.trim());
    },
  });
  return result;
}
