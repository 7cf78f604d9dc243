import type { Page } from '@playwright/test';
import { sampleContent } from '../../dev/sample/sampleContent';
import { sumOf } from '../../domain/util/sum';
import { fuelColors } from '../../src/theme/fuels';
import { mapColors } from '../../src/theme/mapColors';
import { aPlant } from '../fixtures/plants';
import { expect, getOnTop, openApp, press, routeDataset, selectPlant, test } from './app';
import { countPixels } from './pixels';

const getMarkers = (page: Page, name?: string | RegExp) =>
  page.frameLocator('iframe[title="Map of power plants"]').getByRole('button', { name });

/** Captures the part of the map that no control with a fuel colour covers. */
const captureMap = (page: Page) =>
  page.screenshot({ clip: { x: 0, y: 140, width: 390, height: 480 } });

async function getDrawnFuels(page: Page) {
  const image = await captureMap(page);
  return Object.entries(fuelColors.light)
    .filter(([, color]) => countPixels(image, color) > 5)
    .map(([fuel]) => fuel);
}

async function countPlantsOnMap(page: Page) {
  const labels = await getMarkers(page).evaluateAll((markers) =>
    markers.map(({ ariaLabel }) => ariaLabel!),
  );
  return sumOf(labels, (label) => Number(/^Group of (\d+)/.exec(label)?.[1] ?? 1));
}

/** Clicks the canvas at the marker. Its button is only for screen readers and takes no pointer. */
async function tapMarker(page: Page, name: string | RegExp) {
  await getMarkers(page, name).first().click({ force: true });
}

test('check 2: filtering by coal and Europe leaves only coal markers in Europe', async ({
  page,
}) => {
  const expectedPlants = sampleContent().plants.filter(
    ({ fuel, continent, status }) =>
      fuel === 'coal' && continent === 'Europe' && status === 'operating',
  );
  await openApp(page);
  await expect.poll(() => getDrawnFuels(page)).toContain('hydro');

  await press(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Coal' }).click();
  await page.getByRole('checkbox', { name: 'Europe' }).click();
  await press(page, `Show ${expectedPlants.length} plants`);

  await expect(page.getByText('Continent')).toBeHidden();
  await expect.poll(() => getDrawnFuels(page)).toEqual(['coal']);
  await expect.poll(() => countPlantsOnMap(page)).toBe(expectedPlants.length);
});

test('check 3: a marker opens a card, and the card opens the Plant Profile', async ({ page }) => {
  await openApp(page);
  await selectPlant(page, 'Bełchatów');
  await press(page, 'Close preview');
  await expect(getMarkers(page, /^Belchatow/)).toHaveAttribute('aria-current', 'false');

  await tapMarker(page, /^Belchatow/);
  await getOnTop(page, 'preview-card').click();

  await expect(getOnTop(page, 'figure:Capacity')).toContainText('5,030 MW');
  await expect(getOnTop(page, /^fact:Owner/)).toContainText('PGE');
  await expect(getOnTop(page, 'fact:Commissioned')).toContainText('1983');
  await expect(getOnTop(page, 'fact:Coordinates')).toContainText('51.2664° N, 19.3306° E');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} basemap draws both land and sea`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(page);

    await expect(async () => {
      const image = await captureMap(page);
      expect(countPixels(image, mapColors[colorScheme].land)).toBeGreaterThan(20_000);
      expect(countPixels(image, mapColors[colorScheme].water)).toBeGreaterThan(20_000);
    }).toPass();
  });
}

test.describe('at two pixels per point', () => {
  test.use({ deviceScaleFactor: 2 });

  test('the map draws at the screen’s resolution', async ({ page }) => {
    await openApp(page);

    await expect(page.frameLocator('iframe').locator('canvas')).toHaveAttribute('width', '780');
  });
});

test('the map page makes no network request', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => {
    if (request.frame() !== page.mainFrame()) requestedUrls.push(request.url());
  });

  await openApp(page);
  await selectPlant(page, 'Eraring');
  await getMarkers(page, /^Eraring/).waitFor();

  expect(requestedUrls.filter((url) => !/^(blob|data):/.test(url))).toEqual([]);
});

test('a tap on a cluster zooms in until its plants are separate', async ({ page }) => {
  await routeDataset(page, [
    aPlant({ name: 'Largest', capacityMw: 2000 }),
    aPlant({ name: 'West', lon: 9.9 }),
    aPlant({ name: 'East', lon: 10.1 }),
  ]);
  await openApp(page);

  await tapMarker(page, 'Group of 2 plants');

  await expect(getMarkers(page, /^(West|East),/)).toHaveCount(2);
});

test('a tap on plants that share one point opens a list', async ({ page }) => {
  await routeDataset(
    page,
    ['First', 'Second', 'Third'].map((name) => aPlant({ name })),
  );
  await openApp(page);

  await tapMarker(page, 'Group of 2 plants');

  await expect(getOnTop(page, 'plants-here').getByTestId('plant-row')).toHaveCount(2);
});

test('a view across 180° draws the plants on both sides', async ({ page }) => {
  await routeDataset(page, [
    aPlant({ name: 'West', fuel: 'gas', lat: -17, lon: 179 }),
    aPlant({ name: 'East', fuel: 'solar', lat: -17, lon: -179 }),
  ]);
  await openApp(page);

  await press(page, 'Fit the map to these plants');

  await expect.poll(() => getDrawnFuels(page)).toEqual(['gas', 'solar']);
});

test('Fit keeps a plant in the south-east corner clear of the buttons', async ({ page }) => {
  await routeDataset(page, [
    aPlant({ name: 'North-west', lat: -4, lon: -80 }),
    aPlant({ name: 'South-east', lat: -18, lon: -71 }),
  ]);
  await openApp(page);

  await press(page, 'Fit the map to these plants');

  const legendButton = await page.getByRole('button', { name: 'Legend' }).boundingBox();
  await expect(async () => {
    const marker = await getMarkers(page, /^South-east/).boundingBox();
    expect(marker.y + marker.height).toBeLessThan(legendButton.y);
  }).toPass();
});

test('a reloaded map page returns to its camera and markers', async ({ page }) => {
  await openApp(page);
  await selectPlant(page, 'Eraring');
  await getMarkers(page, /^Eraring/).waitFor();

  await Promise.all([
    page.waitForEvent('framenavigated'),
    page.frames()[1].evaluate(() => location.reload()),
  ]);

  await expect(getMarkers(page, /^Eraring/)).toBeInViewport();
});

test('markup in a plant name is shown as text', async ({ page }) => {
  const name = '</script><img src=x onerror="console.error(1)">';
  await routeDataset(page, [aPlant({ name })]);
  await openApp(page);

  await tapMarker(page, name);
  await getOnTop(page, 'preview-card').click();

  await expect(page.getByRole('heading', { name })).toBeVisible();
  for (const frame of page.frames()) await expect(frame.locator('img[onerror]')).toHaveCount(0);
});

test('without WebGL, a notice replaces the map and the table still works', async ({ page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      return type.startsWith('webgl') ? null : getContext.call(this, type, options);
    };
  });
  await openApp(page);
  await expect(page.getByText('The map could not be shown')).toBeVisible();

  await press(page, 'Add filter: Hydro');
  await press(page, 'Table');

  await expect(getOnTop(page, 'table-row').first()).toContainText('Three Gorges');
});

test('the table returns to its first row when its order changes', async ({ page }) => {
  await openApp(page);
  await press(page, 'Table');
  const table = getOnTop(page, 'plant-table');
  await table.hover();
  await page.mouse.wheel(0, 5000);
  await expect(table.getByText(/^Three Gorges/)).not.toBeInViewport();

  await press(page, 'Sort by CO₂');

  await expect(table.getByText('Beilun power station')).toBeInViewport();
});
