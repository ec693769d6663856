import { Notice } from '@/components/primitives/Notice';
import type { LoadedNote } from '@/services/notes/loadNote';
import { getUserMessage } from '@/utils/errors';

const REPLACEMENT_CHARACTER = '\ufffd';

export function NoteNotices({ note, draftError }: { note: LoadedNote; draftError: unknown }) {
  const { restoredDraft, savedFields } = note;
  return (
    <>
      {restoredDraft && !restoredDraft.isDetached && (
        <Notice message="Your unsaved changes were restored." />
      )}
      {restoredDraft?.isDetached && (
        <Notice
          tone="warning"
          title="Save this as a new note"
          message="The file or folder that it belonged to has changed or can no longer be opened."
        />
      )}
      {savedFields.body.includes(REPLACEMENT_CHARACTER) && (
        <Notice
          tone="warning"
          message={`Some characters could not be read and show as ${REPLACEMENT_CHARACTER}. Saving replaces them for good.`}
        />
      )}
      {draftError !== null && (
        <Notice
          tone="error"
          title="Save before you leave the app"
          message={`No draft could be kept. ${getUserMessage(draftError)}`}
        />
      )}
    </>
  );
}
