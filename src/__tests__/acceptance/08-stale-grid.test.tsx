import { screen } from '@testing-library/react-native';
import { createSnapshot } from '../../../test/fixtures/grid';
import { openLiveGrid, createServicesWithGrids } from '../../../test/liveGrid';

test('check 8: in airplane mode after one fetch, the last chart shows with its time and a stale label', async () => {
  const services = createServicesWithGrids(createSnapshot('DEU'));
  const online = await openLiveGrid(services, 'Germany');
  expect(screen.queryByText(/Stale/)).toBeNull();
  online.unmount();

  services.api.failure = 'unreachable';
  await openLiveGrid(services, 'Germany');

  expect(screen.getByRole('adjustable', { name: /over 24 hours/ })).toHaveAccessibilityValue({
    text: '15 Jun, 13:00–14:00: Coal 3,000 MW, Wind 7,000 MW',
  });
  expect(screen.getByTestId('grid-headline')).toHaveTextContent(/15 Jun, 13:00–14:00Berlin time/);
  expect(screen.getByText('Stale: refresh failed')).toBeVisible();
});
