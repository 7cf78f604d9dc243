import { createEtsEntry, createNgerRow } from '../../../test/fixtures/registryFiles';
import { createCoalRow } from '../../../test/fixtures/sourceRows';
import { buildFromTables } from './helpers';

test('the reports of an Australian facility that was sold during the year are summed', async () => {
  const location = { 'Country/area': 'Australia', Latitude: -24, Longitude: 150 };
  const { findByName } = await buildFromTables({
    gem: [createCoalRow(1, 'Ashfield power station', location)],
    nger: [300_000, 100_000].map((co2T) =>
      createNgerRow('Ashfield Power Station', {
        'Electricity production (MWh)': co2T,
        'Total scope 1 emissions \n(t CO2-e)': co2T,
      }),
    ),
  });

  expect(findByName('Ashfield')[0].co2History).toMatchObject([{ year: 2025, co2T: 400_000 }]);
});

test.each([
  [{ 'Primary fuel': 'Blak Coal' }, 'unknown fuel "blak coal"'],
  [{ Type: 'G' }, 'unknown type "G"'],
])('an Australian row with %j stops the build', async (cells, expectedMessage) => {
  const nger = [createNgerRow('Ashfield', cells)];

  await expect(buildFromTables({ nger })).rejects.toThrow(expectedMessage);
});

test('an ETS registry code that would not join the other files stops the build', async () => {
  const ets = [createEtsEntry('Ashfield', { registryCode: 'de' })];

  await expect(buildFromTables({ ets })).rejects.toThrow('must be two capital letters');
});
