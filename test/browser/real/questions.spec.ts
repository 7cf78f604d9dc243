import type { Locator, Page } from '@playwright/test';
import { formatCo2, formatPower } from '../../../domain/format/format';
import { readCsv } from '../../readCsv';
import { downloadFile, expect, getOnTop, openApp, openPlantProfile, press, test } from '../app';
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
  const plants = await readCoalPlants(['Poland', 'Germany'], 1989);
  const expectedPlants = plants.filter(({ mw }) => mw >= 1000);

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
  await expect(getOnTop(page, 'table-totals')).toContainText(formatTotalPower(expectedPlants));
  await expect(getOnTop(page, 'table-totals')).toContainText(formatCo2(exportedCo2T));
});

test('what does the largest coal plant in Poland emit?', async ({ page }) => {
  await openApp(page, '/map?fuels=coal&countries=POL&mode=table');

  const rows = await exportCsv(page);
  expect(rows[0]).toMatchObject({ name: 'Belchatow power station', co2Basis: 'reported' });
  expect(Number(rows[0].annualCo2T)).toBeCloseTo(25_103_854, 0);
  await expect(getOnTop(page, 'table-row').first()).toContainText(/25\.1 Mt.*Reported 2025/);
});

test('what does NTPC own, and where?', async ({ page }) => {
  const fleet = await readCompanyPlants('NTPC Ltd');
  await page.getByRole('searchbox').fill('ntpc');
  await getOnTop(page, 'owner-result').first().click();

  const [shownGw] = await readNumbers(getOnTop(page, 'figure:Operating capacity'));
  const [plantCount] = await readNumbers(getOnTop(page, 'subset:operating'));
  // The tracker names no parent for the dams and farms of NTPC's subsidiaries.
  const namedGw = sum(fleet.map((plant) => plant.ownMw)) / 1000;
  expect(shownGw).toBeGreaterThan(namedGw);
  expect(shownGw).toBeLessThan(namedGw * 1.15);
  await expect(getOnTop(page, 'owner-country')).toContainText(['India', 'Bangladesh1 plant']);

  const operating = (await exportCsv(page)).filter(({ status }) => status === 'operating');
  expect(sum(operating.map((row) => +row.shareCapacityMw)) / 1000).toBeCloseTo(shownGw, 1);

  await press(page, 'Show on map');
  await expect(getOnTop(page, 'map-summary')).toContainText(`${plantCount} plants`);
});

test('what did a US plant really emit?', async ({ page }) => {
  const expectedCo2T = readReportedCo2T(WEST_COUNTY_EIA_ID);

  await openPlantProfile(page, 'West County energy center');

  await press(page, 'Share chart: CO₂ by year');

  const report = (await exportCsv(page)).find(({ co2Basis }) => co2Basis === 'reported');
  expect(report).toMatchObject({ year: '2023', co2T: String(Math.round(expectedCo2T)) });
});

test('how far can the figure for a plant elsewhere be trusted?', async ({ page }) => {
  await openPlantProfile(page, 'Vindhyachal power');

  await expect(getOnTop(page, 'fact:Annual CO₂')).toContainText('33,408,000 tModelled 2025');
  const likelyRange = getOnTop(page, 'fact:Likely range');
  await expect(likelyRange).toContainText('plants that report');
  const [lowMt, highMt] = await readNumbers(likelyRange);
  expect(lowMt).toBeLessThan(33.4);
  expect(highMt).toBeGreaterThan(33.4);
});
