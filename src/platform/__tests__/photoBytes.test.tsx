import { readFile, rm } from 'node:fs/promises';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { KIB } from '@/constants/limits';
import { camera } from '@/platform/camera';
import { fileStore } from '@/platform/fileStore';
import { imageProcessor } from '@/platform/imageProcessor';
import { openKeychain } from '@/platform/openKeychain';
import { captureBurst } from '@/services/capture/captureBurst';
import { createServices } from '@/services/createServices';
import type { Services } from '@/services/Services';
import { ContentLoader } from '@/services/viewer/ContentLoader';
import type { CameraSession } from '@/types/imaging';
import { waitForState } from '@/utils/waitForState';
import { createTestServices } from '@test/support/createTestServices';
import { mockNativeLayer } from '@test/support/mockNativeLayer';
import { createTemporaryDirectory, NodeFileStore } from '@test/support/NodeFileStore';
import { createTestImage } from '@test/support/testImages';

const PHOTO = createTestImage({ paddingBytes: 4_000_000 });
const MAX_TRANSFERRED_BYTES = 128 * KIB;

jest.mock('../../../modules/app-storage');
jest.mock('../../../modules/openkeychain', () => ({
  nativeOpenKeychain: { isInstalled: async () => true, executeRequest: jest.fn() },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  FileMode: { ReadOnly: 'r', Truncate: 'wt', Append: 'wa' },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-camera', () => {
  const { Component, createElement } = jest.requireActual<typeof import('react')>('react');
  class CameraView extends Component {
    takePictureAsync = async () => ({ width: 3000, height: 4000, release: jest.fn() });
    render() {
      return createElement('ExpoCamera', { ...this.props, testID: 'camera' });
    }
  }
  return { CameraView };
});

function openSession(): Promise<CameraSession> {
  return new Promise((resolve, reject) => {
    render(<camera.Preview isTorchEnabled={false} onReady={resolve} onError={reject} />);
    fireEvent(screen.getByTestId('camera'), 'cameraReady');
  });
}

let storageRoot: string;

beforeEach(async () => {
  storageRoot = await createTemporaryDirectory();
});

afterEach(() => rm(storageRoot, { recursive: true }));

/** Captures `PHOTO` through the Android camera, file store, image processor and key manager. */
async function capturePhoto(armor: boolean) {
  const options = { fileStore: new NodeFileStore(), storageRoot, settings: { armor } };
  const context = await createTestServices(options);
  const transfer = mockNativeLayer(context.adapters, PHOTO);
  const androidAdapters = { camera, fileStore, imageProcessor, openKeychain };
  const services = await createServices({ ...context.adapters, ...androidAdapters });
  await services.setupCheck.refreshStatus();
  const [file] = await captureBurst(services, {
    session: await openSession(),
    frameCount: 1,
    directory: { id: 'appPublic', location: 'appPublic' },
    recipientKeyIds: [],
    sign: true,
  });
  if (!file) throw new Error('captureBurst stored no file');
  return { file, services, transfer };
}

/** Returns the path that Viewer gives to the native image view. */
async function viewPhoto(services: Services, fileId: string): Promise<string> {
  const loader = new ContentLoader(services);
  loader.requestFiles([fileId]);
  await waitForState(loader.state, ({ resultsByFileId }) => resultsByFileId.has(fileId));
  const result = loader.state.getState().resultsByFileId.get(fileId);
  if (result?.status === 'loaded' && result.plaintextPath) return result.plaintextPath;
  throw new Error(`The photo did not load (fileId=${fileId})`, { cause: result });
}

describe.each([
  ['armored', true],
  ['binary', false],
])('a 4 MB photo, %s', (_format, armor) => {
  test('is captured with at most 128 KiB read into JS', async () => {
    const { file, transfer } = await capturePhoto(armor);

    expect(file.sizeBytes).toBeGreaterThan(PHOTO.length);
    expect(transfer.byteCount).toBeLessThanOrEqual(MAX_TRANSFERRED_BYTES);
  });

  test('is viewed with at most 128 KiB read into JS', async () => {
    const { file, services, transfer } = await capturePhoto(armor);
    transfer.byteCount = 0;

    const plaintextPath = await viewPhoto(services, file.id);

    expect((await readFile(plaintextPath)).equals(PHOTO)).toBe(true);
    expect(transfer.byteCount).toBeLessThanOrEqual(MAX_TRANSFERRED_BYTES);
  });
});

test('the byte count exceeds the limit when a whole photo is read', async () => {
  const { file, transfer } = await capturePhoto(false);

  await fileStore.readBytes(file.path);

  expect(transfer.byteCount).toBeGreaterThan(PHOTO.length);
});
