import { StyleSheet, View } from 'react-native';

import { encryptAction } from '@/components/files/actions/encryptAction';
import { Notice } from '@/components/primitives/Notice';
import { Text } from '@/components/primitives/Text';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { Note } from '@/services/notes/loadNote';
import { selectFile } from '@/utils/selection';

import { NoteDetails } from './NoteDetails';

export function ReadOnlyNote({ note }: { note: Note }) {
  const services = useServices();
  const closeScreen = useCloseScreen();
  const file = note.stored?.file;

  async function encryptNote() {
    if (file && (await encryptAction.runAction(services, selectFile(file)))) {
      closeScreen();
    }
  }

  return (
    <View style={styles.content}>
      <NoteDetails note={note} />
      {file?.sigStatus === 'invalid' ? (
        <Notice
          tone="error"
          message="This note failed its check, so it cannot be edited. Someone may have changed its text."
        />
      ) : (
        <Notice
          tone="warning"
          message="This note is not encrypted, so it cannot be edited."
          action={{ label: 'Encrypt', onPress: encryptNote }}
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
