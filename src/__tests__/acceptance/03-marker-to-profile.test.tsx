import { screen } from '@testing-library/react-native';
import { aPlant } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { pressText } from '../map/helpers';

test('check 3: a marker opens a card, and the card opens the plant’s profile', async () => {
  const plant = aPlant({
    name: 'Rhine Coal',
    capacityMw: 2146,
    commissionYear: 1975,
    lat: 51.0365,
    lon: 6.6133,
    owners: [{ name: 'Rhine Power AG', sharePct: null }],
  });
  await launchApp(standInServices([plant]));

  await pressText('Rhine Coal');
  expect(screen.getByTestId('preview-card')).toHaveTextContent(
    /Rhine Coal.*Coal · Germany.*2,146 MW/,
  );
  await press(/Coal · Germany/);

  expect(screen.getByTestId('figure:Capacity')).toHaveTextContent(/2,146 MW/);
  expect(screen.getByText('Rhine Power AG')).toBeOnTheScreen();
  expect(screen.getByText('1975')).toBeOnTheScreen();
  expect(screen.getByText('51.0365° N, 6.6133° E')).toBeOnTheScreen();
});
