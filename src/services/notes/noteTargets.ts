import type { Database } from '@/database/Database';
import { getDirectory } from '@/database/directories';
import { findFilesByName, getFile } from '@/database/files/fileLookups';
import type { DirectoryEntry, FileEntry } from '@/types/files';
import { DIRECTORY_NOTE_TARGET, getDisplayName, getNoteNames } from '@/utils/attachmentNames';

export type NoteTarget =
  { type: 'file'; entry: FileEntry } | { type: 'directory'; entry: DirectoryEntry };

export async function getTarget(
  database: Database,
  type: NoteTarget['type'],
  id: string,
): Promise<NoteTarget> {
  return type === 'file'
    ? { type, entry: await getFile(database, id) }
    : { type, entry: await getDirectory(database, id) };
}

export async function findTargetOfNote(
  database: Database,
  { noteTargetId, noteTargetType }: FileEntry,
): Promise<NoteTarget | null> {
  if (noteTargetId === null) return null;
  return getTarget(database, noteTargetType === 'directory' ? 'directory' : 'file', noteTargetId);
}

/** Returns the directory that holds the note of `target`, and the prefix of the note's name. */
export function getAttachmentPoint({ type, entry }: NoteTarget) {
  return type === 'file'
    ? { directoryId: entry.directoryId, targetName: entry.name }
    : { directoryId: entry.id, targetName: DIRECTORY_NOTE_TARGET };
}

export async function findNoteOfTarget(
  database: Database,
  target: NoteTarget,
): Promise<FileEntry | null> {
  const { directoryId, targetName } = getAttachmentPoint(target);
  const [file] = await findFilesByName(database, directoryId, getNoteNames(targetName));
  return file ?? null;
}

export function getTargetDisplayName({ type, entry }: NoteTarget): string {
  return type === 'file' ? getDisplayName(entry.name) : entry.name;
}
