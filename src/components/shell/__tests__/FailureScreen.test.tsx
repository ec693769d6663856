import { render } from '@testing-library/react-native';

import { showOverlay, useOverlayStore } from '@/store/overlayStore';
import { pressButton } from '@test/support/userActions';

import { FailureScreen } from '../FailureScreen';

test('Try again cancels the open overlays before it mounts the app', async () => {
  const overlayResult = showOverlay(() => null, { isPersistent: true });
  const retry = jest.fn(() => useOverlayStore.getState().requests);
  render(<FailureScreen error={new Error('Injected failure')} retry={retry} />);

  await pressButton('Try again');

  expect(retry).toHaveReturnedWith([]);
  expect(await overlayResult).toBeNull();
});
