import type { Dataset } from '../../domain/dataset/dataset';
import { splitCells, unpackText } from '../../domain/dataset/textColumn';
import { findCompany } from '../../domain/owners/companyTable';
import { computePortfolio } from '../../domain/owners/portfolio';
import { rankGroups } from '../../domain/owners/ranking';
import { DEFAULT_FILTER, type Filter } from '../../domain/query/filter';
import { selectPlants } from '../../domain/query/selection';
import { computeTotals } from '../../domain/query/totals';
import { companyKey } from '../../domain/util/fold';
import { sumOf } from '../../domain/util/sum';
import { COMPANY_CORRECTIONS } from '../../server/dataset/companies/corrections';
import { openRealDataset } from './realDataset';

let dataset: Dataset;

beforeAll(async () => {
  dataset = await openRealDataset();
});

const getPortfolio = (name: string) => computePortfolio(dataset, name, 2027)!;

test.each([
  ['Eskom', 'Eskom Holdings SOC Ltd', 52],
  ['EDF', 'Electricité de France SA', 126],
  ['PLN', 'PT PLN (Persero)', 42],
  ['Vattenfall', 'Vattenfall AB', 25],
  ['China Energy', 'China Energy Investment Corp', 234],
  ['Drax', 'Drax Group PLC', 3],
])('"%s" is the group %s, with %d GW', (alias, expectedName, expectedGw) => {
  const { name, holders, totals } = getPortfolio(alias);
  expect([name, holders, Math.round(totals.operating.capacityMw / 1000)]).toEqual([
    expectedName,
    [],
    expectedGw,
  ]);
});

test("Koeberg's owner has the CO₂ of Eskom's coal fleet", () => {
  const koeberg = dataset.plantAt(unpackText(dataset.names).indexOf('Koeberg nuclear power plant'));
  expect(getPortfolio(koeberg.owners[0].name).totals.operating.annualCo2T).toBeGreaterThan(150e6);
});

test("Shenhua and GD Power are China Energy's largest subsidiaries", () => {
  expect(getPortfolio('China Energy').subsidiaries.slice(0, 2)).toMatchObject([
    { name: 'China Shenhua Energy Co Ltd' },
    { name: 'GD Power Development Co Ltd' },
  ]);
});

test("Drax Group has Drax's biomass units and Cruachan", () => {
  expect(getPortfolio('Drax Group PLC').totals.operating.mwByFuel).toMatchObject({
    biomass: 2580,
    pumped_storage: 440,
  });
});

test.each<[string, number, Partial<Filter>]>([
  ['operating MW', 90, {}],
  ['operating coal', 95, { fuels: ['coal'] }],
  ['coal being built', 90, { fuels: ['coal'], statuses: ['construction'] }],
])('of all %s, the groups hold between %d%% and all', (_, minPct, criteria) => {
  const filter = { ...DEFAULT_FILTER, ...criteria };
  const selection = selectPlants(dataset, filter);
  const heldMw = sumOf(rankGroups(dataset, filter, 'capacityMw'), ({ capacityMw }) => capacityMw);
  const heldPct = (100 * heldMw) / computeTotals(selection.dataset, selection.rows).capacityMw;
  expect(heldPct).toBeGreaterThan(minPct);
  expect(heldPct).toBeLessThanOrEqual(100);
});

test('no state or fund manager is among the 100 largest groups', () => {
  const names = rankGroups(dataset, DEFAULT_FILTER, 'capacityMw', 100).map(({ name }) => name);
  expect(
    names.filter((name) => /government|state-owned|blackrock|vanguard|\bfund\b/i.test(name)),
  ).toEqual([]);
});

test('no two companies differ only in case, accents or punctuation', () => {
  const names = unpackText(dataset.companies);
  expect(new Set(names.map(companyKey)).size).toBe(names.length);
});

test('no name or alias is labelled as a private person', () => {
  const aliases = unpackText(dataset.companyAliases!).flatMap(splitCells);
  const isPerson = (name: string) =>
    /^private (owner|investor|individual)|natural person|revocable trust/i.test(name);
  expect([...unpackText(dataset.companies), ...aliases].filter(isPerson)).toEqual([]);
});

test('every company that the corrections add to is in the dataset', () => {
  const names = COMPANY_CORRECTIONS.flatMap((row) => (row.isGroupBoundary ? [] : row.name));
  expect(names.filter((name) => findCompany(dataset, name) === undefined)).toEqual([]);
});
