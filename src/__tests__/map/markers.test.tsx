import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { aPlant, IN } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { ListMapView } from '../../../test/standIns/ListMapView';
import { standInServices } from '../../../test/standIns/services';
import { typeSearchQuery } from '../../../test/userActions';
import { homeCamera } from '../../screens/map/homeCamera';
import { getMarkerNames, SCATTERED_PLANTS, pressText, getTitles } from './helpers';

test('a tap on a cluster zooms in until its plants are separate', async () => {
  const plants = ['West', 'Middle', 'East'].map((name, index) =>
    aPlant({ name, lon: 10 + index / 10, capacityMw: name === 'Middle' ? 2000 : 100 }),
  );
  await launchApp(standInServices(plants));
  await pressText('Cluster of 2');
  expect(getMarkerNames()).toEqual(['East', 'Middle', 'West']);
});

test('sizing by CO₂ sets the largest emitter apart, not the largest plant', async () => {
  await launchApp(
    standInServices([
      aPlant({ name: 'Dam', fuel: 'hydro', capacityMw: 4000 }),
      aPlant({ name: 'Wind', fuel: 'wind' }),
      aPlant({ name: 'Coal' }),
    ]),
  );
  expect(getMarkerNames()).toEqual(['Dam']);
  await press('CO₂', 'radio');
  expect(getMarkerNames()).toEqual(['Coal']);
});

test('a filter that leaves out the selected plant removes its pin and card', async () => {
  await launchApp(standInServices(SCATTERED_PLANTS));
  await pressText('Atlantic Wind');
  await press('Add filter: Coal');
  expect(screen.queryByTestId('selected-marker')).toBeNull();
  expect(screen.getByTestId('map-summary')).toHaveTextContent(/^3 plants/);
});

describe('the list of plants on one point', () => {
  beforeEach(async () => {
    const plants = [
      aPlant({ name: 'Small', fuel: 'gas', capacityMw: 5 }),
      aPlant({ name: 'Large' }),
      aPlant({ name: 'Largest', capacityMw: 3000 }),
    ];
    await launchApp(standInServices(plants));
    await pressText('Cluster of 2');
  });

  test('is sorted by capacity', () => {
    expect(getTitles('plant-row')).toEqual(['Large', 'Small']);
  });

  test('closes when the filter changes', async () => {
    await press('Add filter: Gas');

    expect(getTitles('plant-row')).toEqual([]);
  });
});

test('a tap on the background closes the preview card', async () => {
  await launchApp(standInServices(SCATTERED_PLANTS));
  await pressText('Prairie Gas');
  expect(screen.getByTestId('selected-marker')).toHaveTextContent('Selected: Prairie Gas');

  fireEvent.press(screen.getByTestId('map-background'));
  expect(screen.queryByTestId('preview-card')).toBeNull();
  expect(screen.queryByTestId('selected-marker')).toBeNull();
});

describe('after a map error', () => {
  let isBroken: boolean;

  function BrokenMap({ onError }) {
    useEffect(() => onError('No WebGL'), [onError]);
    return null;
  }
  const MapView = (props) => (isBroken ? <BrokenMap {...props} /> : <ListMapView {...props} />);

  beforeEach(async () => {
    isBroken = true;
    await launchApp({ ...standInServices(SCATTERED_PLANTS), MapView });
    await screen.findByText('The map could not be shown');
  });

  test('the filtered table still works', async () => {
    await press('Add filter: Gas');
    await press('Table');

    expect(getTitles('table-row')).toEqual(['Prairie Gas']);
  });

  test('"Try again" reloads the map', async () => {
    isBroken = false;
    await press('Try again');

    expect(getMarkerNames()).toHaveLength(5);
  });
});

describe('Android’s back button', () => {
  const handlers = new Set<() => unknown>();
  const pressHardwareBack = () =>
    act(async () => [...handlers].reverse().some((handler) => handler()));

  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    await launchApp(standInServices(SCATTERED_PLANTS));
  });

  test.each([
    ['preview-card', () => pressText('Prairie Gas')],
    ['search-results', () => typeSearchQuery('rhine')],
    ['plant-table', () => press('Table')],
  ])('closes the %s', async (testID, openView) => {
    await openView();
    expect(screen.getByTestId(testID)).toBeOnTheScreen();

    await pressHardwareBack();

    expect(screen.queryByTestId(testID)).toBeNull();
  });

  test('closes only the view that opened last', async () => {
    await press('Table');
    await press('Filters');

    await pressHardwareBack();

    expect(screen.queryByText('Show 5 plants')).toBeNull();
    expect(screen.getByTestId('plant-table')).toBeOnTheScreen();
  });

  test('is left to the system when nothing is open', async () => {
    expect(await pressHardwareBack()).toBe(false);
  });
});

test.each([
  [-6, IN.usa],
  [-3, IN.brazil],
  [1, IN.germany],
  [5.5, IN.india],
  [8, IN.china],
])('at UTC%d the map opens with the user’s country in view', (hours, { lon }) => {
  const camera = homeCamera({ getTimezoneOffset: () => -60 * hours } as Date);
  expect(Math.abs(camera.lon - lon)).toBeLessThan(40);
});
