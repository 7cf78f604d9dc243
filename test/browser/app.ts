import { test as base, expect, type Page } from '@playwright/test';

/** The software renderer remarks on screenshots, and react-native-web on Paper's animations. */
const NOT_OURS = /GL Driver Message|`useNativeDriver` is not supported/;

/** Playwright's `test`, which also fails if the app throws or writes a warning to the console. */
export const test = base.extend<{ cleanConsole: void; expectedInConsole: RegExp | null }>({
  expectedInConsole: [null, { option: true }],
  cleanConsole: [
    async ({ page, expectedInConsole }, run) => {
      const lines: string[] = [];
      page.on('pageerror', (error) => lines.push(error.message));
      page.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) lines.push(message.text());
      });
      await run();
      const unexpected = lines.filter(
        (line) => !NOT_OURS.test(line) && !expectedInConsole?.test(line),
      );
      expect(unexpected).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Loads the app and waits until it has its dataset. */
export async function openApp(page: Page, address = '/') {
  await page.goto(address);
  await expect(page.getByRole('tab', { name: 'Stats' })).toBeVisible({ timeout: 60_000 });
}

export async function press(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}
