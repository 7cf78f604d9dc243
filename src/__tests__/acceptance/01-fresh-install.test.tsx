import { act, screen, waitFor } from '@testing-library/react-native';
import { aPlant, IN } from '../../../test/fixtures/plants';
import { press, startApp } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';

test('a fresh install shows progress, then markers, and Stats counts the plants of the dataset', async () => {
  const services = standInServices([
    aPlant({ name: 'Rhine', ...IN.germany }),
    aPlant({ name: 'Ganges', ...IN.india }),
    aPlant({ name: 'Ohio', ...IN.usa, status: 'retired' }),
  ]);
  let finishDownload = () => {};
  services.api.delay = new Promise<void>((resolve) => (finishDownload = resolve));
  startApp(services);

  await waitFor(() =>
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 }),
  );
  await act(async () => finishDownload());

  expect(await screen.findByText(/Rhine/)).toBeVisible();
  expect(screen.getByText(/Ganges/)).toBeVisible();
  expect(screen.queryByLabelText('Downloading plant data')).toBeNull();

  await press('Stats');
  expect(services.api.packed.meta.plantCount).toBe(3);
  expect(await screen.findByTestId('fact:Plants listed')).toHaveTextContent(/^Plants listed3\D/);
});
