import Fastify from 'fastify';
import { watchDataset } from '../../server/dataset/served';
import { datasetRoutes } from '../../server/routes/dataset';
import { writeSmallSources } from '../fixtures/sourceFiles';
import { createWindRow } from '../fixtures/sourceRows';
import { addPlants, createList, expect, forwardRequests, getOnTop, openApp, test } from './app';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

test('a new workbook reaches a saved list through a running server and the weekly check', async ({
  page,
}, testInfo) => {
  const sources = await writeSmallSources(testInfo.outputPath(), {
    gem: [createWindRow(6, 'Fairwind wind farm'), createWindRow(7, 'Dropped wind farm')],
  });
  await sources.build();
  const server = Fastify({ forceCloseConnections: true });
  const dataset = await watchDataset(sources.dataDir, server.log);
  server.register(datasetRoutes, { dataset });
  await forwardRequests(page, /\/dataset\//, await server.listen({ host: '127.0.0.1', port: 0 }));
  page.on('close', () => Promise.all([dataset.close(), server.close()]));
  await openApp(page, '/saved');
  await createList(page, 'Wind');
  await addPlants(page, 'Fairwind', 'Dropped');
  await expect(getOnTop(page, 'figure:Total capacity')).toContainText('200 MW');

  // The new release drops one farm, and gives the other a new id and capacity.
  await sources.writeSource('gem', [
    createWindRow(60, 'Fairwind wind farm', { 'Capacity (MW)': 350 }),
  ]);
  const { meta } = await sources.build();
  await expect.poll(() => dataset.current().meta.version).toBe(meta.version);
  await page.clock.setSystemTime(Date.now() + EIGHT_DAYS_MS);
  await openApp(page, '/saved');
  await getOnTop(page, 'saved-list').click();

  await expect(getOnTop(page, 'plant-row')).toContainText(/Fairwind.*350 MW/);
  await expect(getOnTop(page, 'missing-plant')).toContainText(/Dropped.*no longer in dataset/);
});
