import { foldCaseAndAccents } from './text';

/** Returns the form in which `query` is compared with folded names. */
export function getSearchTerm(query: string): string {
  return foldCaseAndAccents(query).trim();
}

/** Splits `text` into the parts before, in and after the first match of `query`, if it has one. */
export function splitAtMatch(text: string, query: string): [string, string, string] | null {
  const term = getSearchTerm(query);
  const matchStart = term === '' ? -1 : foldCaseAndAccents(text).indexOf(term);
  if (matchStart < 0) return null;

  // Folding changes lengths, so each character is assigned by where it ends in the folded text.
  const parts: [string, string, string] = ['', '', ''];
  let foldedLength = 0;
  for (const character of text) {
    foldedLength += foldCaseAndAccents(character).length;
    if (foldedLength <= matchStart) parts[0] += character;
    else if (foldedLength <= matchStart + term.length) parts[1] += character;
    else parts[2] += character;
  }
  return parts;
}
