import { DEFAULT_LOCATION } from '@/constants/locations';
import { findDirectory, getDirectory } from '@/database/directories';
import type { FileEntry } from '@/types/files';
import { getDisplayName, getNoteTargetName } from '@/utils/attachmentNames';
import { AppError } from '@/utils/errors';
import { parseFileName } from '@/utils/fileNames';

import { planReencryption, type ReencryptionPlan } from '../fileCryptography/planReencryption';
import type { CryptoDependencies } from '../Services';
import type { OpenOptions } from '../verification/checkFile';
import { findDraft, type DraftDependencies } from './drafts';
import type { NoteAddress, NoteDraft, NoteFields } from './noteSchemas';
import {
  findNoteOfTarget,
  findTargetOfNote,
  getAttachmentPoint,
  getTarget,
  getTargetDisplayName,
  type NoteTarget,
} from './noteTargets';
import { decodeNoteText, type TextFormat } from './noteText';
import { readNote } from './readNote';

export interface StoredNote {
  /** The entry as it was when the note was read. */
  file: FileEntry;
  plan: ReencryptionPlan;
  textFormat: TextFormat;
}

export interface Note {
  address: NoteAddress;
  draftId: string;
  directoryId: string;
  target: NoteTarget | null;
  /** Null for a new note. */
  stored: StoredNote | null;
  /** The stored values, or the defaults of a new note. */
  savedFields: NoteFields;
}

export interface LoadedNote extends Note {
  /** `isDetached` means that the draft's note or target is gone, changed or unreadable. */
  restoredDraft: { fields: NoteFields; isDetached: boolean } | null;
}

type Dependencies = CryptoDependencies & DraftDependencies;

function createEmptyNote(
  { settingsStore }: Dependencies,
  address: NoteAddress,
  target: NoteTarget | null,
): Note {
  const { signByDefault } = settingsStore.getSettings();
  return {
    address,
    draftId: `${address.type}-${address.id}`,
    directoryId: target ? getAttachmentPoint(target).directoryId : address.id,
    target,
    stored: null,
    savedFields: { title: '', body: '', recipientKeyIds: [], sign: signByDefault },
  };
}

async function loadStoredNote(
  dependencies: Dependencies,
  fileId: string,
  options?: OpenOptions,
): Promise<Note> {
  const content = await readNote(dependencies, fileId, options);
  const { file, bytes, actualSha256 } = content;
  const plan = await planReencryption(dependencies, content, { bytes });
  const { body, textFormat } = decodeNoteText(bytes);
  const title = getNoteTargetName(file.name) === null ? parseFileName(file.name).stem : '';
  return {
    address: { type: 'note', id: fileId },
    // A draft belongs to one version of the file, so it never overwrites a later one.
    draftId: `note-${fileId}-${actualSha256}`,
    directoryId: file.directoryId,
    target: await findTargetOfNote(dependencies.database, file),
    stored: { file, plan, textFormat },
    savedFields: { title, body, recipientKeyIds: plan.recipientKeyIds, sign: plan.isSignedByOwner },
  };
}

async function resolveAddress(
  dependencies: Dependencies,
  address: NoteAddress,
  options?: OpenOptions,
): Promise<Note> {
  const { database } = dependencies;
  const { type, id } = address;
  if (type === 'note') return loadStoredNote(dependencies, id, options);
  if (type === 'standalone') {
    const directory = await getDirectory(database, id);
    return createEmptyNote(dependencies, { type, id: directory.id }, null);
  }
  const target = await getTarget(database, type, id);
  const file = await findNoteOfTarget(database, target);
  return file
    ? loadStoredNote(dependencies, file.id, options)
    : createEmptyNote(dependencies, address, target);
}

/** Loads the note at `address`, or a new one if there is none, together with its draft. */
export async function loadNote(
  dependencies: Dependencies,
  address: NoteAddress,
  options?: OpenOptions,
): Promise<LoadedNote> {
  const note = await resolveAddress(dependencies, address, options);
  const draft = await findDraft(dependencies, note.draftId);
  return { ...note, restoredDraft: draft && { fields: draft.fields, isDetached: false } };
}

/** Returns `draft` as a new standalone note, in its directory if that still exists. */
export async function detachDraft(
  dependencies: Dependencies,
  { id, directoryId, displayName, fields }: NoteDraft,
): Promise<LoadedNote> {
  const directory = await findDirectory(dependencies.database, directoryId);
  const address: NoteAddress = { type: 'standalone', id: directory?.id ?? DEFAULT_LOCATION };
  return {
    ...createEmptyNote(dependencies, address, null),
    draftId: id,
    restoredDraft: { fields: { ...fields, title: displayName }, isDetached: true },
  };
}

/** Loads a draft on its note or, if that is not available as it was, as a new standalone note. */
export async function loadDraft(dependencies: Dependencies, draftId: string): Promise<LoadedNote> {
  const draft = await findDraft(dependencies, draftId);
  if (!draft) throw new AppError('fileNotFound', `draft does not exist (draftId=${draftId})`);
  try {
    const note = await loadNote(dependencies, draft.address);
    if (note.draftId === draftId && isEditable(note)) return note;
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
  }
  return detachDraft(dependencies, draft);
}

/**
 * Invalid content is never encrypted or signed again, a plaintext file needs Encrypt first, and an
 * edit in the trash would expire with it.
 */
export function isEditable({ stored }: Note): boolean {
  if (!stored) return true;
  const { encrypted, sigStatus, trashedAt } = stored.file;
  return encrypted && sigStatus !== 'invalid' && trashedAt === null;
}

/** An attached note is named after its target, also when that target is gone. */
export function hasTitle({ stored, target }: Note): boolean {
  return stored ? getNoteTargetName(stored.file.name) === null : target === null;
}

export function createDraft(note: Note, fields: NoteFields): NoteDraft {
  const { draftId, address, directoryId } = note;
  return { id: draftId, address, directoryId, displayName: getNoteName(note, fields), fields };
}

function getNoteName(note: Note, { title }: NoteFields): string {
  if (note.target) return `${getTargetDisplayName(note.target)} note`;
  return note.stored && !hasTitle(note) ? getDisplayName(note.stored.file.name) : title;
}
