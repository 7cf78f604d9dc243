import { act, screen } from '@testing-library/react-native';
import { press } from '../../../test/launchApp';
import { addPlants, createList, typeText } from '../../../test/userActions';
import { getMarkerNames } from '../map/helpers';
import { createServices, launchWithUrl, receiveUrl, sendLink, startWithUrl } from './helpers';

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

function expectComparedPlants(...plantNames: string[]) {
  const columns = screen.getAllByTestId('compare-column');
  expect(columns).toHaveLength(plantNames.length);
  plantNames.forEach((name, index) => expect(columns[index]).toHaveTextContent(new RegExp(name)));
}

describe('a cold start', () => {
  test('opens the linked plant, also by an id of an earlier release', async () => {
    await launchWithUrl(createServices(), 'wattglobe://plant/old-rhine');
    expectHeading('Rhine Coal');
  });

  test('puts the tabs under the linked screen', async () => {
    await launchWithUrl(createServices(), 'wattglobe://sources');
    await press('Back');
    expect(await screen.findByLabelText('Stats')).toBeOnTheScreen();
  });

  test('explains a bad link', async () => {
    await launchWithUrl(createServices(), 'wattglobe://map?fuels=unobtainium');
    expect(screen.getByText(/does not understand “fuels=unobtainium”/)).toBeOnTheScreen();
  });
});

describe('before the first download', () => {
  test('the launch link opens after a failed attempt and Retry', async () => {
    const services = createServices();
    services.api.failure = 'unreachable';
    startWithUrl(services, 'wattglobe://plant/rhine-coal');
    await screen.findByText('Connect once to download plant data');

    services.api.failure = null;
    await press('Retry');

    expect(await screen.findByRole('heading', { name: 'Rhine Coal' })).toBeOnTheScreen();
  });

  test('a link that arrives during the download opens after it', async () => {
    const services = createServices();
    let finishDownload = () => {};
    services.api.delay = new Promise<void>((resolve) => (finishDownload = resolve));
    startWithUrl(services, null);
    await screen.findByRole('progressbar');

    await receiveUrl('wattglobe://plant/prairie-gas');
    await act(async () => finishDownload());

    expect(await screen.findByRole('heading', { name: 'Prairie Gas' })).toBeOnTheScreen();
  });
});

describe('while the app runs', () => {
  let services: ReturnType<typeof createServices>;
  beforeEach(() => launchWithUrl((services = createServices())));

  test('a link to a tab replaces all of its params', async () => {
    await receiveUrl('wattglobe://leaderboards/largest?fuel=gas');
    await receiveUrl('wattglobe://leaderboards/oldest');
    expect(await sendLink(services)).toBe('wattglobe://leaderboards/oldest');
  });

  test('Back from a linked map restores the user’s filter', async () => {
    await press('Add filter: Gas');
    await receiveUrl('wattglobe://map?fuels=wind');
    expect(getMarkerNames()).toEqual(['Atlantic Wind']);

    await press('Back to the previous view');
    expect(getMarkerNames()).toEqual(['Prairie Gas']);
  });

  test('a link to a tab asks about an unsaved edit deep in the stack', async () => {
    await receiveUrl('wattglobe://calculator/rhine-coal');
    for (const name of ['Save', 'Save calculation', 'View', /^Rhine Coal/]) await press(name);
    await typeText('Capacity factor', '0.9');
    for (const path of ['backup', 'deleted', 'import']) await receiveUrl(`wattglobe://${path}`);
    // react-native-screens freezes a covered screen from a timer.
    await act(() => new Promise((resolve) => setTimeout(resolve, 50)));

    await receiveUrl('wattglobe://stats');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the coal ranking is sent with its sort', async () => {
    await receiveUrl('wattglobe://transition/coal');
    await press('Closing', 'radio');
    expect(await sendLink(services)).toBe('wattglobe://transition/coal?sort=closing');
  });

  test('a link to an unknown plant names it', async () => {
    await receiveUrl('wattglobe://plant/coal-0');
    expect(screen.getByText(/“coal-0” is not in your plant data/)).toBeOnTheScreen();
  });

  test('a map link opens the same view on another phone', async () => {
    await receiveUrl('wattglobe://map?camera=39,-98,5');
    await press('Add filter: Gas');
    await press('CO₂');
    const url = await sendLink(services);
    expect(url).toBe('wattglobe://map?fuels=gas&size=co2&camera=39,-98,5');

    screen.unmount();
    const receiver = createServices();
    await launchWithUrl(receiver, url);
    expect(getMarkerNames()).toEqual(['Prairie Gas']);
    expect(await sendLink(receiver)).toBe(url);
  });

  test('the outlook of the map is sent with its filter', async () => {
    await press('Add filter: Gas');
    await press('Outlook for these plants');
    expect(await sendLink(services)).toBe('wattglobe://outlook?fuels=gas');
  });

  test('a map of a saved list says why it has no link', async () => {
    await createList('Watch');
    await addPlants('Rhine Coal');
    await press('Show on map');
    expect(await sendLink(services)).toBeUndefined();
    expect(screen.getByText(/saved only on this phone/)).toBeOnTheScreen();
  });

  describe('with a Compare set', () => {
    beforeEach(async () => {
      await receiveUrl('wattglobe://compare');
      await addPlants('Rhine Coal', 'Prairie Gas');
    });

    test('the comparison is sent by its plants', async () => {
      expect(await sendLink(services)).toBe('wattglobe://compare?plants=rhine-coal,prairie-gas');
    });

    test('editing a linked comparison leaves the set unchanged', async () => {
      await receiveUrl('wattglobe://compare?plants=arctic-coal,old-rhine,yangtze-coal');
      await press('Remove Arctic Coal');
      expectComparedPlants('Rhine', 'Yangtze');

      await press('Back');
      expectComparedPlants('Rhine', 'Prairie');
    });
  });
});
