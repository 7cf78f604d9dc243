import { createFleet, createStatistics } from '../../../test/fixtures/fleets';
import { aCountry, datasetOf } from '../../../test/fixtures/plants';
import type { CountryFacts } from '../../dataset/content';
import type { Plant } from '../../model/plant';
import { allCaveatsOf } from '../../rankings/caveats';
import { countryOf } from '../../rankings/countries';

function getCaveats(facts: Partial<CountryFacts>, otherPlants: Partial<Plant>[] = []) {
  const plants = createFleet('AAA', [{ fuel: 'hydro', capacityMw: 600 }, ...otherPlants]);
  const dataset = datasetOf(plants, { countries: [aCountry({ code: 'AAA', ...facts })] });
  return allCaveatsOf(countryOf(dataset, 'AAA')!);
}

const completeStatistics = createStatistics({ hydro: 600 }, { hydro: 2 });

test('a country is marked once under 60% of its capacity is listed', () => {
  expect(getCaveats({ national: createStatistics({ hydro: 1000 }, { hydro: 2 }) })).toEqual([]);
  expect(getCaveats({ national: createStatistics({ hydro: 1020 }, { hydro: 2 }) })).toMatchObject([
    { label: 'Only 59% of capacity listed', isSerious: true },
  ]);
});

test('a country is marked once under half of its fossil fleet is listed', () => {
  const national = createStatistics({ hydro: 600, gas: 200 }, { hydro: 3, gas: 1 });
  expect(getCaveats({ national }, [{ fuel: 'gas', capacityMw: 100 }])).toEqual([]);
  expect(getCaveats({ national }, [{ fuel: 'gas', capacityMw: 99 }])).toEqual([
    {
      label: 'Fossil plants missing',
      isSerious: true,
      text: expect.stringMatching(/200 MW.*only 99 MW.*25% of generation in 2024/),
    },
  ]);
});

test('a missing fossil fleet that hardly runs is marked more quietly', () => {
  const national = createStatistics(
    { hydro: 600, other_fossil: 50 },
    { hydro: 3, other_fossil: 0.01 },
  );
  expect(getCaveats({ national })).toMatchObject([
    { label: 'Idle fossil plants missing', isSerious: false },
  ]);
});

test.each([null, createStatistics({}, { hydro: 2 })])(
  'no national capacity is not full coverage',
  (national) => {
    expect(getCaveats({ national })).toMatchObject([{ label: 'Coverage unknown' }]);
  },
);

test('a conflict with Ember says which way it goes, also when Ember implies no CO₂ at all', () => {
  expect(getCaveats({ national: completeStatistics, conflictingCo2T: 5000 })).toMatchObject([
    { label: 'Ember implies more CO₂' },
  ]);
  expect(
    getCaveats({ national: completeStatistics, conflictingCo2T: 0 }, [{ fuel: 'oil' }]),
  ).toMatchObject([{ label: 'Ember implies less CO₂' }]);
});

test('a score that storage holds down says so', () => {
  expect(
    getCaveats({ national: completeStatistics }, [{ fuel: 'pumped_storage', capacityMw: 400 }]),
  ).toMatchObject([{ label: '40% is storage' }]);
});
