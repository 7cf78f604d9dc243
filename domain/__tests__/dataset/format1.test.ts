import FORMAT_1_FILE from '../../../test/fixtures/plantFileFormat1.json';
import { findPlant, openDataset } from '../../dataset/dataset';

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
    technology: 'Subcritical',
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
