import type { Page } from '@playwright/test';
import { expect, getOnTop, openApp, press, test } from './app';

test.use({ expectedInConsole: /ERR_INTERNET_DISCONNECTED/ });

async function openGrid(page: Page, country: string) {
  await page.getByRole('searchbox', { name: 'Search countries and zones' }).fill(country);
  await press(page, new RegExp(country));
}

test('check 8: offline after one fetch, the last chart shows with its time and a stale label', async ({
  page,
}) => {
  await openApp(page, '/grid');
  await openGrid(page, 'Poland');
  const readout = getOnTop(page, 'chart-readout').first();
  const coal = getOnTop(page, 'area:coal');
  await expect(readout).toHaveText(/^\d+ \w+, \d\d:00–\d\d:00[\d,]+ MW$/);
  await expect(page.getByText('Simulated', { exact: true }).last()).toBeVisible();
  await expect(page.getByText(/Stale/)).toHaveCount(0);
  const [hour, shape] = [await readout.textContent(), await coal.getAttribute('d')];

  // The page itself must still load, as an installed app would.
  await page.route(/\/(grid|dataset)(\/\w+)*$/, (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.abort('internetdisconnected'),
  );
  await openApp(page, '/grid');
  await openGrid(page, 'Poland');
  await expect(getOnTop(page, 'grid-headline')).toContainText('Stale: refresh failed');
  await expect(readout).toHaveText(hour!);
  await expect(coal).toBeVisible();
  await expect(coal).toHaveAttribute('d', shape!);

  await page.unrouteAll();
  await press(page, 'Refresh');
  await expect(getOnTop(page, 'grid-headline')).not.toContainText('Stale');
});

test('check 9: offline with no snapshot, live data is unavailable', async ({ page, context }) => {
  await openApp(page, '/grid');
  await expect(getOnTop(page, 'grid-row').first()).toBeVisible();

  await context.setOffline(true);
  await openGrid(page, 'France');
  await expect(page.getByText('Live data unavailable, try again')).toBeVisible();

  await context.setOffline(false);
  await press(page, 'Retry');
  await expect(getOnTop(page, 'area:nuclear')).toBeVisible();
});

test('a zone’s screen loads from the zone’s own address', async ({ page }) => {
  await openApp(page, '/grid');
  const response = page.waitForResponse(/\/grid\/USA\/CAL$/);

  await openGrid(page, 'California');

  expect((await response).status()).toBe(200);
  await expect(getOnTop(page, 'grid-headline')).toContainText('Los Angeles time');
});
