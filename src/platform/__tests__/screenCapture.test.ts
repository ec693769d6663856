import { setScreenCaptureBlocked } from '@/platform/screenCapture';

import { screenCaptureModule } from '../../../modules/app-storage';

jest.mock('../../../modules/app-storage');

test.each([true, false])('sets the native window flag to %s', async (isBlocked) => {
  await setScreenCaptureBlocked(isBlocked);

  expect(screenCaptureModule.setScreenCaptureBlocked).toHaveBeenLastCalledWith(isBlocked);
});
