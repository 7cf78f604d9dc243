import { screen } from '@testing-library/react-native';
import FORMAT_1_FILE from '../../../test/fixtures/plantFileFormat1.json';
import FORMAT_1_RECORDS from '../../../test/fixtures/savedFormat1.json';
import { press } from '../../../test/launchApp';
import { storeFormat1Data } from '../../../test/standIns/format1Device';
import { LINK_TABLE, type LinkName } from '../../screens/links/linkTable';
import { createServices, launchWithUrl, receiveUrl } from './helpers';

const [list, comparison, calculation] = Object.values(FORMAT_1_RECORDS).map(({ item }) => item);

/** For screens that need an id or have several views. Any other screen opens by its bare path. */
const PATHS: Partial<Record<LinkName, string[]>> = {
  Map: ['map?year=2005', 'map?year=2040&size=co2&mode=table'],
  CountryGrid: ['grid/DEU'],
  Leaderboards: ['largest', 'oldest', 'emitters', 'polluting', 'cleanest', 'companies'].map(
    (board) => `leaderboards/${board}`,
  ),
  Plant: ['plant/ashfield', 'plant/gorge'],
  Country: ['country/DEU', 'country/PRY'],
  // Format 1 has no regions.
  Region: [],
  Area: ['area/world', 'area/continent:Europe'],
  Owner: ['company/Ash%20AG'],
  Holdings: ['holdings/Ash%20AG'],
  Transition: ['transition', 'transition/pace', 'transition/coal', 'transition/renewables'],
  RetiringSoon: ['retiring', 'retiring?basis=announced'],
  Outlook: ['outlook', `outlook/changes?list=${list.id}`, 'outlook/co2?company=Ash%20AG'],
  BeingBuilt: ['being-built', 'being-built?by=company'],
  Compare: ['compare?plants=ashfield,gorge', `compare?saved=${comparison.id}`],
  Calculator: ['calculator/ashfield', `calculator?saved=${calculation.id}`],
  PlantList: [`list/${list.id}`],
};

test('every screen opens offline on a stored format 1 file', async () => {
  const services = createServices();
  services.api.failure = 'unreachable';
  storeFormat1Data(services, JSON.stringify(FORMAT_1_FILE));
  await launchWithUrl(services);

  const paths = Object.entries(LINK_TABLE).flatMap(
    ([name, { path }]) => PATHS[name as LinkName] ?? path,
  );
  const failedPaths: string[] = [];
  for (const path of paths) {
    await receiveUrl(`wattglobe://${path}`);
    if (screen.queryByText(/^This (screen could not be shown|link cannot be opened)/)) {
      failedPaths.push(path);
    }
    if (screen.queryByLabelText('Back')) await press(/^Back$/);
  }

  expect(failedPaths).toEqual([]);
}, 60_000);
