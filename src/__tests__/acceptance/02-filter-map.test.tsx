import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';
import { getMarkerNames, SCATTERED_PLANTS } from '../map/helpers';

test('check 2: filtering by coal and Europe leaves only coal markers in Europe', async () => {
  await launchApp(standInServices(SCATTERED_PLANTS));
  expect(getMarkerNames()).toHaveLength(5);

  await press('Filters');
  await press('Coal', 'checkbox');
  await press('Europe');
  await press('Show 2 plants');

  expect(getMarkerNames()).toEqual(['Arctic Coal', 'Rhine Coal']);
});
