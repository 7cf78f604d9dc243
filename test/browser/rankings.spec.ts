import type { Page } from '@playwright/test';
import { expect, openApp, openTab, press, test } from './app';

/** The text of every plant row, top to bottom. The list draws only the rows that are in view. */
async function readAllRows(page: Page, count: number) {
  await page.setViewportSize({ width: 390, height: 700 + 130 * count });
  const rows = page.getByTestId('plant-row');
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
  await openApp(page);
  await openTab(page, 'Stats');
  await press(page, 'Retiring Soon');
  await page.getByRole('radio', { name: '5 years' }).click();

  const count = parseInt(await page.getByTestId('figure:Plants').innerText(), 10);
  expect(count).toBeGreaterThan(10);
  const years = (await readAllRows(page, count)).map((text) =>
    Number(/est\. (\d{4})/.exec(text)![1]),
  );
  expect(years.filter((year) => Math.abs(year - 2030) > 5)).toEqual([]);
  const sorted = [...years].sort();
  expect(years).toEqual([
    ...sorted.filter((year) => year >= 2030),
    ...sorted.filter((year) => year < 2030),
  ]);
});

test('check 11: Largest has 50 rows by capacity, descending, and they lead on', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Leaderboards');
  await page.getByRole('radio', { name: 'Largest' }).click();
  await press(page, /Three Gorges/);
  await expect(page.getByRole('heading', { name: /Three Gorges/ })).toBeVisible();
  await press(page, 'Back');

  const sizesMw = (await readAllRows(page, 50)).map((text) =>
    Number(/([\d,]+) MW/.exec(text)![1].replace(',', '')),
  );
  expect(sizesMw[0]).toBe(22_500);
  expect(sizesMw).toEqual([...sizesMw].sort((a, b) => b - a));
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap or a sideways drag reads a chart out, and an upward drag scrolls the page', async ({
    page,
    context,
  }) => {
    await openApp(page);
    await openTab(page, 'Stats');
    await press(page, 'Transition');
    await page.getByRole('radio', { name: 'Renewables' }).click();

    const chart = page.getByRole('slider', { name: /by commission year/ });
    const readout = page.getByTestId('chart-readout').last();
    const { x, y, width } = (await chart.boundingBox())!;
    const touchScreen = await context.newCDPSession(page);
    async function dragFinger(fromX: number, byX: number, byY: number) {
      for (let step = 0; step <= 10; step++) {
        await touchScreen.send('Input.dispatchTouchEvent', {
          type: step === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [{ x: x + fromX + (byX * step) / 10, y: y + 60 + (byY * step) / 10 }],
        });
      }
      await touchScreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    await page.touchscreen.tap(x + width - 5, y + 60);
    await expect(readout).toContainText('(partial)');
    await dragFinger(200, -195, 0);
    await expect(readout).toHaveText(/^2000/);
    await dragFinger(200, 0, -150);
    await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(y - 50);
    await expect(readout).toHaveText(/^2000/);
  });
});
