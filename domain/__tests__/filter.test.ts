import * as fc from 'fast-check';
import { anyFilter, anyPlants } from '../../test/fixtures/anyPlants';
import { aPlant, datasetOf, IN } from '../../test/fixtures/plants';
import type { Plant } from '../model/plant';
import { DEFAULT_FILTER, selectRows, type Filter } from '../query/filter';
import { totalsOf } from '../query/totals';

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
    const passes = (plant: Plant, filter: Filter) =>
      allows(filter.continents, plant.continent) &&
      allows(filter.countryCodes, plant.countryCode, plant.sharedWith?.countryCode) &&
      allows(filter.fuels, plant.fuel) &&
      allows(filter.statuses, plant.status) &&
      within(filter.capacityMw, plant.capacityMw) &&
      within(filter.commissionYear, plant.commissionYear);

    fc.assert(
      fc.property(anyPlants, anyFilter, (plants, filter) => {
        const any = datasetOf(plants);
        const expected = [...plants.keys()].filter((row) => passes(any.plantAt(row), filter));
        expect(selectRows(any, filter)).toEqual(expected);
      }),
    );
  });
});

describe('totals', () => {
  it('count operating plants only', () => {
    expect(totalsOf(dataset, rowsPassing({ countryCodes: ['DEU'], statuses: [] }))).toMatchObject({
      operatingCount: 2,
      capacityMw: 2050,
      annualCo2T: 8_760_000,
      mwByFuel: { coal: 2000, wind: 50, gas: 0 },
    });
  });

  it.each([
    [['PRY'], 6000],
    [['BRA'], 8000],
    [['BRA', 'PRY'], 14_000],
    [[], 14_000],
  ])('give %j its side of a binational dam', (countryCodes, capacityMw) => {
    const rows = rowsPassing({ countryCodes, fuels: ['hydro'] });
    expect(totalsOf(dataset, rows, countryCodes).capacityMw).toBe(capacityMw);
  });
});
