import * as fc from 'fast-check';
import { createSnapshot } from '../../../test/fixtures/grid';
import { GRID_COUNTRY_CODES } from '../../grid/coverage';
import { buildGridDay } from '../../grid/day';
import { describeArea, formatAge, sharesOf } from '../../grid/headline';
import { HOUR_MS, toInstant } from '../../grid/time';
import { createGridClock } from '../../grid/wallClock';
import type { GridSnapshot } from '../../grid/wire';

const getHourLabels = (snapshot: GridSnapshot) =>
  buildGridDay(snapshot).hours.map(({ startMs }) =>
    createGridClock(snapshot).formatPeriod(startMs),
  );

describe('a day', () => {
  test('has gaps, never zeros, for missing hours and missing fuels', () => {
    const { hours, series } = buildGridDay(
      createSnapshot('DEU', [{ gas: 5, solar: 1 }, null, { gas: 7 }]),
    );
    expect(hours).toHaveLength(24);
    expect(series.map(({ fuel, mw }) => [fuel, mw.slice(-4)])).toEqual([
      ['gas', [null, 5, null, 7]],
      ['solar', [null, 1, null, null]],
    ]);
  });

  test('neither draws an incomplete hour nor calls it the cleanest', () => {
    const snapshot = createSnapshot('DEU', [{ wind: 5 }, { wind: 5, coal: 5 }]);
    const { series, cleanest } = buildGridDay({ ...snapshot, hours: snapshot.hours.slice(1) });
    expect(series.map(({ mw }) => mw.at(-2))).toEqual([null, null]);
    expect(cleanest?.carbonIntensityGPerKwh).toBe(500);
  });

  test('names the latest of equally clean hours, and leaves out a fuel that made nothing', () => {
    const snapshot = createSnapshot('ISL', [{ hydro: 5 }, { hydro: 6, oil: 0 }]);
    expect(buildGridDay(snapshot).cleanest?.period).toBe(snapshot.headlineHour);
    expect(buildGridDay(snapshot).series.map(({ fuel }) => fuel)).toEqual(['hydro']);
    expect(sharesOf(snapshot)).toEqual([{ fuel: 'hydro', mw: 6, pct: 100 }]);
  });
});

describe('the wall clock', () => {
  test('tells the two 02:00s of a 25-hour day apart', () => {
    const snapshot = createSnapshot('DEU', undefined, { until: '2025-10-26T02:00:00Z' });
    expect(createGridClock(snapshot).name).toBe('Berlin time (UTC+1)');
    expect(getHourLabels(snapshot).slice(-2)).toEqual([
      '26 Oct, 02:00–03:00 (UTC+2)',
      '26 Oct, 02:00–03:00',
    ]);
  });

  test('skips the hour that a 23-hour day lacks', () => {
    const snapshot = createSnapshot('USA', undefined, { until: '2025-03-09T08:00:00Z' });
    expect(createGridClock(snapshot).name).toBe('New York time (UTC-4)');
    expect(getHourLabels(snapshot).slice(-2)).toEqual([
      '9 Mar, 01:00–02:00 (UTC-5)',
      '9 Mar, 03:00–04:00',
    ]);
  });

  test('names the offset of a period during which the clocks change', () => {
    const clock = createGridClock(
      createSnapshot('DEU', undefined, { until: '2025-03-29T12:00:00Z' }),
    );
    expect(clock.formatPeriod(Date.parse('2025-03-30T00:00:00Z'), 3 * HOUR_MS)).toBe(
      '30 Mar, 01:00–04:00 (UTC+1)',
    );
  });

  test('uses UTC, and says so, for a zone that the device does not know', () => {
    const snapshot = { ...createSnapshot('DEU'), timeZone: 'Europe/Atlantis' };
    expect(createGridClock(snapshot).name).toBe('UTC');
    expect(getHourLabels(snapshot).at(-1)).toBe('15 Jun, 11:00–12:00');
  });

  test('gives every hour of any day a label of its own', () => {
    const anyHour = fc.nat(8760).map((hour) => toInstant(Date.UTC(2025, 0) + hour * HOUR_MS));
    fc.assert(
      fc.property(fc.constantFrom(...GRID_COUNTRY_CODES), anyHour, (code, until) => {
        expect(new Set(getHourLabels(createSnapshot(code, undefined, { until }))).size).toBe(24);
      }),
    );
  });
});

test.each([
  ['CAN', 'Ontario', 'Québec only. Without Ontario (no recent data)'],
  [
    'AUS',
    'Western Australia',
    'National Electricity Market only. Without Western Australia (no recent data)',
  ],
] as const)('the area of %s does not name %s while it is left out', (id, region, expected) => {
  const snapshot = createSnapshot(id);
  expect(describeArea(snapshot.area, { ...snapshot, regionsLeftOut: [region] })).toBe(expected);
});

test.each([
  ['2027-06-15T11:58:00Z', 'just now'],
  ['2027-06-15T12:59:00Z', '59 min ago'],
  ['2027-06-15T13:00:00Z', '1 h ago'],
  ['2027-06-17T11:59:00Z', '47 h ago'],
  ['2027-06-17T12:00:00Z', '2 days ago'],
])('at %s, an hour that ended at noon on 15 June ended %s', (now, age) => {
  expect(formatAge(createSnapshot('DEU'), Date.parse(now))).toBe(age);
});
