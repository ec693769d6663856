import { foldCaseAndAccents } from './text';

// Characters that neither `toLowerCase` nor decomposition maps to what users type for them.
const TYPED_FORMS: Record<string, string> = {
  ı: 'i',
  ς: 'σ',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '’': "'",
};
const SPECIAL_CHARACTERS = new RegExp(`[${Object.keys(TYPED_FORMS).join('')}]`, 'g');

/** NFKC turns no-break spaces, ligatures and full-width forms into the plain characters. */
export function foldSearchText(text: string): string {
  return foldCaseAndAccents(text.normalize('NFKC')).replace(
    SPECIAL_CHARACTERS,
    (character) => TYPED_FORMS[character] ?? character,
  );
}

/** Returns the form in which `query` is compared with folded names. */
export function getSearchTerm(query: string): string {
  return foldSearchText(query).trim();
}

/** Splits `text` into the parts before, in and after the first match of `query`, if it has one. */
export function splitAtMatch(text: string, query: string): [string, string, string] | null {
  const term = getSearchTerm(query);
  const matchStart = term === '' ? -1 : foldSearchText(text).indexOf(term);
  if (matchStart < 0) return null;

  // Folding changes lengths, so each character is assigned by where it ends in the folded text.
  const parts: [string, string, string] = ['', '', ''];
  let foldedLength = 0;
  for (const character of text) {
    foldedLength += foldSearchText(character).length;
    if (foldedLength <= matchStart) parts[0] += character;
    else if (foldedLength <= matchStart + term.length) parts[1] += character;
    else parts[2] += character;
  }
  return parts;
}
