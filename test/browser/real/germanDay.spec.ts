import Fastify from 'fastify';
import { gridRoutes } from '../../../server/routes/grid';
import { GERMAN_DAY, openRecordedGrid } from '../../data/grid/recordedGrid';
import { expect, forwardRequests, getOnTop, openApp, press, test } from '../app';

test('a recorded German day goes from its feed, through the poller, to the screen', async ({
  page,
}) => {
  const { grid } = await openRecordedGrid(GERMAN_DAY);
  const server = Fastify({ forceCloseConnections: true }).register(gridRoutes, { grid });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  page.on('close', () => server.close());
  await forwardRequests(page, /\/grid(\/\w+)?$/, origin);
  await page.clock.install({ time: GERMAN_DAY.now });

  await openApp(page, '/grid');
  await page.getByRole('radio', { name: 'Cleanest' }).click();
  await press(page, /^178 g\/kWh 1\. Germany 77% renewable Wind/);

  await expect(getOnTop(page, 'grid-headline')).toHaveText(
    /^30 Mar, 23:00–00:00Berlin time \(UTC\+2\).*178 g\/kWh.*77%/,
  );
  await expect(getOnTop(page, 'output:wind')).toContainText('32,974 MW');
  await expect(getOnTop(page, 'output:coal')).toContainText('6,927 MW');
  await expect(getOnTop(page, 'fact:Generation')).toContainText('Energy-Charts');
  await expect(page.getByText(/Stale:|Simulated/)).toHaveCount(0);

  // The clocks went forward, so the day has 23 hours and the chart's first is blank.
  await expect(page.getByText('No complete data for 1 hour')).toBeVisible();
  const wind = (await getOnTop(page, 'area:wind').boundingBox())!;
  const readout = getOnTop(page, 'chart-readout');
  await page.mouse.click(wind.x, wind.y);
  await expect(readout).toHaveText(/^30 Mar, 00:00–01:00 \(UTC\+1\)[\d,]+ MW$/);
  await page.mouse.click(wind.x - wind.width / 22, wind.y);
  await expect(readout).toHaveText('29 Mar, 23:00–00:00 (UTC+1)No data');
});
