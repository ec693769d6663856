import { incomingFileSource } from '@/platform/incomingFileSource';

import { documentModule, incomingFileModule } from '../../../modules/app-storage';

jest.mock('../../../modules/app-storage');

test('returns every received file, also one whose provider refuses the query', async () => {
  jest.mocked(incomingFileModule.takeUris).mockResolvedValue(['content://a/1', 'content://b/2']);
  jest
    .mocked(documentModule.getMetadata)
    .mockRejectedValueOnce(new Error('UnsupportedOperationException'))
    .mockResolvedValueOnce({ encodedName: 'Tax%20%231.gpg', sizeBytes: 3 });

  expect(await incomingFileSource.takeFiles()).toEqual([
    { uri: 'content://a/1', name: 'Untitled', sizeBytes: null },
    { uri: 'content://b/2', name: 'Tax #1.gpg', sizeBytes: 3 },
  ]);
});

test('subscribes to the native event until it is unsubscribed', () => {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };
  jest.mocked(incomingFileModule.addListener).mockReturnValue(subscription);

  const removeListener = incomingFileSource.addListener(listener);
  expect(incomingFileModule.addListener).toHaveBeenCalledWith('onUrisReceived', listener);
  expect(subscription.remove).not.toHaveBeenCalled();

  removeListener();
  expect(subscription.remove).toHaveBeenCalled();
});
