import * as openpgp from 'openpgp';

import { getTestKeys } from '@test/support/testKeys';

import { expect, test } from './support/fixtures';

test('ZIP, Copy in and received files', async ({ app, device, openScenario }) => {
  await openScenario('older-device');
  await app.pressButtons(/change location$/);
  await app.captureState('older-device-locations', 'No other app can see it');
  await app.closeOverlay();
  await app.pressButtons(/^Move 2026,/);
  await app.captureState('zip-contents', 'Old lease');
  await app.pressButtons('Unzip');
  await app.captureState('unzip-target', 'Unzip here');
  await app.closeOverlay();
  await app.pressButtons('Back');
  await device.holdCalls('sqlConnection.queryRows');
  await device.sendFiles({ 'Invoice.txt': 'Paid', 'Statement.pdf.gpg': '<html>' });
  await app.captureState('received-loading', 'Copy in 2 files');
  await device.clearFaults();
  await app.waitForText('Change folder');
  await app.captureState('received', 'Copy in 2 files');
  await device.holdCalls('openKeychain.executeRequest');
  await app.pressButtons('Copy in');
  await app.captureState('progress', 'Copying in');
  await device.clearFaults();
  await app.captureState('partial-failure', 'could not be copied in');
  await app.pressButtons('Close');
  await app.captureToast('plaintext-original', 'still where it was');

  expect(app.defects).toEqual([]);
});

test('a received key and a signed text', async ({ app, device, openScenario }) => {
  const { owner } = await getTestKeys();
  await openScenario('empty');
  await device.sendFiles({
    'Offer.txt.asc': await openpgp.sign({
      message: await openpgp.createMessage({ text: 'Offer' }),
      signingKeys: owner.privateKey,
    }),
    'Landlord.asc': owner.publicKey.armor(),
  });
  await app.waitForText('Copy in 2 files');
  await app.pressButtons('Copy in');
  await app.captureState('signature-dropped', 'Signature not kept');
  await app.pressButtons('Close');
  await app.captureState('key-import', 'Add this key');

  expect(app.defects).toEqual([]);
});

test('Zip', async ({ app, device, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons('Select', /^Contract,/, /^Plain note,/);
  await device.failCalls('fileStore.readBytes', 'Contract');
  await app.pressButtons('Zip');
  await app.captureState('zip-failure', 'No ZIP was created');
  await app.pressButtons('Close');
  await device.clearFaults();
  await device.deletePath('Contract.pdf.gpg');
  await app.pressButtons('Zip');
  await app.captureState('zip-partial-failure', 'could not be zipped');
  await app.pressButtons('Close');
  await app.captureState('zip-encrypted', 'This ZIP is encrypted');
  await device.holdCalls('openKeychain.executeRequest', 'DECRYPT_VERIFY');
  await app.pressButtons('Close', /Encrypted.*ZIP/);
  await app.captureState('zip-loading', 'Opening ZIP');
  await device.clearFaults();
  await app.captureState('zip-decrypted', 'Opens for you');
  await device.failCalls('openKeychain.executeRequest', 'DECRYPT_VERIFY');
  await app.pressButtons('Back', /Encrypted.*ZIP/);
  await app.captureState('zip-decryption-failure', 'Try again');

  expect(app.defects).toEqual([]);
});

test('unusual ZIPs', async ({ app, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons(/^Unusual,/, /^Empty,/);
  await app.captureState('zip-empty', 'This ZIP is empty');
  await app.pressButtons('Back', /^Unsafe,/);
  await app.captureState('zip-unsafe', 'Will be skipped');
  await app.pressButtons('Unzip', 'Unzip here');
  await app.captureState('unzip-failure', 'could not be unzipped');

  expect(app.defects).toEqual([]);
});

test('a ZIP that replaced another file', async ({ app, device, openScenario }) => {
  await openScenario('sample');
  await device.overwriteFile('Blood panel.jpg.asc', 'Move 2026.zip');
  await app.pressButtons(/^Blood panel,/);
  await app.waitForText('Old lease');
  await app.captureState('zip-invalid', 'Changed after it was saved');

  expect(app.defects).toEqual([]);
});

test('more files than a sheet or a dialog lists at once', async ({ app, device, openScenario }) => {
  const names = Array.from({ length: 60 }, (_, index) => `Scan ${index + 1}.jpg.gpg`);
  await openScenario('empty');
  await device.sendFiles(Object.fromEntries(names.map((name) => [name, '<html>'])));
  await app.captureState('received-many', /^Show \d+ more/);
  await app.pressButtons('Copy in');
  await app.captureState('many-failures', 'Show more');

  expect(app.defects).toEqual([]);
});
