import * as fc from 'fast-check';
import { GRID_FUELS } from '../../../../domain/grid/fuels';
import { staleReasonOnDevice } from '../../../../domain/grid/headline';
import { gridSnapshotSchema } from '../../../../domain/grid/wire';
import {
  formatHourInstant,
  createReport,
  buildTestSnapshot,
  createRows,
  type Row,
} from './reports';

const MIX = { coal: 300, gas: 200, wind: 500 };

const findHeadlineHour = (...rows: Row[]) => buildTestSnapshot(99, createReport(rows)).headlineHour;

describe('the headline hour', () => {
  it('has ended', () => {
    const report = createReport(createRows(0, 12, MIX));
    expect(buildTestSnapshot(12.99, report).headlineHour).toBe(formatHourInstant(11));
    expect(buildTestSnapshot(13, report).headlineHour).toBe(formatHourInstant(12));
  });

  it('is the hour before when the last has only some fuels', () => {
    const snapshot = buildTestSnapshot(
      13,
      createReport([...createRows(0, 11, MIX), [12, { wind: 500 }]]),
    );
    expect(snapshot).toMatchObject({
      headlineHour: formatHourInstant(11),
      carbonIntensityGPerKwh: 390,
      renewablePct: 50,
      mwByFuel: MIX,
    });
    expect(snapshot.points.at(-1)!.period).toBe(formatHourInstant(11));
  });

  it('does not wait for a fuel that is null all day', () => {
    const snapshot = buildTestSnapshot(24, createReport(createRows(0, 23, { ...MIX, oil: null })));
    expect(snapshot).toEqual(buildTestSnapshot(24, createReport(createRows(0, 23, MIX))));
    expect(snapshot.hours).toHaveLength(24);
  });

  it('waits only for missing series that made over 5% of generation', () => {
    const withOil = (oil: number) => findHeadlineHour([0, { coal: 950, oil }], [1, { coal: 950 }]);
    expect(withOil(49)).toBe(formatHourInstant(1));
    expect(withOil(51)).toBe(formatHourInstant(0));
  });

  it('waits for onshore wind when only offshore wind is in', () => {
    const last: Row = [12, { ...MIX, wind: null, offshore: 20 }];
    expect(findHeadlineHour(...createRows(0, 11, { ...MIX, offshore: 20 }), last)).toBe(
      formatHourInstant(11),
    );
  });

  it('waits for a fuel whose series are major only together', () => {
    const day = createRows(0, 11, { coal: 920, wind: 40, offshore: 40 });
    expect(findHeadlineHour(...day, [12, { coal: 920 }])).toBe(formatHourInstant(11));
  });

  it('does without solar at night, but not on a summer evening', () => {
    const day = createRows(6, 15, { ...MIX, solar: 800 });
    expect(findHeadlineHour(...day, [17, MIX])).toBe(formatHourInstant(15));
    expect(findHeadlineHour(...day, [20, MIX])).toBe(formatHourInstant(20));
  });

  it('is never an hour of all-zero generation', () => {
    const zero = { coal: 0, gas: 0, wind: 0 };
    expect(buildTestSnapshot(24, createReport(createRows(0, 23, zero)))).toBeNull();
    const { hours } = buildTestSnapshot(
      24,
      createReport([
        [0, MIX],
        [1, zero],
        [2, MIX],
        [3, zero],
      ]),
    );
    expect(hours.map(({ period }) => period)).toEqual([formatHourInstant(0), formatHourInstant(2)]);
  });
});

describe('the points', () => {
  it('average each series over its own samples before adding them to a fuel', () => {
    const rows: Row[] = [
      [0, { wind: 100, offshore: 30 }],
      [0.25, { wind: 200, offshore: null }],
      [0.75, { wind: 600 }],
    ];
    expect(buildTestSnapshot(1, createReport(rows)).points).toEqual([
      { period: formatHourInstant(0), fuel: 'wind', mw: 330 },
    ]);
  });

  it('cover the 24 hours that end with the headline, however late, and leave gaps out', () => {
    const { points } = buildTestSnapshot(
      70,
      createReport([...createRows(0, 20, { coal: 1 }), ...createRows(23, 39, { coal: 1 })]),
    );
    expect(points).toHaveLength(22);
    expect([points[0].period, points[21].period]).toEqual([
      formatHourInstant(16),
      formatHourInstant(39),
    ]);
  });
});

describe('two sources for a country', () => {
  const sourceWhenSecondEndsAt = (hour: number) =>
    buildTestSnapshot(
      13,
      createReport(createRows(0, 10, MIX), { source: 'First' }),
      createReport(createRows(0, hour, MIX), { source: 'Second' }),
    ).source;

  it('serves the fresher one, and the first on a tie', () => {
    expect([9, 10, 11].map(sourceWhenSecondEndsAt)).toEqual(['First', 'First', 'Second']);
  });
});

describe('a country of regions', () => {
  const east = createReport(
    [...createRows(0, 3, { coal: 100 }), ...createRows(5, 20, { coal: 100 })],
    {
      region: 'East',
      source: 'A',
    },
  );
  const westUntil = (hour: number) =>
    createReport(createRows(0, hour, { hydro: 300 }), { region: 'West', source: 'B' });

  it('adds them only for the hours that all report', () => {
    const snapshot = buildTestSnapshot(21, east, westUntil(14));
    expect(snapshot).toMatchObject({
      headlineHour: formatHourInstant(14),
      renewablePct: 75,
      regionsLeftOut: [],
      source: 'A and B',
    });
    expect(snapshot.points.map(({ period }) => period)).not.toContain(formatHourInstant(4));
  });

  it.each([
    ['is over six hours behind', 13],
    ['has never answered', -1],
  ])('leaves out of the whole chart, and names, one that %s', (_, lastHour) => {
    const snapshot = buildTestSnapshot(21, east, westUntil(lastHour));
    expect(snapshot).toMatchObject({
      headlineHour: formatHourInstant(20),
      regionsLeftOut: ['West'],
      source: 'A',
    });
    expect(snapshot.points.map(({ fuel }) => fuel)).not.toContain('hydro');
  });
});

describe('staleness', () => {
  it('begins more than three hours after the headline hour ends', () => {
    const report = createReport(createRows(0, 9, MIX));
    expect([13, 13.001].map((hour) => buildTestSnapshot(hour, report).stale)).toEqual([
      false,
      true,
    ]);
  });

  it('tells a failed refresh from a late publisher', () => {
    const reasonAt = (hour: number, failed: boolean) =>
      staleReasonOnDevice(
        buildTestSnapshot(10, createReport([[9, MIX]])),
        Date.parse(formatHourInstant(hour)),
        failed,
      );
    expect([reasonAt(10, false), reasonAt(10, true), reasonAt(14, false)]).toEqual([
      null,
      'refresh_failed',
      'late',
    ]);
  });
});

it('fits the wire format, with no NaN, whatever a feed reports', () => {
  const anyMw = fc.oneof(fc.constantFrom(0, null), fc.double({ min: -50, max: 1e5, noNaN: true }));
  const anyRow = fc.tuple(
    fc.nat(160).map((quarters) => quarters / 4),
    fc.dictionary(fc.constantFrom(...GRID_FUELS), anyMw),
  );
  fc.assert(
    fc.property(fc.array(anyRow), (rows) => {
      const snapshot = buildTestSnapshot(30, createReport(rows));
      fc.pre(snapshot !== null);
      expect(gridSnapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
      expect(snapshot.carbonIntensityGPerKwh).toBeLessThanOrEqual(1000);
      expect(snapshot.hours.at(-1)!.period).toBe(snapshot.headlineHour);
    }),
  );
});
