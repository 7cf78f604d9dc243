import { expect, openApp, openTab, press, test } from './app';

test('an address that the API also has opens its screen, and follows the browser’s Back', async ({
  page,
}) => {
  await page.goto('/grid/DEU');
  await press(page, 'Country page');
  await expect(page).toHaveURL('/country/DEU');

  await page.goBack();
  await expect(page.getByRole('button', { name: 'Pin this grid' })).toBeVisible();
  // The browser has cached the API's response for this path by now.
  await page.goto('/grid/DEU');
  await expect(page.getByRole('button', { name: 'Pin this grid' })).toBeVisible();
});

test('the address follows the map’s filter, so that a reload keeps it', async ({ page }) => {
  await openApp(page, '/stats');
  await openTab(page, 'Map');
  await page.getByLabel('Add filter: Coal').click();
  await expect(page).toHaveURL(/\/map\?fuels=coal/);

  await page.reload();
  await expect(page.getByLabel('Remove filter: Coal')).toBeVisible();
});
