import { screen } from '@testing-library/react-native';
import { aPlant, createPlantWithUnits } from '../../test/fixtures/plants';
import { createReportedFactors } from '../../test/fixtures/savedItems';
import { launchApp, press } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';
import { pickPlant, typeText } from '../../test/userActions';

// The defaults for gas are a capacity factor of 0.38 and 0.45 t/MWh.
const GAS_PLANT = aPlant({ name: 'Prairie', fuel: 'gas', capacityMw: 1000, commissionYear: 2017 });

const OTHER_PLANTS = [
  aPlant({
    name: 'Verified',
    factors: createReportedFactors({ capacityFactor: 1, emissionFactor: 2.1234 }),
  }),
  aPlant({ name: 'Future', status: 'construction', commissionYear: 2026 }),
  createPlantWithUnits(
    [{ startYear: 2017 }, { status: 'retired', startYear: 1960, retiredYear: 2000 }],
    { name: 'Rebuilt' },
  ),
];

async function changePlant(plantName: string) {
  await press('Change plant');
  await pickPlant(plantName);
}

beforeEach(async () => {
  await launchApp(standInServices([GAS_PLANT, ...OTHER_PLANTS]));
  await press('Saved');
  await press('Calculator');
  await press('Choose a plant');
  await pickPlant('Prairie');
});

test('a searched plant is calculated with its own factors', () => {
  expect(screen.getByTestId('annual')).toHaveTextContent(/1,497,960 t/);
  expect(screen.getByTestId('lifetime')).toHaveTextContent(/14,979,600 t10 years at today’s rate/);
});

test('annual CO₂ is converted to cars, homes and trees', () => {
  expect(screen.getByTestId('cars')).toHaveTextContent(/325,643 cars/);
  expect(screen.getByTestId('homes')).toHaveTextContent(/199,728 homes/);
  expect(screen.getByTestId('trees')).toHaveTextContent(/68,089,091 trees/);
});

test('each factor names its basis', () => {
  expect(screen.getAllByText('World default for this fuel')).toHaveLength(2);
});

test.each(['0,5', '.5', ' 0.5 '])('the capacity factor "%s" is read as 0.5', async (text) => {
  await typeText('Capacity factor', text);

  expect(screen.getByTestId('annual')).toHaveTextContent(/1,971,000 t/);
});

test.each([
  ['Capacity factor', '', /from 0 to 1/],
  ['Capacity factor', 'half', /from 0 to 1/],
  ['Emission factor', '-0.1', /0 or more/],
  ['Emission factor', '1e308', /too large/],
])('%s "%s" shows an error and disables Save', async (label, text, expectedError) => {
  await typeText(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an emission factor above 2.5 is accepted with a hint about its unit', async () => {
  await typeText('Emission factor', '450');

  expect(screen.getByText(/t\/MWh, not g\/kWh/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('Reset restores the factor of the plant', async () => {
  await typeText('Capacity factor', '0.9');

  await press('Reset capacity factor');

  expect(screen.getByLabelText('Capacity factor')).toHaveDisplayValue('0.38');
});

test('a reported plant opens on its reported figure, with no hint about units', async () => {
  await changePlant('Verified');

  expect(screen.getByTestId('annual')).toHaveTextContent(/^Annual CO₂18,600,984 t/);
  expect(screen.getByTestId('annual-basis')).toHaveTextContent('Reported 2025');
  expect(screen.queryByText(/not g\/kWh/)).toBeNull();
});

test('a figure from a typed factor is not called reported', async () => {
  await changePlant('Verified');

  await typeText('Capacity factor', '0.5');

  expect(screen.getByTestId('annual-basis')).toHaveTextContent('Your factors');
});

test('an unbuilt plant shows what it would emit, and no lifetime', async () => {
  await changePlant('Future');

  expect(screen.getByTestId('annual')).toHaveTextContent(/it would emit once built4,380,000 t/);
  expect(screen.getByTestId('lifetime')).toHaveTextContent(/unavailableThe plant is not built yet/);
});

test('the unit-by-unit sum includes retired units', async () => {
  await changePlant('Rebuilt');

  expect(screen.getByTestId('lifetime-by-unit')).toHaveTextContent(
    /109,500,000 t.*1 retired unit included/,
  );
});
