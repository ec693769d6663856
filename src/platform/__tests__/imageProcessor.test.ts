import { Buffer } from 'buffer';

import type { ByteRange } from '@/types/fileStore';
import type { CropRectangle, ImageSize, ImageTransform } from '@/types/imaging';
import { AppError } from '@/utils/errors';

import { imageProcessor } from '../imageProcessor';

const SOURCE_PATH = '/cache/plaintext/source.jpg';
const TEMPORARY_PATH = '/cache/ImageManipulator/random';
const OUTPUT_PATH = '/cache/plaintext/output';
const COMPLETE_JPEG = Buffer.from('ffd8ffe000100000ffd9', 'hex');
const COMPLETE_PNG = Buffer.from('89504e470d0a1a0a0000000049454e44ae426082', 'hex');

const mockFiles = new Map<string, Uint8Array>();
const mockRenamePath = jest.fn<Promise<void>, [string, string]>();
const mockManipulate = jest.fn(createContext);
const mockFlattenImage = jest.fn<Promise<ImageSize | null>, [ImageSize]>();
const decodeImage = jest.fn<ImageSize, []>();
const encodeImage = jest.fn<Uint8Array, [object]>();
const liveReferences = new Set<symbol>();
let operations: string[] = [];

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (source: string | ImageSize) => mockManipulate(source) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('../../../modules/app-storage', () => ({
  imageModule: { flattenImage: (image: ImageSize) => mockFlattenImage(image) },
}));
jest.mock('../fileStore', () => ({
  fileStore: {
    getFileStat: async (path: string) => ({ sizeBytes: mockFiles.get(path)?.length }),
    readBytes: async (path: string, { offset, length }: ByteRange) =>
      mockFiles.get(path)?.subarray(offset, offset + length),
    deletePath: async (path: string) => mockFiles.delete(path),
    renamePath: (sourcePath: string, targetPath: string) => mockRenamePath(sourcePath, targetPath),
  },
}));

function createReference() {
  const id = Symbol();
  liveReferences.add(id);
  return { release: () => liveReferences.delete(id) };
}

function createImage({ width, height }: ImageSize) {
  async function saveAsync(options: object) {
    mockFiles.set(TEMPORARY_PATH, encodeImage(options));
    return { uri: `file://${TEMPORARY_PATH}`, width, height };
  }
  return { ...createReference(), width, height, saveAsync };
}

function createContext(source: string | ImageSize) {
  const steps: ((size: ImageSize) => ImageSize)[] = [];
  function addStep(operation: string, getSize: (size: ImageSize) => ImageSize) {
    operations.push(operation);
    steps.push(getSize);
  }
  return {
    ...createReference(),
    rotate: (degrees: number) =>
      addStep(`rotate ${degrees}`, ({ width, height }) => ({ width: height, height: width })),
    crop: (crop: CropRectangle) => addStep(`crop ${crop.width}x${crop.height}`, () => crop),
    resize: (size: ImageSize) => addStep(`resize ${size.width}x${size.height}`, () => size),
    async renderAsync() {
      const sourceSize = typeof source === 'string' ? decodeImage() : source;
      return createImage(steps.reduce((size, getSize) => getSize(size), sourceSize));
    },
  };
}

function transformImage(overrides: Partial<ImageTransform> = {}, sourcePath = SOURCE_PATH) {
  return imageProcessor.transformImage(sourcePath, {
    outputPath: OUTPUT_PATH,
    format: 'jpeg',
    quality: 90,
    ...overrides,
  });
}

function throwError(message: string): never {
  throw new Error(message);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  liveReferences.clear();
  operations = [];
  mockFlattenImage.mockResolvedValue(null);
  decodeImage.mockImplementation(() => ({ width: 4000, height: 3000 }));
  encodeImage.mockImplementation(() => COMPLETE_JPEG);
  mockRenamePath.mockImplementation(async (sourcePath, targetPath) => {
    if (mockFiles.has(targetPath)) throw new AppError('fileExists', targetPath);
    mockFiles.set(targetPath, mockFiles.get(sourcePath) ?? throwError('sourcePath is missing'));
    mockFiles.delete(sourcePath);
  });
});

test.each([
  { format: 'jpeg', bytes: COMPLETE_JPEG },
  { format: 'png', bytes: COMPLETE_PNG },
] as const)('leaves only the $format output and no native reference', async ({ format, bytes }) => {
  encodeImage.mockImplementation(() => bytes);

  await transformImage({ format });

  expect([...mockFiles]).toEqual([[OUTPUT_PATH, bytes]]);
  expect(liveReferences.size).toBe(0);
});

test('encodes once, at the requested quality and without base64', async () => {
  await transformImage({ quality: 75, maxEdgePixels: 400 });

  expect(encodeImage.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.75 }]]);
});

test('encodes a transparent image as JPEG from its flattened, downscaled copy', async () => {
  const flattenedImage = createImage({ width: 400, height: 300 });
  mockFlattenImage.mockResolvedValue(flattenedImage);

  await transformImage({ maxEdgePixels: 400 });

  expect(mockFlattenImage.mock.calls).toMatchObject([[{ width: 400, height: 300 }]]);
  expect(mockManipulate.mock.lastCall?.[0]).toBe(flattenedImage);
  expect(liveReferences.size).toBe(0);
});

test('keeps the transparency of a PNG output', async () => {
  encodeImage.mockImplementation(() => COMPLETE_PNG);

  await transformImage({ format: 'png' });

  expect(mockFlattenImage).not.toHaveBeenCalled();
});

test('replaces an existing output file', async () => {
  mockFiles.set(OUTPUT_PATH, COMPLETE_PNG);

  await transformImage();

  expect(mockFiles.get(OUTPUT_PATH)).toBe(COMPLETE_JPEG);
});

test('escapes reserved characters in the source path', async () => {
  await transformImage({}, '/cache/Policy #12.jpg');

  expect(mockManipulate).toHaveBeenCalledWith('file:///cache/Policy%20%2312.jpg');
});

test('rotates, crops, then downscales by at most half in each step', async () => {
  const crop = { originX: 0, originY: 0, width: 2000, height: 4000 };

  await transformImage({ rotationDegrees: 90, crop, maxEdgePixels: 600 });

  expect(operations).toEqual([
    'rotate 90',
    'crop 2000x4000',
    'resize 1000x2000',
    'resize 500x1000',
    'resize 300x600',
  ]);
});

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 400, height: 300 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 300, height: 400 },
  ],
  [
    { width: 200, height: 100 },
    { width: 200, height: 100 },
  ],
  [
    { width: 9000, height: 2 },
    { width: 400, height: 1 },
  ],
])('fits %j into 400 pixels as %j', async (sourceSize, expectedSize) => {
  decodeImage.mockImplementation(() => sourceSize);

  expect(await transformImage({ maxEdgePixels: 400 })).toEqual(expectedSize);
});

test.each([
  {
    cause: 'decoding fails',
    code: 'imageUnreadable',
    injectFailure: () => decodeImage.mockImplementation(() => throwError('Loading bitmap failed')),
  },
  {
    cause: 'flattening fails',
    code: 'imageUnreadable',
    injectFailure: () => mockFlattenImage.mockRejectedValue(new Error('OutOfMemoryError')),
  },
  {
    cause: 'the encoder cannot create its file',
    code: 'diskFull',
    injectFailure: () => encodeImage.mockImplementation(() => throwError('open failed: ENOSPC')),
  },
  {
    cause: 'the encoder resolves with a partial file',
    code: 'diskFull',
    injectFailure: () => encodeImage.mockImplementation(() => COMPLETE_JPEG.subarray(0, -1)),
  },
  {
    cause: 'the encoder resolves with an empty file',
    code: 'diskFull',
    injectFailure: () => encodeImage.mockImplementation(() => new Uint8Array()),
  },
  {
    cause: 'the rename fails',
    code: 'storageFailed',
    injectFailure: () => mockRenamePath.mockRejectedValue(new AppError('storageFailed', 'EIO')),
  },
])('rejects with $code and leaves nothing behind when $cause', async ({ code, injectFailure }) => {
  injectFailure();

  await expect(transformImage()).rejects.toMatchObject({ code });

  expect(mockFiles.size).toBe(0);
  expect(liveReferences.size).toBe(0);
});
