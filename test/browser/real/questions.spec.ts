import type { Locator, Page } from '@playwright/test';
import { formatCo2, formatPower } from '../../../domain/format/format';
import { readCsv } from '../../readCsv';
import { downloadFile, expect, openApp, openPlantProfile, press, test } from '../app';
import { readCoalPlants, readCompanyPlants, readReportedCo2T, sum } from './expectedValues';

const WEST_COUNTY_EIA_ID = 56407;

const formatTotalPower = (plants: { mw: number }[]) => formatPower(sum(plants.map(({ mw }) => mw)));

async function readNumbers(locator: Locator) {
  return (await locator.innerText()).match(/\d[\d.]*/g)!.map(Number);
}

async function exportCsv(page: Page) {
  return readCsv(String(await downloadFile(page, 'Export CSV')));
}

test.beforeEach(({ page }) => openApp(page));

test('which large old coal plants do Poland and Germany have, and what do they emit?', async ({
  page,
}) => {
  const plants = await readCoalPlants('Poland', 'Germany');
  const expectedPlants = plants.filter(({ mw, year }) => mw > 1000 && year < 1990);

  await press(page, 'Add filter: Coal');
  await press(page, 'Filters');
  await press(page, 'Choose countries');
  for (const name of ['Poland', 'Germany']) {
    await page.getByRole('searchbox', { name: 'Search countries' }).fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  await press(page, 'Done');
  await page.getByLabel('Minimum MW').fill('1,000');
  await page.getByLabel('To year').fill('1989');
  await press(page, `Show ${expectedPlants.length} plants`);
  await press(page, 'Table');

  const rows = await exportCsv(page);
  expect(rows.map((row) => [row.name, +row.capacityMw, +row.commissionYear])).toEqual(
    expectedPlants.map(({ name, mw, year }) => [name, mw, year]),
  );

  const exportedCo2T = sum(rows.map((row) => Number(row.annualCo2T)));
  // The dataset rounds both factors to three decimals.
  expect(exportedCo2T / sum(expectedPlants.map(({ annualCo2T }) => annualCo2T))).toBeCloseTo(1, 2);
  await expect(page.getByTestId('table-totals')).toContainText(formatTotalPower(expectedPlants));
  await expect(page.getByTestId('table-totals')).toContainText(formatCo2(exportedCo2T));
});

test('what does NTPC own, and where?', async ({ page }) => {
  const fleet = await readCompanyPlants('NTPC Ltd');
  await page.getByRole('searchbox').fill('ntpc');
  await page.getByTestId('owner-result').first().click();

  await expect(page.getByText(`${fleet.length} operating plants in 2 countries`)).toBeVisible();
  await expect(page.getByTestId('measure:Whole plants')).toContainText(formatTotalPower(fleet));
  const ownMw = sum(fleet.map((plant) => plant.ownMw));
  await expect(page.getByTestId('measure:By its stated share')).toContainText(formatPower(ownMw));
  for (const fuel of ['coal', 'gas', 'solar', 'hydro', 'wind']) {
    const fuelMw = sum(fleet.filter((plant) => plant.fuel === fuel).map(({ mw }) => mw));
    const [shownGw] = await readNumbers(page.getByTestId(`fuel:${fuel}`));
    expect(shownGw).toBeCloseTo(fuelMw / 1000, 1);
  }
  const abroad = fleet.filter(({ country }) => country === 'Bangladesh');
  const atHome = fleet.filter((plant) => !abroad.includes(plant));
  await expect(page.getByTestId('owner-country')).toContainText([
    `India${atHome.length} plants${formatTotalPower(atHome)}`,
    `Bangladesh1 plant${formatTotalPower(abroad)}`,
  ]);

  const operating = (await exportCsv(page)).filter(({ status }) => status === 'operating');
  expect(sum(operating.map((row) => +row.shareCapacityMw))).toBeCloseTo(ownMw, 0);

  await press(page, 'Show on map');
  await expect(page.getByTestId('map-summary')).toHaveText(
    `${fleet.length} plants${formatTotalPower(fleet)} operating`,
  );
});

test('what did a US plant really emit?', async ({ page }) => {
  const expectedCo2T = readReportedCo2T(WEST_COUNTY_EIA_ID);

  await openPlantProfile(page, 'West County energy center');

  await expect(page.getByTestId('fact:Annual')).toContainText(formatCo2(expectedCo2T));
  await expect(page.getByTestId('fact:Annual')).toContainText('As reported in eGRID2023');
});

test('how far can the figure for a plant elsewhere be trusted?', async ({ page }) => {
  const [{ name, annualCo2T }] = await readCoalPlants('Poland');

  await openPlantProfile(page, name);

  const likelyRange = page.getByTestId('fact:Likely range');
  await expect(likelyRange).toContainText('measured on US plants');
  const [lowMt, highMt] = await readNumbers(likelyRange);
  expect(lowMt).toBeLessThan(annualCo2T / 1e6);
  expect(highMt).toBeGreaterThan(annualCo2T / 1e6);
});
