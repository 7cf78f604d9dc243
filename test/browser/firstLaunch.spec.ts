import { formatNumber } from '../../domain/format/format';
import { expect, getOnTop, openApp, openTab, press, test } from './app';

const SERVER = /\/(dataset\/|grid\b)/;

test('check 1: a fresh install shows progress, then markers, and Stats counts the dataset', async ({
  page,
}) => {
  let resumeDownload = () => {};
  const downloadResumed = new Promise<void>((resolve) => (resumeDownload = resolve));
  await page.route(/\/dataset\/plants/, (route) => downloadResumed.then(() => route.continue()));
  const metaReply = page.waitForResponse(/\/dataset\/meta/);
  await page.goto('/');

  await expect(page.getByRole('progressbar', { name: 'Downloading plant data' })).toBeVisible();
  resumeDownload();
  await expect(page.frameLocator('iframe').getByRole('button').nth(5)).toBeAttached();

  const { plantCount, version } = await (await metaReply).json();
  await openTab(page, 'Stats');
  await expect(getOnTop(page, 'fact:Plants listed')).toContainText(formatNumber(plantCount));
  await expect(getOnTop(page, 'fact:Version')).toContainText(version);
  await expect(page.getByText(/^Sample data/)).toBeVisible();
});

test.describe('without the server', () => {
  test.use({ expectedInConsole: /Failed to load resource/ });

  test('the first launch asks to connect until Retry succeeds', async ({ page }) => {
    await page.route(SERVER, (route) => route.abort());
    await page.goto('/');
    await expect(page.getByText('Connect once to download plant data')).toBeVisible();

    await page.unroute(SERVER);
    await press(page, 'Retry');
    await expect(getOnTop(page, 'map-summary')).toBeVisible();
  });

  test('the app works from its stored dataset', async ({ page }) => {
    await openApp(page);
    await page.route(SERVER, (route) => route.abort());

    await openApp(page);
    await expect(page.frameLocator('iframe').getByRole('button').first()).toBeAttached();
    await openTab(page, 'Leaderboards');
    await press(page, /Three Gorges/);
    await expect(getOnTop(page, 'figure:Capacity')).toContainText('22,500 MW');
  });
});
