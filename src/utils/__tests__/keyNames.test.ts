import { getKeyEmail, getKeyName, getSignerName } from '../keyNames';

const KEY = { keyId: '7F3A91C20B4DE655', isOwn: false };

test.each([
  ['Accountant <accountant@example.org>', 'Accountant'],
  ['Law office (billing)', 'Law office (billing)'],
  ['office@example.net', 'office@example.net'],
  ['<office@example.net>', 'office@example.net'],
  ['', 'Key 7F3A 91C2 0B4D E655'],
  ['Law\noffice\u202e <office@example.net>', 'Law office'],
])('names the user ID %j as %j', (userId, expectedName) => {
  expect(getKeyName({ ...KEY, userId })).toBe(expectedName);
});

test('names an own key "You"', () => {
  expect(getKeyName({ ...KEY, userId: 'Owner <owner@example.org>', isOwn: true })).toBe('You');
});

test.each(['You', 'you', 'You\u200b'])("does not present a key named %j as the owner's", (name) => {
  const userId = `${name} <unknown@example.com>`;

  expect(getKeyName({ ...KEY, userId })).toBe('unknown@example.com');
});

test.each([
  [{ ...KEY, userId: 'Accountant' }, 'Accountant'],
  [{ ...KEY, userId: 'Owner', isOwn: true }, 'you'],
  [null, 'key 7F3A 91C2 0B4D E655'],
])('names the signer %j as %j', (keyRef, expectedName) => {
  expect(getSignerName(KEY.keyId, keyRef)).toBe(expectedName);
});

test('truncates an oversized user ID', () => {
  expect(getKeyName({ ...KEY, userId: 'a'.repeat(100_000) })).toHaveLength(256);
});

test.each([
  ['Accountant <accountant@example.org>', 'accountant@example.org'],
  ['office@example.net', 'office@example.net'],
  ['Clinic', undefined],
])('reads the email address of %j as %j', (userId, expectedEmail) => {
  expect(getKeyEmail({ userId })).toBe(expectedEmail);
});
