import type { Page } from '@playwright/test';
import { sumOf } from '../../../domain/util/sum';
import { readCsv } from '../../readCsv';
import { downloadFile, expect, getOnTop, openApp, press, test } from '../app';

const THUMB_SIZE = 20;

async function openTable(page: Page, countryName: string, checkboxNames: string[]) {
  await openApp(page);
  await press(page, 'Table');
  await press(page, 'Filters');
  for (const name of checkboxNames) await page.getByRole('checkbox', { name, exact: true }).click();
  await press(page, 'Choose countries');
  await page.getByRole('searchbox', { name: 'Search countries' }).fill(countryName);
  await page.getByRole('checkbox', { name: countryName, exact: true }).click();
  await press(page, 'Done');
  await press(page, 'Close');
}

async function slideToYear(page: Page, year: number) {
  const slider = page.getByRole('slider', { name: 'Year' });
  const { width, height } = await slider.boundingBox();
  const x = THUMB_SIZE / 2 + ((width - THUMB_SIZE) * (year - 2000)) / 50;
  await slider.click({ position: { x, y: height / 2 } });
  await expect(getOnTop(page, 'year-heading')).toContainText(String(year));
}

async function sumExportedMw(page: Page) {
  const rows = readCsv(String(await downloadFile(page, 'Export CSV')));
  return sumOf(rows, ({ capacityMw }) => Number(capacityMw));
}

const HISTORIES = [
  {
    country: 'United Kingdom',
    fuel: 'Coal',
    mwByYear: { 2000: 34_657, 2012: 27_279, 2020: 6328 },
    exitYear: 2024,
  },
  { country: 'Germany', fuel: 'Nuclear', mwByYear: { 2000: 22_552, 2020: 8545 }, exitYear: 2023 },
];

for (const { country, fuel, mwByYear, exitYear } of HISTORIES) {
  test(`${fuel} in ${country} falls to nothing in ${exitYear}`, async ({ page }) => {
    await openTable(page, country, [fuel]);
    for (const [year, expectedMw] of Object.entries(mwByYear)) {
      await slideToYear(page, Number(year));
      expect(Math.round(await sumExportedMw(page))).toBe(expectedMw);
    }
    await slideToYear(page, exitYear);
    await expect(getOnTop(page, 'table-totals')).toHaveText(/^0Plants0 MW/);
  });
}

for (const [country, expectedMw] of Object.entries({
  China: 204_171,
  India: 40_530,
  Indonesia: 5270,
})) {
  test(`${country} has ${expectedMw} MW of coal under construction`, async ({ page }) => {
    await openTable(page, country, ['Under construction', 'Operating', 'Coal']);
    expect(Math.round(await sumExportedMw(page))).toBe(expectedMw);
  });
}

test('24,797 MW of coal closed in 2025', async ({ page }) => {
  await openApp(page);
  await press(page, 'Add filter: Coal');
  await press(page, 'Table');
  await press(page, 'Filters');
  for (const name of ['Retired', 'Operating']) await page.getByRole('checkbox', { name }).click();
  await press(page, 'Close');

  await slideToYear(page, 2024);
  const closedBeforeMw = await sumExportedMw(page);
  await slideToYear(page, 2025);

  expect(Math.round((await sumExportedMw(page)) - closedBeforeMw)).toBe(24_797);
});
