/** Returns the form in which two file names compare equal on shared storage. */
export function foldCase(text: string): string {
  return text.normalize('NFC').toLowerCase();
}

export function foldCaseAndAccents(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
