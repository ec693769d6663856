import { test as baseTest, expect, type Locator } from '@playwright/test';

interface PreviewFixtures {
  /** Resets the preview to `scenarioName` and resolves when the app shows its first button. */
  openScenario: (scenarioName: string, path?: string) => Promise<void>;
  /** OpenKeychain's simulated prompt, with the buttons "Confirm" and "Cancel". */
  keychainPrompt: Locator;
}

export const test = baseTest.extend<PreviewFixtures>({
  page: async ({ page }, provideFixture) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    // Unconnected sockets keep Metro from reloading the page when a source file changes.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);

    await provideFixture(page);

    expect(errorMessages, 'console errors and uncaught exceptions').toEqual([]);
  },

  openScenario: async ({ page }, provideFixture) => {
    await provideFixture(async (scenarioName, path = '/') => {
      await page.goto(`${path}${path.includes('?') ? '&' : '?'}scenario=${scenarioName}`);
      await page.getByRole('button').first().waitFor({ timeout: 60_000 });
    });
  },

  keychainPrompt: async ({ page }, provideFixture) => {
    await provideFixture(page.getByRole('dialog', { name: 'OpenKeychain (simulated)' }));
  },
});

export { expect };
