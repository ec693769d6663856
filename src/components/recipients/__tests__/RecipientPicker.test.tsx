import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { OverlayHost } from '@/components/primitives/OverlayHost';
import { AppProviders } from '@/components/shell/AppProviders';
import { loadRecipients, saveRecipientSelection } from '@/services/keys/recipients';
import { AppError } from '@/utils/errors';
import { formatFingerprint } from '@/utils/format';
import { createTestServices } from '@test/support/createTestServices';
import type { TestKeys } from '@test/support/testKeys';
import { pressButton, pressSystemBack } from '@test/support/userActions';

import { RecipientChips } from '../RecipientChips';

type KeyName = keyof TestKeys;

async function renderChips(selectedNames: KeyName[] = [], usedNames: KeyName[] = []) {
  const context = await createTestServices();
  const getKeyIds = (names: KeyName[]) => names.map((name) => context.keys[name].keyId);
  await loadRecipients(context.services, getKeyIds(usedNames));
  await saveRecipientSelection(context.services, {
    keyIds: getKeyIds(usedNames),
    isDefault: false,
  });
  const onChange = jest.fn();
  render(
    <AppProviders services={context.services}>
      <OverlayHost>
        <RecipientChips keyIds={getKeyIds(selectedNames)} onChange={onChange} canSaveAsDefault />
      </OverlayHost>
    </AppProviders>,
  );
  return { ...context, onChange };
}

async function openPicker() {
  await pressButton('Add recipient');
  await screen.findByText('owner@example.org');
}

async function confirmPicker() {
  await pressButton('Done');
  await screen.findByRole('button', { name: 'Add recipient' });
}

test('adds keys from the key manager and keeps the owner out of the result', async () => {
  const { openKeychain, keys, onChange } = await renderChips();
  const keyIds = [keys.owner.keyId, keys.accountant.keyId];
  openKeychain.setPromptChoice('selectRecipients', { result: 'confirmed', keyIds });
  await openPicker();

  await pressButton('Add from OpenKeychain');
  await screen.findByText('accountant@example.org');
  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(1);
  await confirmPicker();

  expect(onChange).toHaveBeenCalledWith([keys.accountant.keyId]);
});

test('saves a key used before as the default', async () => {
  const { services, keys } = await renderChips([], ['lawOffice']);
  await openPicker();

  await pressButton('Add Law office');
  fireEvent.press(screen.getByRole('switch', { name: 'Save as default' }));
  expect(screen.getByText('New photos will also open for Law office')).toBeOnTheScreen();
  await confirmPicker();

  expect(services.settingsStore.getSettings().defaultRecipientKeyIds).toEqual([
    keys.lawOffice.keyId,
  ]);
});

test('refuses Done until an expired key is removed, and does not offer it again', async () => {
  const { keys, onChange } = await renderChips(['accountant', 'clinic']);
  await screen.findByRole('button', { name: 'Clinic, key cannot be used' });
  await openPicker();
  expect(screen.getByText('This key has expired. Ask for a new one.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();

  await pressButton('Remove Clinic');
  expect(screen.queryByRole('button', { name: 'Add Clinic' })).toBeNull();
  await confirmPicker();

  expect(onChange).toHaveBeenCalledWith([keys.accountant.keyId]);
});

test('shows the full fingerprint of a pressed key', async () => {
  const { keys } = await renderChips(['accountant']);
  await openPicker();

  await pressButton(/accountant@example.org/);

  expect(screen.getByText(formatFingerprint(keys.accountant.fingerprint))).toBeOnTheScreen();
});

test('adds a key used before from the dialog that shows its fingerprint', async () => {
  const { keys, onChange } = await renderChips([], ['accountant']);
  await openPicker();

  await pressButton(/accountant@example.org/);
  await pressButton('Add');
  await confirmPicker();

  expect(onChange).toHaveBeenCalledWith([keys.accountant.keyId]);
});

test('asks before Back discards a change', async () => {
  const { onChange } = await renderChips(['accountant']);
  await openPicker();
  await pressButton('Remove Accountant');

  await pressSystemBack();
  await pressButton('Discard');

  expect(screen.queryByText('Who can open it')).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});

test('refuses Done until a failed check of the keys is retried', async () => {
  const { openKeychain } = await renderChips();
  openKeychain.failNextRequest('ENCRYPT', new AppError('keyManagerFailed', 'Injected failure'));
  await pressButton('Add recipient');
  await screen.findByText('The keys could not be checked');
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();

  await pressButton('Try again');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled());
});
