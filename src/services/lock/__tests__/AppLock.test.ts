import { enterBackground, enterForeground } from '@/services/appLifecycle';
import { Hold } from '@dev/fakes/openKeychain/Hold';
import {
  createTestServices,
  startTestServices,
  type TestContext,
} from '@test/support/createTestServices';
import { createLockedServices, createUnlockedServices } from '@test/support/testLock';

function isLocked({ services }: TestContext): boolean {
  return services.plaintextStore.state.getState().isLocked;
}

async function resumeAfter({ services, clock }: TestContext, durationMs: number): Promise<void> {
  await enterBackground(services);
  clock.advanceTime(durationMs);
  await enterForeground(services);
}

describe('at launch', () => {
  test.each([
    { settings: { appLock: undefined }, expected: true },
    { settings: { appLock: false }, expected: false },
    { settings: { appLock: true, hasFinishedSetup: false }, expected: false },
  ])('isLocked is $expected with $settings', async ({ settings, expected }) => {
    expect(isLocked(await createTestServices({ settings }))).toBe(expected);
  });

  test('a device without a screen lock is not locked', async () => {
    const { adapters } = await createLockedServices();
    adapters.authenticator.isScreenLockSet = false;

    expect(isLocked(await startTestServices(adapters))).toBe(false);
  });
});

test.each([
  { durationMs: 59_999, expected: false },
  { durationMs: 60_000, expected: true },
  { durationMs: -1, expected: true },
])(
  'isLocked is $expected after $durationMs ms in the background',
  async ({ durationMs, expected }) => {
    const context = await createUnlockedServices();

    await resumeAfter(context, durationMs);

    expect(isLocked(context)).toBe(expected);
  },
);

test('the content stays covered from the pause until the lock', async () => {
  const context = await createUnlockedServices();
  const concealments: boolean[] = [];
  context.services.appLock.state.subscribe(({ isCovered }) =>
    concealments.push(isCovered || isLocked(context)),
  );

  await resumeAfter(context, 60_000);

  expect(new Set(concealments)).toEqual(new Set([true]));
});

test.each(['canceled', 'lockedOut', 'failed'] as const)(
  'stays locked when the result is %s',
  async (result) => {
    const context = await createLockedServices();
    context.authenticator.queueResults(result);

    expect(await context.services.appLock.requestUnlock()).toBe(result);
    expect(isLocked(context)).toBe(true);
  },
);

test.each([
  ['on resume', (context: TestContext) => resumeAfter(context, 60_000)],
  ['on request', ({ services }: TestContext) => services.appLock.requestUnlock()],
])('unlocks %s after the screen lock was removed', async (_name, runTrigger) => {
  const context = await createLockedServices();
  context.authenticator.isScreenLockSet = false;

  await runTrigger(context);

  expect(isLocked(context)).toBe(false);
  expect(context.authenticator.promptMessages).toEqual([]);
});

describe('after 90 s on the PIN screen', () => {
  async function openPinScreen() {
    const context = await createLockedServices();
    const hold = new Hold();
    const promptResult = hold.waitForRelease().then(() => 'success' as const);
    jest.spyOn(context.authenticator, 'authenticateUser').mockReturnValue(promptResult);
    const unlocking = context.services.appLock.requestUnlock();
    await enterBackground(context.services);
    context.clock.advanceTime(90_000);
    async function deliverResult() {
      hold.release();
      await promptResult;
    }
    return { ...context, unlocking, deliverResult };
  }

  test('unlocks when the result precedes the resume event', async () => {
    const context = await openPinScreen();

    await context.deliverResult();
    await enterForeground(context.services);
    await context.unlocking;

    expect(isLocked(context)).toBe(false);
  });

  test('unlocks when the result follows the resume event', async () => {
    const context = await openPinScreen();

    await enterForeground(context.services);
    await context.deliverResult();
    await context.unlocking;

    expect(isLocked(context)).toBe(false);
  });

  test('stays locked when the app resumes 60 s after the result', async () => {
    const context = await openPinScreen();

    await context.deliverResult();
    context.clock.advanceTime(60_000);
    await enterForeground(context.services);
    await context.unlocking;

    expect(isLocked(context)).toBe(true);
  });
});
