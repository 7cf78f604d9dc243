import { screen, within } from '@testing-library/react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';

test('check 11: Largest has 50 rows, sorted by capacity, descending', async () => {
  const shuffledMw = Array.from({ length: 60 }, (_, index) => 101 + ((index * 37) % 60));
  const plants = shuffledMw.map((capacityMw, index) =>
    aPlant({ name: `Plant ${index}`, capacityMw, lon: index }),
  );
  const closed = aPlant({ name: 'Closed', capacityMw: 900, status: 'retired' });
  await launchApp(standInServices([...plants, closed]));
  await press('Leaderboards');
  await press('Largest');

  const shown = screen
    .getAllByTestId('plant-row')
    .map((row) => within(row).getByText(/MW$/).props.children);
  expect(shown).toEqual(Array.from({ length: 50 }, (_, index) => `${160 - index} MW`));
});
