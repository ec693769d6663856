import { createTestServices } from '@test/support/createTestServices';
import { addTestFile } from '@test/support/testFiles';
import { trashEntry } from '@test/support/testTrash';

import { getStorageUsage } from '../getStorageUsage';

test('sums each kind over all locations and counts the trash separately', async () => {
  const { services } = await createTestServices();
  const publicPhoto = await addTestFile(services, 'a.jpg');
  const privatePhoto = await addTestFile(services, 'b.jpg', { directoryId: 'private' });
  const note = await addTestFile(services, 'c.txt', { content: 'Note' });
  await trashEntry(services, note);

  const { totals } = await getStorageUsage(services);

  expect(totals).toMatchObject({
    photo: { fileCount: 2, sizeBytes: publicPhoto.sizeBytes + privatePhoto.sizeBytes },
    note: { fileCount: 0, sizeBytes: 0 },
    trash: { fileCount: 1, sizeBytes: note.sizeBytes },
  });
});
