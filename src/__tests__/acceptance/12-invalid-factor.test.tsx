import { screen } from '@testing-library/react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { launchApp } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { openCalculator, typeText } from '../../../test/userActions';

test('check 12: a capacity factor of 1.4 shows an inline error and disables Save', async () => {
  await launchApp(standInServices([aPlant({ name: 'Rhine' })]));
  await openCalculator('Rhine');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();

  await typeText('Capacity factor', '1.4');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number from 0 to 1/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
