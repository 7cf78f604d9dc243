import { screen } from '@testing-library/react-native';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { SCATTERED_PLANTS, getTitles } from './helpers';

let services: ReturnType<typeof standInServices>;
const getRowOrder = () => getTitles('table-row').map((name) => name.split(' ')[0]);

beforeEach(async () => {
  services = standInServices(SCATTERED_PLANTS);
  await launchApp(services);
  await press('Table');
});

test.each([
  [[], ['Yangtze', 'Prairie', 'Rhine', 'Atlantic', 'Arctic']],
  [['Sort by CO₂'], ['Yangtze', 'Rhine', 'Prairie', 'Arctic', 'Atlantic']],
  [['Sort by name'], ['Arctic', 'Atlantic', 'Prairie', 'Rhine', 'Yangtze']],
  [['Sort by age'], ['Rhine', 'Arctic', 'Prairie', 'Atlantic', 'Yangtze']],
  [
    ['Sort by age', 'Sort by age, now descending'],
    ['Atlantic', 'Prairie', 'Arctic', 'Rhine', 'Yangtze'],
  ],
])('after pressing %j the order is %j', async (buttonNames, expectedOrder) => {
  for (const name of buttonNames) await press(name);

  expect(getRowOrder()).toEqual(expectedOrder);
});

test('the sort is kept after a visit to the map', async () => {
  await press('Sort by name');
  await press('Show map');
  await press('Table');
  expect(getRowOrder()).toEqual(['Arctic', 'Atlantic', 'Prairie', 'Rhine', 'Yangtze']);
});

test('the totals follow the filter and add up its rows', async () => {
  await press('Add filter: Coal');
  // 6,300 MW × 0.5 × 8,760 h × 1 t/MWh
  expect(screen.getByTestId('table-totals')).toHaveTextContent(/^3Plants6,300 MWCapacity27.6 Mt/);

  await press('Filters');
  await press('Retired');
  await press('Show 4 plants');
  expect(screen.getByTestId('table-totals')).toHaveTextContent(/^4Plants7,300 MWCapacity27.6 Mt/);
});

test('a total opens its method and source, for the filter', async () => {
  await press('Add filter: Coal');
  await press(/^27.6 Mt/);
  expect(screen.getByTestId('basis-sheet')).toHaveTextContent(/^27.6 MtCoal · .*Test Publisher/);
});

test('the export has the table’s plants in the table’s order', async () => {
  await press('Add filter: Coal');
  await press('Sort by name');
  await press('Export CSV');

  const [csv, fileName] = services.sharing.shareCsv.mock.calls[0];
  expect(csv.match(/\w+ (Coal|Gas|Wind)/g)).toEqual(['Arctic Coal', 'Rhine Coal', 'Yangtze Coal']);
  expect(fileName).toMatch(/coal.*\.csv$/i);
});

test('the result can be saved as a list named after the filter', async () => {
  await press('Add filter: Gas');
  await press('Add filter: Wind');
  await press('Save as list');
  await press('Create list');
  expect(screen.getByText('Saved to “Gas, Wind”')).toBeOnTheScreen();

  await press('Open');
  expect(getTitles('plant-row')).toEqual(['Prairie Gas', 'Atlantic Wind']);
});
