import fc from 'fast-check';

import { getAttachmentNames } from '../attachmentNames';
import { appendCopyNumber } from '../fileNames';
import { getNameError, sanitizeDirectoryName, sanitizeFileName } from '../nameRules';

test.each([
  ['Tax 2024', null],
  ["Reçu [1] #2 100% 'x' 税 📁", null],
  ['a'.repeat(64), null],
  ['a'.repeat(65), 'nameTooLong'],
  ['📁'.repeat(64), 'nameHasTooManyBytes'],
  ['  ', 'nameEmpty'],
  ['\u200b', 'nameEmpty'],
  ['..', 'nameStartsWithDot'],
  ['Tax.', 'nameEndsWithDotOrSpace'],
  ['Tax ', 'nameEndsWithDotOrSpace'],
])('the name %j has the error %s', (name, expectedError) => {
  expect(getNameError(name)).toBe(expectedError);
});

test.each([...'/\\:*?"<>|'])('rejects the character %j', (character) => {
  expect(getNameError(`a${character}b`)).toBe('nameHasForbiddenCharacter');
});

test.each([...'\0\n\u202a\u202e'])('names the invisible character %j as the cause', (character) => {
  expect(getNameError(`a${character}b`)).toBe('nameHasInvisibleCharacter');
});

test.each([
  ['Reçu [1] #2 100% 税.jpg.gpg', 'Reçu [1] #2 100% 税.jpg.gpg'],
  ['Tax..2026.jpg.gpg', 'Tax..2026.jpg.gpg'],
  ['Scan 14:32.pdf', 'Scan 14_32.pdf'],
  ['.hidden.jpg', '_hidden.jpg'],
  ['..', 'Untitled'],
])('imports %j as %j', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test('a truncated note name still matches its truncated target', () => {
  const name = `${'税'.repeat(100)}.jpg.asc`;

  expect(sanitizeFileName(`${name}.note.txt.asc`)).toBe(`${sanitizeFileName(name)}.note.txt.asc`);
});

const fragments = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 100, size: 'max' }),
  fc.constantFrom('.', ' ', '/', '.jpg', '.asc', '.note.txt.asc'),
);
const names = fc.array(fragments).map((parts) => parts.join(''));

function expectValidSegment(name: string): void {
  expect(name).not.toMatch(/^$|^\.|[. ]$|[/\\:*?"<>|\0]/);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
}

test('a typed name is refused, or is valid with a copy number and every attachment suffix', () => {
  const property = fc.property(fc.oneof(names, fragments), (name) => {
    fc.pre(getNameError(name) === null);
    const attachmentNames = getAttachmentNames(`${appendCopyNumber(name, 99_999)}.jpeg.asc`);
    [name, ...attachmentNames].forEach(expectValidSegment);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

describe.each([sanitizeFileName, sanitizeDirectoryName])('%p', (sanitizeName) => {
  test('always returns one visible path segment that fits the file system', () => {
    const property = fc.property(names, (name) => expectValidSegment(sanitizeName(name)));
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('leaves its own result unchanged', () => {
    const property = fc.property(names, (name) => {
      expect(sanitizeName(sanitizeName(name))).toBe(sanitizeName(name));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
