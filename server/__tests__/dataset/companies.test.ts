import { rm } from 'node:fs/promises';
import { findCompany } from '../../../domain/owners/companyTable';
import { rankGroups } from '../../../domain/owners/ranking';
import { DEFAULT_FILTER, type Filter } from '../../../domain/query/filter';
import { createEntity, formatEntityId } from '../../../test/fixtures/ownershipFiles';
import { createCoalRow, type Cells } from '../../../test/fixtures/sourceRows';
import { COMPANY_CORRECTIONS } from '../../dataset/companies/corrections';
import { computeNameKey } from '../../dataset/companies/names';
import { parseStakes } from '../../dataset/read/owners';
import { buildFromTables, createSmallSources } from './helpers';

/** A 100 MW German coal unit. */
function createOwnedUnit(siteNumber: number, owners: string, cells: Cells = {}) {
  const ownerCells = { 'Capacity (MW)': 100, 'Owner(s)': owners, ...cells };
  return createCoalRow(siteNumber, `Plant ${siteNumber}`, ownerCells);
}

/** The coal MW of each group, by name. */
async function buildGroups(entities: object[], gem: Cells[], filter: Partial<Filter> = {}) {
  const { dataset } = await buildFromTables({ gem, 'gem-owners': entities });
  const groups = rankGroups(
    dataset,
    { ...DEFAULT_FILTER, fuels: ['coal'], ...filter },
    'capacityMw',
  );
  return Object.fromEntries(groups.map(({ name, capacityMw }) => [name, capacityMw]));
}

const ACME = createEntity(1, 'Acme Power AG', {
  shortName: 'Acme Power',
  abbreviation: 'APA',
  isParent: true,
});
const RIVAL = createEntity(2, 'Rival SE', { isParent: true });

describe('an owner resolves to an entity', () => {
  test('by id, by full name, by short name and by abbreviation', async () => {
    const gem = [
      createOwnedUnit(1, 'Former Name AG', { 'Owner(s) GEM Entity ID': formatEntityId(1) }),
      createOwnedUnit(2, 'ACME POWER A.G.'),
      createOwnedUnit(3, 'Acme Power'),
      createOwnedUnit(4, 'APA'),
    ];
    expect(await buildGroups([ACME], gem)).toEqual({ 'Acme Power AG': 400 });
  });

  test('never by a similar name', async () => {
    const gem = [createOwnedUnit(1, 'Acme Power Solar AG')];
    expect(await buildGroups([ACME], gem)).toEqual({ 'Acme Power Solar AG': 100 });
  });

  test('not by an abbreviation in another country', async () => {
    const entities = [{ ...ACME, countryCode: 'AUS' }];
    expect(await buildGroups(entities, [createOwnedUnit(1, 'APA')])).toEqual({ APA: 100 });
  });

  test('not by an abbreviation that two entities share', async () => {
    const entities = [ACME, { ...RIVAL, abbreviation: 'APA' }];
    expect(await buildGroups(entities, [createOwnedUnit(1, 'APA')])).toEqual({ APA: 100 });
  });
});

describe('a group', () => {
  const STATE = createEntity(4, 'Federal Treasury', { type: 'state' });
  const FUND = createEntity(5, 'Oak Asset Management LLC');
  const GEM = [createOwnedUnit(1, 'Sub GmbH')];

  test.each([
    ['has all of a listed subsidiary', true, { 1: 60, 2: 30 }, { 'Acme Power AG': 100 }],
    ['has none of a listed company with no majority holder', true, { 1: 50 }, { 'Sub GmbH': 100 }],
    [
      'has its share of a venture',
      false,
      { 1: 60, 2: 40 },
      { 'Acme Power AG': 60, 'Rival SE': 40 },
    ],
    ['splits blank shares', false, { 1: null, 2: null }, { 'Acme Power AG': 50, 'Rival SE': 50 }],
    ['stops below a state', false, { 4: 100 }, { 'Sub GmbH': 100 }],
    ['stops below a fund manager', false, { 5: 100 }, { 'Sub GmbH': 100 }],
  ])('%s', async (_, isParent, holders, expected) => {
    const subsidiary = createEntity(3, 'Sub GmbH', { isParent, holders });
    expect(await buildGroups([ACME, RIVAL, subsidiary, STATE, FUND], GEM)).toEqual(expected);
  });

  test('counts companies that hold each other once', async () => {
    const entities = [
      createEntity(1, 'Top AG', { holders: { 3: 100 } }),
      createEntity(3, 'Sub GmbH', { holders: { 1: 100 } }),
    ];
    expect(await buildGroups(entities, GEM)).toEqual({ 'Top AG': 100 });
  });

  test("follows the tracker's parent where the older links lead elsewhere", async () => {
    const entities = [ACME, RIVAL, createEntity(3, 'Sub GmbH', { holders: { 1: 100 } })];
    const gem = [createOwnedUnit(1, 'Sub GmbH', { 'Parent(s)': 'Rival SE [100%]' })];
    expect(await buildGroups(entities, gem)).toEqual({ 'Rival SE': 100 });
  });

  test("has the unit that it builds at another company's plant", async () => {
    const gem = [
      createOwnedUnit(1, 'Acme Power AG'),
      createOwnedUnit(1, 'Rival SE', { Status: 'construction' }),
    ];
    const groups = await buildGroups([ACME, RIVAL], gem, { statuses: ['construction'] });
    expect(groups).toEqual({ 'Rival SE': 100 });
  });
});

describe('a private person', () => {
  test('in the ownership files does not reach the plant file', async () => {
    const { text } = await buildFromTables({
      gem: [createOwnedUnit(1, 'Acme Power AG')],
      'gem-owners': [
        { ...ACME, holders: { 9: 100 } },
        createEntity(9, 'Erika Mustermann', { type: 'person' }),
      ],
    });
    expect(text).not.toContain('Mustermann');
  });

  test.each([
    'Private Owner - Jane Doe',
    'Mr. J. Doe',
    'Doe Family',
    'Jane Doe Revocable Trust',
    'Zhang Xiaosan',
  ])('is not read as an owner: %s', (name) => {
    expect(parseStakes(`${name} [40%]; Sadia SA [60%]`)).toEqual([
      { name: 'Sadia SA', sharePct: 60 },
    ]);
  });

  test('does not pass their share to an owner without one', () => {
    expect(parseStakes('Mr. J. Doe [40%]; Acme AG')).toEqual([{ name: 'Acme AG', sharePct: 60 }]);
  });
});

test('a share of 100% after a list of owners belongs to all of them', () => {
  expect(parseStakes('A; B [100%]').map(({ sharePct }) => sharePct)).toEqual([null, null]);
});

test('the corrections apply without the ownership files', async () => {
  const sources = await createSmallSources({ gem: [createOwnedUnit(1, 'PLN')] });
  await rm(sources.getSourcePath('gem-owners'));
  const { dataset, findByName } = await sources.build();
  expect(findByName('Plant 1')[0].owners).toEqual([{ name: 'PT PLN (Persero)', sharePct: null }]);
  expect(findCompany(dataset, 'PLN')).toBe(findCompany(dataset, 'PT PLN (Persero)'));
});

test('the corrections give each company one set of holders', () => {
  const keys = COMPANY_CORRECTIONS.flatMap(({ name, aliases = [], subsidiaries = [], holders }) =>
    [...aliases, ...subsidiaries, ...(holders ? [name] : [])].map(computeNameKey),
  );
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('no alias in the corrections is the name of a row', () => {
  const nameKeys = COMPANY_CORRECTIONS.map(({ name }) => computeNameKey(name));
  const aliases = COMPANY_CORRECTIONS.flatMap((correction) => correction.aliases ?? []);
  expect(aliases.filter((alias) => nameKeys.includes(computeNameKey(alias)))).toEqual([]);
});
