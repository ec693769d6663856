import { createTestAdapters } from '@test/support/createTestAdapters';
import { createTestImage, readImageSize } from '@test/support/testImages';

test('the database rejects with diskFull at its page limit', async () => {
  const { sqlConnection } = await createTestAdapters();
  await sqlConnection.executeScript('CREATE TABLE items (value); PRAGMA max_page_count = 2');

  const inserting = sqlConnection.runStatement('INSERT INTO items VALUES (?)', ['x'.repeat(9000)]);

  await expect(inserting).rejects.toMatchObject({ code: 'diskFull' });
});

test('the database rejects other failures with storageFailed', async () => {
  const { sqlConnection } = await createTestAdapters();

  const querying = sqlConnection.queryRows('SELECT * FROM missing', []);

  await expect(querying).rejects.toMatchObject({ code: 'storageFailed' });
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

test.each([
  { name: 'a missing file', path: '/missing', crop: undefined },
  {
    name: 'a crop out of bounds',
    path: '/source',
    crop: { originX: 1, originY: 0, width: 300, height: 400 },
  },
])('the image processor rejects $name with imageUnreadable', async ({ path, crop }) => {
  const { fileStore, imageProcessor } = await createTestAdapters();
  await fileStore.writeBytes('/source', createTestImage({ width: 300, height: 400 }));

  const transforming = imageProcessor.transformImage(path, {
    outputPath: '/output',
    format: 'jpeg',
    quality: 90,
    crop,
  });

  await expect(transforming).rejects.toMatchObject({ code: 'imageUnreadable' });
});

test('another app cannot open a file in shared storage', async () => {
  const { fileStore, shareSheet, storagePaths } = await createTestAdapters();
  const path = `${storagePaths.appPublicDirectory}/a.pdf`;
  await fileStore.writeBytes(path, new Uint8Array(1));

  const opening = shareSheet.openInOtherApp(path, 'application/pdf');

  await expect(opening).rejects.toMatchObject({ code: 'storageFailed' });
});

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
