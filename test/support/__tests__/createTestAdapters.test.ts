import { createTestAdapters } from '@test/support/createTestAdapters';
import { createTestImage, readImageSize } from '@test/support/testImages';

test('the database rejects with diskFull at its page limit', async () => {
  const { sqlConnection } = await createTestAdapters();
  await sqlConnection.executeScript('CREATE TABLE items (value); PRAGMA max_page_count = 2');

  const inserting = sqlConnection.runStatement('INSERT INTO items VALUES (?)', ['x'.repeat(9000)]);

  await expect(inserting).rejects.toMatchObject({ code: 'diskFull' });
});

test.each(['jpeg', 'png'] as const)(
  'the image processor rotates and scales a %s',
  async (format) => {
    const { fileStore, imageProcessor } = await createTestAdapters();
    await fileStore.writeBytes('/source', createTestImage({ format, width: 300, height: 400 }));

    await imageProcessor.transformImage('/source', {
      outputPath: '/output',
      format,
      quality: 90,
      rotationDegrees: 90,
      maxEdgePixels: 100,
    });

    expect(readImageSize(await fileStore.readBytes('/output'))).toEqual({ width: 100, height: 75 });
  },
);

test('the document store gives a duplicate another name', async () => {
  const { documentStore } = await createTestAdapters();
  const { uri } = await documentStore.addDirectory('Drive');
  await documentStore.createFile(uri, 'Photo.jpg.asc');

  await documentStore.createFile(uri, 'Photo.jpg.asc');

  expect(await documentStore.listDirectory(uri)).toMatchObject([
    { name: 'Photo.jpg.asc' },
    { name: 'Photo.jpg (1).asc' },
  ]);
});
