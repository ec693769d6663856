import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ConfirmLosses } from '@/services/fileCryptography/losses';
import {
  createDraft,
  detachDraft,
  hasTitle,
  type LoadedNote,
  type Note,
} from '@/services/notes/loadNote';
import { getTitleError, hasContentChanges } from '@/services/notes/noteFields';
import type { NoteFields } from '@/services/notes/noteSchemas';
import { saveNote } from '@/services/notes/saveNote';
import { hasErrorCode } from '@/utils/errors';

import { useDraftWriter } from './useDraftWriter';

function hasUnsavedChanges({ stored, savedFields }: Note, fields: NoteFields): boolean {
  if (!stored) return fields.title !== '' || fields.body !== '';
  return fields.title !== savedFields.title || hasContentChanges(savedFields, fields);
}

/** A title that another tool gave the file is accepted as long as it is not edited. */
function validateTitle(note: Note, { title }: NoteFields) {
  const isUnchanged = note.stored !== null && title === note.savedFields.title;
  return hasTitle(note) && !isUnchanged ? getTitleError(title.trim()) : null;
}

/** Holds the fields of a note and mirrors unsaved ones to its draft. */
export function useNoteEditor(initialNote: LoadedNote, confirmLosses: ConfirmLosses) {
  const services = useServices();
  const [note, setNote] = useState(initialNote);
  const [fields, setFields] = useState(note.restoredDraft?.fields ?? note.savedFields);
  const [isSaving, setIsSaving] = useState(false);
  const [wasValidated, setWasValidated] = useState(false);
  const { draftWriter, draftError } = useDraftWriter(note.draftId);

  function updateFields(changes: Partial<NoteFields>) {
    const nextFields = { ...fields, ...changes };
    setFields(nextFields);
    const isUnsaved = hasUnsavedChanges(note, nextFields);
    draftWriter.scheduleUpdate(isUnsaved ? createDraft(note, nextFields) : null);
  }

  async function convertToNewNote() {
    const draft = createDraft(note, fields);
    setNote(await detachDraft(services, draft));
    setFields({ ...fields, title: draft.displayName });
  }

  /** Returns false if the title is invalid. From then on, `titleError` also reports an empty one. */
  function validateFields(): boolean {
    setWasValidated(true);
    return validateTitle(note, fields) === null;
  }

  /** Rejects unless the note was stored. The fields and the draft outlive any failure. */
  async function submitNote(): Promise<void> {
    setIsSaving(true);
    try {
      await draftWriter.flushUpdate();
      await saveNote(services, { note, fields, confirmLosses });
      await draftWriter.discardDraft();
    } catch (error) {
      setIsSaving(false);
      if (
        hasErrorCode(
          error,
          'fileChanged',
          'fileHasOtherContent',
          'fileNotFound',
          'directoryNotFound',
        )
      ) {
        await convertToNewNote();
      }
      throw error;
    }
  }

  return {
    note,
    fields,
    isDirty: hasUnsavedChanges(note, fields),
    isSaving,
    titleError: wasValidated || fields.title !== '' ? validateTitle(note, fields) : null,
    draftError,
    updateFields,
    validateFields,
    submitNote,
    discardDraft: () => draftWriter.discardDraft(),
  };
}
