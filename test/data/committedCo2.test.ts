import path from 'node:path';
import { readSheet } from 'read-excel-file/node';
import { selectFleet } from '../../domain/outlook/fleet';
import { getCommittedCo2T } from '../../domain/outlook/outlook';
import { DEFAULT_FILTER } from '../../domain/query/filter';
import { sumOf } from '../../domain/util/sum';
import { PROJECT_DIR } from '../../server/settings';
import { openRealDataset } from './realDataset';

async function readLifetimeCo2T() {
  const workbookPath = path.join(PROJECT_DIR, '../shared/data/gem-coal.xlsx');
  const [header, ...units] = await readSheet(workbookPath, 'Units');
  const operating = units.filter((cells) => cells[header.indexOf('Status')] === 'operating');
  const co2Index = header.indexOf('Lifetime CO2 (million tonnes)');
  return sumOf(operating, (cells) => Number(cells[co2Index])) * 1e6;
}

test('at GEM’s 35-year life, the world’s operating coal commits within 10% of GEM’s CO₂', async () => {
  const fleet = selectFleet(
    await openRealDataset(),
    { ...DEFAULT_FILTER, fuels: ['coal'] },
    { lifeChangeYears: -5, includesPlanned: false },
  );

  const ratio = getCommittedCo2T(fleet, 'operating') / (await readLifetimeCo2T());

  expect(Math.abs(ratio - 1)).toBeLessThan(0.1);
});
