import * as fc from 'fast-check';
import { MINUTE_MS } from '../../../../domain/grid/time';
import { filterSamples, mergeReadings, toReadings } from '../../../grid/ingest/readings';
import { findUnknownSeries } from '../../../grid/ingest/unknownSeries';

const FUELS = { coal: 'coal', wind: 'wind', pumping: null } as const;
const NOON = Date.parse('2025-06-01T12:00:00Z');

const at = (minutes: number) => NOON + minutes * MINUTE_MS;
const sample = (minutes: number, series: string, mw: number | null) => ({
  series,
  timeMs: at(minutes),
  mw,
});
const reading = (minutes: number, mwBySeries: Record<string, number>) => ({
  timeMs: at(minutes),
  mwBySeries,
});

function read(...allSamples: ReturnType<typeof sample>[]) {
  const { samples, drops } = filterSamples(allSamples, at(60));
  const readings = toReadings(samples, FUELS);
  return { readings, drops, ...findUnknownSeries(samples, readings, FUELS) };
}

describe('checking samples', () => {
  it('drops future rows', () => {
    expect(read(sample(75, 'coal', 2), sample(60, 'coal', 1)).readings).toEqual([
      reading(60, { coal: 1 }),
    ]);
  });

  it('keeps missing apart from zero, and counts a plant’s own use as zero', () => {
    const { readings } = read(
      sample(15, 'coal', 5),
      sample(15, 'wind', -3),
      sample(0, 'coal', 5),
      sample(0, 'wind', null),
    );
    expect(readings).toEqual([reading(0, { coal: 5 }), reading(15, { coal: 5, wind: 0 })]);
  });

  it('drops readings that are all zeros', () => {
    const { readings } = read(sample(0, 'coal', 0), sample(15, 'coal', 8), sample(30, 'coal', 0));
    expect(readings).toEqual([reading(15, { coal: 8 })]);
  });

  it('takes the later of two values for one time', () => {
    expect(read(sample(0, 'coal', 5), sample(0, 'coal', 6)).readings).toEqual([
      reading(0, { coal: 6 }),
    ]);
  });

  it.each(['fusion', 'constructor', '__proto__'])('reports "%s" and does not count it', (name) => {
    expect(read(sample(0, 'coal', 5), sample(0, name, 9), sample(0, 'pumping', 9))).toMatchObject({
      readings: [reading(0, { coal: 5 })],
      unknownSeries: [name],
    });
  });

  it.each([NaN, Infinity, 2_147_220_000, -5e9])('drops a sample of %d MW alone', (mw) => {
    const { readings, drops } = read(sample(0, 'coal', mw), sample(0, 'wind', 7));
    expect(readings).toEqual([reading(0, { wind: 7 })]);
    expect(drops).toEqual([{ reason: 'unreadable', series: 'coal', timeMs: NOON }]);
  });

  it('drops a sample with an unreadable time alone', () => {
    expect(read(sample(NaN, 'coal', 5), sample(0, 'coal', 7)).readings).toEqual([
      reading(0, { coal: 7 }),
    ]);
  });
});

describe('merging into the history', () => {
  it('gathers the snapshots of a feed that gives only its latest value', () => {
    const [first, second] = [reading(0, { coal: 1 }), reading(10, { coal: 2 })];
    expect(mergeReadings([first], [second])).toEqual([first, second]);
  });

  it('lets a revision replace its span, even at another step', () => {
    const kept = [-60, 0, 30, 60].map((minutes) => reading(minutes, { coal: 1, wind: 1 }));
    const fresh = [reading(0, { coal: 2 }), reading(60, { coal: 2 })];
    expect(mergeReadings(kept, fresh)).toEqual([kept[0], ...fresh]);
  });

  it('retains a week and three hours', () => {
    const readings = Array.from({ length: 200 }, (_, hour) => reading(60 * hour, { coal: 1 }));
    expect(mergeReadings([], readings)).toEqual(readings.slice(-171));
  });

  it('loses no hour, repeats no time, and is unmoved by the same reply twice', () => {
    const anyReadings = fc
      .uniqueArray(fc.nat(600))
      .map((times) => times.sort((a, b) => a - b).map((minutes) => reading(minutes, { coal: 1 })));
    const hoursOf = (readings: { timeMs: number }[]) =>
      new Set(readings.map(({ timeMs }) => new Date(timeMs).getUTCHours()));
    fc.assert(
      fc.property(anyReadings, anyReadings, (kept, fresh) => {
        const merged = mergeReadings(kept, fresh);
        expect(hoursOf(merged)).toEqual(hoursOf([...kept, ...fresh]));
        expect(merged.slice(1).every(({ timeMs }, index) => timeMs > merged[index].timeMs)).toBe(
          true,
        );
        expect(mergeReadings(merged, fresh)).toEqual(merged);
      }),
    );
  });
});
