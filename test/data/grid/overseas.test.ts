import { pollRecorded } from './pollRecorded';
import { recording } from './recordedGrid';

const poll = (gridId, file: string) =>
  pollRecorded({
    gridId,
    now: '2026-05-26T11:05Z',
    replies: { 'exports/json': recording(`edf-sei/${file}.json`) },
  });

it.each([
  ['REU', 'RE', '09:25', { charbon: 182.892 }],
  ['GLP', 'GP', '09:21', { diesel: 78.548 }],
  ['MTQ', 'MQ', '09:23', { bioenergies: 41.142 }],
  ['GUF', 'GF', '10:01', { hydraulique: 131.962 }],
])('reads EDF’s grid of %s', async (gridId, file, time, mwBySeries) => {
  const day = await poll(gridId, file);
  day.expectSeries(`2026-05-26T${time}Z`, mwBySeries);
  day.expectDay(`2026-05-26T${time.slice(0, 2)}:00Z`, 1);
});

it('counts Réunion’s converted coal and diesel plants as biomass', async () => {
  expect((await poll('REU', 'RE')).snapshot.renewablePct).toBe(100);
});

it('counts Guadeloupe’s coal as coal', async () => {
  expect((await poll('GLP', 'GP')).snapshot.mwByFuel.coal).toBe(21.96);
});
