import { getFile } from '@/database/files/fileLookups';
import { enterBackground } from '@/services/appLifecycle';
import { deleteFile } from '@/services/files/deleteFile';
import { AppError } from '@/utils/errors';
import { createTestServices, type TestServiceOptions } from '@test/support/createTestServices';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  listPathsBelow,
} from '@test/support/testFiles';
import { createTestImage, readImageSize } from '@test/support/testImages';

import { setCacheEnabled } from '../clearCaches';

async function createPhotoWithThumbnail(options?: TestServiceOptions) {
  const context = await createTestServices(options);
  const { services, fileStore, storagePaths } = context;
  const imagePath = `${storagePaths.cacheDirectory}/image.jpg`;
  await fileStore.writeBytes(imagePath, createTestImage());
  const photo = await addTestFile(services, 'a.jpg');
  await services.thumbnailCache.ensureThumbnail(photo, imagePath);

  async function loadThumbnail() {
    const { thumbnailId } = await getFile(services.database, photo.id);
    services.thumbnailCache.clearMemory();
    const uri = thumbnailId && (await services.thumbnailCache.loadUri(thumbnailId));
    return uri ? readImageSize(Buffer.from(uri.slice(uri.indexOf(',')), 'base64')) : null;
  }
  return { ...context, file: await getFile(services.database, photo.id), imagePath, loadThumbnail };
}

test('loads a downscaled image', async () => {
  const { loadThumbnail } = await createPhotoWithThumbnail();

  expect(await loadThumbnail()).toEqual({ width: 315, height: 420 });
});

test('keeps no readable thumbnail on disk', async () => {
  const { services, imagePath } = await createPhotoWithThumbnail();

  expect(await findPlaintextPaths(services)).toEqual([imagePath]);
});

test('makes no thumbnail when the cache is off', async () => {
  const { file } = await createPhotoWithThumbnail({ settings: { thumbCache: false } });

  expect(file.thumbnailId).toBeNull();
});

test('a lost device key is a cache miss', async () => {
  const { services, loadThumbnail } = await createPhotoWithThumbnail();

  await services.cacheCipher.replaceKey();

  expect(await loadThumbnail()).toBeNull();
});

test('makes an unreadable thumbnail again', async () => {
  const { services, file, imagePath, loadThumbnail } = await createPhotoWithThumbnail();
  await services.cacheCipher.replaceKey();

  await services.thumbnailCache.ensureThumbnail(file, imagePath);

  expect(await loadThumbnail()).not.toBeNull();
});

test('deleting a photo deletes its thumbnail', async () => {
  const { services, fileStore, storagePaths, file } = await createPhotoWithThumbnail();

  await deleteFile(services, file.id, { includeNotes: true });

  expect(await listPathsBelow(fileStore, storagePaths.filesDirectory)).toEqual([]);
});

test('keeps no cache file whose row could not be written', async () => {
  const { services, fileStore, storagePaths } = await createTestServices();
  const photo = await addExternalFile(services, 'a.jpg', createTestImage());
  const error = new AppError('diskFull', 'Injected failure');
  jest.spyOn(services.database, 'runStatements').mockRejectedValueOnce(error);

  await services.thumbnailCache.ensureThumbnail(photo, photo.path);

  expect(await listPathsBelow(fileStore, storagePaths.filesDirectory)).toEqual([]);
});

test('keeps no thumbnail that was being made when the cache was turned off', async () => {
  const { services, fileStore, imageProcessor } = await createTestServices();
  const photo = await addExternalFile(services, 'a.jpg', createTestImage());
  jest.spyOn(imageProcessor, 'transformImage').mockImplementationOnce(async (path, request) => {
    await setCacheEnabled(services, 'thumbCache', false);
    await fileStore.copyFile(path, request.outputPath);
    return { width: 1, height: 1 };
  });

  await services.thumbnailCache.ensureThumbnail(photo, photo.path);

  expect(await getFile(services.database, photo.id)).toMatchObject({ thumbnailId: null });
});

test('does not keep a thumbnail in memory whose read ends in the background', async () => {
  const { services, file } = await createPhotoWithThumbnail();
  const thumbnailId = file.thumbnailId ?? '';
  const loading = services.thumbnailCache.loadUri(thumbnailId);

  await enterBackground(services);

  expect(await loading).not.toBeNull();
  expect(services.thumbnailCache.getLoadedUri(thumbnailId)).toBeNull();
});
