import { gridSnapshotSchema } from '../../../domain/grid/wire';
import { openRecordedGrid, type RecordedDay } from './recordedGrid';

type Megawatts = Record<string, number>;

/** Within 0.01 MW, to which the expected values are rounded. */
const about = (values: Megawatts) =>
  Object.fromEntries(
    Object.entries(values).map(([name, mw]) => [name, expect.closeTo(mw, -Math.log10(0.02))]),
  );

/** Polls a recorded day, which must hold no unknown series, and gives what to assert on. */
export async function pollRecorded(day: RecordedDay) {
  const { grid, readings } = await openRecordedGrid(day);
  const { feeds } = grid.health();
  expect(feeds.flatMap(({ unknownSeries }) => unknownSeries)).toEqual([]);
  const body = grid.getSnapshotBody(day.gridId);
  const snapshot = (body && gridSnapshotSchema.parse(JSON.parse(String(body))))!;

  return {
    snapshot,
    errors: feeds.map(({ error }) => error),
    /** The stored generation series of one period: all of them, and nothing else. */
    expectReading(time: string, mwBySeries: Megawatts) {
      const found = readings.filter(({ timeMs }) => timeMs === Date.parse(time));
      expect(found.map((reading) => reading.mwBySeries)).toEqual([about(mwBySeries)]);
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
