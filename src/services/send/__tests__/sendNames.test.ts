import { buildFileEntry } from '@test/support/fileEntries';

import { assertValidOutputStem } from '../sendNames';
import { listZipEntries } from '../zipEntries';

function buildSelectedFile(path: string, directoryId = 'a') {
  const directoryNames = path.split('/');
  const id = `${directoryId}/${path}`;
  return { ...buildFileEntry({ id, name: directoryNames.pop(), directoryId }), directoryNames };
}

function buildAttachedNote(targetPath: string, directoryId?: string) {
  const noteTargetId = buildSelectedFile(targetPath, directoryId).id;
  return { ...buildSelectedFile(`${targetPath}.note.txt.asc`, directoryId), noteTargetId };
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
    buildAttachedNote('a.jpg.asc', 'second'),
  ];

  expect(listEntryPaths(files)).toEqual(['a.jpg', 'a (2).jpg', 'a (2).jpg.note.txt']);
});

test('names each note after the plaintext of its own file', () => {
  const names = ['a.jpg.asc', 'a.heic.gpg'];
  const files = names.flatMap((name) => [buildAttachedNote(name), buildSelectedFile(name)]);

  expect(listEntryPaths(files)).toEqual([
    'a.jpg',
    'a (2).jpg',
    'a.jpg.note.txt',
    'a (2).jpg.note.txt',
  ]);
});
