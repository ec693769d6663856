import {
  createConfiguredAdapters,
  startTestServices,
  type TestContext,
  type TestServiceOptions,
} from './createTestServices';
import { FaultInjector, type FaultType } from './FaultInjector';

export { FAULT_TYPES, type FaultType } from './FaultInjector';

/** What the user was told. A crashed operation tells nothing. */
type FaultOutcome<Result> = PromiseSettledResult<Result> | { status: 'crashed' };

interface FaultScenario<State, Result> extends Omit<TestServiceOptions, 'fileStore'> {
  /** Runs without faults, on a new device each time. */
  prepareState: (context: TestContext) => Promise<State>;
  /** Gets the same context as `prepareState`. It must wait for all the work that it starts. */
  runOperation: (context: TestContext, state: State) => Promise<Result>;
  /** Runs after a restart, with free space again. */
  verifyState: (context: TestContext, state: State, outcome: FaultOutcome<Result>) => Promise<void>;
}

/** Returns false if the operation has no write at `writeIndex`. */
async function runScenario<State, Result>(
  faultType: FaultType,
  writeIndex: number,
  { prepareState, runOperation, verifyState, ...serviceOptions }: FaultScenario<State, Result>,
): Promise<boolean> {
  const adapters = await createConfiguredAdapters(serviceOptions);
  const injector = new FaultInjector(adapters, faultType);
  const context = await startTestServices(injector.createAdapters());
  const state = await prepareState(context);

  const outcome = await Promise.race<FaultOutcome<Result>>([
    injector.scheduleFault(writeIndex).then(() => ({ status: 'crashed' })),
    Promise.allSettled([runOperation(context, state)]).then(([result]) => result),
  ]);
  await injector.terminateProcess();
  const { faultedWrite } = injector;
  if (faultedWrite === null && outcome.status === 'rejected') throw outcome.reason;

  try {
    await verifyState(await startTestServices(adapters), state, outcome);
  } catch (error) {
    throw new Error(
      `verifyState failed (faultType=${faultType}, writeIndex=${writeIndex}, write=${faultedWrite})`,
      { cause: error },
    );
  }
  return faultedWrite !== null;
}

/**
 * Runs a scenario once for each write of its operation, with a fault at that write, and once
 * without a fault. Each run ends with a restart. Returns the number of injected faults.
 */
export async function injectFaults<State, Result>(
  faultType: FaultType,
  scenario: FaultScenario<State, Result>,
): Promise<number> {
  let faultCount = 0;
  while (await runScenario(faultType, faultCount, scenario)) faultCount += 1;
  return faultCount;
}
