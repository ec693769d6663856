import { FAULT_TYPES, injectFaults } from '@test/support/faultInjection';
import { listPathsBelow } from '@test/support/testFiles';
import { addTestPages, sendTestFiles } from '@test/support/testSend';

describe.each(['pdf', 'zip'] as const)('sending a %s', (format) => {
  test.each(FAULT_TYPES)('leaves no temporary file after a %s at any write', async (faultType) => {
    const faultCount = await injectFaults(faultType, {
      prepareState: (context) => addTestPages(context, [100]),
      runOperation: (context, files) => sendTestFiles(context, files, { format }),
      verifyState: async ({ fileStore, shareSheet, storagePaths }, _files, { status }) => {
        expect(await listPathsBelow(fileStore, storagePaths.cacheDirectory)).toEqual([]);
        if (status === 'rejected') expect(shareSheet.sharedFiles).toEqual([]);
      },
    });

    expect(faultCount).toBeGreaterThan(0);
  });
});
