import {
  formatByteSize,
  formatCount,
  formatDate,
  formatDateTime,
  formatFingerprint,
  formatList,
} from '@/utils/format';

const localizeDecimal = (value: number) =>
  value.toLocaleString(undefined, { minimumFractionDigits: 1 });

test.each([
  [0, '0\u00a0B'],
  [999, '999\u00a0B'],
  [1000, `${localizeDecimal(1)}\u00a0kB`],
  [9_960, '10\u00a0kB'],
  [999_600, `${localizeDecimal(1)}\u00a0MB`],
  [3_140_000, `${localizeDecimal(3.1)}\u00a0MB`],
  [412_000_000, '412\u00a0MB'],
  [64e9, '64\u00a0GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});

test.each([
  [0, '0 files'],
  [1, '1 file'],
  [10_000, `${(10_000).toLocaleString()} files`],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'file')).toBe(expected);
});

test('uses an irregular plural', () => {
  expect(formatCount(2, 'copy', 'copies')).toBe('2 copies');
});

test.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('joins %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test('splits a fingerprint into uppercase groups of four', () => {
  expect(formatFingerprint('7f3a91c20b4de655')).toBe('7F3A 91C2 0B4D E655');
});

test('includes the time of day only in formatDateTime', () => {
  const [morning, evening] = ['2027-01-04T08:15:00', '2027-01-04T20:45:00'];

  expect(formatDate(morning)).toBe(formatDate(evening));
  expect(formatDateTime(morning)).not.toBe(formatDateTime(evening));
});
