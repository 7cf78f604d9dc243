import { screen } from '@testing-library/react-native';
import { aPlant, createUnit } from '../../test/fixtures/plants';
import { launchApp, press } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';
import { openPlantProfile } from '../../test/userActions';

const UNITS = Array.from({ length: 20 }, (_, index) => createUnit({ name: `Unit ${index}` }));
const SITE = [
  aPlant({ id: 'coal', name: 'Barry Coal', units: UNITS, siblingIds: ['gas'] }),
  aPlant({ id: 'gas', name: 'Mobile Gas', fuel: 'gas', siblingIds: ['coal'] }),
];

async function pushFourProfiles() {
  for (const name of [/Mobile Gas/, /Barry Coal/, /Mobile Gas/, /Barry Coal/]) await press(name);
}

beforeEach(async () => {
  await launchApp(standInServices(SITE));
  await openPlantProfile('Barry Coal');
});

test('of five stacked pages, only four keep their content mounted', async () => {
  await pushFourProfiles();

  expect(screen.getAllByTestId('plant-timeline', { includeHiddenElements: true })).toHaveLength(4);
});

test('an expanded section is still expanded after a return from deep in the stack', async () => {
  await press('Show all 20 units');
  await pushFourProfiles();

  for (let count = 0; count < 4; count++) await press('Back');

  expect(screen.getAllByTestId('unit-row')).toHaveLength(20);
});
