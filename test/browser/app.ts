import { readFile } from 'node:fs/promises';
import { test as base, expect, type Page } from '@playwright/test';
import type { Plant } from '../../domain/model/plant';
import { packDataset } from '../../server/dataset/pack';
import { createDatasetContent } from '../fixtures/plants';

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

/** Finds `testId` on the top screen or sheet. Covered screens stay mounted and have the same ids. */
export function getOnTop(page: Page, testId: string | RegExp) {
  return page.locator(':not([inert] *)').and(page.getByTestId(testId));
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/**
 * Loads a tab without the stored view, and waits for the dataset. Drawing the map in software takes
 * most of a test's time, so pass another tab's `address` if the test needs no map.
 */
export async function openApp(page: Page, address = '/') {
  await page.addInitScript(() => window === top && localStorage.removeItem('session/view'));
  await page.goto(address);
  await expect(page.getByRole('tab', { name: 'Stats' })).toBeVisible({ timeout: 60_000 });
}

export async function press(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Makes the server's dataset routes answer with `plants`. A later call replaces them. */
export async function routeDataset(page: Page, plants: Plant[]) {
  const { meta, text } = packDataset(createDatasetContent(plants, { notice: 'Test data' }));
  await page.route(/\/dataset\/meta/, (route) => route.fulfill({ json: meta }));
  await page.route(/\/dataset\/plants/, (route) => route.fulfill({ body: text }));
}

/** Searches the map for `query` and selects the first plant. */
export async function selectPlant(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  await getOnTop(page, 'search-results').getByTestId('plant-row').first().click();
}

export async function openPlantProfile(page: Page, query: string) {
  await selectPlant(page, query);
  await getOnTop(page, 'preview-card').click();
}

/** Presses the button `name` and returns the content of the file that it downloads. */
export async function downloadFile(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return readFile(await download.path());
}

/** Searches the open plant picker for `query` and presses the first match. */
export async function pickPlant(page: Page, query: string) {
  await page.getByRole('searchbox', { name: 'Search plants by name' }).fill(query);
  await getOnTop(page, 'plant-choice').filter({ hasText: query }).first().click();
}

/** Adds the first match of each query to the open list or comparison. */
export async function addPlants(page: Page, ...queries: string[]) {
  await press(page, 'Add plants');
  for (const query of queries) await pickPlant(page, query);
  await press(page, 'Done');
}

export async function createList(page: Page, listName: string) {
  await press(page, 'New list');
  await page.getByLabel('Name', { exact: true }).fill(listName);
  await press(page, 'Create list');
}

/** Forwards the API requests whose URL matches `urlPattern` to the server at `origin`. */
export async function forwardRequests(page: Page, urlPattern: RegExp, origin: string) {
  await page.route(urlPattern, async (route) => {
    if (route.request().isNavigationRequest()) return route.continue();
    const { pathname, search } = new URL(route.request().url());
    await route.fulfill({ response: await route.fetch({ url: origin + pathname + search }) });
  });
}
