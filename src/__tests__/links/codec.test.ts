import * as fc from 'fast-check';
import { sampleContent } from '../../../dev/sample/sampleContent';
import { CONTINENTS } from '../../../domain/model/continents';
import { FUELS } from '../../../domain/model/fuels';
import { STATUSES } from '../../../domain/model/status';
import { listAreas } from '../../../domain/query/area';
import { listComparableAreas } from '../../../domain/rankings/comparison';
import { aPlant, datasetOf } from '../../../test/fixtures/plants';
import { formatPath, parsePath, type LinkTarget } from '../../screens/links/linkCodec';
import { LINK_TABLE, type LinkName, type LinkParams } from '../../screens/links/linkTable';
import { resolveLink } from '../../screens/links/navigationState';
import { DEFAULT_MAP_STATE } from '../../services/session';

const COMPANY_NAMES = ['Ørsted A/S', 'A&B (50%) + Co, Ltd.', '国家能源 #1?'];
const TECHNOLOGIES = ['Combined cycle', 'Fixed, offshore'];

const sample = sampleContent();
const dataset = datasetOf([], {
  ...sample,
  plants: [
    ...sample.plants,
    aPlant({
      sourceId: sample.sources[0].id,
      technologies: TECHNOLOGIES,
      owners: COMPANY_NAMES.map((name) => ({ name, sharePct: 30 })),
      region: { id: 'DEU-saxony', name: 'Saxony', countryCode: 'DEU' },
    }),
  ],
});

const choose = fc.constantFrom;
const ALL_OPTIONAL = { requiredKeys: [] };
const joinValues = (values: readonly string[]) => values.join();

const plantIds = sample.plants.map(({ id }) => id);
const countryCodes = dataset.countries.map(({ code }) => code);
const plantId = choose(...plantIds);
const areaId = choose(...listAreas(dataset).map(({ id }) => id));
const fuel = choose(...FUELS);
const name = choose(...COMPANY_NAMES);
const mode = choose('list', 'map');
const noParams = fc.constant(undefined);
const capacityMw = fc.option(fc.double({ min: 0, noNaN: true, noDefaultInfinity: true }));
const commissionYear = fc.option(fc.integer({ min: 1000, max: 2999 }));
const createDecimal = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);

const filter = fc.record({
  fuels: fc.shuffledSubarray([...FUELS], { minLength: 1 }),
  technologies: fc.subarray(TECHNOLOGIES),
  continents: fc.subarray([...CONTINENTS]),
  countryGroupIds: fc.subarray(dataset.countryGroups.map(({ id }) => id)),
  countryCodes: fc.subarray(countryCodes),
  regionIds: fc.subarray(['DEU-saxony']),
  statuses: fc.subarray([...STATUSES]),
  year: fc.option(fc.integer({ min: 2000, max: 2050 })),
  capacityMw: fc.record({ min: capacityMw, max: capacityMw }),
  commissionYear: fc.record({ min: commissionYear, max: commissionYear }),
  scope: fc.oneof(
    fc.constant(null),
    fc.record({ kind: choose('list'), id: fc.uuid() }),
    fc.record({ kind: choose('company'), name }),
  ),
});

const outlookOptions = {
  view: choose('capacity', 'changes', 'co2'),
  lifeChangeYears: choose(-15, 0, 20),
  includesPlanned: fc.boolean(),
};
const gridOptions = { range: choose('day', 'week'), chart: choose('mix', 'intensity') };
const comparableAreaIds = listComparableAreas(dataset).map(({ id }) => id);

const ANY_PARAMS: { [Name in LinkName]: fc.Arbitrary<LinkParams[Name]> } = {
  Map: fc.record({
    filter: fc.oneof(filter, fc.constant(DEFAULT_MAP_STATE.filter)),
    sizing: choose('capacity', 'co2'),
    mode: choose('map', 'table'),
    sort: fc.record({ key: choose('capacity', 'co2', 'age', 'name'), descending: fc.boolean() }),
    camera: fc.option(
      fc.record({
        lat: createDecimal(-90, 90),
        lon: createDecimal(-180, 180),
        zoom: createDecimal(-1, 9),
      }),
    ),
  }),
  LiveGrid: fc.record(
    {
      mode,
      order: choose('name', 'cleanest', 'dirtiest', 'renewable'),
      measure: choose('intensity', 'renewable'),
    },
    ALL_OPTIONAL,
  ),
  CountryGrid: fc.record(
    { countryCode: choose('USA'), zoneId: choose('USA/CAL'), ...gridOptions },
    { requiredKeys: ['countryCode'] },
  ),
  Leaderboards: fc.record(
    {
      board: choose('largest', 'oldest', 'emitters', 'polluting', 'cleanest', 'companies'),
      areaId,
      fuel,
      technology: choose(...TECHNOLOGIES),
      companiesBy: choose('co2', 'coalConstruction'),
      mode,
    },
    { requiredKeys: ['fuel'] },
  ),
  Plant: fc.record({ plantId }),
  Country: fc.record({ countryCode: choose(...countryCodes) }),
  Region: fc.record({ regionId: choose(...dataset.regions.map(({ id }) => id)) }),
  Area: fc.record({ areaId: choose('world', 'continent:North America') }),
  CompareAreas: fc.record(
    {
      areaIds: fc.subarray(comparableAreaIds, { maxLength: 4 }).map(joinValues),
      measure: choose('co2', 'wind-solar'),
    },
    ALL_OPTIONAL,
  ),
  Owner: fc.record({ name }),
  Holdings: fc.record(
    { name, subset: choose('operating', 'aging'), fuel: choose('coal', 'renewable'), areaId },
    { requiredKeys: ['name'] },
  ),
  Transition: fc.record(
    { view: choose('ranking', 'pace', 'coal', 'renewables'), mode },
    ALL_OPTIONAL,
  ),
  RetiringSoon: fc.record(
    {
      basis: choose('estimated', 'announced'),
      horizonYears: choose(1, 5, 10),
      countryCode: fc.subarray(countryCodes).map(joinValues),
      fuel: fc.subarray([...FUELS]).map(joinValues),
    },
    ALL_OPTIONAL,
  ),
  Outlook: fc.oneof(
    fc.record({ areaId, fuel, ...outlookOptions }, ALL_OPTIONAL),
    fc.record({ companyName: name, fuel, ...outlookOptions }),
    fc.record({ listId: fc.uuid(), ...outlookOptions }),
    fc.record({ filter, ...outlookOptions }),
  ),
  BeingBuilt: fc.record(
    {
      areaId,
      fuel,
      status: choose('construction', 'planned'),
      groupBy: choose('fuel', 'country', 'company'),
    },
    ALL_OPTIONAL,
  ),
  Compare: fc.oneof(
    noParams,
    fc.record({ comparisonId: fc.uuid() }),
    fc.record({ plantIds: fc.subarray(plantIds, { maxLength: 4 }).map(joinValues) }),
  ),
  Calculator: fc.oneof(noParams, fc.record({ plantId }), fc.record({ calculationId: fc.uuid() })),
  PlantList: fc.record({ listId: fc.uuid() }),
  Stats: noParams,
  Saved: noParams,
  ImportList: noParams,
  Backup: noParams,
  RecentlyDeleted: noParams,
  Sources: noParams,
};

test.each(Object.keys(LINK_TABLE) as LinkName[])('%s round-trips through its link', (linkName) => {
  fc.assert(
    fc.property<[unknown]>(ANY_PARAMS[linkName], (params) => {
      // URL normalizes the link as a browser or a chat app would.
      const url = new URL(`https://host/${formatPath({ name: linkName, params } as LinkTarget)}`);
      const destination = resolveLink(dataset, url.pathname + url.search);
      expect(destination).toEqual({ name: linkName, params: params ?? {} });
    }),
  );
});

test.each([
  'plant/test-plant',
  'country/DEU',
  'grid/USA/CAL',
  'map?fuels=coal&year=2012',
  'leaderboards/oldest?area=country:DEU&fuel=coal',
  'company/A%26B%20%2850%25%29%20%2B%20Co,%20Ltd%2E',
])('%s is the canonical path of its view', (path) => {
  expect(formatPath(parsePath(dataset, path).target!)).toBe(path);
});

test('a camera past the antimeridian is wrapped and rounded', () => {
  const params = { ...DEFAULT_MAP_STATE, camera: { lat: 51.123456, lon: 190, zoom: 4.567 } };
  expect(formatPath({ name: 'Map', params })).toBe('map?camera=51.1235,-170,4.57');
});

test.each([
  ['plant/%E0%A4%A', 'malformed'],
  ['compare?plants=\ud800', 'malformed'],
  ['plant', 'unknownScreen'],
  ['plant/test-plant/extra', 'unknownScreen'],
  ['__proto__', 'unknownScreen'],
  ['map?__proto__=1', 'invalidValue'],
  ['leaderboards/companies?by=constructor', 'invalidValue'],
  ['plant/test-plant?plant=other', 'invalidValue'],
  ['map?fuel=coal', 'invalidValue'],
  ['map?fuels=coal,unobtainium', 'invalidValue'],
  ['map?fuels=coal,coal', 'invalidValue'],
  ['map?camera=NaN,0,3', 'invalidValue'],
  ['map?camera=91,0,3', 'invalidValue'],
  ['map?camera=,,', 'invalidValue'],
  ['map?year=1999', 'invalidValue'],
  ['map?minMw=1e%2B999', 'invalidValue'],
  ['grid/DEU/CAL', 'invalidValue'],
  ['retiring?years=7', 'invalidValue'],
  ['compare?plants=a,b,c,d,e', 'invalidValue'],
  ['map?year=2010&year=2020', 'conflict'],
  ['outlook?area=country:DEU&fuels=coal', 'conflict'],
  ['plant/__proto__', 'notInDataset'],
  ['country/XXX', 'notInDataset'],
  ['grid/XXX', 'notInDataset'],
  ['company/Nobody', 'notInDataset'],
  ['map?countries=DEU,XXX', 'notInDataset'],
  ['leaderboards?area=region:atlantis', 'notInDataset'],
])('%j is refused as %s', (path, kind) => {
  expect(resolveLink(dataset, path)).toMatchObject({
    name: 'BadLink',
    params: { error: { kind } },
  });
});

test('a path over 4,000 characters is refused', () => {
  expect(parsePath(dataset, `company/${'x'.repeat(4000)}`).errors).toEqual([{ kind: 'tooLong' }]);
});

test('any text gives a target or an error, and never throws', () => {
  const prefix = choose('', 'map?', 'map?camera=', 'map?fuels=', 'plant/', 'company/', 'grid/USA/');
  const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(prefix, text, (start, end) => {
      const { target, errors } = parsePath(dataset, start + end);
      expect(target ?? errors[0]).toBeDefined();
    }),
  );
});
