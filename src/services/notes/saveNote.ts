import { getFile } from '@/database/files/fileLookups';
import type { EncryptOptions } from '@/security/KeyService';
import type { FileEntry } from '@/types/files';
import { NOTE_SUFFIX } from '@/utils/attachmentNames';
import { AppError, OperationCanceled } from '@/utils/errors';

import type { ConfirmLosses } from '../fileCryptography/losses';
import { assertSingleMessage } from '../fileCryptography/otherContent';
import { addEncryptedFile } from '../files/addEncryptedFile';
import { renameFile, repairFileName } from '../files/moveFile';
import { replaceEncryptedFile } from '../files/replaceFile';
import type { CryptoDependencies } from '../Services';
import { getOwnerEncryptOptions } from '../settings/encryptOptions';
import { deleteStaleSignatures } from '../verification/detachedSignatures';
import { assertNotInvalid } from '../verification/fileContent';
import type { Note, StoredNote } from './loadNote';
import { assertValidTitle, getStandaloneFileName, hasContentChanges } from './noteFields';
import type { NoteFields } from './noteSchemas';
import { findNoteOfTarget, getAttachmentPoint, getTarget } from './noteTargets';
import { encodeNoteText } from './noteText';

interface NoteUpdate {
  note: Note;
  fields: NoteFields;
  confirmLosses: ConfirmLosses;
}

function getEncryptOptions(
  { settingsStore }: CryptoDependencies,
  { recipientKeyIds, sign }: NoteFields,
): EncryptOptions {
  return { ...getOwnerEncryptOptions(settingsStore), recipientKeyIds, sign };
}

async function resolveDestination(dependencies: CryptoDependencies, { note, fields }: NoteUpdate) {
  const { database } = dependencies;
  if (!note.target) {
    const title = fields.title.trim();
    assertValidTitle(title);
    return { directoryId: note.directoryId, innerFileName: getStandaloneFileName(title) };
  }
  if (note.target.type === 'file') await repairFileName(dependencies, note.target.entry.id);
  // Read again, because the target may have vanished or gained a note during the edit.
  const target = await getTarget(database, note.target.type, note.target.entry.id);
  if (await findNoteOfTarget(database, target)) {
    throw new AppError('fileChanged', `target already has a note (path=${target.entry.path})`);
  }
  const { directoryId, targetName } = getAttachmentPoint(target);
  const attachmentTarget = target.type === 'file' ? target.entry : undefined;
  return { directoryId, innerFileName: targetName + NOTE_SUFFIX, attachmentTarget };
}

async function createNoteFile(dependencies: CryptoDependencies, update: NoteUpdate) {
  return addEncryptedFile(dependencies, {
    ...(await resolveDestination(dependencies, update)),
    input: { bytes: encodeNoteText(update.fields.body) },
    encryptOptions: getEncryptOptions(dependencies, update.fields),
  });
}

async function updateNoteFile(
  dependencies: CryptoDependencies,
  { note, fields, confirmLosses }: NoteUpdate,
  { file, plan, textFormat }: StoredNote,
) {
  assertNotInvalid({ file });
  const title = fields.title.trim();
  const isRenamed = fields.title !== note.savedFields.title;
  if (isRenamed) assertValidTitle(title);
  const bytes = encodeNoteText(fields.body, textFormat);
  const isRewritten = hasContentChanges(note.savedFields, fields);
  if (isRewritten) {
    const { database, fileStore } = dependencies;
    // A failed save may have renamed the file, so its path is read again.
    await assertSingleMessage(fileStore, await getFile(database, file.id));
    const isConfirmed = plan.losses.length === 0 || (await confirmLosses(file, plan.losses));
    if (!isConfirmed) throw new OperationCanceled();
  }

  // The rename goes first because it can be repeated, so a failed save can be retried.
  const renamedFile = isRenamed ? await renameFile(dependencies, file.id, title) : file;
  if (!isRewritten) return renamedFile;
  const savedFile = await replaceEncryptedFile(
    dependencies,
    { ...file, name: renamedFile.name },
    {
      input: { bytes },
      encryptOptions: { ...getEncryptOptions(dependencies, fields), armor: file.armor },
      hasSameContent: false,
      staleSignatureIds: plan.staleSignatureIds,
    },
  );
  await deleteStaleSignatures(dependencies, plan.staleSignatureIds);
  return savedFile;
}

/**
 * Encrypts and stores `fields`. The body goes to the key manager as bytes, so it is never on disk
 * as plaintext. Rejects with `fileChanged` rather than overwrite a version that was not loaded.
 */
export function saveNote(dependencies: CryptoDependencies, update: NoteUpdate): Promise<FileEntry> {
  const { stored } = update.note;
  return stored
    ? updateNoteFile(dependencies, update, stored)
    : createNoteFile(dependencies, update);
}
