import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/primitives/Notice';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import type { Note } from '@/services/notes/loadNote';

import { NoteDetails } from './NoteDetails';

export function ReadOnlyNote({ note }: { note: Note }) {
  return (
    <View style={styles.content}>
      <NoteDetails note={note} />
      {note.stored?.file.sigStatus === 'invalid' ? (
        <Notice
          tone="error"
          message="This note failed its check, so it cannot be edited. Someone may have changed its text."
        />
      ) : (
        <Notice
          tone="warning"
          message="This note is not encrypted. To edit it, choose Encrypt from its menu first."
        />
      )}
      <Text selectable variant="editor" style={styles.body}>
        {note.savedFields.body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  body: { paddingHorizontal: SPACING.xs },
});
