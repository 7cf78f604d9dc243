import { screen } from '@testing-library/react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { addPlants, openPlantProfile } from '../../../test/userActions';

test('check 6: adding a fifth plant to Compare shows "Remove a plant first"', async () => {
  const plantNames = ['Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo'];
  await launchApp(standInServices(plantNames.map((name) => aPlant({ name }))));
  await press('Saved');
  await press('Compare');
  await addPlants('Alpha', 'Bravo', 'Charlie', 'Delta');
  await press('Back');
  await press('Map');
  await openPlantProfile('Echo');

  await press('Add to Compare');

  expect(screen.getByText('Remove a plant first')).toBeOnTheScreen();
  await press('Open');
  expect(screen.getAllByTestId('compare-column')).toHaveLength(4);
});
