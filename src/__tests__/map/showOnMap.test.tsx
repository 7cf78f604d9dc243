import { screen } from '@testing-library/react-native';
import { createPlantFromUnits } from '../../../test/fixtures/fleets';
import { aPlant, IN } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { addPlants, createList, typeSearchQuery } from '../../../test/userActions';
import { getMarkerNames, pressText, SCATTERED_PLANTS } from './helpers';

const OWNED = aPlant({
  name: 'Cerrado Coal',
  ...IN.brazil,
  owners: [{ name: 'Energia SA', sharePct: 100 }],
});

const PARTLY_RETIRED = createPlantFromUnits(
  [{ capacityMw: 700 }, { capacityMw: 300, status: 'retired' }],
  { name: 'Partly Retired' },
);

beforeEach(() => launchApp(standInServices([...SCATTERED_PLANTS, OWNED, PARTLY_RETIRED])));

test('a list of operating plants has the same total on the map', async () => {
  await createList('Watch');
  await addPlants('Partly Retired');
  await press('Show on map');
  expect(screen.getByTestId('map-summary')).toHaveTextContent('1 plant700 MW operating');
});

test('a list with a retired plant has its total on the map as the operating part', async () => {
  await createList('Watch');
  await addPlants('Partly Retired', 'Deccan Coal');
  expect(screen.getByTestId('figure:Total capacity')).toHaveTextContent(/^700 MW/);
  await press('Show on map');
  expect(screen.getByTestId('map-summary')).toHaveTextContent('2 plants2,000 MW, 700 MW operating');
});

describe('Back after "Show on map"', () => {
  beforeEach(async () => {
    await press('Add filter: Gas');
    await typeSearchQuery('energia');
    await pressText('Energia SA');
    await press('Show on map');
    expect(getMarkerNames()).toEqual(['Cerrado Coal']);
    await press('Back to the previous view');
  });

  test('reopens the screen', () => {
    expect(screen.getByRole('button', { name: 'Show on map' })).toBeOnTheScreen();
  });

  test('restores the user’s filter', async () => {
    await press(/^Back$/);
    expect(getMarkerNames()).toEqual(['Prairie Gas']);
  });
});

describe('a list on the map', () => {
  beforeEach(async () => {
    await createList('Watch');
    await addPlants('Rhine Coal');
    await press('Show on map');
    await press('Saved');
  });

  test('follows a later edit', async () => {
    await pressText('Watch');
    await addPlants('Prairie Gas');
    await press(/^Back$/);
    await press('Map');
    expect(screen.getByTestId('map-summary')).toHaveTextContent('2 plants4,500 MW operating');
  });

  test('has no plants once it is deleted', async () => {
    await press('Rename or delete Watch');
    await press('Delete');
    await press('Map');
    expect(screen.getByLabelText('Remove filter: Deleted list')).toBeOnTheScreen();
    expect(getMarkerNames()).toEqual([]);
  });
});
