import { act, screen, waitFor } from '@testing-library/react-native';

import { openFile } from '@/components/files/openFile';
import type { FileEntry } from '@/types/files';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { createTestPdf } from '@test/support/FakePdfRenderer';
import { renderApp } from '@test/support/renderApp';
import { buildZip } from '@test/support/testArchives';
import { backUpToDrive } from '@test/support/testBackup';
import { addTestFile, modifyByte } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { pressButton } from '@test/support/userActions';

let context: TestContext;

beforeEach(async () => {
  context = await createTestServices();
});

async function renderFile(file: FileEntry): Promise<void> {
  await renderApp(context.services);
  await act(async () => openFile(file));
}

function decodeFile({ bytes }: { bytes: Uint8Array }): string {
  return Buffer.from(bytes).toString();
}

describe.each([
  { name: 'Policy.jpg', content: createTestImage() },
  { name: 'Policy.txt', content: 'Policy #A12' },
  { name: 'Policy.zip', content: buildZip('a.gpg') },
])('$name', ({ name, content }) => {
  async function renderDamagedFile(): Promise<FileEntry> {
    const file = await addTestFile(context.services, name, { content, armor: false });
    await backUpToDrive(context);
    await modifyByte(context.fileStore, file.path, file.sizeBytes - 1);
    await renderFile(file);
    await screen.findByText(/^This file is damaged/);
    return file;
  }

  test('"Open backup" leads to a repair, after which Back shows the file', async () => {
    await renderDamagedFile();

    for (const label of ['Open backup', /^1 file is damaged/, 'Repair 1 file']) {
      await pressButton(label);
    }
    await screen.findByText('No damaged files');
    for (const label of ['Back', 'Back']) await pressButton(label);

    expect(await screen.findByText('Valid signature')).toBeOnTheScreen();
  });

  test('"Copy out" saves the damaged file unchanged', async () => {
    const { documentStore, fileStore, systemPicker } = context;
    const file = await renderDamagedFile();
    systemPicker.queueSaveTarget('Download');

    await pressButton('Copy out');

    await screen.findByText('1 file copied out');
    const savedBytes = await documentStore.readDocument(systemPicker.saveTargets[0]?.uri ?? '');
    expect(savedBytes).toEqual(await fileStore.readBytes(file.path));
  });

  test('"Try again" opens the file after a key manager failure', async () => {
    const file = await addTestFile(context.services, name, { content });
    await renderApp(context.services);
    context.openKeychain.failNextRequest('DECRYPT_VERIFY', new Error('Injected failure'));
    await act(async () => openFile(file));

    await pressButton('Try again');

    expect(await screen.findByText('Valid signature')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Policy did not open')).toBeNull();
  });
});

test('the form warning hands the PDF to another app after a confirmation', async () => {
  const { services, shareSheet } = context;
  const content = `${createTestPdf(1)}/AcroForm`;
  await renderFile(await addTestFile(services, 'Claim.pdf', { content }));

  await pressButton(/^Form entries may be missing/);
  expect(shareSheet.openedFiles).toEqual([]);
  await pressButton('Open');

  await waitFor(() => expect(shareSheet.openedFiles.map(decodeFile)).toEqual([content]));
});

test('the weak encryption warning shares the public key of the owner', async () => {
  const { services, keys, openKeychain, shareSheet } = context;
  const file = await addTestFile(services, 'Policy.jpg');
  const executeRequest = openKeychain.executeRequest.bind(openKeychain);
  // 0 is `OpenPgpDecryptionResult.RESULT_INSECURE`.
  jest.spyOn(openKeychain, 'executeRequest').mockImplementation(async (request) => ({
    ...(await executeRequest(request)),
    decryptionResult: 0,
  }));
  await renderFile(file);

  await pressButton(/^Weak encryption/);
  await pressButton('Share my public key');

  await waitFor(() =>
    expect(shareSheet.sharedFiles.map(decodeFile)).toEqual([keys.owner.publicKey.armor()]),
  );
});
