import { Buffer } from 'buffer';

import { MIB } from '@/constants/limits';
import type { FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';

import { getFileSize } from '../files/getFileSize';

const MAX_TEXT_BYTES = 16 * MIB;
const BEGIN_PREFIX = '-----BEGIN PGP ';
const END_LINE = /-----END PGP [A-Z ]{1,32}-----/;
const LINE_BREAK_AND_QUOTE_PREFIX = /(\r\n?|\n)[> \t]*/g;

/**
 * Reduces the working file `path`, such as a saved or quoted mail, to its one armored block.
 * Returns false, and changes nothing, if it has no complete block.
 */
export async function extractArmoredBlock(fileStore: FileStore, path: string): Promise<boolean> {
  if ((await getFileSize(fileStore, path)) > MAX_TEXT_BYTES) return false;
  const text = Buffer.from(await fileStore.readBytes(path)).toString('latin1');
  const beginOffset = text.indexOf(BEGIN_PREFIX);
  const endLine = END_LINE.exec(text);
  if (beginOffset < 0 || !endLine || endLine.index < beginOffset) return false;
  if (text.includes(BEGIN_PREFIX, endLine.index)) {
    throw new AppError('importSeveralBlocks', `text has several armored blocks (path=${path})`);
  }

  const block = text.slice(beginOffset, endLine.index + endLine[0].length);
  // The signature of a clear-signed text covers its indentation and its own quotes.
  const isClearSigned = block.startsWith(`${BEGIN_PREFIX}SIGNED`);
  const armor = isClearSigned ? block : block.replace(LINE_BREAK_AND_QUOTE_PREFIX, '\n');
  await fileStore.writeBytes(path, Buffer.from(`${armor}\n`, 'latin1'));
  return true;
}
