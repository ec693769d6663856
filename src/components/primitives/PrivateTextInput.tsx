import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** Asks the keyboard's dictionary and the autofill service not to store what is typed. */
export function PrivateTextInput(props: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors } = useTheme();
  return (
    <TextInput
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      importantForAutofill="no"
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.primaryText}
      {...props}
    />
  );
}
