import type { ErrorCode } from '@/constants/errorMessages';
import { NOTE_SUFFIX } from '@/utils/attachmentNames';
import { AppError } from '@/utils/errors';
import { getNameError } from '@/utils/nameRules';
import { foldCase } from '@/utils/text';

import type { NoteFields } from './noteSchemas';

export function getStandaloneFileName(title: string): string {
  return `${title}.txt`;
}

export function getTitleError(title: string): ErrorCode | null {
  if (title === '') return 'noteTitleEmpty';
  // Such a file name would attach the note to another file.
  if (foldCase(getStandaloneFileName(title)).endsWith(NOTE_SUFFIX)) return 'noteTitleReserved';
  return getNameError(title);
}

export function assertValidTitle(title: string): void {
  const errorCode = getTitleError(title);
  if (errorCode) throw new AppError(errorCode, `title is invalid (title=${JSON.stringify(title)})`);
}

/** True if saving `fields` needs new ciphertext, and not only a new file name. */
export function hasContentChanges(savedFields: NoteFields, fields: NoteFields): boolean {
  const joinKeyIds = ({ recipientKeyIds }: NoteFields) => [...recipientKeyIds].sort().join();
  return (
    fields.body !== savedFields.body ||
    fields.sign !== savedFields.sign ||
    joinKeyIds(fields) !== joinKeyIds(savedFields)
  );
}
