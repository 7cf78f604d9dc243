import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { aPlant, IN } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { ListMapView } from '../../../test/standIns/ListMapView';
import { standInServices } from '../../../test/standIns/services';
import { typeSearchQuery } from '../../../test/userActions';
import { getMarkerNames, SCATTERED_PLANTS, pressText, getTitles } from './helpers';

const owned = aPlant({
  name: 'São Simão',
  ...IN.brazil,
  otherNames: ['Usina Grande'],
  owners: [{ name: 'Cerrado Energia', sharePct: 100 }],
});
const getCameraTarget = () => screen.UNSAFE_getByType(ListMapView).props.target;

const fireOnField = (eventName: string) =>
  act(async () => fireEvent(screen.getByRole('searchbox'), eventName));

let services: ReturnType<typeof standInServices>;
beforeEach(() => {
  services = standInServices([...SCATTERED_PLANTS, owned]);
  return launchApp(services);
});

async function relaunchAndOpenSearch() {
  screen.unmount();
  await launchApp(services);
  await fireOnField('focus');
}

test('a chosen plant is flown to and drawn, even though the filter leaves it out', async () => {
  await typeSearchQuery('deccan');
  await pressText('Deccan Coal');

  expect(getCameraTarget()).toMatchObject({ lat: IN.india.lat, lon: IN.india.lon });
  expect(screen.getByTestId('selected-marker')).toHaveTextContent('Selected: Deccan Coal');
  expect(screen.getByTestId('preview-card')).toHaveTextContent(
    /RetiredOutside the filter.*2015Closed/,
  );
});

test('a plant found by another name says which', async () => {
  await typeSearchQuery('grande usina');
  expect(screen.getByTestId('plant-row')).toHaveTextContent(/São Simão.*Also called Usina Grande/);
});

test('an owner leads to its page', async () => {
  await typeSearchQuery('cerrado');
  await pressText('Cerrado Energia');
  expect(screen.getByTestId('owner')).toHaveTextContent(/Cerrado Energia/);
});

test('a country can be shown on the map, fitted and with a chip that removes it', async () => {
  await typeSearchQuery('brazil');
  await press('Show Brazil on the map');
  expect(getMarkerNames()).toEqual(['São Simão']);
  expect(getCameraTarget()).toMatchObject({ west: IN.brazil.lon, north: IN.brazil.lat });

  await press('Remove filter: Brazil');
  expect(screen.getByTestId('map-summary')).toHaveTextContent(/^6 plants/);
});

test('a search that finds nothing says what to try', async () => {
  await typeSearchQuery('zzz');
  expect(screen.getByText('Check the spelling, or try fewer words.')).toBeOnTheScreen();
});

test("a company's row shows its capacity", async () => {
  await typeSearchQuery('cerrado');
  expect(screen.getByTestId('owner-result')).toHaveTextContent(/Cerrado Energia.*1,000 MW/);
});

test("a set's row has the totals that the map then shows", async () => {
  await typeSearchQuery('coal brazil');
  await screen.findByText('1 plant · 1,000 MW');

  await pressText('Coal, Brazil');

  expect(getMarkerNames()).toEqual(['São Simão']);
  expect(screen.getByTestId('map-summary')).toHaveTextContent(/^1 plant.*1,000 MW/);
});

test('Enter opens the first result', async () => {
  await typeSearchQuery('sao simoa');
  await fireOnField('submitEditing');
  expect(screen.getByTestId('selected-marker')).toHaveTextContent('Selected: São Simão');
});

test('results that leave a word out say so', async () => {
  await typeSearchQuery('deccan emissions');
  expect(screen.getByText('Results without “emissions”')).toBeOnTheScreen();
});

describe('recent results', () => {
  beforeEach(async () => {
    await typeSearchQuery('deccan');
    await pressText('Deccan Coal');
  });

  test('fill the empty field, also after a restart', async () => {
    await relaunchAndOpenSearch();
    expect(getTitles('plant-row')).toEqual(['Deccan Coal']);
  });

  test('stay cleared after a restart', async () => {
    await fireOnField('focus');
    await press('Clear recent results');
    await relaunchAndOpenSearch();
    expect(screen.getByText('Search the whole world')).toBeOnTheScreen();
  });
});

describe('Enter while the index is being built', () => {
  beforeEach(async () => {
    const owners = [{ name: 'Acme', sharePct: 100 }];
    const plants = Array.from({ length: 2000 }, (_, index) =>
      aPlant({ name: `P${index}`, owners }),
    );
    screen.unmount();
    await launchApp(standInServices([...plants, aPlant({ name: 'Acme Ridge' })]));
    fireEvent.changeText(screen.getByRole('searchbox'), 'acme');
    expect(screen.getByText('Searching…')).toBeOnTheScreen();
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  });

  test('opens the first result of the complete index', async () => {
    expect(await screen.findByTestId('owner')).toHaveTextContent(/^Acme/);
  });

  test('is cancelled by more typing', async () => {
    fireEvent.changeText(screen.getByRole('searchbox'), 'acme ridge');
    await waitForElementToBeRemoved(() => screen.queryByText('Searching…'));
    expect(getTitles('plant-row')).toEqual(['Acme Ridge']);
  });
});
