import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { showTaskFailure } from '@/components/batch/showTaskFailure';
import { confirmLosses } from '@/components/fileCryptography/confirmLosses';
import { confirmDiscard } from '@/components/primitives/dialogs/confirmDiscard';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { TextField } from '@/components/primitives/TextField';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { SPACING } from '@/constants/layout';
import { useNoteEditor } from '@/hooks/notes/useNoteEditor';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useExclusiveHandler } from '@/hooks/useExclusiveHandler';
import { useScreenBackHandler } from '@/hooks/useScreenBackHandler';
import { hasTitle, type LoadedNote, type Note } from '@/services/notes/loadNote';
import { showToast } from '@/store/toastStore';
import { formatDateTime } from '@/utils/format';

import { NoteBodyInput } from './NoteBodyInput';
import { NoteDetails } from './NoteDetails';
import { NoteNotices } from './NoteNotices';
import { NoteOptionsBar } from './NoteOptionsBar';

function describeSaveState({ stored }: Note, isDirty: boolean): string {
  if (!stored) return 'Not saved yet';
  return isDirty ? 'Unsaved changes' : `Saved ${formatDateTime(stored.file.modifiedAt)}`;
}

export function NoteEditor({ initialNote }: { initialNote: LoadedNote }) {
  const closeScreen = useCloseScreen();
  const editor = useNoteEditor(initialNote, confirmLosses);
  const { note, fields, isDirty, isSaving, titleError, updateFields } = editor;
  const titleRef = useRef<TextInput>(null);
  const isBlank = !note.stored && !note.restoredDraft;

  async function saveAndClose() {
    if (!editor.validateFields()) {
      // The focus scrolls the field and its error into view. A toast would cover both.
      titleRef.current?.focus();
      return;
    }
    try {
      await editor.submitNote();
    } catch (error) {
      await showTaskFailure('Note not saved', error);
      return;
    }
    showToast({ message: 'Note saved', tone: 'success' });
    closeScreen();
  }

  const requestClose = useExclusiveHandler(async () => {
    if (isSaving || (isDirty && !(await confirmDiscard('Keep editing')))) return;
    await editor.discardDraft();
    closeScreen();
  });
  useScreenBackHandler(requestClose);

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title="Note"
          subtitle={describeSaveState(note, isDirty)}
          onBack={requestClose}
          primaryAction={{
            label: 'Save',
            isDisabled: !isDirty,
            isLoading: isSaving,
            onPress: saveAndClose,
          }}
        />
      }
      bottomBar={<NoteOptionsBar fields={fields} isDisabled={isSaving} onChange={updateFields} />}
      contentStyle={styles.content}
    >
      <NoteNotices note={note} draftError={editor.draftError} />
      <NoteDetails note={note} />
      {hasTitle(note) && (
        <TextField
          ref={titleRef}
          label="Title"
          helperText="The title is the file name, so it is not encrypted."
          error={titleError && ERROR_MESSAGES[titleError]}
          autoFocus={isBlank}
          readOnly={isSaving}
          value={fields.title}
          onChangeText={(title) => updateFields({ title })}
        />
      )}
      <NoteBodyInput
        autoFocus={isBlank && !hasTitle(note)}
        readOnly={isSaving}
        value={fields.body}
        onChangeText={(body) => updateFields({ body })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
