import { execFileSync } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { readFileSync } from 'node:fs';

import { MIB } from '@/constants/limits';
import { DEFAULT_LOCATION } from '@/constants/locations';
import { createArchive } from '@/services/archive/createArchive';
import { createDirectory } from '@/services/directories/createDirectory';
import type { Services } from '@/services/Services';
import type { FileSelection } from '@/types/files';
import { selectDirectory, selectFile } from '@/utils/selection';
import { createTestServices } from '@test/support/createTestServices';
import { createTemporaryDirectory, NodeFileStore } from '@test/support/NodeFileStore';
import { CIPHERTEXT, unzipTestBytes, unzipTestFile } from '@test/support/testArchives';
import { addExternalFile, addTestFile } from '@test/support/testFiles';

const ENTRY_PATH = 'Tax/2026/Reçu 税.jpg.gpg';

let storageRoot: string;
let services: Services;

beforeEach(async () => {
  storageRoot = await createTemporaryDirectory();
  ({ services } = await createTestServices({ fileStore: new NodeFileStore(), storageRoot }));
  await mkdir(`${storageRoot}/Tax/2026`, { recursive: true });
  await writeFile(`${storageRoot}/${ENTRY_PATH}`, CIPHERTEXT);
});

afterEach(() => rm(storageRoot, { recursive: true }));

function runCommand(command: string, ...commandArguments: string[]): Buffer {
  return execFileSync(command, commandArguments, { cwd: storageRoot });
}

function runZip(...options: string[]): Buffer {
  runCommand('zip', '-qr', ...options, 'output.zip', 'Tax');
  return readFileSync(`${storageRoot}/output.zip`);
}

async function zipSelection(selection: FileSelection): Promise<string> {
  return (await createArchive(services, selection)).archive?.file.path ?? '';
}

test('unzip accepts an archive of a directory and reads the stored bytes', async () => {
  const directory = await createDirectory(services, DEFAULT_LOCATION, 'Tax');
  await createDirectory(services, directory.id, 'Empty');
  const photo = await addTestFile(services, 'Reçu 税.jpg', { directoryId: directory.id });

  const path = await zipSelection(selectDirectory(directory));

  expect(runCommand('unzip', '-t', path).toString()).toContain('No errors detected');
  expect(
    runCommand('unzip', '-v', path)
      .toString()
      .match(/ Stored /g),
  ).toHaveLength(3);
  expect(runCommand('unzip', '-p', path).equals(readFileSync(photo.path))).toBe(true);
});

test('unzip accepts an archive whose entry is too large to buffer', async () => {
  const file = await addExternalFile(services, 'a.gpg', Buffer.concat([CIPHERTEXT], 17 * MIB));

  const path = await zipSelection(selectFile(file));

  expect(runCommand('unzip', '-t', path).toString()).toContain('No errors detected');
});

test.each([
  ['deflated', () => runZip('-9')],
  ['stored', () => runZip('-0')],
  ['ZIP64', () => runZip('-fz')],
  ['streamed', () => runCommand('zip', '-qr', '-', 'Tax')],
])('restores a %s archive made by zip', async (_, createBytes) => {
  const archive = await addExternalFile(services, 'Input.zip', createBytes());

  const { directory, paths } = await unzipTestFile(services, archive.id);

  expect(archive.containsPlaintext).toBe(false);
  expect(paths).toEqual([ENTRY_PATH]);
  expect(readFileSync(`${directory.path}/${ENTRY_PATH}`).equals(CIPHERTEXT)).toBe(true);
});

test('names the cause for an archive that zip protected with a password', async () => {
  await expect(unzipTestBytes(services, runZip('-P', 'sample'))).rejects.toMatchObject({
    code: 'zipPasswordProtected',
  });
});
