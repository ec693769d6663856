import type { TextInputProps } from 'react-native';

import { PrivateTextInput } from '@/components/primitives/PrivateTextInput';
import { SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { createThemedStyles } from '@/contexts/ThemeContext';

const MIN_LINE_COUNT = 6;

export function NoteBodyInput(
  props: Pick<TextInputProps, 'value' | 'onChangeText' | 'autoFocus' | 'readOnly'>,
) {
  const styles = useStyles();
  return (
    <PrivateTextInput
      {...props}
      multiline
      aria-label="Note text"
      placeholder="Write your note"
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
