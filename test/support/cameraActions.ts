import { act, screen } from '@testing-library/react-native';

import type { Settings } from '@/services/settings/settingsSchema';
import { Hold } from '@dev/fakes/openKeychain/Hold';

import { createTestServices, type TestContext } from './createTestServices';
import { renderApp } from './renderApp';
import { waitForCaptureJobs } from './testCapture';
import { pressButton } from './userActions';

/** Uses an older device, so that a search for plaintext covers Download, Pictures and DCIM. */
export async function openCamera(settings?: Partial<Settings>): Promise<TestContext> {
  const context = await createTestServices({ settings, isOlderDevice: true });
  await renderApp(context.services);
  await pressButton('Open camera');
  return context;
}

export async function waitForEncryption({ services }: TestContext): Promise<void> {
  await act(() => waitForCaptureJobs(services));
  await screen.findByText('Photo encrypted');
}

export async function takePhoto(context: TestContext): Promise<void> {
  await pressButton('Take photo');
  await waitForEncryption(context);
}

/** Makes each of the next `frameCount` captures wait until its hold is released. */
export function holdFrames({ camera }: TestContext, frameCount: number): Hold[] {
  const captureFrame = camera.captureFrame.bind(camera);
  const captureSpy = jest.spyOn(camera, 'captureFrame');
  return Array.from({ length: frameCount }, () => {
    const hold = new Hold();
    captureSpy.mockImplementationOnce(() => hold.waitForRelease().then(captureFrame));
    return hold;
  });
}
