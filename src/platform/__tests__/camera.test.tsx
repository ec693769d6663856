import { fireEvent, render, screen } from '@testing-library/react-native';

import type { CameraSession, ImageTransform } from '@/types/imaging';

import { camera } from '../camera';
import { saveTransformedImage } from '../imageTransform';

const mockTakePicture = jest.fn();
const mockGetPermission = jest.fn();
const picture = { width: 3000, height: 4000, release: jest.fn() };

jest.mock('../imageTransform', () => ({ saveTransformedImage: jest.fn() }));
jest.mock('expo-camera', () => {
  const { Component, createElement } = jest.requireActual<typeof import('react')>('react');
  class CameraView extends Component {
    takePictureAsync = mockTakePicture;
    render() {
      return createElement('ExpoCamera', { ...this.props, testID: 'camera' });
    }
  }
  return { CameraView, Camera: { getCameraPermissionsAsync: () => mockGetPermission() } };
});

function openSession(): Promise<CameraSession> {
  return new Promise((resolve, reject) => {
    render(<camera.Preview isTorchEnabled onReady={resolve} onError={reject} />);
    fireEvent(screen.getByTestId('camera'), 'cameraReady');
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockTakePicture.mockResolvedValue(picture);
});

test('lights the torch and keeps the default crop and continuous focus', async () => {
  await openSession();

  const { props } = screen.getByTestId('camera');
  expect(props).toMatchObject({ facing: 'back', enableTorch: true });
  expect(props).not.toHaveProperty('ratio');
  expect(props).not.toHaveProperty('autofocus');
});

test('captures to a bitmap reference with no option that writes a file or keeps EXIF', async () => {
  const session = await openSession();

  expect(await session.captureFrame()).toMatchObject({ width: 3000, height: 4000 });
  expect(mockTakePicture.mock.calls).toEqual([[{ pictureRef: true, shutterSound: false }]]);
});

test('saves through the manipulator and keeps the bitmap until it is released', async () => {
  const transform: ImageTransform = { outputPath: '/cache/frame', format: 'jpeg', quality: 90 };
  const frame = await (await openSession()).captureFrame();

  await frame.saveImage(transform);
  expect(saveTransformedImage).toHaveBeenCalledWith(picture, transform);
  expect(picture.release).not.toHaveBeenCalled();

  frame.releaseBitmap();
  expect(picture.release).toHaveBeenCalledTimes(1);
});

test.each([
  ['the capture fails', () => Promise.reject(new Error('Failed to capture image'))],
  ['the native view is unmounted', () => Promise.resolve(undefined)],
])('rejects with cameraFailed when %s', async (_cause, takePicture) => {
  mockTakePicture.mockImplementation(takePicture);
  const session = await openSession();

  await expect(session.captureFrame()).rejects.toMatchObject({ code: 'cameraFailed' });
});

test('reports a mount error and offers no session', () => {
  const onReady = jest.fn();
  const onError = jest.fn();
  render(<camera.Preview isTorchEnabled={false} onReady={onReady} onError={onError} />);

  fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'Camera could not be started' });

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'cameraFailed' }));
  expect(onReady).not.toHaveBeenCalled();
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps the permission %s with canAskAgain=%s to %s', async (status, canAskAgain, expected) => {
  mockGetPermission.mockResolvedValue({ status, canAskAgain });

  expect(await camera.getPermission()).toBe(expected);
});
