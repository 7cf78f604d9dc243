import { screen } from '@testing-library/react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { launchApp } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { openCalculator, typeText } from '../../../test/userActions';

test('check 4: 1,000 MW at factors 0.5 and 1.0 gives 4,380,000 t and 952,174 cars', async () => {
  await launchApp(standInServices([aPlant({ name: 'Rhine', fuel: 'coal', capacityMw: 1000 })]));
  await openCalculator('Rhine');

  await typeText('Capacity factor', '0.5');
  await typeText('Emission factor', '1.0');

  expect(screen.getByTestId('annual')).toHaveTextContent(/4,380,000 t/);
  expect(screen.getByTestId('cars')).toHaveTextContent(/952,174 cars/);
});
