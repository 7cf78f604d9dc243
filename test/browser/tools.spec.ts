import type { Page } from '@playwright/test';
import { colorRoles } from '../../src/theme/colors';
import { fuelColors } from '../../src/theme/fuels';
import {
  addPlants,
  createList,
  downloadFile,
  expect,
  getOnTop,
  openApp,
  openPlantProfile,
  openTab,
  pickPlant,
  press,
  test,
} from './app';
import { countPixels } from './pixels';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name });

async function openCalculator(page: Page, query: string) {
  await openApp(page, '/stats');
  await press(page, 'Calculator');
  await press(page, 'Choose a plant');
  await pickPlant(page, query);
}

async function comparePlants(page: Page, ...queries: string[]) {
  await openApp(page, '/stats');
  await press(page, 'Compare');
  await addPlants(page, ...queries);
}

test('check 4: 1,000 MW at factors 0.5 and 1.0 gives 4,380,000 t and 952,174 cars', async ({
  page,
}) => {
  await openCalculator(page, 'Pocerady');

  await getField(page, 'Capacity factor').fill('0.5');
  await getField(page, 'Emission factor').fill('1.0');

  await expect(getOnTop(page, 'annual')).toContainText('4,380,000 t');
  await expect(getOnTop(page, 'cars')).toContainText('952,174 cars');
});

test('check 5: a plant with no commission year shows "Lifetime unavailable"', async ({ page }) => {
  await openCalculator(page, 'Eesti');

  await expect(getOnTop(page, 'lifetime')).toContainText('Lifetime unavailable');
});

test('check 6: adding a fifth plant to Compare shows "Remove a plant first"', async ({ page }) => {
  await comparePlants(page, 'Belchatow', 'Eraring', 'Itaipu', 'Kusile');
  await press(page, 'Back');
  await openTab(page, 'Map');
  await openPlantProfile(page, 'Medupi');

  await press(page, 'Add to Compare');

  await expect(page.getByText('Remove a plant first')).toBeVisible();
});

test('check 7: Saved is empty again after a list is created, filled, renamed and deleted', async ({
  page,
}) => {
  await openApp(page, '/saved');
  await createList(page, 'Coal EU');
  await addPlants(page, 'Belchatow', 'Pocerady');
  await press(page, 'Back');
  await expect(getOnTop(page, 'saved-list')).toContainText('Coal EU2 plants · 6,030 MW');

  await press(page, 'Rename or delete Coal EU');
  await press(page, 'Rename');
  await getField(page, 'Name').fill('Coal Europe');
  await press(page, 'Save name');
  await press(page, 'Rename or delete Coal Europe');
  await press(page, 'Delete');

  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('check 12: a capacity factor of 1.4 shows an inline error and disables Save', async ({
  page,
}) => {
  await openCalculator(page, 'Pocerady');

  await getField(page, 'Capacity factor').fill('1.4');

  await expect(page.getByRole('alert')).toContainText('Enter a number from 0 to 1');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
});

test('a saved calculation opens after a reload', async ({ page }) => {
  await openCalculator(page, 'Pocerady');
  await getField(page, 'Capacity factor').fill('0,25');
  await press(page, 'Save');
  await press(page, 'Save calculation');
  await expect(page.getByText(/^Saved “/)).toBeVisible();

  await openApp(page, '/saved');
  await getOnTop(page, 'saved-calculation').click();

  await expect(getOnTop(page, 'annual')).toContainText('2,190,000 t');
});

test('a double tap on a remove button in Compare removes one column', async ({ page }) => {
  await comparePlants(page, 'Belchatow', 'Eraring', 'Itaipu', 'Kusile');

  await page.getByRole('button', { name: /^Remove Belchatow/ }).dblclick({ delay: 50 });

  await expect(getOnTop(page, 'compare-column')).toHaveText([/Eraring/, /Itaipu/, /Kusile/]);
});

test('the headings of Compare stay in view at the end of the table', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await comparePlants(page, 'Belchatow', 'Eraring');

  await getOnTop(page, 'compared:Lifetime CO₂').first().scrollIntoViewIfNeeded();

  await expect(getOnTop(page, 'compare-column').first()).toBeInViewport({ ratio: 1 });
});

test('the shared image of a plant has a title band in the colour of its fuel', async ({ page }) => {
  await openApp(page);
  await openPlantProfile(page, 'Itaipu');
  await press(page, 'Share');

  const image = await downloadFile(page, 'Share image');

  expect(countPixels(image, fuelColors.light.hydro)).toBeGreaterThan(20_000);
});

test('the shared image of a comparison has a title band in the accent colour', async ({ page }) => {
  await comparePlants(page, 'Belchatow', 'Itaipu');
  await press(page, 'Share');

  const image = await downloadFile(page, 'Share image');

  expect(countPixels(image, colorRoles.light.primary)).toBeGreaterThan(20_000);
});
