import fc from 'fast-check';

import { ensureDirectoryPath } from '@/services/directories/createDirectory';
import { moveDirectory, renameDirectory } from '@/services/directories/moveDirectory';
import { moveFile, renameFile } from '@/services/files/moveFile';
import { deleteForever } from '@/services/trash/deleteForever';
import { restoreFromTrash } from '@/services/trash/restoreFromTrash';
import type { FileEntry } from '@/types/files';
import {
  createTestServices,
  restartWithoutDatabase,
  type TestContext,
} from '@test/support/createTestServices';
import {
  computeDigest,
  expectIndexToMatchDisk,
  expectNoInvalidFile,
  listIndexedFiles,
  listStoredContents,
  scanStorage,
} from '@test/support/storedContents';
import { addStoredBytes } from '@test/support/storedGroup';
import { encryptBytes } from '@test/support/testKeys';
import { trashEntry } from '@test/support/testTrash';

const SUFFIXES = ['.jpg.gpg', '.jpg.gpg.note.txt.gpg'];

/** A photo with its note. The content of each is `id` and its suffix. */
interface ModelPhoto {
  id: number;
  storedSha256: string;
  directoryPath: string;
  stem: string;
  isTrashed: boolean;
}

interface Step {
  photoIndex: number;
  directoryPath: string;
  stem: string;
}

let context: TestContext;
let photos: ModelPhoto[];
let directoryPaths: Set<string>;
let lastId: number;

function findUnusedName(name: string, usedNames: string[]): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const candidate = copyNumber === 1 ? name : `${name} (${copyNumber})`;
    if (!usedNames.some((used) => used.toLowerCase() === candidate.toLowerCase())) return candidate;
  }
}

function setModelPath(photo: ModelPhoto, directoryPath: string, stem: string): void {
  const usedStems = photos
    .filter((other) => other !== photo && other.directoryPath === directoryPath && !other.isTrashed)
    .map((other) => other.stem);
  Object.assign(photo, { directoryPath, stem: findUnusedName(stem, usedStems), isTrashed: false });
  directoryPaths.add(directoryPath);
}

function moveModelDirectory(sourcePath: string, requestedPath: string): void {
  directoryPaths.delete(sourcePath);
  const targetPath = findUnusedName(requestedPath, [...directoryPaths]);
  directoryPaths.add(targetPath);
  for (const photo of photos) {
    if (photo.directoryPath === sourcePath && !photo.isTrashed) photo.directoryPath = targetPath;
  }
}

async function ensureDirectory(directoryPath: string): Promise<string> {
  const [location = '', ...names] = directoryPath.split('/');
  return (await ensureDirectoryPath(context.services, location, names)).id;
}

async function addPhoto({ directoryPath, stem }: Step): Promise<void> {
  const { services, keys } = context;
  const photo = { id: ++lastId, storedSha256: '', directoryPath, stem, isTrashed: false };
  setModelPath(photo, directoryPath, stem);
  photos.push(photo);
  const directoryId = await ensureDirectory(directoryPath);
  for (const [index, suffix] of SUFFIXES.entries()) {
    const bytes = await encryptBytes(photo.id + suffix, { recipients: [keys.owner] });
    await addStoredBytes(services, directoryId, (index === 0 ? stem : photo.stem) + suffix, bytes);
    photo.storedSha256 ||= computeDigest(bytes);
  }
}

async function findIndexedFile({ id, storedSha256 }: ModelPhoto): Promise<FileEntry> {
  for (const file of await listIndexedFiles(context.services)) {
    if (computeDigest(await context.fileStore.readBytes(file.path)) === storedSha256) return file;
  }
  throw new Error(`photo is not indexed (id=${id})`);
}

type Command = (photo: ModelPhoto, file: FileEntry, step: Step) => Promise<void>;

const COMMANDS: Record<string, Command> = {
  addPhoto: (_photo, _file, step) => addPhoto(step),
  async renameFile(photo, file, { stem }) {
    await renameFile(context.services, file.id, stem);
    setModelPath(photo, photo.directoryPath, stem);
  },
  async moveFile(photo, file, { directoryPath }) {
    await moveFile(context.services, file.id, await ensureDirectory(directoryPath));
    setModelPath(photo, directoryPath, photo.stem);
  },
  async trashFile(photo, file) {
    await trashEntry(context.services, file);
    photo.isTrashed = true;
  },
  async renameDirectory(photo, { directoryId, location }) {
    if (directoryId === location) return;
    await renameDirectory(context.services, directoryId, 'Bills');
    moveModelDirectory(photo.directoryPath, `${location}/Bills`);
  },
  async moveDirectory(photo, { directoryId, directoryName, location }) {
    if (directoryId === location) return;
    const targetLocation = location === 'private' ? 'appPublic' : 'private';
    await moveDirectory(context.services, directoryId, targetLocation);
    moveModelDirectory(photo.directoryPath, `${targetLocation}/${directoryName}`);
  },
  async renameExternally(photo, { name, path }) {
    const stem = `External ${++lastId}`;
    for (const suffix of SUFFIXES) {
      await context.fileStore.renamePath(
        path.replace(name, photo.stem + suffix),
        path.replace(name, stem + suffix),
      );
    }
    photo.stem = stem;
    await scanStorage(context.services);
  },
  async deleteExternally(photo, { name, path }) {
    for (const suffix of SUFFIXES) {
      await context.fileStore.deletePath(path.replace(name, photo.stem + suffix));
    }
    photos = photos.filter((other) => other !== photo);
    await scanStorage(context.services);
  },
  async deleteDatabase() {
    context = await restartWithoutDatabase(context);
    await scanStorage(context.services);
  },
};

/** A step that picks a trashed photo deletes it if it is a deletion, and otherwise restores it. */
async function runStep(step: Step & { commandName: string }): Promise<void> {
  const photo = photos[step.photoIndex];
  if (!photo) return addPhoto(step);
  const file = await findIndexedFile(photo);
  if (!photo.isTrashed) return COMMANDS[step.commandName]?.(photo, file, step);
  if (step.commandName === 'trashFile') {
    await deleteForever(context.services, file);
    photos = photos.filter((other) => other !== photo);
  } else {
    await restoreFromTrash(context.services, file);
    setModelPath(photo, photo.directoryPath, photo.stem);
  }
}

function listModelContents(): string[][] {
  const entries = photos.flatMap(({ id, directoryPath, stem, isTrashed }) => {
    const parentPath = isTrashed ? directoryPath.replace(/^\w+/, '$&/trash') : directoryPath;
    return SUFFIXES.map((suffix) => [`${parentPath}/${stem}${suffix}`, computeDigest(id + suffix)]);
  });
  return entries.sort();
}

// Few names, so that collisions are frequent.
const steps = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  photoIndex: fc.nat(3),
  directoryPath: fc.constantFrom('appPublic', 'appPublic/Tax', 'private/Tax'),
  stem: fc.constantFrom('a', 'A', 'b'),
});

test('any sequence of operations leaves the files that the model predicts', async () => {
  const property = fc.asyncProperty(
    fc.array(steps, { maxLength: 40, size: 'max' }),
    async (sequence) => {
      context = await createTestServices();
      photos = [];
      directoryPaths = new Set();
      lastId = 0;

      for (const step of sequence) {
        await runStep(step);
        expect(await listStoredContents(context.services)).toEqual(listModelContents());
      }
      await expectIndexToMatchDisk(context.services);
      await expectNoInvalidFile(context.services);
    },
  );

  await fc.assert(property, { seed: 20270109, numRuns: 10, unbiased: true });
});

test('a file that returns under a name that two files have had is not invalid', async () => {
  const { services, fileStore, keys } = await createTestServices();
  const path = `${services.storagePaths.appPublicDirectory}/a.jpg.gpg`;
  const getHiddenPath = (content: string) => path.replace('a.jpg.gpg', `.${content}`);
  for (const content of ['First', 'Second']) {
    await addStoredBytes(
      services,
      'appPublic',
      'a.jpg.gpg',
      await encryptBytes(content, { recipients: [keys.owner] }),
    );
    await fileStore.renamePath(path, getHiddenPath(content));
    await scanStorage(services);
  }

  await fileStore.renamePath(getHiddenPath('Second'), path);
  await scanStorage(services);

  await expectNoInvalidFile(services);
});
