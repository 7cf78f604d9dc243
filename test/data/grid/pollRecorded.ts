import { readSnapshot } from '../../../server/__tests__/grid/testGrid';
import { openRealDataset } from '../realDataset';
import { openRecordedGrid, type RecordedDay } from './recordedGrid';

type Megawatts = Record<string, number>;

/** Within 0.01 MW, to which the expected values are rounded. */
const about = (values: Megawatts) =>
  Object.fromEntries(
    Object.entries(values).map(([name, mw]) => [name, expect.closeTo(mw, -Math.log10(0.02))]),
  );

const realDataset = openRealDataset();

/** Polls a day against the real dataset. */
export async function pollWithRealDataset(day: RecordedDay) {
  const { grid, readings } = await openRecordedGrid(day, await realDataset);
  const health = grid.health();
  const drops = health.feeds.flatMap(({ dropped }) => dropped);
  return { snapshot: readSnapshot(grid, day.gridId), readings, drops, ...health };
}

/** Polls a recorded day, which must have no unknown series and must pass validation. */
export async function pollRecorded(day: RecordedDay) {
  const { snapshot, readings, drops, feeds, alarms } = await pollWithRealDataset(day);
  expect(feeds.flatMap(({ unknownSeries }) => unknownSeries)).toEqual([]);
  expect(alarms).toEqual([]);
  // A recording can start and end within an hour.
  expect(drops.filter(({ reason, count }) => reason !== 'partial_hour' || count > 2)).toEqual([]);

  return {
    snapshot,
    errors: feeds.map(({ error }) => error),
    /** The stored generation series of one period: all of them, and nothing else. */
    expectReading(time: string, mwBySeries: Megawatts) {
      const found = readings.filter(({ timeMs }) => timeMs === Date.parse(time));
      expect(found.map((reading) => reading.mwBySeries)).toEqual([about(mwBySeries)]);
    },
    /** Some of the stored series of one period. */
    expectSeries(time: string, mwBySeries: Megawatts) {
      const reading = readings.find(({ timeMs }) => timeMs === Date.parse(time));
      expect(reading?.mwBySeries).toMatchObject(about(mwBySeries));
    },
    /** The served points of one hour. */
    expectHour(time: string, mwByFuel: Megawatts) {
      const points = snapshot.points.filter(
        ({ period }) => Date.parse(period) === Date.parse(time),
      );
      expect(Object.fromEntries(points.map(({ fuel, mw }) => [fuel, mw]))).toEqual(about(mwByFuel));
    },
    expectDay(headlineHour: string, completeHours: number) {
      expect([new Date(snapshot.headlineHour), snapshot.hours.length]).toEqual([
        new Date(headlineHour),
        completeHours,
      ]);
    },
  };
}
