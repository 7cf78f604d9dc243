import { screen } from '@testing-library/react-native';
import type { GridSnapshot } from '../domain/grid/wire';
import type { Services } from '../src/services/Services';
import { aPlant } from './fixtures/plants';
import { launchApp, press } from './launchApp';
import { standInServices } from './standIns/services';

/** A fresh install whose server has these live grids. */
export function createServicesWithGrids(...snapshots: GridSnapshot[]) {
  const services = standInServices([aPlant()]);
  services.api.snapshots = snapshots;
  return services;
}

export async function waitForRefresh() {
  await screen.findByRole('button', { name: 'Refresh', busy: false });
  // A grid's sections mount one by one after the response arrives, and its source is the last.
  if (screen.queryByTestId('grid-headline')) await screen.findByTestId('fact:Generation');
}

/** Starts the app on the list, or on one country's grid, and waits for the server's answer. */
export async function openLiveGrid(services: Services, countryName?: string) {
  const app = await launchApp(services);
  await press('Live Grid');
  await waitForRefresh();
  if (countryName) {
    await press(new RegExp(countryName));
    await waitForRefresh();
  }
  return app;
}
