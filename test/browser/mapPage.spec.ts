import type { Page } from '@playwright/test';
import { mapPageHtml } from '../../map-page/html';
import { fuelColors } from '../../src/theme/fuels';
import { mapColors } from '../../src/theme/mapColors';
import { expect, test } from './app';
import { countPixels } from './pixels';

const AREAS = [
  { code: 'FRA', color: '#0000FF' },
  { code: 'REU', color: '#FF0000' },
  { code: 'USA', color: '#00FF00', isStale: true },
  { code: 'US-TX', color: '#FF00FF' },
];
const REUNION = { lat: -21.13, lon: 55.53, zoom: 7 };
const TEXAS = { lat: 31.3, lon: -101.5, zoom: 7 };
const WYOMING = { lat: 43.6, lon: -106.6, zoom: 7 };
const SAMPLE_SIZE = 20;

const sendScene = (page: Page, scene) =>
  page.evaluate((message) => window.postMessage(message), JSON.stringify(scene));

const getEvents = (page: Page) => page.evaluate(() => window.pageEvents);

/** Loads the page on its own, as a phone's WebView does. */
async function openMapPage(page: Page, target) {
  await page.addInitScript(() => {
    window.pageEvents = [];
    window.ReactNativeWebView = { postMessage: (text) => window.pageEvents.push(JSON.parse(text)) };
  });
  await page.route('**/map-page', (route) =>
    route.fulfill({ body: mapPageHtml, contentType: 'text/html' }),
  );
  await page.goto('/map-page');
  const palette = { ...mapColors.light, fuels: fuelColors.light };
  const insets = { top: 0, bottom: 0 };
  await sendScene(page, {
    pixelRatio: 1,
    palette,
    insets,
    markers: [],
    selection: null,
    areas: AREAS,
    target,
  });
  await expect.poll(() => getEvents(page)).toContainEqual({ type: 'ready' });
}

/** The share of a small square at the centre of the map that has `color`. */
async function measureColorShare(page: Page, color: string) {
  const { width, height } = page.viewportSize();
  const clip = { x: width / 2, y: height / 2, width: SAMPLE_SIZE, height: SAMPLE_SIZE };
  return countPixels(await page.screenshot({ clip }), color) / SAMPLE_SIZE ** 2;
}

test('an island and a state are shaded apart from their countries', async ({ page }) => {
  await openMapPage(page, REUNION);
  await expect.poll(() => measureColorShare(page, '#FF0000')).toBeGreaterThan(0.8);
  await sendScene(page, { target: TEXAS });
  await expect.poll(() => measureColorShare(page, '#FF00FF')).toBeGreaterThan(0.8);
});

test('a stale area is hatched', async ({ page }) => {
  await openMapPage(page, WYOMING);
  await expect.poll(() => measureColorShare(page, '#00FF00')).toBeGreaterThan(0.1);
  expect(await measureColorShare(page, '#00FF00')).toBeLessThan(0.7);
});

test('a tap on a shaded state reports its code', async ({ page }) => {
  await openMapPage(page, TEXAS);
  await page.locator('canvas').click();
  expect(await getEvents(page)).toContainEqual({ type: 'areaPress', code: 'US-TX' });
});

test('the page and its worker draw without the built-ins that Chrome 90 lacks', async ({
  page,
}) => {
  const removeBuiltIns = 'delete Object.hasOwn; delete Array.prototype.at;';
  await page.addInitScript(`${removeBuiltIns}
    window.Worker = class extends Worker {
      constructor(url) {
        const source = '${removeBuiltIns} importScripts("' + url + '");';
        super(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
      }
    };`);
  await openMapPage(page, REUNION);
  await expect.poll(() => measureColorShare(page, '#FF0000')).toBeGreaterThan(0.8);
});
