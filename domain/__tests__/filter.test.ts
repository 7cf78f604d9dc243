import * as fc from 'fast-check';
import { anyPlants, pairWithFilter } from '../../test/fixtures/anyPlants';
import { aPlant, createPlantWithUnits, datasetOf, IN } from '../../test/fixtures/plants';
import { currentAnnualCo2T } from '../emissions/emissions';
import type { Plant } from '../model/plant';
import { DEFAULT_FILTER, type Filter } from '../query/filter';
import { selectPlants, selectRows } from '../query/selection';
import { computeTotals } from '../query/totals';
import { sumOf } from '../util/sum';

const dataset = datasetOf([
  aPlant({ id: 'lignite', capacityMw: 2000, commissionYear: 1975 }),
  aPlant({ id: 'wind', fuel: 'wind', capacityMw: 50, commissionYear: null }),
  aPlant({ id: 'closed', status: 'retired' }),
  aPlant({ id: 'polish', ...IN.poland }),
  aPlant({ id: 'chinese', ...IN.china }),
  aPlant({
    id: 'dam',
    ...IN.brazil,
    fuel: 'hydro',
    capacityMw: 14_000,
    sharedWith: { countryCode: 'PRY', capacityMw: 6000 },
  }),
]);

const rowsPassing = (groups: Partial<Filter>) =>
  selectRows(dataset, { ...DEFAULT_FILTER, ...groups });

describe('a filter', () => {
  it.each<[Partial<Filter>, string[]]>([
    [{}, ['chinese', 'dam', 'lignite', 'polish', 'wind']],
    [{ fuels: ['coal'], continents: ['Europe'] }, ['lignite', 'polish']],
    [{ countryCodes: ['POL', 'CHN'] }, ['chinese', 'polish']],
    [{ countryCodes: ['PRY'] }, ['dam']],
    [{ countryCodes: ['PRY', 'BRA'] }, ['dam']],
    [{ countryCodes: ['XXX'] }, []],
    [{ statuses: ['retired'] }, ['closed']],
    [{ capacityMw: { min: 2000, max: 14_000 } }, ['dam', 'lignite']],
    [{ commissionYear: { min: null, max: 1989 } }, ['lignite']],
    [{ commissionYear: { min: 0, max: 1975 } }, ['lignite']],
    [{ scope: { label: 'List', plantIds: ['wind', 'closed', 'gone', 'wind'] } }, ['wind']],
    [{ scope: { label: 'Empty list', plantIds: [] } }, []],
  ])('of %j leaves %j', (groups, ids) => {
    const passing = rowsPassing(groups).map((row) => dataset.plantAt(row).id);
    expect(passing.sort()).toEqual(ids);
  });

  it('is OR within a group and AND between groups', () => {
    const allows = (group, ...values) => !group.length || values.some((v) => group.includes(v));
    const within = ({ min, max }, value) =>
      (min === null || (value !== null && value >= min)) &&
      (max === null || (value !== null && value <= max));
    function getSideFraction({ sharedWith, countryCode, capacityMw }: Plant, filter: Filter) {
      const secondFraction = (sharedWith?.capacityMw ?? 0) / capacityMw;
      return (
        (allows(filter.countryCodes, countryCode) ? 1 - secondFraction : 0) +
        (allows(filter.countryCodes, sharedWith?.countryCode) ? secondFraction : 0)
      );
    }
    function passes(plant: Plant, filter: Filter) {
      const statuses = filter.statuses.length > 0 ? filter.statuses : [plant.status];
      const units = plant.units.filter(
        (unit) =>
          statuses.includes(unit.status) &&
          allows(filter.technologies, ...unit.technologies) &&
          within(filter.commissionYear, unit.startYear),
      );
      const selectedMw = sumOf(units, (unit) => unit.capacityMw) * getSideFraction(plant, filter);
      return (
        selectedMw > 0 &&
        allows(filter.continents, plant.continent) &&
        allows(filter.fuels, plant.fuel) &&
        within(filter.capacityMw, Number(selectedMw.toFixed(6)))
      );
    }

    fc.assert(
      fc.property(pairWithFilter(anyPlants.map(datasetOf)), ({ dataset, filter }) => {
        const rows = [...Array(dataset.count).keys()];
        const expected = rows.filter((row) => passes(dataset.plantAt(row), filter));
        expect(expected).not.toEqual([]);
        expect(selectRows(dataset, filter)).toEqual(expected);
      }),
    );
  });
});

describe('unit selection', () => {
  const site = datasetOf([
    createPlantWithUnits([
      { status: 'retired', capacityMw: 100, startYear: 1970, retiredYear: 2010 },
      { capacityMw: 200, startYear: 1980 },
      { capacityMw: 400, startYear: 2005, announcedYear: 2035, technologies: ['Lignite'] },
      { status: 'construction', capacityMw: 800, startYear: null },
      { status: 'planned', capacityMw: 1600, startYear: 2033 },
    ]),
  ]);

  it.each<[Partial<Filter>, number, string]>([
    [{}, 600, 'operating'],
    [{ statuses: [] }, 600, 'operating'],
    [{ statuses: ['construction'] }, 800, 'construction'],
    [{ statuses: ['retired', 'planned'] }, 1700, 'planned'],
    [{ technologies: ['Lignite'] }, 400, 'operating'],
    [{ commissionYear: { min: 2000, max: null } }, 400, 'operating'],
    [{ year: 2000 }, 300, 'operating'],
    [{ year: 2010 }, 600, 'operating'],
    [{ year: 2029 }, 1400, 'operating'],
    [{ year: 2031 }, 1200, 'operating'],
    [{ year: 2035 }, 800, 'operating'],
    [{ year: 2035, statuses: ['operating', 'planned'] }, 2400, 'operating'],
    [{ year: 2035, statuses: ['retired'] }, 700, 'retired'],
  ])('%j selects %d MW that are %s', (groups, capacityMw, status) => {
    const { dataset: projection, rows } = selectPlants(site, { ...DEFAULT_FILTER, ...groups });
    expect(rows.map(projection.plantAt)).toMatchObject([{ capacityMw, status }]);
  });
});

describe('totals', () => {
  it('equal the sum of their rows', () => {
    fc.assert(
      fc.property(pairWithFilter(anyPlants.map(datasetOf)), ({ dataset, filter }) => {
        const { dataset: projection, rows } = selectPlants(dataset, filter);
        const totals = computeTotals(projection, rows);
        const shownPlants = rows.map(projection.plantAt);
        expect(totals.capacityMw).toBeCloseTo(sumOf(shownPlants, (plant) => plant.capacityMw));
        expect(totals.annualCo2T).toBeCloseTo(
          sumOf(shownPlants, (plant) => currentAnnualCo2T(plant) ?? 0),
        );
      }),
      { numRuns: 40 },
    );
  });

  it('count the CO₂ of operating plants only', () => {
    expect(
      computeTotals(dataset, rowsPassing({ countryCodes: ['DEU'], statuses: [] })),
    ).toMatchObject({
      capacityMw: 3050,
      operatingMw: 2050,
      annualCo2T: 8_760_000,
    });
  });

  it.each([
    [['PRY'], 6000],
    [['BRA'], 8000],
    [['BRA', 'PRY'], 14_000],
    [[], 14_000],
  ])('give %j its side of a binational dam', (countryCodes, capacityMw) => {
    const selection = selectPlants(dataset, { ...DEFAULT_FILTER, countryCodes, fuels: ['hydro'] });
    expect(computeTotals(selection.dataset, selection.rows).capacityMw).toBe(capacityMw);
  });
});
