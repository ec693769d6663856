import { Buffer } from 'buffer';

import { MAX_HEADER_BYTES, MIB } from '@/constants/limits';
import {
  createHeader,
  parseMessageHeader,
  type MessageHeader,
} from '@/security/packets/messageHeader';
import type { FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';

import { getFileSize } from './getFileSize';

export const MAX_ARMORED_TEXT_BYTES = 16 * MIB;
const BEGIN_PREFIX = '-----BEGIN PGP ';
const END_LINE = /-----END PGP [A-Z ]{1,32}-----/;
const LINE_BREAK_AND_QUOTE_PREFIX = /(\r\n?|\n)[> \t]*/g;

function unquoteBlock(block: string): Buffer {
  // The signature of a clear-signed text covers its indentation and its own quotes.
  const isClearSigned = block.startsWith(`${BEGIN_PREFIX}SIGNED`);
  const armor = isClearSigned ? block : block.replace(LINE_BREAK_AND_QUOTE_PREFIX, '\n');
  return Buffer.from(`${armor}\n`, 'latin1');
}

/** Classifies the first armored block in the leading `MAX_HEADER_BYTES` of the text at `path`. */
export async function readArmoredBlockHeader(
  fileStore: FileStore,
  path: string,
): Promise<MessageHeader> {
  const bytes = await fileStore.readBytes(path, { offset: 0, length: MAX_HEADER_BYTES });
  const [text = ''] = Buffer.from(bytes).toString('latin1').split(END_LINE, 1);
  const beginOffset = text.indexOf(BEGIN_PREFIX);
  return beginOffset < 0
    ? createHeader('notOpenPgp', false)
    : parseMessageHeader(unquoteBlock(text.slice(beginOffset)));
}

/**
 * Returns the one armored block in the text at `path`, such as a saved or quoted mail. Returns null
 * if the text has no complete block or exceeds `MAX_ARMORED_TEXT_BYTES`.
 */
export async function readArmoredBlock(fileStore: FileStore, path: string): Promise<Buffer | null> {
  if ((await getFileSize(fileStore, path)) > MAX_ARMORED_TEXT_BYTES) return null;
  const text = Buffer.from(await fileStore.readBytes(path)).toString('latin1');
  const beginOffset = text.indexOf(BEGIN_PREFIX);
  const endLine = END_LINE.exec(text);
  if (beginOffset < 0 || !endLine || endLine.index < beginOffset) return null;
  if (text.includes(BEGIN_PREFIX, endLine.index)) {
    throw new AppError('fileHasSeveralBlocks', `text has several armored blocks (path=${path})`);
  }
  return unquoteBlock(text.slice(beginOffset, endLine.index + endLine[0].length));
}
