import { getDisplayName } from '../attachmentNames';
import { formatTimestampStem, getSortKey, parseCaptureTime, parseFileName } from '../fileNames';

test.each([
  ['Receipt.jpg.asc', 'Receipt', '.jpg', '.asc'],
  ['UPPER.JPEG.PGP', 'UPPER', '.JPEG', '.PGP'],
  ['scan.gpg', 'scan', '', '.gpg'],
  ['Tax.2026.gpg', 'Tax.2026', '', '.gpg'],
  ['Move 2026.zip', 'Move 2026', '.zip', ''],
  ['README', 'README', '', ''],
])('splits %s', (name, stem, innerExtension, pgpExtension) => {
  expect(parseFileName(name)).toEqual({ stem, innerExtension, pgpExtension });
});

test.each([
  ['Home policy.jpg.asc', 'Home policy'],
  ['Home policy.jpg.asc.note.txt.gpg', 'Home policy note'],
  ['Folder.note.txt.asc', 'Folder note'],
  ['Lease.jpg.sig', 'Lease signature'],
])('displays %s as %s', (name, expectedName) => {
  expect(getDisplayName(name)).toBe(expectedName);
});

test.each(['', ' (2)'])('recovers the capture time from a name with the suffix %j', (suffix) => {
  const date = new Date(2027, 0, 9, 14, 32, 5);

  expect(parseCaptureTime(`${formatTimestampStem(date)}${suffix}.jpg.asc`)).toBe(
    date.toISOString(),
  );
});

test.each(['Receipt.jpg.asc', '2027-19-09 14-32-05.jpg.asc'])('%s has no capture time', (name) => {
  expect(parseCaptureTime(name)).toBeNull();
});

test('sort keys give natural order, ignoring case and accents', () => {
  const keys = ['Éclair.jpg', 'fig.jpg', 'page 2.jpg', 'Page 10.jpg'].map(getSortKey);

  expect([...keys].sort()).toEqual(keys);
});
