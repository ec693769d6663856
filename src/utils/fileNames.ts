import { foldCaseAndAccents } from './text';

/** `Receipt.jpg.asc` is `Receipt`, `.jpg` and `.asc`. An absent extension is empty. */
export interface FileNameParts {
  stem: string;
  innerExtension: string;
  pgpExtension: string;
}

const PGP_EXTENSION = /\.(asc|gpg|pgp)$/i;
// It needs a letter, so that the year in `Tax.2026` belongs to the stem.
const INNER_EXTENSION = /\.(?=\d*[a-z])[a-z\d]{1,5}$/i;
const CAPTURE_STEM = /^(\d{4}-\d\d-\d\d) (\d\d)-(\d\d)-(\d\d)( \(\d+\))?$/;
const SORT_KEY_DIGIT_COUNT = 16;

function splitExtension(name: string, pattern: RegExp): [string, string] {
  const index = name.search(pattern);
  return index > 0 ? [name.slice(0, index), name.slice(index)] : [name, ''];
}

export function parseFileName(name: string): FileNameParts {
  const [innerName, pgpExtension] = splitExtension(name, PGP_EXTENSION);
  const [stem, innerExtension] = splitExtension(innerName, INNER_EXTENSION);
  return { stem, innerExtension, pgpExtension };
}

export function replaceStem(name: string, stem: string): string {
  const { innerExtension, pgpExtension } = parseFileName(name);
  return stem + innerExtension + pgpExtension;
}

/** Returns the name of the decrypted content: `Receipt.jpg` for `Receipt.jpg.asc`. */
export function getInnerFileName(name: string): string {
  return splitExtension(name, PGP_EXTENSION)[0];
}

export function getEncryptedFileName(innerFileName: string, armor: boolean): string {
  return innerFileName + (armor ? '.asc' : '.gpg');
}

/** Returns `stem` for copy 1 and `stem (2)` for copy 2. */
export function appendCopyNumber(stem: string, copyNumber: number): string {
  return copyNumber === 1 ? stem : `${stem} (${copyNumber})`;
}

/** Returns the local time of `date` as `2027-01-09 14-32-05`. */
export function formatTimestampStem(date: Date): string {
  const joinFields = (fields: number[]) =>
    fields.map((field) => String(field).padStart(2, '0')).join('-');
  const day = joinFields([date.getFullYear(), date.getMonth() + 1, date.getDate()]);
  return `${day} ${joinFields([date.getHours(), date.getMinutes(), date.getSeconds()])}`;
}

/** Returns the ISO time in a name made by `formatTimestampStem`, or null for any other name. */
export function parseCaptureTime(name: string): string | null {
  const { stem } = parseFileName(name);
  if (!CAPTURE_STEM.test(stem)) return null;
  const date = new Date(stem.replace(CAPTURE_STEM, '$1T$2:$3:$4'));
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}

/** Returns a key whose binary order is natural order: `page 2` sorts before `Page 10`. */
export function getSortKey(name: string): string {
  return foldCaseAndAccents(parseFileName(name).stem).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}
