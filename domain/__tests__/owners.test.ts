import * as fc from 'fast-check';
import { aPlant, datasetOf, IN } from '../../test/fixtures/plants';
import { type Plant } from '../model/plant';
import { STATUSES } from '../model/status';
import { portfolioOf } from '../owners/portfolio';
import { namesakesOf } from '../search/namesakes';

const createStake = (name: string, sharePct: number | null = null) => ({ name, sharePct });
const getAcmePortfolio = (plants: Partial<Plant>[]) =>
  portfolioOf(
    datasetOf(plants.map((plant, index) => aPlant({ name: `P${index}`, ...plant }))),
    'Acme SA',
  );
const createAcmeStake = (sharePct: number | null = null) => createStake('Acme SA', sharePct);

test('a company has its plants whole, and by its share where one is stated', () => {
  const { whole, byShare, withoutShare, holdings } = getAcmePortfolio([
    { owners: [createAcmeStake(100)], capacityMw: 5000, status: 'retired' },
    { owners: [createAcmeStake()], capacityMw: 200, fuel: 'wind' },
    { owners: [createStake('Venture', 100)], parents: [createAcmeStake(25)], capacityMw: 1000 },
    { owners: [createStake('Rival', 100)] },
  ]);
  expect(whole).toMatchObject({ operatingCount: 2, capacityMw: 1200, annualCo2T: 4_380_000 });
  expect(byShare).toEqual({ operatingCount: 1, capacityMw: 250, annualCo2T: 1_095_000 });
  expect(withoutShare).toEqual({ operatingCount: 1, capacityMw: 200, annualCo2T: 0 });
  expect(holdings).toMatchObject([
    { role: 'parent', sharePct: 25 },
    { role: 'owner', sharePct: null },
    { role: 'owner', sharePct: 100 },
  ]);
});

test.each([
  ['as owner and as its own parent', [createAcmeStake(49)], [createAcmeStake(49)], 49],
  [
    'directly and through a subsidiary',
    [createAcmeStake(50), createStake('Sub', 25)],
    [createAcmeStake(75)],
    75,
  ],
  ['with a share only as owner', [createAcmeStake(30)], [createAcmeStake()], 30],
  ['in two spellings', [createAcmeStake(60), createStake('ACME S.A.', 40)], [], 100],
  [
    'in two spellings, one without a share',
    [createAcmeStake(60), createStake('ACME S.A.')],
    [],
    null,
  ],
])('a plant that names it %s counts once', (_, owners, parents, sharePct) => {
  const { holdings, whole } = getAcmePortfolio([{ owners, parents }]);
  expect(holdings).toEqual([{ row: 0, role: 'owner', sharePct }]);
  expect(whole.capacityMw).toBe(1000);
});

test('case, accents and punctuation make one owner, and similar names are only offered', () => {
  const names = ['Acme SA', 'ACMÉ, S.A.', 'Acme', 'Acme Solar SA', 'Acmetal SA', 'New Acme SA'];
  const dataset = datasetOf(names.map((name) => aPlant({ name, owners: [createStake(name)] })));
  const { spellings, holdings } = portfolioOf(dataset, 'acme s.a.');
  expect(spellings.sort()).toEqual(['ACMÉ, S.A.', 'Acme SA']);
  expect(holdings).toHaveLength(2);
  expect(namesakesOf(dataset, 'Acme SA').sort()).toEqual(['Acme', 'Acme Solar SA']);
});

test('a binational dam is one plant, split between its countries', () => {
  const sharedWith = { countryCode: 'PRY', capacityMw: 400 };
  const { countries } = getAcmePortfolio([
    { ...IN.brazil, fuel: 'hydro', sharedWith, owners: [createAcmeStake()] },
  ]);
  expect(countries).toMatchObject([
    { country: { code: 'BRA' }, totals: { capacityMw: 600 } },
    { country: { code: 'PRY' }, totals: { capacityMw: 400 } },
  ]);
});

test('countries add up to the whole, and shares never to more', () => {
  const anyStakes = fc.array(
    fc.record({
      name: fc.constantFrom('Acme SA', 'acme s.a.', 'Rival'),
      sharePct: fc.option(fc.integer({ min: 1, max: 100 })),
    }),
    { maxLength: 3 },
  );
  const anyFacts = fc.record({
    owners: anyStakes,
    parents: anyStakes,
    status: fc.constantFrom(...STATUSES),
    capacityMw: fc.integer({ min: 1, max: 5000 }),
  });
  const anyPlant = fc
    .tuple(anyFacts, fc.constantFrom(...Object.values(IN)))
    .map(([facts, location]) => ({ ...facts, ...location }));
  fc.assert(
    fc.property(fc.array(anyPlant, { minLength: 1 }), (plants) => {
      const { whole, byShare, withoutShare, countries } = getAcmePortfolio(plants);
      expect(countries.reduce((mw, { totals }) => mw + totals.capacityMw, 0)).toBe(
        whole.capacityMw,
      );
      expect(byShare.operatingCount + withoutShare.operatingCount).toBe(whole.operatingCount);
      expect(byShare.capacityMw + withoutShare.capacityMw).toBeLessThan(whole.capacityMw + 1e-6);
    }),
  );
});
