import type { Page } from '@playwright/test';
import { expect, getOnTop, openApp, press, test } from './app';

/** The text of every plant row, top to bottom. The list draws only the rows that are in view. */
async function readAllRows(page: Page, count: number) {
  await page.setViewportSize({ width: 390, height: 1400 + 130 * count });
  const rows = getOnTop(page, 'plant-row');
  await expect(rows).toHaveCount(count);
  return rows.evaluateAll((elements: HTMLElement[]) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.innerText),
  );
}

test('check 10: each plant retiring within a 5-year horizon is within 5 years of now', async ({
  page,
}) => {
  await page.clock.setSystemTime('2030-06-15T12:00:00Z');
  await openApp(page, '/stats');
  await press(page, 'Retiring Soon');
  await page.getByRole('radio', { name: '5 years' }).click();

  const count = parseInt(await getOnTop(page, 'figure:Plants').innerText(), 10);
  expect(count).toBeGreaterThan(10);
  const years = (await readAllRows(page, count)).map((text) =>
    Number(/est\. (\d{4})/.exec(text)![1]),
  );
  expect(years.filter((year) => Math.abs(year - 2030) > 5)).toEqual([]);
});

test('check 11: Largest has 50 rows by capacity, descending', async ({ page }) => {
  await openApp(page, '/leaderboards');
  await page.getByRole('radio', { name: 'Largest' }).click();

  const sizesMw = (await readAllRows(page, 50)).map((text) =>
    Number(/([\d,]+) MW/.exec(text)![1].replace(',', '')),
  );
  expect(sizesMw[0]).toBe(22_500);
  expect(sizesMw).toEqual([...sizesMw].sort((a, b) => b - a));
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  const getChart = (page: Page) => page.getByRole('slider', { name: /by commission year/ });
  const getReadout = (page: Page) => getOnTop(page, 'chart-readout').last();

  /** Drags one finger by `deltaX` and `deltaY`, starting 200 points from the chart's left edge. */
  async function dragOnChart(page: Page, deltaX: number, deltaY: number) {
    const { x, y } = (await getChart(page).boundingBox())!;
    const devTools = await page.context().newCDPSession(page);
    for (let step = 0; step <= 10; step++) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x + 200 + (deltaX * step) / 10, y: y + 60 + (deltaY * step) / 10 }],
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page, '/stats');
    await press(page, 'Transition');
    await page.getByRole('radio', { name: 'Renewables' }).click();
  });

  test('a tap on a chart selects a year', async ({ page }) => {
    const { width } = (await getChart(page).boundingBox())!;

    await getChart(page).tap({ position: { x: width - 5, y: 60 } });

    await expect(getReadout(page)).toContainText('(partial)');
  });

  test('a horizontal drag on a chart moves the selection', async ({ page }) => {
    await dragOnChart(page, -195, 0);

    await expect(getReadout(page)).toHaveText(/^2000/);
  });

  test('a vertical drag on a chart scrolls the page', async ({ page }) => {
    const getChartTop = async () => (await getChart(page).boundingBox())!.y;
    const initialTop = await getChartTop();

    await dragOnChart(page, 0, -150);

    await expect.poll(getChartTop).toBeLessThan(initialTop - 50);
  });
});
