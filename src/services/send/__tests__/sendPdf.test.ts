import { MAX_DOWNSCALED_PAGE_BYTES } from '@/constants/sendLimits';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { addTestFile } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import {
  addTestPages,
  createBareJpeg,
  createExif,
  decryptSharedFile,
  insertExif,
  readPdfPages,
  sendTestFiles,
} from '@test/support/testSend';

const LARGE_PHOTO = createTestImage({
  width: 4000,
  height: 3000,
  paddingBytes: MAX_DOWNSCALED_PAGE_BYTES,
});

let context: TestContext;

beforeEach(async () => {
  context = await createTestServices({ settings: { armor: false } });
});

async function sendPage(name: string, content: Uint8Array, isOriginalQuality = false) {
  const file = await addTestFile(context.services, name, { content });
  await sendTestFiles(context, [file], { format: 'pdf', isOriginalQuality });
  const [page] = await readPdfPages(await decryptSharedFile(context));
  return page;
}

test('gives each page the shape of its photo', async () => {
  await sendTestFiles(context, await addTestPages(context, [800, 3200]));

  const pages = await readPdfPages(await decryptSharedFile(context));
  expect(pages.map(({ aspectRatio }) => aspectRatio)).toEqual([0.5, 2]);
});

test('writes no document metadata and no file names', async () => {
  await sendTestFiles(context, await addTestPages(context, [100, 200]));

  const text = (await decryptSharedFile(context)).toString('latin1');
  expect(text).not.toMatch(/\/(Info|ID|Metadata|Producer|CreationDate)\b|pdf-lib|Page 1/);
});

test('embeds a JPEG without its metadata and without encoding it again', async () => {
  const page = await sendPage('a.jpg', insertExif(createBareJpeg(), createExif(1)), true);

  expect(page?.imageBytes.equals(createBareJpeg())).toBe(true);
});

test.each([
  ['a.png', createTestImage({ format: 'png' })],
  ['rotated.jpg', insertExif(createBareJpeg(), createExif(8))],
])('has the image processor convert %s', async (name, content) => {
  await sendPage(name, content, true);

  expect(context.imageProcessor.transforms).toMatchObject([{ format: 'jpeg' }]);
});

test.each([
  [false, 2200],
  [true, 4000],
])(
  'with original quality %s, a large photo is %i pixels wide',
  async (isOriginalQuality, width) => {
    expect((await sendPage('a.jpg', LARGE_PHOTO, isOriginalQuality))?.imageWidth).toBe(width);
  },
);

test('downscales a page further when it exceeds its size budget', async () => {
  jest
    .spyOn(context.imageProcessor, 'transformImage')
    .mockImplementationOnce(async (_, { outputPath }) => {
      await context.fileStore.writeBytes(outputPath, LARGE_PHOTO);
      return { width: 4000, height: 3000 };
    });

  expect((await sendPage('a.jpg', LARGE_PHOTO))?.imageWidth).toBe(1800);
});
