import { formatDate } from '@/utils/format';
import { formatRelativeDay } from '@/utils/formatRelativeDay';

const CURRENT_TIME_MS = Date.parse('2027-01-01T00:30:00');

test.each([
  ['2027-01-01T00:00:00', 'today'],
  ['2026-12-31T23:59:00', 'yesterday'],
  ['2026-12-30T23:59:00', formatDate('2026-12-30T12:00:00')],
])('%s is %s', (timestamp, expected) => {
  expect(formatRelativeDay(timestamp, CURRENT_TIME_MS)).toBe(expected);
});
