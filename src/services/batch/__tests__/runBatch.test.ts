import { AppError, OperationCanceled } from '@/utils/errors';

import { runBatch } from '../runBatch';

function runWithSecondFailing(error: Error) {
  return runBatch([1, 2, 3], async (item) => (item === 2 ? Promise.reject(error) : item));
}

test('one failure does not stop the rest', async () => {
  const error = new AppError('fileDamaged', 'Injected');

  expect(await runWithSecondFailing(error)).toEqual({
    results: [1, 3],
    failures: [{ item: 2, error }],
    isCanceled: false,
  });
});

test('a canceled prompt ends the batch without a failure', async () => {
  expect(await runWithSecondFailing(new OperationCanceled())).toEqual({
    results: [1],
    failures: [],
    isCanceled: true,
  });
});

test('a key manager timeout fails the remaining items at once', async () => {
  const { failures } = await runWithSecondFailing(new AppError('keyManagerTimeout', 'Injected'));

  expect(failures.map(({ item }) => item)).toEqual([2, 3]);
});

test('Cancel stops before the next item', async () => {
  const controller = new AbortController();

  const batch = await runBatch([1, 2, 3], async () => controller.abort(), {
    signal: controller.signal,
  });

  expect(batch).toMatchObject({ results: { length: 1 }, isCanceled: true });
});
