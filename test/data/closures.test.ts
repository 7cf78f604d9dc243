import { openDataset, type Dataset } from '../../domain/dataset/dataset';
import { sumAmounts } from '../../domain/query/plantAmounts';
import { getCoalPhaseOut } from '../../domain/rankings/coal';
import {
  describeAnnouncement,
  groupRetirements,
  sumRetiringMw,
} from '../../domain/rankings/retirementRows';
import {
  DEFAULT_RETIREMENT_QUERY,
  findRetirements,
  listDuePlants,
} from '../../domain/rankings/retiringSoon';
import { openRealDataset, readReleasedText } from './realDataset';

const YEAR = 2027;

let dataset: Dataset;

beforeAll(async () => {
  dataset = await openRealDataset();
});

function findCoalRetirements(countryCode: string, source = dataset) {
  const retirements = findRetirements(source, YEAR, {
    ...DEFAULT_RETIREMENT_QUERY,
    fuels: ['coal'],
    countryCodes: [countryCode],
  });
  return { retirements, groups: groupRetirements(retirements, 'estimated') };
}

const getName = ({ row }: { row: number }) => dataset.plantAt(row).name;

test('Matimba’s row gives its announced years', () => {
  const [matimba] = findCoalRetirements('ZAF').groups.upcoming;

  expect(getName(matimba)).toBe('Matimba power station');
  expect(describeAnnouncement(dataset.plantAt(matimba.row), YEAR)).toBe('Announced 2038 to 2042');
});

test('Retiring Soon does not open with Matimba', () => {
  const retirements = findRetirements(dataset, YEAR, DEFAULT_RETIREMENT_QUERY);
  const firstRows = groupRetirements(retirements, 'estimated').upcoming.slice(0, 50);

  expect(firstRows.map(getName)).not.toContain('Matimba power station');
});

test('the three groups of US coal add up to its 42,395 MW', () => {
  const { retirements, groups } = findCoalRetirements('USA');

  expect(Object.values(groups).map(sumRetiringMw).map(Math.round)).toEqual([3219, 28_103, 11_073]);
  expect(Math.round(retirements.retiringMw)).toBe(42_395);
});

test('Serbia’s 2,000 MW are younger units at two old plants', () => {
  const { retirements, groups } = findCoalRetirements('SRB');

  expect(retirements).toMatchObject({ plantCount: 2, retiringMw: 2000 });
  expect(groups.longPast.map((entry) => [getName(entry), entry.retiringMw])).toEqual([
    ['Nikola Tesla power station', 1300],
    ['Kostolac power station', 700],
  ]);
});

test('India has 15,782 MW of coal due from 2027 to 2032', () => {
  const { retirements } = findCoalRetirements('IND');

  expect(sumAmounts(listDuePlants(retirements, 2027, 2032))).toBe(15_782);
});

test('all 3,500 MW of Dutch coal are announced to close', () => {
  const { countries } = getCoalPhaseOut(dataset, YEAR);

  expect(countries.find(({ country }) => country.code === 'NLD')?.fleet).toMatchObject({
    operatingMw: 3500,
    announcedMw: 3500,
  });
});

test('in the dataset of release 1.0.0, the rows of US coal add up to its 43,382 MW', () => {
  const released = openDataset(readReleasedText());

  const { groups } = findCoalRetirements('USA', released);

  expect(Math.round(sumRetiringMw(Object.values(groups).flat()))).toBe(43_382);
});
