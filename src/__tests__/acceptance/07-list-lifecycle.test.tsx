import { screen } from '@testing-library/react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { addPlants, createList, typeText } from '../../../test/userActions';

test('check 7: Saved is empty again after a list is created, filled, renamed and deleted', async () => {
  await launchApp(standInServices([aPlant({ name: 'Alpha' }), aPlant({ name: 'Bravo' })]));
  await press('Saved');
  expect(screen.getByText('Nothing saved yet')).toBeVisible();

  await createList('Coal EU');
  await addPlants('Alpha', 'Bravo');
  await press('Back');
  expect(screen.getByTestId('saved-list')).toHaveTextContent(/Coal EU2 plants/);

  await press('Rename or delete Coal EU');
  await press('Rename');
  await typeText('Name', 'Coal Europe');
  await press('Save name');
  expect(screen.getByTestId('saved-list')).toHaveTextContent(/Coal Europe2 plants/);

  await press('Rename or delete Coal Europe');
  await press('Delete');
  expect(screen.getByText('Nothing saved yet')).toBeVisible();
});
