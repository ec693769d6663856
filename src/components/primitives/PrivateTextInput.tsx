import type { RefAttributes } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useIsHidden } from '@/contexts/HiddenContext';
import { useTheme } from '@/contexts/ThemeContext';

export type PrivateTextInputProps = TextInputProps & RefAttributes<TextInput>;

/** Asks the keyboard's dictionary and the autofill service not to store what is typed. */
export function PrivateTextInput(props: PrivateTextInputProps) {
  const { colors } = useTheme();
  const isHidden = useIsHidden();
  return (
    <TextInput
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      importantForAutofill="no"
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.primaryText}
      {...props}
      {...(isHidden && { autoFocus: false, readOnly: true })}
    />
  );
}
