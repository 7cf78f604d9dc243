import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openDataset } from '../../../domain/dataset/dataset';
import { totalMwOf } from '../../../domain/grid/fuels';
import { HOUR_MS, toInstant } from '../../../domain/grid/time';
import { RELEASED_DATASET_DIR } from '../realDataset';
import { EDITABLE_DAYS, type Edit } from './editableDays';
import { pollWithRealDataset } from './pollRecorded';
import { openRecordedGrid } from './recordedGrid';

describe.each(EDITABLE_DAYS)('$gridId', ({ gridId, url, lastHour, edit, ...patterns }) => {
  const lastHourMs = Date.parse(lastHour);
  const [headlineHour, previousHour] = [lastHourMs, lastHourMs - HOUR_MS].map(toInstant);
  const now = toInstant(lastHourMs + 65 * 60_000);
  const poll = (change: Edit) =>
    pollWithRealDataset({ gridId, now, replies: { [url]: edit(change) } });

  it('serves the hour before when a clean series is 100 times too high in the last hour', async () => {
    const { snapshot } = await poll(({ series, timeMs, mw }) =>
      timeMs >= lastHourMs && patterns.clean.test(series) ? mw * 100 : mw,
    );
    expect(snapshot.headlineHour).toBe(previousHour);
  });

  it('serves the hour before when all but one small series is 1,000 times too low', async () => {
    const { snapshot } = await poll(({ series, timeMs, mw }) =>
      timeMs >= lastHourMs && !patterns.small.test(series) ? mw / 1000 : mw,
    );
    expect(snapshot.headlineHour).toBe(previousHour);
  });

  it('serves the hour before when the last hour has no fossil series', async () => {
    const { snapshot } = await poll(({ series, timeMs, mw }) =>
      timeMs >= lastHourMs && patterns.fossil.test(series) ? null : mw,
    );
    expect(snapshot.headlineHour).toBe(previousHour);
  });

  it('has no headline, and an alarm, when every fossil series is null all day', async () => {
    const { snapshot, alarms } = await poll(({ series, mw }) =>
      patterns.fossil.test(series) ? null : mw,
    );
    expect(snapshot).toBeNull();
    expect(alarms).toMatchObject([{ kind: 'data_rejected', grid: gridId }]);
  });

  it('is stale when every series has been frozen for ten hours', async () => {
    const lastMwBySeries = new Map<string, number>();
    const { snapshot } = await poll(({ series, timeMs, mw }) => {
      if (timeMs <= lastHourMs - 10 * HOUR_MS) lastMwBySeries.set(series, mw);
      return lastMwBySeries.get(series) ?? null;
    });
    expect(snapshot.stale).toBe(true);
  });

  it.each([2_147_220_000, 'error'])('drops one sample of %s, and reports it', async (value) => {
    const { snapshot, drops } = await poll(({ series, timeMs, mw }) =>
      timeMs === lastHourMs - HOUR_MS && patterns.clean.test(series) ? value : mw,
    );
    expect(snapshot.headlineHour).toBe(headlineHour);
    expect(drops[0]).toMatchObject({ reason: 'unreadable', count: 1, latestAt: previousHour });
  });

  it('serves a blackout that has lasted four hours', async () => {
    const normal = await poll(({ mw }) => mw);
    const { snapshot } = await poll(({ timeMs, mw }) =>
      timeMs >= lastHourMs - 3 * HOUR_MS ? mw / 10 : mw,
    );
    expect(totalMwOf(snapshot.mwByFuel)).toBeCloseTo(totalMwOf(normal.snapshot.mwByFuel) / 10, 0);
  });
});

it('checks capacity with the dataset of version 1.0.0', async () => {
  const file = readFileSync(path.join(RELEASED_DATASET_DIR, 'plants-10dea685a26c.json.gz'));
  const [{ url, edit, clean }] = EDITABLE_DAYS;
  const response = edit(({ series, mw }) => (clean.test(series) ? mw * 100 : mw));
  const { grid } = await openRecordedGrid(
    { gridId: 'DEU', now: '2025-03-30T12:05Z', replies: { [url]: response } },
    openDataset(String(gunzipSync(file))),
  );
  expect(grid.health().feeds[0].dropped).toMatchObject([{ reason: 'over_capacity' }]);
});

it('serves Germany’s headline when its load has text', async () => {
  const [{ url, edit }] = EDITABLE_DAYS;
  const response = edit(({ series, mw }) => (series === 'Load' ? 'n/e' : mw));
  const { snapshot } = await pollWithRealDataset({
    gridId: 'DEU',
    now: '2025-03-30T12:05Z',
    replies: { [url]: response },
  });
  expect(snapshot).toMatchObject({ headlineHour: '2025-03-30T11:00:00Z', renewablePct: 84.49 });
});
