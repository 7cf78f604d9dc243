import { screen } from '@testing-library/react-native';
import type { GridSnapshot } from '../domain/grid/wire';
import { GridListView } from '../src/screens/liveGrid/GridListView';
import type { Services } from '../src/services/Services';
import { aPlant } from './fixtures/plants';
import { launchApp, press } from './launchApp';
import { standInServices } from './standIns/services';

const LIST_END = /^(Direct CO₂ of domestic generation in each|No live grid matches)/;

/** A fresh install whose server has these live grids. */
export function createServicesWithGrids(...snapshots: GridSnapshot[]) {
  const services = standInServices([aPlant()]);
  services.api.snapshots = snapshots;
  return services;
}

export async function waitForRefresh() {
  await screen.findByRole('button', { name: 'Refresh', busy: false });
  // Sections and rows mount in later tasks, so this waits for the end of the page or list.
  if (screen.queryByTestId('grid-headline')) await screen.findByTestId('fact:Generation');
  else if (screen.UNSAFE_queryByType(GridListView))
    await screen.findByText(LIST_END, { includeHiddenElements: true });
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
