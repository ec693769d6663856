import { purgeScheduler } from '@/platform/purgeScheduler';
import { AppError } from '@/utils/errors';

import { purgeModule } from '../../../modules/app-storage';

jest.mock('../../../modules/app-storage');

const REQUEST = {
  directoryPaths: ['/working'],
  frameDirectory: '/frames',
  encryptedDirectory: '/encrypted',
  delayMs: 60_000,
};

test('schedules the native job with the directories and the delay', async () => {
  await purgeScheduler.schedulePurge(REQUEST);

  expect(purgeModule.schedulePurge).toHaveBeenCalledWith(
    ['/working'],
    '/frames',
    '/encrypted',
    60_000,
  );
});

test('cancels the native job', async () => {
  await purgeScheduler.cancelPurge();

  expect(purgeModule.cancelPurge).toHaveBeenCalled();
});

test('rejects when the system refuses the job', async () => {
  jest.mocked(purgeModule.schedulePurge).mockRejectedValueOnce(new Error('refused'));

  await expect(purgeScheduler.schedulePurge(REQUEST)).rejects.toBeInstanceOf(AppError);
});
