import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { press } from './launchApp';
import { readCsv } from './readCsv';
import type { standInServices } from './standIns/services';

export async function typeText(label: string | RegExp, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function typeSearchQuery(query: string) {
  return typeText('Search plants, owners and countries', query);
}

/** Searches the map for `plantName` and opens the profile of the first result. */
export async function openPlantProfile(plantName: string) {
  await typeSearchQuery(plantName);
  fireEvent.press(screen.getAllByTestId('plant-row')[0]);
  fireEvent.press(within(screen.getByTestId('preview-card')).getByText(plantName));
  await screen.findByText('Plant Profile');
}

export async function openCalculator(plantName: string) {
  await openPlantProfile(plantName);
  await press('Calculator');
}

/** Searches the open plant picker for `plantName` and presses the first result. */
export async function pickPlant(plantName: string) {
  await typeText('Search plants by name', plantName);
  await act(async () => fireEvent.press(screen.getAllByTestId('plant-choice')[0]));
}

/** Adds plants to the open list or comparison. */
export async function addPlants(...plantNames: string[]) {
  await press('Add plants');
  for (const plantName of plantNames) await pickPlant(plantName);
  await press('Done');
}

/** Creates an empty list from the Saved tab, which opens its screen. */
export async function createList(listName: string) {
  await press('Saved');
  await press('New list');
  await typeText('Name', listName);
  await press('Create list');
}

/** Presses "Export CSV" and returns the rows of the shared file. */
export async function exportRows({ sharing }: ReturnType<typeof standInServices>) {
  await press('Export CSV');
  await waitFor(() => expect(sharing.shareCsv).toHaveBeenCalled());
  return readCsv(sharing.shareCsv.mock.calls[0][0]);
}
