import { QueryClient, QueryClientProvider, QueryObserver } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import { createTestServices } from '@test/support/createTestServices';

import { useIndexInvalidation } from '../useIndexInvalidation';
import { INDEX_QUERY_KEY } from '../useIndexQuery';

afterEach(() => jest.useRealTimers());

/** Counts the reads of a list in one simulated second, in which a commit overlaps each read. */
async function countReadsDuringBatch(pageCount: number): Promise<number> {
  const { services } = await createTestServices();
  jest.useFakeTimers();
  const queryClient = new QueryClient();
  renderHook(useIndexInvalidation, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  const queryFn = jest.fn(async () => {
    await services.database.runStatements();
    return { pages: Array.from({ length: pageCount }, () => []) };
  });
  new QueryObserver(queryClient, { queryKey: [INDEX_QUERY_KEY], queryFn }).subscribe(jest.fn());

  await jest.advanceTimersByTimeAsync(1000);
  return queryFn.mock.calls.length;
}

test('a list of one page follows the commits of a batch closely', async () => {
  expect(await countReadsDuringBatch(1)).toBeGreaterThan(20);
});

test('a list of many pages is read less often during a batch', async () => {
  expect(await countReadsDuringBatch(20)).toBe(3);
});
