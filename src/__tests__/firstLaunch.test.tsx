import { screen } from '@testing-library/react-native';
import { aPlant } from '../../test/fixtures/plants';
import { press, startApp } from '../../test/launchApp';
import { standInServices } from '../../test/standIns/services';

test('offline on first launch, the app asks to connect, and Retry loads it', async () => {
  const services = standInServices([aPlant()]);
  services.api.failure = 'unreachable';
  startApp(services);
  expect(await screen.findByText('Connect once to download plant data')).toBeVisible();

  services.api.failure = null;
  await press('Retry');
  await press('Stats');
  expect(screen.getByRole('heading', { name: 'Stats' })).toBeVisible();
});
