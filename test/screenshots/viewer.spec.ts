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

test('Viewer and the photo editor', async ({ app, device, openScenario }) => {
  await openScenario('sample');
  await device.holdCalls('openKeychain.executeRequest', 'DECRYPT_VERIFY');
  await app.pressButtons(/^Home policy,/);
  await app.captureState('decrypting', 'Decrypting');
  await device.clearFaults();
  await app.captureState('photo', 'Signed by you');
  await app.pressButtons('Info');
  await app.captureState('info', 'SHA-256');
  await app.closeOverlay();
  await app.pressButtons('More');
  await app.captureState('actions', 'Rotate and crop');
  await app.pressButtons('Rotate and crop', 'Rotate left');
  await app.captureState('editor', 'Crop area');
  await app.pressButtons('Close');
  await app.captureState('editor-discard', 'will be lost');

  expect(app.defects).toEqual([]);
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
  await app.pressButtons('Done', /^Unknown,/, /^Unknown key/);
  await app.captureState('unknown-key-explanation', 'Check again');
  await app.pressButtons('Close', 'Back');
  await app.openTab('Search');
  await app.selectOption('Needs attention');
  await app.captureState('signature-list', 'Invalid: changed');

  expect(app.defects).toEqual([]);
});

test('a file that was replaced', async ({ app, device, openScenario }) => {
  await openScenario('sample');
  await device.overwriteFile('Blood panel.jpg.asc', 'Tax 2026/Tool receipt.jpg.asc');
  await app.pressButtons(/^Blood panel,/);
  await app.captureState('changed', 'Changed after it was saved');
  await app.pressButtons(/^Changed after/);
  await app.captureState('accept-change', 'also addressed to');
  await app.pressButtons('Cancel', 'More', 'Verify');
  await app.captureState('verification-changed', 'Accept Blood panel');
  await app.pressButtons('Accept Blood panel');
  await app.captureState('accept-verified-change', 'also addressed to');

  expect(app.defects).toEqual([]);
});

test('files that do not open', async ({ app, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons(/^Unreadable,/);
  for (const name of UNREADABLE_FILE_NAMES) {
    await app.pressButtons(new RegExp(`^${name}`));
    await app.captureState(`failure-${createSlug(name)}`, `${name} did not open`);
    await app.pressButtons('Back');
  }

  expect(app.defects).toEqual([]);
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

  expect(app.defects).toEqual([]);
});

test('plaintext warnings and unusual files', async ({ app, device, page, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons(/^Contract,/, 'Open in another app');
  await app.captureState('other-app-warning', 'Open in another app?');
  await app.pressButtons('Cancel', 'Back', /^Plain photo,/, 'More', 'Share');
  await app.captureState('share-warning', 'Share unencrypted');
  await app.pressButtons('Cancel', 'Back', /^Unusual,/, /^Receipt/);
  await app.captureState('kind-signature', 'is not in this folder');
  await page.evaluate(() => {
    const { openKeychain } = window.previewAdapters;
    const executeRequest = openKeychain.executeRequest.bind(openKeychain);
    // 0 is `OpenPgpDecryptionResult.RESULT_INSECURE`.
    openKeychain.executeRequest = async (request) => ({
      ...(await executeRequest(request)),
      decryptionResult: 0,
    });
  });
  await app.pressButtons('Back', 'Back', /^Signatures,/, /^Unsigned,/);
  await app.captureState('weak-encryption', 'Weak encryption');
  await app.pressButtons(/^Weak encryption/);
  await app.captureState('weak-encryption-explanation', 'Share my public key');
  await app.pressButtons('Close', 'Back');
  await device.failCalls('sqlConnection.queryRows');
  await app.pressButtons(/^Unsigned,/);
  await app.captureState('index-failure', 'This file did not open');

  expect(app.defects).toEqual([]);
});

test('a signature beside its file', async ({ app, device, openScenario }) => {
  await openScenario('problem-files');
  await device.overwriteFile('Unusual/Receipt.jpg', 'Plain photo.jpg');
  await app.pressButtons(/^Unusual,/);
  await app.captureState('signed-file', /^Receipt,/);
  await app.pressButtons(/^Receipt signature/);
  await app.captureState('signature-attached', 'Open the signed file');

  expect(app.defects).toEqual([]);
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
  await app.pressButtons('Cancel', 'More');
  await app.captureState('long-name-actions', 'Rotate and crop');
  await app.pressButtons('Rotate and crop', 'Rotate left');
  await app.captureState('long-name-editor', 'Crop area');
  await app.pressButtons('Save copy');
  await app.captureState('long-name-copy-losses', 'Save the copy anyway?');

  expect(app.defects).toEqual([]);
});

test('a photo that the editor cannot open', async ({ app, device, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons(/^Signatures,/, 'Select', /^Invalid,/, 'More');
  await device.failCalls('openKeychain.executeRequest', 'DECRYPT_VERIFY');
  await device.holdCalls('openKeychain.executeRequest', 'DECRYPT_VERIFY');
  await app.pressButtons('Rotate and crop');
  await app.captureState('editor-loading', 'Decrypting');
  await device.clearFaults();
  await app.captureState('editor-failure', 'Try again');
  await app.pressButtons('Try again');
  await app.captureState('editor-invalid', 'A copy would hide that');

  expect(app.defects).toEqual([]);
});
