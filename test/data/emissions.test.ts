import { formatCo2Basis, getStatedCo2Basis } from '../../domain/citation/plantBasis';
import { findPlant, type Dataset } from '../../domain/dataset/dataset';
import { currentAnnualCo2T } from '../../domain/emissions/emissions';
import { getEmissionFactorLookup } from '../../domain/emissions/rates';
import type { Plant } from '../../domain/model/plant';
import { listMilestones } from '../../domain/timeline/milestones';
import { sumOf } from '../../domain/util/sum';
import { LABELLED_LINKS } from '../../server/dataset/co2/labelledLinks';
import { openPublished } from '../fixtures/sourceFiles';
import { REAL_DATA_DIR } from './realDataset';

let dataset: Dataset;
let plants: Plant[];

beforeAll(async () => {
  ({ dataset, plants } = await openPublished(REAL_DATA_DIR));
});

const getPlant = (id: string) => findPlant(dataset, id)!;
const sumMw = (selected: Plant[]) => sumOf(selected, (plant) => plant.operatingMw);

test.each([
  ['Bełchatów', 'coal-103216', 'Reported 2025', 25_103_854],
  ['Neurath', 'coal-101939', 'Reported 2025', 12_073_464],
  ['Mannheim', 'coal-101874', 'Reported 2025', 3_773_541],
  ['Boxberg III and IV', 'coal-101978', 'Reported 2025', 13_140_732],
  ['Loy Yang A', 'coal-100035', 'Reported 2024–25', 16_180_757],
  ['Callide B and, once, C', 'coal-100013', 'Reported 2024–25', 6_605_846],
  ['Linkou', 'coal-103544', 'Reported 2024', 15_672_000],
  ['Vindhyachal', 'coal-102371', 'Modelled 2025', 33_408_000],
])('%s (%s) is %s, %d t', (_, id, expectedBasis, expectedT) => {
  const plant = getPlant(id);

  expect(formatCo2Basis(plant.factors)).toBe(expectedBasis);
  expect(Math.round(currentAnnualCo2T(plant)!)).toBe(expectedT);
});

test('the shares of Tarong and Tarong North add up to their one report', () => {
  const shares = ['coal-100023', 'coal-100024'].map((id) => currentAnnualCo2T(getPlant(id))!);

  expect(shares[0] + shares[1]).toBeCloseTo(9_434_003, -1);
});

test.each([
  ['Sarroch', 'oilgas-408790'],
  ['Płock', 'oilgas-406377'],
])('%s does not take a report of its refinery', (_, id) => {
  expect(getPlant(id).factors.co2SourceId).not.toBe('ets');
});

test('every figure that is not scaled equals its year of the history, to the tonne', () => {
  const mismatches = plants.filter((plant) => {
    const { co2SourceId, co2Year, isCo2Scaled } = plant.factors;
    if (co2SourceId === null || isCo2Scaled) return false;
    const figure = plant.co2History.find(
      ({ sourceId, year }) => sourceId === co2SourceId && year === co2Year,
    );
    return figure?.co2T !== Math.round(currentAnnualCo2T(plant)!);
  });

  expect(mismatches.map(({ id }) => id)).toEqual([]);
});

test('90% of fossil MW have a reported or modelled figure', () => {
  const fossil = plants.filter(({ fuel }) => ['coal', 'gas', 'oil'].includes(fuel));
  const covered = fossil.filter(({ factors }) => getStatedCo2Basis(factors) !== 'estimated');

  expect(sumMw(covered) / sumMw(fossil)).toBeGreaterThan(0.9);
});

test('85% of EU, UK and Australian coal MW have a report of their own', () => {
  const euCodes = dataset.countryGroups.find(({ id }) => id === 'eu')!.countryCodes;
  const codes = [...euCodes, 'GBR', 'AUS'];
  const coal = plants.filter(
    ({ fuel, countryCode }) => fuel === 'coal' && codes.includes(countryCode),
  );
  const reported = coal.filter(({ factors }) => getStatedCo2Basis(factors) === 'reported');

  expect(sumMw(reported) / sumMw(coal)).toBeGreaterThan(0.85);
});

test.each([
  ['coal', 0.75, 1.45],
  ['gas', 0.35, 0.65],
] as const)('every country’s %s emits %d to %d t/MWh', (fuel, min, max) => {
  const getFactor = getEmissionFactorLookup(dataset);
  const outliers = dataset.countries
    .map(({ code }) => ({ code, factor: getFactor(code, [fuel]) }))
    .filter(({ factor }) => factor < min || factor > max);

  expect(outliers).toEqual([]);
});

test('every labelled link names plants of the dataset', () => {
  const ids = Object.values(LABELLED_LINKS).flatMap((links) =>
    links.flatMap(([, plantIds]) => plantIds),
  );

  expect(ids.filter((id) => findPlant(dataset, id)?.id !== id)).toEqual([]);
});

test('Bełchatów’s timeline starts with its announced closures', () => {
  expect(listMilestones(getPlant('coal-103216'), 2027)[0]).toEqual({
    label: 'Announced closure',
    value: '2030 to 2036',
    detail: '5,030 MW',
  });
});
