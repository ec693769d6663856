import { createTestServices } from '@test/support/createTestServices';
import { addTestFile } from '@test/support/testFiles';

test('reports a file as stored when its staging copy cannot be deleted', async () => {
  const { services, fileStore } = await createTestServices();
  jest.spyOn(fileStore, 'deletePath').mockRejectedValue(new Error('Injected failure'));

  expect(await addTestFile(services, 'a.jpg')).toMatchObject({ name: 'a.jpg.asc' });
});
