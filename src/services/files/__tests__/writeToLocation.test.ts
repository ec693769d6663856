import { AppError } from '@/utils/errors';
import { createTestAdapters } from '@test/support/createTestAdapters';
import { listPathsBelow } from '@test/support/testFiles';

import { writeToLocation, type LocationWrite } from '../writeToLocation';

const TARGET_PATH = '/location/target';
const OLD_BYTES = Uint8Array.of(1);
const NEW_BYTES = Uint8Array.of(2, 3);
const DISK_FULL_ERROR = new AppError('diskFull', 'Injected fault');

async function createWriter() {
  const adapters = await createTestAdapters();
  const { fileStore } = adapters;
  await fileStore.createDirectory('/location');
  await fileStore.writeBytes(TARGET_PATH, OLD_BYTES);
  await fileStore.writeBytes('/source', NEW_BYTES);
  const writeTarget = (changes?: Partial<LocationWrite>) =>
    writeToLocation(adapters, {
      sourcePath: '/source',
      targetPath: TARGET_PATH,
      location: 'private',
      overwrite: true,
      ...changes,
    });
  return { fileStore, writeTarget };
}

test('returns the size and the hash of the new bytes', async () => {
  const { fileStore, writeTarget } = await createWriter();

  const written = await writeTarget();

  expect(written).toMatchObject({
    sizeBytes: 2,
    sha256: await fileStore.computeSha256(TARGET_PATH),
  });
});

test('keeps the old bytes until the hash is recorded', async () => {
  const { fileStore, writeTarget } = await createWriter();
  let bytesWhileRecording: Uint8Array | undefined;

  await writeTarget({
    async recordSha256() {
      bytesWhileRecording = await fileStore.readBytes(TARGET_PATH);
    },
  });

  expect(bytesWhileRecording).toEqual(OLD_BYTES);
});

test.each<[string, Partial<LocationWrite>]>([
  ['fileExists', { overwrite: false }],
  ['diskFull', { recordSha256: () => Promise.reject(DISK_FULL_ERROR) }],
])('a write that fails with %s leaves only the old file', async (code, changes) => {
  const { fileStore, writeTarget } = await createWriter();

  await expect(writeTarget(changes)).rejects.toMatchObject({ code });

  expect(await listPathsBelow(fileStore, '/location')).toEqual([TARGET_PATH]);
  expect(await fileStore.readBytes(TARGET_PATH)).toEqual(OLD_BYTES);
});
