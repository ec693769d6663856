import { findKeyRef, saveKeyRef } from '@/database/keyRefs';
import { getBaseName } from '@/utils/paths';
import type { TestContext } from '@test/support/createTestServices';
import { FAULT_TYPES, injectFaults, type FaultType } from '@test/support/faultInjection';
import { listPathsBelow } from '@test/support/testFiles';
import { toKeyRef } from '@test/support/testKeys';

const DIRECTORY_PATH = '/scratch';

/** Returns, for each run, the files that `runOperation` left as `name=content`. */
async function listRemainingFiles(
  faultType: FaultType,
  runOperation: (context: TestContext) => Promise<unknown>,
): Promise<string[][]> {
  const listings: string[][] = [];
  await injectFaults(faultType, {
    async prepareState({ fileStore }) {
      await fileStore.createDirectory(DIRECTORY_PATH);
      await fileStore.writeBytes('/source', Buffer.from('1234'));
    },
    runOperation,
    async verifyState({ fileStore }) {
      const paths = await listPathsBelow(fileStore, DIRECTORY_PATH);
      const describeFile = async (path: string) =>
        `${getBaseName(path)}=${Buffer.from(await fileStore.readBytes(path))}`;
      listings.push(await Promise.all(paths.map(describeFile)));
    },
  });
  return listings;
}

test.each([
  ['crash', [['target=12'], ['target=1234']]],
  ['diskFull', [[], ['target=1234']]],
] as const)(
  'a partial copy remains only if the process does not survive %s',
  async (type, expected) => {
    const listings = await listRemainingFiles(type, ({ fileStore }) =>
      fileStore.copyFile('/source', '/scratch/target'),
    );

    expect(listings).toEqual(expected);
  },
);

test.each([
  ['crash', [['a=12'], ['a=1234'], []]],
  ['diskFull', [[], []]],
] as const)('cleanup code runs only if the process survives %s', async (type, expected) => {
  const listings = await listRemainingFiles(type, ({ fileStore }) =>
    fileStore
      .writeBytes('/scratch/a', Buffer.from('1234'))
      .finally(() => fileStore.deletePath('/scratch/a')),
  );

  expect(listings).toEqual(expected);
});

test.each(FAULT_TYPES)('%s rolls a transaction back and counts as one fault', async (type) => {
  const savedStates: boolean[] = [];

  const faultCount = await injectFaults(type, {
    prepareState: async ({ keys }) => toKeyRef(keys.unknown),
    runOperation: ({ services }, keyRef) => saveKeyRef(services.database, keyRef),
    async verifyState({ services }, { keyId }) {
      savedStates.push((await findKeyRef(services.database, keyId)) !== null);
    },
  });

  expect(savedStates).toEqual([false, true]);
  expect(faultCount).toBe(1);
});

test('rejects an operation that fails without a fault', async () => {
  const listings = listRemainingFiles('crash', ({ fileStore }) => fileStore.readBytes('/missing'));

  await expect(listings).rejects.toMatchObject({ code: 'fileNotFound' });
});
