import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openFile } from '@/components/files/openFile';
import type { Services } from '@/services/Services';
import { trashFile } from '@/services/trash/moveToTrash';
import type { FileEntry } from '@/types/files';
import { createTestServices } from '@test/support/createTestServices';
import { renderApp, setAppState } from '@test/support/renderApp';
import { buildZip } from '@test/support/testArchives';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  modifyByte,
} from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes, signBytes } from '@test/support/testKeys';
import { pressButton, pressSystemBack } from '@test/support/userActions';

// The pager is one accessible element, so the images inside it count as hidden.
const IMAGE_QUERY_OPTIONS = { includeHiddenElements: true };

async function renderViewer(services: Services, file: FileEntry): Promise<void> {
  await renderApp(services);
  await act(async () => openFile(file));
}

function findPhoto() {
  return screen.findByTestId('viewer-photo', IMAGE_QUERY_OPTIONS);
}

function listImages() {
  return screen.queryAllByTestId(/^viewer-(photo|placeholder)$/, IMAGE_QUERY_OPTIONS);
}

test.each([
  { imageCache: false, buttonNames: ['Back'] },
  { imageCache: true, buttonNames: ['More', 'Delete plain copy'] },
])('leaves no plaintext after $buttonNames', async ({ imageCache, buttonNames }) => {
  const { services } = await createTestServices({ settings: { imageCache } });
  await renderViewer(services, await addTestFile(services, 'Policy.jpg'));
  await findPhoto();

  for (const name of buttonNames) await pressButton(name);

  await waitFor(async () => expect(await findPlaintextPaths(services)).toEqual([]));
});

test('shows no image of a damaged file', async () => {
  const { services, fileStore } = await createTestServices();
  const file = await addTestFile(services, 'Policy.jpg');
  await modifyByte(fileStore, file.path);

  await renderViewer(services, file);

  expect(await screen.findByText(/^This file is damaged/)).toBeOnTheScreen();
  expect(listImages()).toHaveLength(0);
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('reports an image that does not decode', async () => {
  const { services } = await createTestServices();
  await renderViewer(services, await addTestFile(services, 'Policy.jpg'));

  fireEvent(await findPhoto(), 'error');

  expect(await screen.findByText('This image could not be read.')).toBeOnTheScreen();
});

test('pages with the accessibility action', async () => {
  const { services } = await createTestServices({
    settings: { sort: { field: 'name', isDescending: false } },
  });
  await addTestFile(services, 'Page 2.jpg');
  await renderViewer(services, await addTestFile(services, 'Page 1.jpg'));

  const pager = await screen.findByRole('img', { name: 'Page 1' });
  await act(async () =>
    fireEvent(pager, 'accessibilityAction', { nativeEvent: { actionName: 'next' } }),
  );

  expect(await screen.findByRole('img', { name: 'Page 2', busy: false })).toBeOnTheScreen();
  expect(screen.getByText(/2 of 2/)).toBeOnTheScreen();
});

test('names the recipients of a file that was replaced outside the app before accepting it', async () => {
  const { services, fileStore, keys } = await createTestServices();
  await services.settingsStore.updateSettings({ defaultRecipientKeyIds: [keys.accountant.keyId] });
  const file = await addTestFile(services, 'Policy.jpg');
  const options = { recipients: [keys.owner, keys.accountant], signer: keys.owner };
  await fileStore.writeBytes(file.path, await encryptBytes(createTestImage(), options));
  await renderViewer(services, file);

  await pressButton(/Changed after it was saved/);
  expect(await screen.findByText(/also addressed to Accountant/)).toBeOnTheScreen();
  await pressButton('Accept this version');

  expect(await screen.findByText('Valid signature')).toBeOnTheScreen();
});

test.each([
  { name: 'Scan.jpg.gpg', content: createTestImage() },
  { name: 'Return.pdf.gpg', content: '%PDF-1.7' },
  { name: 'Message.txt.gpg', content: 'Policy #A12' },
  { name: 'Pages.zip.gpg', content: buildZip('a.gpg') },
])(
  'updates the unknown signer of $name on return from importing the key',
  async ({ name, content }) => {
    const { services, openKeychain, keys } = await createTestServices();
    const ciphertext = await encryptBytes(content, {
      recipients: [keys.owner],
      signer: keys.unknown,
    });
    await renderViewer(services, await addExternalFile(services, name, ciphertext));
    expect(await screen.findByText(/^Signed by key( [\dA-F]{4}){4}/)).toBeOnTheScreen();

    await setAppState('background');
    openKeychain.addPublicKey(keys.unknown);
    await setAppState('active');

    expect(await screen.findByText('Valid signature')).toBeOnTheScreen();
  },
);

test('hands a document to another app only after a confirmation', async () => {
  const { services, shareSheet } = await createTestServices();
  await renderViewer(
    services,
    await addTestFile(services, 'Letter.docx', { content: new Uint8Array(16) }),
  );

  await pressButton('Open in another app');
  expect(shareSheet.openedFiles).toEqual([]);
  await pressButton('Open');

  await waitFor(() => expect(shareSheet.openedFiles).toHaveLength(1));
});

test('opens a file as a note when its content is text', async () => {
  const { services, keys } = await createTestServices();
  const ciphertext = await encryptBytes('Policy #A12', { recipients: [keys.owner] });

  await renderViewer(services, await addExternalFile(services, 'Message.gpg', ciphertext));

  expect(await screen.findByDisplayValue('Policy #A12')).toBeOnTheScreen();
});

test('adds a public key file to the key manager', async () => {
  const { services, keys } = await createTestServices();
  await renderViewer(
    services,
    await addExternalFile(services, 'Key.asc', keys.unknown.publicKey.armor()),
  );

  await pressButton('Add to OpenKeychain');

  await waitFor(async () =>
    expect(await services.keyService.getKeyRef(keys.unknown.keyId)).not.toBeNull(),
  );
});

test('leads from a detached signature to the file that it covers', async () => {
  const { services, keys } = await createTestServices();
  const image = createTestImage();
  await addExternalFile(services, 'Scan.jpg', image);
  const signature = await signBytes(image, { signer: keys.accountant, detached: true });
  await renderViewer(services, await addExternalFile(services, 'Scan.jpg.sig', signature));
  expect(await screen.findByText(/^It covers “Scan\.jpg”/)).toBeOnTheScreen();

  await pressButton('Open the signed file');

  expect(await screen.findByText(/^Signed by Accountant/)).toBeOnTheScreen();
});

test('marks the photo as a favorite', async () => {
  const { services } = await createTestServices();
  await renderViewer(services, await addTestFile(services, 'Policy.jpg'));

  await pressButton('Favorite');

  expect(await screen.findByRole('button', { name: 'Unfavorite' })).toBeOnTheScreen();
});

test('offers only Restore and Delete forever for a file in the trash', async () => {
  const { services } = await createTestServices();
  const file = await addTestFile(services, 'Return.pdf', { content: '%PDF-1.7' });
  await trashFile(services, file.id, { noteIds: new Set(), plaintextPaths: new Set() });
  await renderApp(services);

  await act(async () => openFile(file, { type: 'trash' }));

  await screen.findByText('Restore this file to open it.');
  const expectedButtons = ['Back', 'Restore', 'Delete forever'].map((name) =>
    screen.getByRole('button', { name }),
  );
  expect(screen.getAllByRole('button')).toHaveLength(expectedButtons.length);
});

describe('rotate and crop', () => {
  async function renderEditor() {
    const context = await createTestServices();
    const size = { width: 400, height: 300 };
    const content = createTestImage(size);
    await renderViewer(
      context.services,
      await addTestFile(context.services, 'Lease.jpg', { content }),
    );
    await pressButton('More');
    await pressButton('Rotate and crop');
    const photo = await screen.findByTestId('editor-photo');
    fireEvent(photo, 'layout', { nativeEvent: { layout: { width: 464, height: 464 } } });
    fireEvent(photo, 'load', { source: size });
    return context;
  }

  test('saves a copy that accessibility actions cropped, and opens it', async () => {
    const { imageProcessor } = await renderEditor();

    await pressButton('Rotate right');
    fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await pressButton('Save copy');

    expect(await screen.findByRole('img', { name: 'Lease edited', busy: false })).toBeOnTheScreen();
    expect(imageProcessor.transforms.find(({ crop }) => crop)).toMatchObject({
      rotationDegrees: 90,
      crop: { originX: 0, originY: 12, width: 300, height: 388 },
    });
  });

  test('asks before Back discards a change', async () => {
    await renderEditor();
    await pressButton('Rotate left');

    await pressSystemBack();
    await pressButton('Discard');

    expect(await screen.findByRole('img', { name: 'Lease', busy: false })).toBeOnTheScreen();
  });

  test('has nothing to save after Reset', async () => {
    await renderEditor();
    await pressButton('Rotate left');

    await pressButton('Reset');

    expect(screen.getByRole('button', { name: 'Save copy' })).toBeDisabled();
  });
});
