import { expect, test } from './support/fixtures';

const GROUP_ROW_NAMES = {
  intact: /are intact/,
  'unknown-signer': /an unknown signer/,
  'signer-warning': /a signature warning/,
  uncheckable: /could not be checked/,
  damaged: /are damaged/,
};

test('a check and its groups', async ({ app, device, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons('Back up', /not checked yet/);
  await app.captureState('unchecked', 'No check has reached');
  await device.holdCalls('openKeychain.executeRequest', 'DECRYPT_VERIFY');
  await app.pressButtons('Check now');
  await app.captureState('checking', 'Checking your files');
  await app.pressButtons('Stop', 'Back');
  await device.clearFaults();
  await app.captureState('check-stopped', 'Resume check');
  await device.failCalls('fileStore.listDirectory', 'Unusual');
  await app.pressButtons('Resume check');
  await app.waitForText(/^Check finished/);
  await app.captureState('all-groups', 'could not be read');
  for (const [stateName, rowName] of Object.entries(GROUP_ROW_NAMES)) {
    await app.pressButtons(rowName);
    await app.captureState(stateName, /^\d+ files?$/);
    await app.pressButtons('Back');
  }

  expect(app.defects).toEqual([]);
});

test('missing files', async ({ app, device, openScenario }) => {
  await openScenario('sample', '/backup');
  await app.pressButtons('Choose backup folder');
  await app.waitForText('All files are backed up');
  await device.deletePath('House');
  await app.pressButtons('Check now', /are missing/, 'Stop listing all');
  await app.captureState('dismiss-missing', 'no longer list or repair');
  await device.failCalls('documentStore.copyToPath', 'objects');
  await app.pressButtons('Cancel', 'Repair 2 files');
  await app.captureState('repair-failure', 'could not be repaired');

  expect(app.defects).toEqual([]);
});

test('a slow or unreadable index', async ({ app, device, openScenario }) => {
  await openScenario('sample', '/settings');
  await app.waitForText('No backup yet');
  await device.holdCalls('sqlConnection.queryRows');
  await app.pressButtons(/^Backup and health/);
  await app.captureState('loading', /^Last check$/);
  await device.clearFaults();
  await app.waitForText(/not checked yet/);
  await device.holdCalls('sqlConnection.queryRows');
  await app.pressButtons(/not checked yet/);
  await app.captureState('group-loading', 'Loading files');
  await device.clearFaults();
  await app.pressButtons('Back');
  await device.failCalls('sqlConnection.queryRows');
  await app.pressButtons(/not checked yet/);
  await app.captureState('group-failure', 'Could not read the files');
  await app.pressButtons('Back', 'Back', /^Backup and health/);
  await app.captureState('summary-failure', 'Try again');

  expect(app.defects).toEqual([]);
});
