import FORMAT_1_FILE from '../../../test/fixtures/plantFileFormat1.json';
import { findPlant, openDataset } from '../../dataset/dataset';
import { validateDataset } from '../../dataset/validate';

// Devices hold files like this one. Never edit the fixture: add a migration instead.
test('a plant file of format 1 opens with its values unchanged', () => {
  const dataset = openDataset(JSON.stringify(FORMAT_1_FILE));

  expect(findPlant(dataset, 'ashfield')).toMatchObject({
    name: 'Ashfield',
    otherNames: ['灰田'],
    countryCode: 'DEU',
    continent: 'Europe',
    lat: 51,
    lon: 10,
    fuel: 'coal',
    technologies: ['Subcritical'],
    capacityMw: 100,
    commissionYear: 1980,
    factors: { capacityFactor: 0.5, emissionFactor: 1 },
    owners: [{ name: 'Ash AG', sharePct: 60 }],
    units: [
      { name: 'A', status: 'operating', announcedYear: 2030 },
      { name: 'B', status: 'retired', retiredYear: 2010 },
    ],
  });
  expect(findPlant(dataset, 'gorge')).toMatchObject({
    continent: 'South America',
    lat: -12,
    lon: -50,
    fuel: 'hydro',
    status: 'mothballed',
    commissionYear: null,
    sharedWith: { countryCode: 'PRY', capacityMw: 400 },
  });
});

test('a migrated file passes validation', () => {
  expect(() => validateDataset(openDataset(JSON.stringify(FORMAT_1_FILE)))).not.toThrow();
});

test('a format 1 figure from eGRID is reported, in the year of its edition', () => {
  const [source] = FORMAT_1_FILE.sources;
  const file = {
    ...FORMAT_1_FILE,
    sources: [source, { ...source, id: 'egrid', title: 'eGRID2023' }],
    factors: { ...FORMAT_1_FILE.factors, emissionFactorBasis: ['reported', 'default'] },
  };

  expect(findPlant(openDataset(JSON.stringify(file)), 'ashfield')?.factors).toMatchObject({
    co2Basis: 'reported',
    co2Year: 2023,
    co2SourceId: 'egrid',
  });
});
