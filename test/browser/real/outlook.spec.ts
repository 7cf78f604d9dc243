import type { Page } from '@playwright/test';
import { sumOf } from '../../../domain/util/sum';
import { readCsv } from '../../readCsv';
import { downloadFile, expect, getOnTop, openApp, press, test } from '../app';

async function openTool(page: Page, name: string) {
  await openApp(page, '/stats');
  await press(page, name);
}

async function chooseOption(page: Page, chipName: RegExp, optionName: string) {
  await press(page, chipName);
  await page.getByRole('dialog').getByRole('searchbox').fill(optionName);
  await page.getByRole('radio', { name: optionName }).first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Taps the chart between its labels for 2010 and 2020, or beyond them. */
async function tapYear(page: Page, year: number) {
  const chart = page.getByRole('slider', { name: /^Capacity/ });
  await chart.scrollIntoViewIfNeeded();
  const [first, second] = await Promise.all(
    ['2010', '2020'].map((label) => chart.getByText(label, { exact: true }).boundingBox()),
  );
  const [firstX, secondX] = [first!, second!].map(({ x, width }) => x + width / 2);
  await page.mouse.click(firstX + ((secondX - firstX) * (year - 2010)) / 10, first!.y - 40);
}

const exportRows = async (page: Page) => readCsv(String(await downloadFile(page, 'Export CSV')));

const HISTORIES = [
  {
    country: 'United Kingdom',
    fuel: 'Coal',
    years: [
      { year: 2000, mw: 34_657, text: '34.7 GW' },
      { year: 2012, mw: 27_279, text: '27.3 GW' },
      { year: 2020, mw: 6328, text: '6.3 GW' },
      { year: 2024, mw: 0, text: '0 MW' },
    ],
  },
  {
    country: 'Germany',
    fuel: 'Nuclear',
    years: [
      { year: 2000, mw: 22_552, text: '22.6 GW' },
      { year: 2020, mw: 8545, text: '8.5 GW' },
      { year: 2023, mw: 0, text: '0 MW' },
    ],
  },
];

for (const { country, fuel, years } of HISTORIES) {
  test(`the outlook shows and exports the history of ${fuel} in ${country}`, async ({ page }) => {
    await openTool(page, 'Outlook');
    await chooseOption(page, /^Area:/, country);
    await chooseOption(page, /^Fuel:/, fuel);
    const rows = await exportRows(page);

    for (const { year, mw, text } of years) {
      await tapYear(page, year);
      await expect(getOnTop(page, 'chart-readout')).toHaveText(`${year}${text}`);
      expect(Math.round(Number(rows[year - 2000].capacityMw))).toBe(mw);
    }
  });
}

test('how much coal closed in 2025?', async ({ page }) => {
  await openTool(page, 'Outlook');
  await chooseOption(page, /^Fuel:/, 'Coal');

  await tapYear(page, 2025);
  await getOnTop(page, 'fact:Closed in 2025').click();

  await expect(getOnTop(page, 'plants-total')).toHaveText('67 plants · 24,797 MW');
});

test('how much coal is being built?', async ({ page }) => {
  await openTool(page, 'Being built');
  await expect(getOnTop(page, 'part-row').filter({ hasText: 'Coal' })).toContainText('260.3 GW');

  await chooseOption(page, /^Fuel:/, 'Coal');
  await page.getByRole('radio', { name: 'By country' }).click();
  const countries = (await exportRows(page)).slice(0, 3);
  expect(countries.map(({ name, capacityMw }) => [name, Math.round(Number(capacityMw))])).toEqual([
    ['China', 204_171],
    ['India', 40_530],
    ['Indonesia', 5270],
  ]);

  await getOnTop(page, 'part-row').filter({ hasText: 'Indonesia' }).click();
  await expect(getOnTop(page, 'table-totals')).toContainText('5,270 MW');
  expect(sumOf(await exportRows(page), ({ capacityMw }) => Number(capacityMw))).toBe(5270);
});
