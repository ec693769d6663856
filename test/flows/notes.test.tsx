import { act, fireEvent, screen } from '@testing-library/react-native';

import { deleteFile } from '@/services/files/deleteFile';
import { listDrafts } from '@/services/notes/drafts';
import { createTestServices } from '@test/support/createTestServices';
import { renderApp, setAppState } from '@test/support/renderApp';
import { addExternalFile, addTestFile, listFileNames } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes } from '@test/support/testKeys';
import { addTestDraft, STANDALONE_ADDRESS } from '@test/support/testNotes';
import { pressButton, pressSystemBack, runEntryAction, typeText } from '@test/support/userActions';

async function typeNoteOnPhoto() {
  const context = await createTestServices();
  const photo = await addTestFile(context.services, 'Policy.jpg');
  await renderApp(context.services);
  await runEntryAction('Policy', 'Add note');
  await typeText('Note text', 'Policy #A12');
  return { ...context, photo };
}

test('a plaintext note is encrypted from its notice', async () => {
  const { services } = await createTestServices();
  await addExternalFile(services, 'List.txt', new TextEncoder().encode('Policy #A12'));
  await renderApp(services);
  await pressButton(/^List,/);

  await pressButton('Encrypt');
  await pressButton('Encrypt and sign');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: /^List, Encrypted/ })).toBeOnTheScreen();
});

test('Save reports a missing title once, beside its field', async () => {
  const { services } = await createTestServices();
  await renderApp(services);
  await pressButton('Add');
  await pressButton('New note');
  await typeText('Note text', 'Policy #A12');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
  expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy();
  expect(screen.getAllByText('Enter a title.')).toHaveLength(1);
});

test('system Back asks before unsaved text is discarded', async () => {
  const { services } = await typeNoteOnPhoto();

  await pressSystemBack();
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Policy #A12');
  await pressSystemBack();
  await pressButton('Discard');

  expect(await screen.findByLabelText(/^Policy, /)).toBeOnTheScreen();
  expect(await listDrafts(services)).toEqual([]);
});

test('leaving the foreground writes the draft without waiting for a timer', async () => {
  const { services } = await typeNoteOnPhoto();

  await setAppState('background');

  const drafts = await act(() => listDrafts(services));
  expect(drafts).toMatchObject([{ fields: { body: 'Policy #A12' } }]);
});

test('Index offers a draft until it is saved', async () => {
  const { services } = await createTestServices();
  const { id } = await addTestFile(services, 'Policy.jpg');
  await addTestDraft(services, { type: 'file', id }, { body: 'Policy #A12' });
  await renderApp(services);

  await pressButton('Continue');
  expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('Policy #A12');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Policy note, /)).toBeOnTheScreen();
  expect(screen.queryByText('Unsaved note')).toBeNull();
});

test('Index reports drafts that cannot be read, until Try again succeeds', async () => {
  const { services } = await createTestServices();
  await addTestDraft(services, STANDALONE_ADDRESS, { body: 'Policy #A12' });
  const decryptBytes = jest
    .spyOn(services.draftCipher, 'decryptBytes')
    .mockRejectedValue(new Error('Injected failure'));
  await renderApp(services);
  await screen.findByText('Unsaved notes could not be read');

  decryptBytes.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('Unsaved note')).toBeOnTheScreen();
});

test('the text stays as a draft when the key manager disappears during a save', async () => {
  const { services, openKeychain } = await typeNoteOnPhoto();
  openKeychain.setAvailability('notInstalled');

  await pressButton('Save');
  await screen.findByText('Note not saved');
  await pressButton('Close');

  expect(await screen.findByText(/not installed/)).toBeOnTheScreen();
  expect(await listDrafts(services)).toMatchObject([{ fields: { body: 'Policy #A12' } }]);
});

test('text whose photo was deleted during the edit can be saved as a new note', async () => {
  const { services, photo } = await typeNoteOnPhoto();
  await act(() => deleteFile(services, photo.id, { includeNotes: true }));

  await pressButton('Save');
  await screen.findByText('Note not saved');
  await pressButton('Close');
  await screen.findByText('Save this as a new note');
  await pressButton('Save');

  await screen.findByLabelText(/^Policy note, /);
  expect(await listFileNames(services)).toEqual(['Policy note.txt.asc']);
});

test('a note that was replaced outside the app is read-only until the user accepts it', async () => {
  const { services, keys } = await createTestServices();
  const { name } = await addTestFile(services, 'Questions.txt', { content: 'Old' });
  await addExternalFile(services, name, await encryptBytes('New', { recipients: [keys.owner] }));
  await renderApp(services);
  await pressButton(/^Questions, /);

  await screen.findByText(/cannot be edited/);
  expect(screen.queryByLabelText('Note text')).toBeNull();
  await pressButton(/Changed after it was saved/);
  await pressButton(/^Accept/);

  expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('New');
});

test('a photo that is named like a note opens in Viewer', async () => {
  const { services, keys } = await createTestServices();
  const ciphertext = await encryptBytes(createTestImage(), { recipients: [keys.owner] });
  await addExternalFile(services, 'Scan.txt.gpg', ciphertext);
  await renderApp(services);

  await pressButton(/^Scan, /);

  expect(await screen.findByRole('button', { name: 'Note' })).toBeOnTheScreen();
  expect(await screen.findByText('Unsigned')).toBeOnTheScreen();
});

describe('changing the owner key in Settings', () => {
  async function openKeyActions() {
    const context = await createTestServices();
    const { services, openKeychain, keys } = context;
    await addTestFile(services, 'Questions.txt', { content: 'Old' });
    openKeychain.addSecretKey(keys.accountant);
    const keyIds = [keys.accountant.keyId];
    openKeychain.setPromptChoice('selectSigningKey', { result: 'confirmed', keyIds });
    await renderApp(services);
    fireEvent.press(await screen.findByLabelText('Settings'));
    await pressButton(/^Your key/);
    return context;
  }

  test('keeps a note of the previous key readable', async () => {
    const { services, keys } = await openKeyActions();

    await pressButton('Change my key');
    await pressButton('Later');
    fireEvent.press(screen.getByLabelText('Home'));
    await pressButton(/^Questions, /);

    expect(services.settingsStore.getSettings().ownKeyId).toBe(keys.accountant.keyId);
    expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('Old');
  });

  test('offers the rotation and reports what still needs the previous key', async () => {
    await openKeyActions();

    await pressButton('Change my key');
    await pressButton('Move now');

    expect(await screen.findByText('1 file moved to your current key')).toBeOnTheScreen();
    expect(screen.getByText('Earlier backups')).toBeOnTheScreen();
  });

  test('leads from the rotation report to a new backup', async () => {
    await openKeyActions();

    for (const name of ['Change my key', 'Move now', 'Back up']) await pressButton(name);

    expect(await screen.findByRole('button', { name: 'Choose backup folder' })).toBeOnTheScreen();
  });

  test('refuses a key that cannot encrypt', async () => {
    const { services, openKeychain, keys } = await openKeyActions();
    openKeychain.failNextRequest('ENCRYPT');

    await pressButton('Change my key');

    expect(await screen.findByText('Your key was not changed')).toBeOnTheScreen();
    expect(services.settingsStore.getSettings().ownKeyId).toBe(keys.owner.keyId);
  });
});
