import { screen } from '@testing-library/react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { launchApp } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { openCalculator } from '../../../test/userActions';

test('check 5: a plant with no commission year shows "Lifetime unavailable"', async () => {
  await launchApp(standInServices([aPlant({ name: 'Undated', commissionYear: null })]));

  await openCalculator('Undated');

  expect(screen.getByTestId('lifetime')).toHaveTextContent(/Lifetime unavailable/);
});
