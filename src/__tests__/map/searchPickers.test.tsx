import { act, fireEvent, screen } from '@testing-library/react-native';
import { aPlant, IN } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { createList, typeText } from '../../../test/userActions';

const PLANTS = [
  aPlant({ name: 'Belchatow', ...IN.poland, technologies: ['Lignite'] }),
  aPlant({ name: 'Small', countryCode: 'GBR', countryName: 'United Kingdom', capacityMw: 100 }),
  aPlant({ name: 'Large', ...IN.usa, capacityMw: 9000 }),
  ...Array.from({ length: 51 }, (_, index) => aPlant({ name: `Ash ${index}` })),
];

async function submitText(label: string, text: string) {
  await typeText(label, text);
  await act(async () => fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

async function openPlantPicker() {
  await createList('Coal');
  await press('Add plants');
}

beforeEach(() => launchApp(standInServices(PLANTS)));

test('the plant picker says when there are more matches', async () => {
  await openPlantPicker();
  await typeText('Search plants by name', 'ash');
  expect(screen.getByText(/^There are more matches/)).toBeOnTheScreen();
});

test('Enter in the plant picker chooses the first plant', async () => {
  await openPlantPicker();
  await submitText('Search plants by name', 'belchatov power plant');
  expect(screen.getByTestId('plant-choice')).toHaveTextContent(/Belchatow.*Added/);
});

test('Enter in the country picker chooses the first country', async () => {
  await press(/^Filter/);
  await press('Choose countries');
  await submitText('Search countries', 'polnad');
  await press('Done');
  expect(screen.getByText('Show 1 plant')).toBeOnTheScreen();
});

test('the country picker ranks the larger of two matches first', async () => {
  await press(/^Filter/);
  await press('Choose countries');
  await typeText('Search countries', 'united');
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/United States/);
});

test('the technology picker knows the synonyms of the search', async () => {
  await press(/^Filter/);
  await press('Choose technologies');
  await typeText('Search technologies', 'brown coal');
  expect(screen.getByRole('checkbox')).toHaveTextContent(/Lignite/);
});
