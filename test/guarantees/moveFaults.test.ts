import { createDirectory } from '@/services/directories/createDirectory';
import { moveDirectory, renameDirectory } from '@/services/directories/moveDirectory';
import { moveFile, renameFile } from '@/services/files/moveFile';
import type { Services } from '@/services/Services';
import { deleteItem } from '@/services/transfer/selectionItems';
import { FAULT_TYPES } from '@test/support/faultInjection';
import { injectStorageFaults } from '@test/support/storageFaults';
import { SIGNATURE } from '@test/support/storedContents';
import {
  addStoredGroup,
  getGroupContents,
  NOTE,
  type StoredGroup,
} from '@test/support/storedGroup';
import { restoreAllEntries, trashEntry } from '@test/support/testTrash';

type Move = (services: Services, state: StoredGroup & { targetId: string }) => Promise<unknown>;

const MOVES: [name: string, expectedStemPath: string, runMove: Move][] = [
  [
    'renaming a file',
    'appPublic/Tax/b',
    (services, { photo }) => renameFile(services, photo.id, 'b'),
  ],
  [
    'moving a file',
    'appPublic/Old/a',
    (services, { photo, targetId }) => moveFile(services, photo.id, targetId),
  ],
  [
    'moving a file to another location',
    'private/a',
    (services, { photo }) => moveFile(services, photo.id, 'private'),
  ],
  [
    'deleting a file',
    'appPublic/trash/Tax/a',
    (services, { photo }) => trashEntry(services, photo),
  ],
  [
    'renaming a directory',
    'appPublic/Bills/a',
    (services, { directory }) => renameDirectory(services, directory.id, 'Bills'),
  ],
  [
    'moving a directory',
    'appPublic/Old/Tax/a',
    (services, { directory, targetId }) => moveDirectory(services, directory.id, targetId),
  ],
  [
    'moving a directory to another location',
    'private/Tax/a',
    (services, { directory }) => moveDirectory(services, directory.id, 'private'),
  ],
  [
    'deleting a directory',
    'appPublic/trash/Tax/a',
    (services, { directory }) => trashEntry(services, directory),
  ],
];

describe.each(FAULT_TYPES)('a %s at any write', (faultType) => {
  test.each(MOVES)(
    'of %s keeps a photo with its note and signature',
    async (_, stemPath, runMove) => {
      const faultCount = await injectStorageFaults(faultType, {
        prepareState: async ({ services }) => ({
          ...(await addStoredGroup(services)),
          targetId: (await createDirectory(services, 'appPublic', 'Old')).id,
        }),
        runOperation: ({ services }, state) => runMove(services, state),
        finalContents: getGroupContents(stemPath),
      });

      expect(faultCount).toBeGreaterThan(0);
    },
  );

  test.each(['photo', 'directory'] as const)(
    'of restoring a %s restores all of it or none',
    async (type) => {
      const faultCount = await injectStorageFaults(faultType, {
        async prepareState({ services }) {
          const group = await addStoredGroup(services);
          await trashEntry(services, group[type]);
        },
        runOperation: ({ services }) => restoreAllEntries(services),
        finalContents: getGroupContents('appPublic/Tax/a'),
      });

      expect(faultCount).toBeGreaterThan(0);
    },
  );

  test.each(['photo', 'directory'] as const)(
    'of permanently deleting a %s lists what remains',
    async (type) => {
      const signature = { 'appPublic/Tax/a.jpg.gpg.sig': SIGNATURE };
      const faultCount = await injectStorageFaults(faultType, {
        prepareState: ({ services }) => addStoredGroup(services),
        runOperation: ({ services }, group) =>
          deleteItem(services, group[type], { includeNotes: true }),
        partialContents: [
          { ...signature, 'appPublic/Tax/a.jpg.gpg.note.txt.gpg': NOTE },
          signature,
        ],
        finalContents: {},
        isPermanentDeletion: true,
      });

      expect(faultCount).toBeGreaterThan(0);
    },
  );
});
