import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import type { TestUser } from './api';

interface OpenAppOptions {
  /** A deep-link path, such as '/runs'. */
  path?: string;
  /** Values of the fakes' settings by label, such as { Location: 'denied' }. */
  fakeSettings?: Record<string, string>;
  /** Matches a console error that the test causes on purpose. */
  expectedError?: RegExp;
}

/** Opens the app on a new device, signed in as user or signed out. */
export type OpenApp = (
  user: TestUser | null,
  options?: OpenAppOptions,
) => Promise<Page>;

// The browser logs refused and offline requests, and react-native-web has no native driver.
const EXPECTED_MESSAGE =
  /Failed to load resource|WebSocket connection|useNativeDriver|props\.pointerEvents is deprecated/;

export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await use(
      async (user, { path = '/', fakeSettings = {}, expectedError } = {}) => {
        const context = await browser.newContext();
        contexts.push(context);
        await context.addInitScript(
          ({ grant, settings }) => {
            globalThis.fakeSettings = settings;
            if (grant && !localStorage.getItem('e2e.isSeeded')) {
              localStorage.setItem('e2e.isSeeded', 'true');
              localStorage.setItem('pacefolk.session', JSON.stringify(grant));
            }
          },
          { grant: user?.grant, settings: fakeSettings },
        );
        const page = await context.newPage();
        page.on('pageerror', error =>
          consoleProblems.push(String(error.stack)),
        );
        page.on('console', message => {
          if (
            ['error', 'warning'].includes(message.type()) &&
            !EXPECTED_MESSAGE.test(message.text()) &&
            !expectedError?.test(message.text())
          ) {
            consoleProblems.push(message.text());
          }
        });
        await page.goto(path);
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Finds text on the top screen only: the screens below it stay in the DOM, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
