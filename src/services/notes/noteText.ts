import { Buffer } from 'buffer';

import { MAX_NOTE_BYTES } from '@/constants/limits';
import { AppError } from '@/utils/errors';

const BYTE_ORDER_MARK = '\ufeff';

/** The conventions of Windows editors, which the editor hides and a save restores. */
export interface TextFormat {
  hasByteOrderMark: boolean;
  lineEnding: '\n' | '\r\n';
}

const DEFAULT_TEXT_FORMAT: TextFormat = { hasByteOrderMark: false, lineEnding: '\n' };

export function decodeNoteText(bytes: Uint8Array): { body: string; textFormat: TextFormat } {
  const text = Buffer.from(bytes).toString('utf8');
  const hasByteOrderMark = text.startsWith(BYTE_ORDER_MARK);
  return {
    body: text.slice(hasByteOrderMark ? 1 : 0).replace(/\r\n?/g, '\n'),
    textFormat: { hasByteOrderMark, lineEnding: text.includes('\r\n') ? '\r\n' : '\n' },
  };
}

export function encodeNoteText(body: string, textFormat = DEFAULT_TEXT_FORMAT): Uint8Array {
  const prefix = textFormat.hasByteOrderMark ? BYTE_ORDER_MARK : '';
  const bytes = Buffer.from(prefix + body.replace(/\r?\n/g, textFormat.lineEnding));
  if (bytes.length > MAX_NOTE_BYTES) {
    throw new AppError('noteTooLarge', `body has ${bytes.length} bytes (max=${MAX_NOTE_BYTES})`);
  }
  return bytes;
}
