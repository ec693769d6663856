const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

// Constructing an Intl formatter is too slow to repeat for each list row.
const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});
const dateFormat = new Intl.DateTimeFormat(undefined, DATE_OPTIONS);
const dateTimeFormat = new Intl.DateTimeFormat(undefined, {
  ...DATE_OPTIONS,
  hour: 'numeric',
  minute: '2-digit',
});

/** A `Date`, an ISO 8601 string or epoch milliseconds. */
type Timestamp = Date | string | number;

/** Uses decimal units, as Android does: "3.1 MB", "412 MB". The space does not break. */
export function formatByteSize(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const numberFormat = unitIndex > 0 && value < 9.95 ? decimalFormat : integerFormat;
  return `${numberFormat.format(value)}\u00a0${BYTE_UNITS[unitIndex]}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${integerFormat.format(count)} ${count === 1 ? singular : plural}`;
}

export function formatDate(timestamp: Timestamp): string {
  return dateFormat.format(new Date(timestamp));
}

/** The space in "10:50 AM" does not break. */
export function formatDateTime(timestamp: Timestamp): string {
  return dateTimeFormat.format(new Date(timestamp)).replace(/(:\d\d) /, '$1\u00a0');
}

/** Returns "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 2) return items.join(' and ');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Splits a hexadecimal fingerprint or key ID into uppercase groups of four digits. */
export function formatFingerprint(hex: string): string {
  return hex.toUpperCase().replace(/.{4}(?=.)/g, '$& ');
}
