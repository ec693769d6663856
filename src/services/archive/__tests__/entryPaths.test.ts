import { posix, win32 } from 'node:path';

import fc from 'fast-check';

import { sanitizeDirectoryName, sanitizeFileName } from '@/utils/nameRules';

import { getEntryPathError, splitEntryPath } from '../entryPaths';

const PARAMETERS = { seed: 20270109, numRuns: 500 };
const separators = fc.constantFrom('/', '\\');
const rawNames = fc.string({
  unit: fc.oneof(
    separators,
    fc.constantFrom('.', '..', ' ', 'C:', '\0', 'a'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  ),
});

test.each([
  ['POSIX', posix, '/output/'],
  ['Windows', win32, 'D:\\output\\'],
])('keeps every segment of an accepted name inside its parent on %s', (_, paths, parentPath) => {
  const property = fc.property(rawNames, (rawName) => {
    fc.pre(getEntryPathError(rawName) === null);
    for (const segment of splitEntryPath(rawName)) {
      for (const name of [sanitizeDirectoryName(segment), sanitizeFileName(segment)]) {
        expect(paths.dirname(paths.resolve(parentPath, name)) + paths.sep).toBe(parentPath);
      }
    }
  });
  fc.assert(property, PARAMETERS);
});

test('rejects a parent segment at any position', () => {
  const property = fc.property(rawNames, separators, rawNames, (prefix, separator, suffix) => {
    expect(getEntryPathError([prefix, '..', suffix].join(separator))).not.toBeNull();
  });
  fc.assert(property, PARAMETERS);
});

test('rejects every name that is absolute on Windows or POSIX', () => {
  const property = fc.property(rawNames.filter(win32.isAbsolute), (rawName) => {
    expect(getEntryPathError(rawName)).toBe('zipEntryAbsolutePath');
  });
  fc.assert(property, PARAMETERS);
});
