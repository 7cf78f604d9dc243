import { screen } from '@testing-library/react-native';
import { aPlant, createPlantWithUnits, IN } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { pressText } from './helpers';

const PLANTS = [
  aPlant({
    name: 'Itaipu',
    ...IN.brazil,
    fuel: 'hydro',
    capacityMw: 14_000,
    sharedWith: { countryCode: 'PRY', capacityMw: 7000 },
  }),
  aPlant({
    name: 'Calder Hall',
    fuel: 'nuclear',
    capacityMw: 240,
    status: 'retired',
    commissionYear: 1956,
    retiredYear: 2003,
  }),
  createPlantWithUnits([{}, { status: 'construction', capacityMw: 660, startYear: 2029 }], {
    name: 'Growing Coal',
    ...IN.india,
  }),
];

beforeEach(async () => {
  await launchApp(standInServices(PLANTS));
  await press('Filters');
});

async function showOnlyStatus(label) {
  await press(label, 'checkbox');
  await press('Operating', 'checkbox');
  await press('Show 1 plant');
}

test('under Paraguay, Itaipu’s row and the total both have Paraguay’s share', async () => {
  await press('Choose countries');
  await press('Paraguay');
  await press('Done');
  await press('Show 1 plant');
  await press('Table');
  expect(screen.getByTestId('table-row')).toHaveTextContent(/7,000 MW/);
  expect(screen.getByTestId('table-totals')).toHaveTextContent(/7,000 MW/);
});

describe('a table of retired plants', () => {
  beforeEach(async () => {
    await showOnlyStatus('Retired');
    await press('Table');
  });

  test('totals their capacity, and no CO₂', () => {
    expect(screen.getByTestId('table-totals')).toHaveTextContent(/^1Plant240 MWCapacity–/);
  });

  test('has the age at closure', () => {
    expect(screen.getByTestId('table-row')).toHaveTextContent(/47 yr$/);
  });
});

describe('under construction', () => {
  beforeEach(() => showOnlyStatus('Under construction'));

  test('a row has only the unbuilt MW, with no CO₂ or age', async () => {
    await press('Table');
    expect(screen.getByTestId('table-row')).toHaveTextContent(/Under construction.*660 MW––$/);
  });

  test('a card has only the unbuilt MW and their expected year', async () => {
    await pressText('Growing Coal');
    expect(screen.getByTestId('preview-card')).toHaveTextContent(
      /Under construction660 MWCapacity2029Expected\W*$/,
    );
  });
});
