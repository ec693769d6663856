import { expect, test } from './support/fixtures';

const SIGNATURE_FILE_NAMES = ['Unknown', 'Expired', 'Revoked', 'Weak', 'Invalid'];
const UNREADABLE_FILE_NAMES = [
  'Damaged',
  'Empty',
  'Web page',
  'Other key',
  'Hidden key',
  'Password',
  'OCB',
  'New format',
  'Cut off',
];

const createSlug = (name: string) => name.toLowerCase().replaceAll(' ', '-');

test('Viewer and the photo editor', async ({ app, page, openScenario }) => {
  await openScenario('sample');
  const hold = await page.evaluateHandle(() =>
    window.previewAdapters.openKeychain.holdNextRequest('DECRYPT_VERIFY'),
  );
  await app.pressButtons(/^Home policy,/);
  await app.captureState('decrypting', 'Decrypting');
  await hold.evaluate((request) => request.release());
  await app.captureState('photo', 'Signed by you');
  await app.pressButtons('Info');
  await app.captureState('info', 'SHA-256');
  await app.closeOverlay();
  await app.pressButtons('More');
  await app.captureState('actions', 'Rotate and crop');
  await app.pressButtons('Rotate and crop', 'Rotate left');
  await app.captureState('editor', 'Crop area');

  expect(app.invalidControls).toEqual([]);
});

test('signature statuses', async ({ app, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons(/^Signatures,/, /^Unsigned,/);
  await app.captureState('signature-none', /^Opens for you/);
  for (const name of SIGNATURE_FILE_NAMES) {
    await app.pressButtons('Back', new RegExp(`^${name},`));
    await app.captureState(
      `signature-${createSlug(name)}`,
      new RegExp(`${name} (key|signature)$`, 'i'),
    );
  }
  await app.pressButtons(/^Invalid signature/);
  await app.captureState('signature-explanation', 'do not rely on it');
  await app.closeOverlay();
  await app.pressButtons('Back', /^Invalid note,/);
  await app.captureState('note-invalid', 'cannot be edited');
  await app.pressButtons('Back');
  await app.captureState('signature-badges', /^Revoked,/);
  await app.pressButtons('More', 'Verify');
  await app.captureState('verification-result', 'files checked');

  expect(app.invalidControls).toEqual([]);
});

test('files that do not open', async ({ app, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons(/^Unreadable,/);
  for (const name of UNREADABLE_FILE_NAMES) {
    await app.pressButtons(new RegExp(`^${name}`));
    await app.captureState(`failure-${createSlug(name)}`, `${name} did not open`);
    await app.pressButtons('Back');
  }

  expect(app.invalidControls).toEqual([]);
});

test('other kinds of files', async ({ app, openScenario }) => {
  await openScenario('problem-files');
  await app.captureState('kinds', /^Contract,/);
  for (const [name, expectedText] of Object.entries({
    Contract: 'Open in another app',
    'Accountant key': 'Add to OpenKeychain',
    Incomplete: 'This ZIP did not open',
    'Plain note': 'This note is not encrypted',
    'Plain photo': 'Tap to encrypt it',
  })) {
    await app.pressButtons(new RegExp(`^${name}`));
    await app.captureState(`kind-${createSlug(name)}`, expectedText);
    await app.pressButtons('Back');
  }
  await app.pressButtons('Select', /^Plain photo,/, 'More', 'Sign');
  await app.captureState('sign-confirmation', 'Your signature shows');
  await app.pressButtons('Cancel', 'More', 'Encrypt', 'Encrypt and sign');
  await app.captureState('delete-original', 'Delete the original?');

  expect(app.invalidControls).toEqual([]);
});

test('64-character names', async ({ app, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons(/^Household/, 'Open camera');
  await app.captureState('long-name-camera', /^Save photos in Household/);
  await app.pressButtons('Close camera');
  await app.captureState('long-name-directory', /^Household.*Encrypted/);
  await app.pressButtons(/^Household.*Encrypted/);
  await app.captureState('long-name-photo', 'Signed by Accountant');
  await app.pressButtons('Send');
  await app.captureState('long-name-send', 'The file name is not encrypted');
  await app.closeOverlay();
  await app.pressButtons('More', 'Rename');
  await app.captureState('long-name-rename', 'Rename file');
  await app.pressButtons('Cancel', 'Recipients', 'Remove Accountant', 'Save');
  await app.captureState('long-name-losses', 'for good');

  expect(app.invalidControls).toEqual([]);
});
