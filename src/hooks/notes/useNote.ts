import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useId, useState } from 'react';
import { z } from 'zod/v3';

import { useServices } from '@/contexts/ServicesContext';
import { findFile } from '@/database/files/fileLookups';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { loadDraft, loadNote, type Note } from '@/services/notes/loadNote';
import { noteAddressSchema, type NoteAddress } from '@/services/notes/noteSchemas';
import { findNoteOfTarget, getTarget } from '@/services/notes/noteTargets';
import type { Services } from '@/services/Services';
import type { OpenOptions } from '@/services/verification/checkFile';
import type { FileEntry } from '@/types/files';

// A draft ID becomes a file name, and a deep link can supply any route parameter.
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
  const screenId = useId();
  const [attempt, setAttempt] = useState<{ count: number; options?: OpenOptions }>({ count: 0 });

  const { data: note, error } = useQuery({
    queryKey: ['note', screenId, requestedAddress, draftId, attempt],
    queryFn: () =>
      requestedAddress
        ? loadNote(services, requestedAddress, attempt.options)
        : loadDraft(services, draftIdSchema.parse(draftId)),
    // Closing a passphrase prompt resumes the app, and a refetch would prompt again.
    refetchOnWindowFocus: false,
  });
  const address = note?.address ?? requestedAddress;
  const { data: indexedFile } = useIndexQuery(['noteFile', address], () =>
    findNoteFile(services, address),
  );

  const reloadNote = (options?: OpenOptions) => setAttempt({ count: attempt.count + 1, options });
  if (note && wasChangeAccepted(note, indexedFile)) reloadNote(attempt.options);

  return {
    note,
    error,
    /** The current index entry of the note's file, also when it fails to open. */
    indexedFile,
    reloadNote,
  };
}
