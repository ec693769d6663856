import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { ensureDirectoryPath } from '@/services/directories/createDirectory';
import { getParentPath, joinPath } from '@/utils/paths';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { createTemporaryDirectory, NodeFileStore } from '@test/support/NodeFileStore';
import { BACKUP_PATH, backUpToDrive, getDriveObjectPath } from '@test/support/testBackup';
import { addExternalFile, addTestFile, listPathsBelow } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes } from '@test/support/testKeys';

const RECIPE = /```bash\n(.*?)```/s.exec(readFileSync('docs/backup.md', 'utf8'))?.[1];
const SHELL_SYNTAX_NAME = `-o it's "a" $HOME \\ *\n.jpg`;

const hostStore = new NodeFileStore();
let rootPath: string;

beforeEach(async () => {
  rootPath = await createTemporaryDirectory();
});

afterEach(() => hostStore.deletePath(rootPath));

function createPhoto(): Uint8Array {
  return new Uint8Array(createTestImage());
}

/** Runs the recipe on a copy of the drive, with a GnuPG home that has only the owner's key. */
async function runRecipe({ fileStore, keys }: TestContext) {
  for (const path of await listPathsBelow(fileStore, BACKUP_PATH)) {
    await hostStore.createDirectory(getParentPath(rootPath + path));
    await hostStore.writeBytes(rootPath + path, await fileStore.readBytes(path));
  }
  const script = `gpg --batch --import\n${RECIPE}\ngpgconf --kill gpg-agent`;
  const { stdout, stderr } = spawnSync('bash', ['-c', script], {
    cwd: rootPath,
    env: { ...process.env, LC_ALL: 'C.UTF-8', GNUPGHOME: rootPath, backup: rootPath + BACKUP_PATH },
    input: keys.owner.privateKey.armor(),
    encoding: 'utf8',
  });

  const outputPath = joinPath(rootPath, 'recovered');
  const files: Record<string, Uint8Array> = {};
  for (const path of await listPathsBelow(hostStore, outputPath)) {
    files[path.slice(outputPath.length + 1)] = await hostStore.readBytes(path);
  }
  return { files, stdout, stderr };
}

test('the documented recipe recovers every file of the newest backup under its name', async () => {
  const context = await createTestServices();
  const { keys, services } = context;
  const photos = {
    passport: createPhoto(),
    receipt: createPhoto(),
    external: createPhoto(),
    plaintext: createPhoto(),
    scan: createPhoto(),
  };
  await addTestFile(services, 'Passport.jpg', { content: photos.passport, directoryId: 'private' });
  await backUpToDrive(context);
  const { id: directoryId } = await ensureDirectoryPath(services, 'appPublic', [
    'Tax  2026',
    'Ärzte',
  ]);
  await addTestFile(services, '領収書 é.jpg', {
    content: photos.receipt,
    directoryId,
    armor: false,
  });
  await addTestFile(services, 'Folder.note.txt', { content: 'Policy #A12', directoryId });
  const ciphertext = await encryptBytes(photos.external, { recipients: [keys.owner] });
  await addExternalFile(services, `${SHELL_SYNTAX_NAME}.gpg`, ciphertext);
  await addExternalFile(services, 'Scan.jpg', photos.plaintext);
  const { sha256 } = await addTestFile(services, 'Scan.jpg', { content: photos.scan });
  await backUpToDrive(context);

  const { files, stdout, stderr } = await runRecipe(context);

  expect(stdout).toBe('');
  expect(stderr).toContain(`Good signature from "${keys.owner.userId}"`);
  expect(files).toEqual({
    'private/Passport.jpg': photos.passport,
    'appPublic/Tax  2026/Ärzte/領収書 é.jpg': photos.receipt,
    'appPublic/Tax  2026/Ärzte/Folder.note.txt': new Uint8Array(Buffer.from('Policy #A12')),
    [`appPublic/${SHELL_SYNTAX_NAME}`]: photos.external,
    'appPublic/Scan.jpg': photos.plaintext,
    [`appPublic/${sha256?.slice(0, 8)} Scan.jpg`]: photos.scan,
  });
});

test('the documented recipe names a missing object and continues', async () => {
  const context = await createTestServices();
  const missingFile = await addTestFile(context.services, 'A.jpg');
  await addTestFile(context.services, 'B.jpg');
  await backUpToDrive(context);
  await context.fileStore.deletePath(getDriveObjectPath(missingFile));

  const { files, stdout } = await runRecipe(context);

  expect(stdout).toBe('Check recovered/appPublic/A.jpg\n');
  expect(Object.keys(files)).toEqual(['appPublic/B.jpg']);
});
