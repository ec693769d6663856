import { buildSql } from '@/database/sql';
import { AppError } from '@/utils/errors';
import { getParentPath } from '@/utils/paths';
import { INTERNAL_STORAGE_PATH, SHARED_STORAGE_PATH } from '@dev/fakes/storagePaths';
import type { TestContext } from '@test/support/createTestServices';
import { createFlowFixture, LEAK_FLOWS, type LeakFlow } from '@test/support/leakFlows';
import { LeakScanner } from '@test/support/LeakScanner';
import { BACKUP_PATH } from '@test/support/testBackup';
import { PLAINTEXT_MARKER } from '@test/support/testImages';

interface Interruption {
  type: 'failure' | 'cancel';
  /** One-based. At 0 the interruption precedes the flow. */
  writeNumber: number;
}

afterEach(() => jest.restoreAllMocks());

async function scanFlow(flow: LeakFlow, interruption?: Interruption) {
  const scanner = await LeakScanner.createScanner();
  const fixture = await createFlowFixture(scanner);
  const { maintenanceRunner, plaintextStore } = fixture.services;
  await flow.prepareFlow?.(fixture);

  const controller = new AbortController();
  let writeCount = 0;
  function interruptIfDue() {
    if (writeCount !== interruption?.writeNumber) return;
    if (interruption.type === 'failure') {
      throw new AppError('storageFailed', `Injected fault (writeNumber=${writeCount})`);
    }
    controller.abort();
    maintenanceRunner.stopTask();
    fixture.openKeychain.requirePassphrase({ promptResult: 'canceled' });
  }
  interruptIfDue();
  scanner.fileStore.onFaultPoint = () => {
    writeCount += 1;
    interruptIfDue();
  };

  const [outcome] = await Promise.allSettled([flow.runFlow(fixture, controller.signal)]);
  if (flow.retainedArea && outcome.status === 'fulfilled') {
    scanner.allowedPaths.push(plaintextStore.getAreaPath(flow.retainedArea));
  }
  return { outcome, writeCount, leaks: await scanner.findLeaks(outcome) };
}

describe.each(LEAK_FLOWS)('$name', (flow) => {
  let completeRun: Awaited<ReturnType<typeof scanFlow>>;

  beforeAll(async () => {
    completeRun = await scanFlow(flow);
  });

  test('leaks nothing when it succeeds', () => {
    expect(completeRun).toMatchObject({ outcome: { status: 'fulfilled' }, leaks: [] });
    expect(completeRun.outcome).not.toHaveProperty('value.failures.0');
    expect(completeRun.writeCount).toBeGreaterThan(0);
  });

  test('leaks nothing when its first, middle or last write fails', async () => {
    const { writeCount } = completeRun;
    for (const writeNumber of new Set([1, Math.ceil(writeCount / 2), writeCount])) {
      const { leaks } = await scanFlow(flow, { type: 'failure', writeNumber });

      expect({ writeNumber, leaks }).toEqual({ writeNumber, leaks: [] });
    }
  });

  test.each([0, 1])('leaks nothing when it is canceled after %i writes', async (writeNumber) => {
    const { leaks } = await scanFlow(flow, { type: 'cancel', writeNumber });

    expect(leaks).toEqual([]);
  });
});

describe('the scan', () => {
  const markerBytes = Buffer.from(PLAINTEXT_MARKER);
  const workingPath = `${INTERNAL_STORAGE_PATH}/cache/plaintext/working/file`;
  let scanner: LeakScanner;

  beforeEach(async () => {
    scanner = await LeakScanner.createScanner();
  });

  async function writeFile(path: string, bytes = markerBytes): Promise<void> {
    await scanner.fileStore.createDirectory(getParentPath(path));
    await scanner.fileStore.writeBytes(path, bytes);
  }

  function renameRoot({ services }: TestContext, name: string): Promise<void> {
    return services.database.runStatements(
      buildSql`UPDATE directories SET name = ${name} WHERE id = 'private'`,
    );
  }

  test.each([
    `${SHARED_STORAGE_PATH}/Android/media/app.sealfolio/.hidden`,
    `${SHARED_STORAGE_PATH}/DCIM/file`,
    `${BACKUP_PATH}/objects/file`,
    `${INTERNAL_STORAGE_PATH}/cache/staging/file`,
    `${INTERNAL_STORAGE_PATH}/files/caches/thumbnail/file`,
    `${INTERNAL_STORAGE_PATH}/files/private/file`,
  ])('finds a file that was written to %s and deleted again', async (path) => {
    await writeFile(path);
    await scanner.fileStore.deletePath(path);

    expect(await scanner.findLeaks()).toEqual([path]);
  });

  test('finds a working file that outlives its operation', async () => {
    await writeFile(workingPath);

    expect(await scanner.findLeaks()).toEqual([workingPath]);
  });

  test.each([36, 37, 38])('finds line-wrapped base64 at byte offset %i', async (offset) => {
    const base64 = Buffer.from(`${'x'.repeat(offset)}${PLAINTEXT_MARKER}x`).toString('base64');
    await writeFile(workingPath, Buffer.from(base64.replace(/.{64}/g, '$&\r\n')));

    expect(await scanner.findLeaks()).toEqual([workingPath]);
  });

  test.each<[string, (context: TestContext) => unknown]>([
    ['database', (context) => renameRoot(context, PLAINTEXT_MARKER)],
    [
      'database journal',
      (context) => renameRoot(context, PLAINTEXT_MARKER).then(() => renameRoot(context, 'Root')),
    ],
    ['settings', ({ preferenceStore }) => preferenceStore.setItem('draft', PLAINTEXT_MARKER)],
    ['secret store', ({ secretStore }) => secretStore.setItem('draft', PLAINTEXT_MARKER)],
    [
      'share sheet',
      ({ shareSheet }) => writeFile(workingPath).then(() => shareSheet.shareFile(workingPath, '')),
    ],
    // eslint-disable-next-line no-console -- This call is the leak under test.
    ['console', () => console.warn('Decrypted', { bytes: markerBytes })],
    ['outcome', () => new AppError('unexpected', 'Failed', { cause: new Error(PLAINTEXT_MARKER) })],
  ])('finds a leak into the %s', async (area, introduceLeak) => {
    const outcome = await introduceLeak(scanner.context);

    expect(await scanner.findLeaks(outcome)).toContain(area);
  });
});
