import { buildFileEntry } from '@test/support/fileEntries';

import { assertValidOutputStem } from '../sendNames';
import { listZipEntries } from '../zipEntries';

function buildSelectedFile(path: string, directoryId = 'a') {
  const directoryNames = path.split('/');
  return { ...buildFileEntry({ name: directoryNames.pop(), directoryId }), directoryNames };
}

function listEntryPaths(files: ReturnType<typeof buildSelectedFile>[]): string[] {
  const content = { format: 'zip', files, isOriginalQuality: false, keepMetadata: false } as const;
  return listZipEntries(content).map(({ path }) => path);
}

test.each(['CON', 'nul.2026', 'Com1', 'LPT²', 'aux .old', 'a:b', 'Tax.'])(
  'refuses the name %j',
  (stem) => {
    expect(() => assertValidOutputStem(stem)).toThrow();
  },
);

test.each(['Contract', 'COM10', 'Reçu 税'])('accepts the name %j', (stem) => {
  expect(() => assertValidOutputStem(stem)).not.toThrow();
});

test.each([
  [['Aux/con.jpg.asc'], ['_Aux/_con.jpg']],
  [['a?/b:c.pdf.gpg'], ['a_/b_c.pdf']],
  [
    ['a.jpg.asc', 'A.jpg.gpg', 'a.heic.asc'],
    ['a.jpg', 'A (2).jpg', 'a (3).jpg'],
  ],
  [
    ['Tax.gpg', 'Tax/a.jpg.asc'],
    ['Tax (2)', 'Tax/a.jpg'],
  ],
])('names the entries of %j so that Windows can extract them', (paths, expectedPaths) => {
  expect(listEntryPaths(paths.map((path) => buildSelectedFile(path)))).toEqual(expectedPaths);
});

test('numbers a note together with its file', () => {
  const files = [
    buildSelectedFile('a.jpg.asc', 'first'),
    buildSelectedFile('a.jpg.asc', 'second'),
    buildSelectedFile('a.jpg.asc.note.txt.asc', 'second'),
  ];

  expect(listEntryPaths(files)).toEqual(['a.jpg', 'a (2).jpg', 'a (2).jpg.asc.note.txt']);
});
