import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod/v3';

import { useServices } from '@/contexts/ServicesContext';
import { findFile } from '@/database/files/fileLookups';
import { useContentQuery } from '@/hooks/useContentQuery';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { loadDraft, loadNote, type Note } from '@/services/notes/loadNote';
import { noteAddressSchema, type NoteAddress } from '@/services/notes/noteSchemas';
import { findNoteOfTarget, getTarget } from '@/services/notes/noteTargets';
import type { Services } from '@/services/Services';
import type { FileEntry } from '@/types/files';

// A draft ID becomes a file name, so it must not contain a path.
const draftIdSchema = z.string().regex(/^[\w-]+$/);

async function findNoteFile({ database }: Services, address: NoteAddress | undefined) {
  if (!address || address.type === 'standalone') return null;
  if (address.type === 'note') return findFile(database, address.id);
  return findNoteOfTarget(database, await getTarget(database, address.type, address.id));
}

/** Accepting an outside change records a new hash, after which the note may be valid. */
function wasChangeAccepted({ stored }: Note, indexedFile: FileEntry | null | undefined): boolean {
  if (stored?.file.sigStatus !== 'invalid' || !indexedFile?.sha256) return false;
  return indexedFile.sha256 !== stored.file.sha256;
}

/** Loads the note that the route names with `fileId`, with `draftId`, or with `type` and `id`. */
export function useNote() {
  const services = useServices();
  const { fileId, draftId, ...parameters } = useLocalSearchParams();
  const requestedAddress = noteAddressSchema.safeParse(
    fileId ? { type: 'note', id: fileId } : parameters,
  ).data;
  const {
    content: note,
    error,
    openOptions,
    reloadContent: reloadNote,
  } = useContentQuery(['note', requestedAddress, draftId], (options) =>
    requestedAddress
      ? loadNote(services, requestedAddress, options)
      : loadDraft(services, draftIdSchema.parse(draftId)),
  );
  const address = note?.address ?? requestedAddress;
  const { data: indexedFile } = useIndexQuery(['noteFile', address], () =>
    findNoteFile(services, address),
  );

  if (note && wasChangeAccepted(note, indexedFile)) reloadNote(openOptions);

  return {
    note,
    error,
    /** The current index entry of the note's file, also when it fails to open. */
    indexedFile,
    reloadNote,
  };
}
