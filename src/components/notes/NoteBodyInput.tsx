import { TextInput, type TextInputProps } from 'react-native';

import { SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

const MIN_LINE_COUNT = 6;

export function NoteBodyInput(
  props: Pick<TextInputProps, 'value' | 'onChangeText' | 'autoFocus' | 'readOnly'>,
) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      {...props}
      multiline
      aria-label="Note text"
      placeholder="Write your note"
      // The keyboard's dictionary and the autofill service must not store the note.
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      importantForAutofill="no"
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.primaryText}
      style={styles.input}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...TYPOGRAPHY.editor,
    flexGrow: 1,
    minHeight: MIN_LINE_COUNT * TYPOGRAPHY.editor.lineHeight,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    textAlignVertical: 'top',
    color: colors.text,
    // The cursor is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
