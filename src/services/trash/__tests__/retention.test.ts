import { createTestServices } from '@test/support/createTestServices';
import { addTestFile } from '@test/support/testFiles';
import { DAY_MS, listScopeEntries, trashEntry } from '@test/support/testTrash';

import { readClockHistory } from '../clockHistory';
import { countDaysLeft } from '../retention';
import { scanTrash } from '../scanTrash';

/** Each step is followed by a resume of the app. A number is in days. */
type Step = 'delete' | 'reboot' | { wait: number } | { jump: number } | { powerOff: number };

/** Returns the days left of each item that is in the trash after `steps`. */
async function runSteps(steps: Step[]): Promise<number[]> {
  const { services, clock } = await createTestServices();
  const file = await addTestFile(services, 'a.jpg', { sign: false });
  await scanTrash(services);

  for (const step of steps) {
    if (step === 'delete') await trashEntry(services, file);
    else if (step === 'reboot') clock.rebootDevice();
    else if ('wait' in step) clock.advanceTime(step.wait * DAY_MS);
    else if ('jump' in step) clock.setTimeMs(clock.getTimeMs() + step.jump * DAY_MS);
    else {
      clock.advanceTime(step.powerOff * DAY_MS);
      clock.rebootDevice();
    }
    await scanTrash(services);
  }
  const history = await readClockHistory(services);
  const entries = await listScopeEntries(services, { type: 'trash' });
  return entries.map(({ trashedAt }) => countDaysLeft(trashedAt ?? '', history));
}

describe.each<[string, Step[], number]>([
  ['the clock is right', ['delete', { wait: 10 }], 20],
  ['the clock jumps forward', ['delete', { wait: 10 }, { jump: 400 }], 20],
  ['the clock jumps forward twice', ['delete', { jump: 40 }, { wait: 10 }, { jump: 40 }], 20],
  ['the clock jumps forward and back', ['delete', { wait: 10 }, { jump: 400 }, { jump: -400 }], 20],
  ['the clock was behind at the deletion', [{ jump: -9000 }, 'delete', { jump: 9000 }], 30],
  ['the clock jumped before the deletion', [{ jump: 400 }, 'delete', { wait: 10 }], 20],
  ['the phone restarts', ['delete', { wait: 5 }, 'reboot', { wait: 5 }], 20],
  ['the phone is off for two days', ['delete', { powerOff: 2 }], 28],
  ['the date is a year later after a restart', ['delete', { powerOff: 365 }], 27],
])('when %s', (_description, steps, expectedDayCount) => {
  test(`an item has ${expectedDayCount} days left`, async () => {
    expect(await runSteps(steps)).toEqual([expectedDayCount]);
  });

  test('it expires after exactly those days', async () => {
    expect(await runSteps([...steps, { wait: expectedDayCount - 0.5 }])).toEqual([1]);
    expect(await runSteps([...steps, { wait: expectedDayCount }])).toEqual([]);
  });
});
