import { screen } from '@testing-library/react-native';
import { aPlant, createDatasetContent, IN } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { addPlants, createList, openCalculator, typeText } from '../../../test/userActions';
import { restartOnSavedTab, updateDataset } from './appHelpers';

const COAL_PLANT = aPlant({ name: 'Alpha', capacityMw: 1000 });
const WIND_PLANT = aPlant({ name: 'Bravo', ...IN.brazil, fuel: 'wind', capacityMw: 250 });

let services: ReturnType<typeof standInServices>;

beforeEach(async () => {
  services = standInServices([COAL_PLANT, WIND_PLANT, aPlant({ name: 'Charlie' })]);
  await launchApp(services);
});

describe('a list', () => {
  beforeEach(async () => {
    await createList('Watch list');
    await addPlants('Alpha', 'Bravo');
  });

  test('shows its total capacity, CO₂ and fuel mix', () => {
    expect(screen.getByTestId('figure:Total capacity')).toHaveTextContent(/1,250 MW/);
    expect(screen.getByTestId('figure:CO₂ a year')).toHaveTextContent(/4\.38 Mt.*Estimated/);
    expect(screen.getByTestId('fuel-mix')).toHaveTextContent(/Coal 80%.*Wind 20%/);
  });

  test('opens on the map with only its plants', async () => {
    await press('Show on map');

    expect(screen.getByTestId('map-summary')).toHaveTextContent(/^2 plants1,250 MW/);
  });

  test('is restored by Undo after it is deleted', async () => {
    await press('Rename or delete Watch list');
    await press('Delete');

    await press('Undo');

    await restartOnSavedTab(services);
    expect(screen.getByTestId('saved-list')).toHaveTextContent(/Watch list2 plants/);
  });

  test('shows a plant that the dataset dropped under its saved name', async () => {
    await updateDataset(services, createDatasetContent([COAL_PLANT]));
    await press('Watch list');

    expect(screen.getByTestId('missing-plant')).toHaveTextContent(
      /BravoPlant no longer in dataset/,
    );
  });

  test('lets the user remove a plant that the dataset dropped', async () => {
    await updateDataset(services, createDatasetContent([COAL_PLANT]));
    await press('Watch list');

    await press('Remove Bravo');

    expect(screen.getByRole('heading', { name: '1 plant' })).toBeVisible();
  });

  test('follows a plant whose id the dataset changed', async () => {
    const plants = [COAL_PLANT, { ...WIND_PLANT, id: 'wind-2' }];
    await updateDataset(
      services,
      createDatasetContent(plants, { renamedIds: { [WIND_PLANT.id]: 'wind-2' } }),
    );

    expect(screen.getByTestId('saved-list')).toHaveTextContent(/2 plants · 1,250 MW operating$/);
  });
});

describe('a calculation', () => {
  beforeEach(async () => {
    await openCalculator('Alpha');
    await typeText('Capacity factor', '0.25');
    await press('Save');
    await press('Save calculation');
  });

  test.each([
    ['changes its plant', [{ ...COAL_PLANT, capacityMw: 2000 }]],
    ['drops its plant', [WIND_PLANT]],
  ])('keeps its figures when the dataset %s', async (_change, plants) => {
    await updateDataset(services, createDatasetContent(plants));
    await press('Alpha');

    expect(screen.getByTestId('annual')).toHaveTextContent(/2,190,000 t/);
  });

  test('can be recalculated with the new dataset', async () => {
    await updateDataset(services, createDatasetContent([{ ...COAL_PLANT, capacityMw: 2000 }]));
    await press('Alpha');

    await press('Recalculate');

    expect(screen.getByTestId('annual')).toHaveTextContent(/4,380,000 t/);
  });
});

test('a failed write is reported and keeps the typed name', async () => {
  jest.spyOn(services.records, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await createList('Watch list');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Watch list');
});

test.each([
  ['damaged', '{"format":1,', /1 saved item could not be read/],
  ['newer', '{"format":2}', /1 saved item can only be opened by a newer version/],
])('a %s record is reported', async (_kind, recordText, expectedMessage) => {
  services.records.texts.set('saved/unreadable', recordText);

  await restartOnSavedTab(services);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
