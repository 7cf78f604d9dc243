import { screen } from '@testing-library/react-native';
import { createSnapshot } from '../../../test/fixtures/grid';
import { launchApp, press } from '../../../test/launchApp';
import { openLiveGrid, createServicesWithGrids } from '../../../test/liveGrid';

const UNAVAILABLE = 'Live data unavailable, try again';

test('check 9: in airplane mode with no snapshot, a country is unavailable until a retry works', async () => {
  const services = createServicesWithGrids(createSnapshot('DEU'));
  await openLiveGrid(services);

  services.api.failure = 'unreachable';
  await press(/Germany/);
  expect(await screen.findByText(UNAVAILABLE)).toBeVisible();

  services.api.failure = null;
  await press('Retry');
  expect(await screen.findByTestId('figure:Carbon intensity')).toHaveTextContent(/^300 g\/kWh/);
});

test('in airplane mode, a list that was never fetched is unavailable', async () => {
  const services = createServicesWithGrids(createSnapshot('DEU'));
  await launchApp(services);

  services.api.failure = 'unreachable';
  await press('Live Grid');
  expect(await screen.findByText(UNAVAILABLE)).toBeVisible();
});
