import { act, fireEvent, screen } from '@testing-library/react-native';
import { moveToBackground, press } from '../../../test/launchApp';
import { addPlants } from '../../../test/userActions';
import { getMarkerNames } from '../map/helpers';
import { createServices, launchWithUrl, receiveUrl, sendLink } from './helpers';

let services: ReturnType<typeof createServices>;
beforeEach(() => {
  services = createServices();
});
afterEach(() => jest.useRealTimers());

function storeView(view: object) {
  services.localRecords.texts.set('session/view', JSON.stringify({ format: 1, ...view }));
}

function readView() {
  return JSON.parse(services.localRecords.texts.get('session/view') ?? 'null');
}

/** A killed process runs no cleanup, so whatever unmounting writes is dropped. */
async function killAndRelaunch() {
  const { texts } = services.localRecords;
  const textsAtKill = new Map(texts);
  screen.unmount();
  texts.clear();
  textsAtKill.forEach((text, key) => texts.set(key, text));
  await launchWithUrl(services);
}

test('the app reopens on the same screen with its Compare set', async () => {
  await launchWithUrl(services, 'wattglobe://compare');
  await addPlants('Rhine Coal', 'Prairie Gas');
  await moveToBackground();
  await killAndRelaunch();
  expect(screen.getAllByTestId('compare-column')).toHaveLength(2);
});

test('the tab and the map are restored under the top screen', async () => {
  await launchWithUrl(services, 'wattglobe://map?fuels=gas&camera=39,-98,5');
  await receiveUrl('wattglobe://leaderboards/oldest');
  await receiveUrl('wattglobe://sources');
  await moveToBackground();
  await killAndRelaunch();

  await press('Back');
  expect(await sendLink(services)).toBe('wattglobe://leaderboards/oldest');
  await press('Map');
  expect(await sendLink(services)).toBe('wattglobe://map?fuels=gas&camera=39,-98,5');
});

test('a link overrides the stored view', async () => {
  storeView({ map: 'map?fuels=gas', screens: ['sources'] });
  await launchWithUrl(services, 'wattglobe://map?fuels=wind');
  expect(getMarkerNames()).toEqual(['Atlantic Wind']);
});

test('invalid parts of the stored view do not reset the others', async () => {
  storeView({ map: 'map?fuels=gas&camera=NaN', tab: 7, screens: ['sources', null, 'plant/gone'] });
  await launchWithUrl(services);
  expect(screen.getByRole('heading', { name: 'Sources and method' })).toBeOnTheScreen();
  await press('Back');
  expect(getMarkerNames()).toEqual(['Prairie Gas']);
});

test('a view that ends the process at launch is restored only once', async () => {
  storeView({ screens: ['sources'] });
  jest.spyOn(services.localRecords, 'setItem').mockResolvedValue();
  await launchWithUrl(services);
  expect(readView()).toBeNull();
});

test('a view whose screen throws is not stored', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const MapView = () => {
    throw new Error('Broken map');
  };
  await launchWithUrl({ ...services, MapView }, 'wattglobe://map?fuels=gas');
  await moveToBackground();
  consoleError.mockRestore();
  expect(readView()).toBeNull();
});

test('a filter change is stored after a delay, and a pan is not', async () => {
  await launchWithUrl(services, 'wattglobe://map?camera=39,-98,5');
  await moveToBackground();
  jest.useFakeTimers();

  await press('Add filter: Gas');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  const bounds = { west: 0, south: 0, east: 2, north: 2 };
  fireEvent(screen.getByTestId('map'), 'viewportChange', { lat: 1, lon: 1, zoom: 7, bounds });
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(readView().map).toBe('map?fuels=gas&camera=39,-98,5');

  await moveToBackground();
  expect(readView().map).toBe('map?fuels=gas&camera=1,1,7');
});
