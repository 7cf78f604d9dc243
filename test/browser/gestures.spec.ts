import { expect, getOnTop, openApp, press, test } from './app';

test.beforeEach(async ({ page }) => {
  await openApp(page, '/leaderboards');
});

test('a drag down on its header closes a sheet', async ({ page }) => {
  await press(page, 'Share ranking');
  await expect(page.getByRole('button', { name: 'Share image' })).toBeInViewport({ ratio: 1 });

  await page.getByRole('heading', { name: 'Share an image' }).hover();
  await page.mouse.down();
  await page.mouse.move(200, page.viewportSize()!.height - 10, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double tap on Back leaves one screen', async ({ page }) => {
  await getOnTop(page, 'plant-row').first().click();
  await press(page, 'Calculator');

  await page.getByRole('button', { name: 'Back', exact: true }).dblclick();

  await expect(page.getByRole('heading', { name: 'Plant Profile' })).toBeVisible();
});
