import { MAX_NOTE_BYTES, MIB } from '../limits';

export const NOTE_MESSAGES = {
  noteTooLarge: `This text is too long. A note can hold at most ${MAX_NOTE_BYTES / MIB} MiB.`,
  noteTitleEmpty: 'Enter a title.',
  noteTitleReserved: 'A title cannot end with “.note”.',
};
