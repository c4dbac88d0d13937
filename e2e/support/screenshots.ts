import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { API_URL } from './environment';

const VARIANTS = [
  { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  {
    name: 'narrow',
    colorScheme: 'light',
    viewport: { width: 320, height: 640 },
  },
  {
    name: 'light',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
  },
] as const;

function waitForPaint(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 8; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Both rules are about keyboard focus in a browser, which phones do not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Writes screenshots/{light,dark,narrow}/name.png and checks the screen's accessibility. */
export async function captureScreen(page: Page, name: string) {
  for (const { name: variantName, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitForPaint(page);
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
  }
  expect
    .soft(await listSeriousViolations(page), `accessibility of ${name}`)
    .toEqual([]);
}

function matchApiPath(pathPattern: RegExp) {
  return (url: URL) => url.origin === API_URL && pathPattern.test(url.pathname);
}

/** Leaves the matching requests unanswered, for a loading state. */
export function stallRequests(page: Page, pathPattern: RegExp) {
  return page.route(matchApiPath(pathPattern), () => {});
}

/** Answers the matching requests with a 503, for an error state. */
export function failRequests(page: Page, pathPattern: RegExp) {
  return page.route(matchApiPath(pathPattern), route =>
    route.fulfill({
      status: 503,
      json: { code: 'service_unavailable', detail: 'test' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}
