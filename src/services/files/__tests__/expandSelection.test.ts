import { createDirectory } from '@/services/directories/createDirectory';
import { createTestServices } from '@test/support/createTestServices';
import { addTestFile } from '@test/support/testFiles';

import { expandSelection } from '../expandSelection';

test('lists a directory once when its parent is selected too', async () => {
  const { services } = await createTestServices();
  const parent = await createDirectory(services, 'appPublic', 'Tax');
  const child = await createDirectory(services, parent.id, 'Tax 2026');
  await addTestFile(services, 'a.jpg', { directoryId: child.id });

  const expanded = await expandSelection(services, { files: [], directories: [parent, child] });

  expect(expanded).toMatchObject({
    files: [{ directoryNames: ['Tax', 'Tax 2026'] }],
    directoryPaths: [['Tax'], ['Tax', 'Tax 2026']],
  });
});
