import type { Locator, Page } from '@playwright/test';
import { expect, getOnTop, openApp, press, test } from '../app';

/** Operating GW in the rows that name Texas: GEM's workbook, and EIA's for batteries. */
const TEXAS_GW_BY_FUEL = {
  gas: 81.7,
  wind: 44.4,
  solar: 34,
  storage: 18.4,
  coal: 16.5,
  nuclear: 5.2,
};

const readFirstNumber = async (locator: Locator) =>
  Number(/\d[\d.]*/.exec(await locator.innerText())![0]);

async function narrowLargestPlants(page: Page, technology: string) {
  await press(page, 'Fuel: All fuels');
  await page.getByRole('searchbox', { name: 'Search fuels' }).fill(technology);
  await page.getByRole('radio', { name: technology }).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, '/leaderboards');
});

test('what is in Texas?', async ({ page }) => {
  await page.getByRole('radio', { name: 'Polluting countries' }).click();
  await press(page, /United States/);
  await press(page, /^Texas/);
  await expect(page.getByRole('heading', { name: 'Texas' })).toBeVisible();

  for (const [fuel, expectedGw] of Object.entries(TEXAS_GW_BY_FUEL)) {
    const shownGw = await readFirstNumber(getOnTop(page, `fuel:${fuel}`));
    // The build also assigns a region by position, to rows that name none.
    expect(Math.abs(shownGw / expectedGw - 1), fuel).toBeLessThan(0.02);
  }
});

test('which offshore wind farm is largest?', async ({ page }) => {
  await narrowLargestPlants(page, 'Offshore wind');

  await expect(page.getByRole('button', { name: /^1 / })).toHaveText(/Hornsea.*2,538 MW$/);
});

test('which battery is largest, and among which countries?', async ({ page }) => {
  await narrowLargestPlants(page, 'Battery');

  await expect(page.getByRole('button', { name: /^1 / })).toHaveText(/Menifee Power Bank.*680 MW$/);
  await expect(
    page.getByText(/cover only: United States, Puerto Rico, United Kingdom/),
  ).toBeVisible();
});
