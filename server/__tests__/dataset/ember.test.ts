import { findCountry } from '../../../domain/dataset/dataset';
import { createEmberRow, type Cells } from '../../../test/fixtures/sourceRows';
import { buildFromTables } from './helpers';

async function buildStatistics(...ember: Cells[]) {
  return findCountry((await buildFromTables({ ember })).dataset, 'DEU')?.national;
}

test('a country has generation and capacity by year from 2000', async () => {
  const statistics = await buildStatistics(
    createEmberRow('DEU', 'Coal', 0.3, 1, 1999),
    createEmberRow('DEU', 'Coal', 0.2, 0.7, 2000),
    createEmberRow('DEU', 'Coal', 0.1, 0.35, 2001),
    createEmberRow('DEU', 'Other fossil', 0.1, 0.3, 2001),
  );

  expect(statistics).toEqual({
    capacityYear: 2001,
    capacityMw: { coal: 100, other_fossil: 100 },
    years: [2000, 2001],
    generationTwh: { coal: [0.7, 0.35], other_fossil: [null, 0.3] },
    capacityMwByYear: { coal: [200, 100], other_fossil: [null, 100] },
  });
});

test('aggregates, imports and negative figures are not generation', async () => {
  const statistics = await buildStatistics(
    createEmberRow('DEU', 'Coal', 1, 4),
    { ...createEmberRow('DEU', 'Fossil', 1, 4), 'Is aggregated source': 'True' },
    createEmberRow(null, 'Coal', 9, 40),
    createEmberRow('DEU', 'Net imports', null, 2),
    createEmberRow('DEU', 'Other fossil', 1, -0.5),
  );

  expect(statistics?.generationTwh).toEqual({ coal: [4] });
});

test('a year with the capacity of only some fuels is not the capacity year', async () => {
  const statistics = await buildStatistics(
    createEmberRow('DEU', 'Coal', 1, 4, 2024),
    createEmberRow('DEU', 'Coal', null, 4, 2025),
    createEmberRow('DEU', 'Solar', 2, 2, 2025),
  );

  expect(statistics).toMatchObject({ capacityYear: 2024, capacityMw: { coal: 1000 } });
});

test('a misspelt fuel stops the build', async () => {
  await expect(buildStatistics(createEmberRow('DEU', 'Caol', 1, 4))).rejects.toThrow(
    'row 2: unknown fuel "Caol"',
  );
});
