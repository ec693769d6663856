import { buildSql } from '@/database/sql';
import type { Services } from '@/services/Services';
import { verifyFile } from '@/services/verification/verifyFile';

import type { TestContext } from './createTestServices';
import { injectFaults, type FaultType } from './faultInjection';
import {
  expectIndexToMatchDisk,
  expectNoInvalidFile,
  listIndexedFiles,
  readStoredContents,
  scanStorage,
  type StoredContents,
} from './storedContents';
import { waitForCaptureJobs } from './testCapture';
import { findPlaintextPaths } from './testFiles';

export interface StorageScenario<State> {
  prepareState: (context: TestContext) => Promise<State>;
  /** Resolves only if the user is told that all of the operation succeeded. */
  runOperation: (context: TestContext, state: State) => Promise<unknown>;
  finalContents: StoredContents;
  /** What a fault may leave, besides the initial and the final contents. */
  partialContents?: StoredContents[];
  /** The disk is changed first then, so the index may report the deleted files as missing. */
  isPermanentDeletion?: boolean;
  /** Every fault must still end in `finalContents`. */
  isCompletedAtStartup?: boolean;
  /** Off by default, because a thumbnail takes the same writes in every operation. */
  thumbCache?: boolean;
}

/** A file that a scan had to find again would have lost its recorded hash and its favorite. */
async function expectNoMissingFile(services: Services): Promise<void> {
  const query = buildSql`SELECT name FROM files WHERE is_missing = 1`;
  if (!(await services.database.queryRow(query))) return;
  // A verification finishes the interrupted deletion of a stale signature.
  for (const { id } of await listIndexedFiles(services)) await verifyFile(services, id);
  expect(await services.database.queryRows(query)).toEqual([]);
}

/**
 * Checks after each fault that the files decrypt to allowed contents, that the index agrees with
 * them, and that no plaintext remains but the listed files. Returns the number of injected faults.
 */
export function injectStorageFaults<State>(
  faultType: FaultType,
  scenario: StorageScenario<State>,
): Promise<number> {
  const { finalContents, partialContents = [], isPermanentDeletion, thumbCache = false } = scenario;
  return injectFaults(faultType, {
    settings: { armor: false, thumbCache },
    async prepareState(context) {
      const state = await scenario.prepareState(context);
      return { state, initialContents: await readStoredContents(context.services) };
    },
    runOperation: (context, { state }) => scenario.runOperation(context, state),
    async verifyState({ services }, { initialContents }, { status }) {
      await waitForCaptureJobs(services);
      await scanStorage(services);
      await expectNoInvalidFile(services);

      const isComplete = status === 'fulfilled' || scenario.isCompletedAtStartup;
      const otherContents = isComplete ? [] : [initialContents, ...partialContents];
      expect([finalContents, ...otherContents]).toContainEqual(await readStoredContents(services));
      await expectIndexToMatchDisk(services);
      if (!isPermanentDeletion) await expectNoMissingFile(services);
      const plaintextFiles = (await listIndexedFiles(services)).filter(
        ({ containsPlaintext }) => containsPlaintext,
      );
      expect(await findPlaintextPaths(services)).toEqual(plaintextFiles.map(({ path }) => path));
    },
  });
}
