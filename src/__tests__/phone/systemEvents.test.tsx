import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, RefreshControl, StyleSheet } from 'react-native';
import { decodeScene } from '../../../map-page/protocol';
import { createSnapshot } from '../../../test/fixtures/grid';
import { aPlant } from '../../../test/fixtures/plants';
import { press } from '../../../test/launchApp';
import { createServicesWithGrids } from '../../../test/liveGrid';
import { createJsonRoute, setUpPhone } from '../../../test/phone/phone';

// The library's own mock has a constant keyboard state, so this restores the real hook.
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  useKeyboardState: (selector) =>
    jest.requireActual('react-native-keyboard-controller').useKeyboardState(selector),
}));

const phone = setUpPhone([aPlant({ name: 'Bełchatów' })]);

describe('the keyboard', () => {
  const KEYBOARD_HEIGHT = 336;

  const emitKeyboardEvent = (name: string, height: number) =>
    act(() => DeviceEventEmitter.emit(`KeyboardController::${name}`, { height }));

  /** The sum of the bottom padding of all the views around `element`. */
  function computePaddingBelow(element): number {
    if (element === null) return 0;
    const { style, contentContainerStyle } = typeof element.type === 'string' ? element.props : {};
    const { paddingBottom = 0 } = StyleSheet.flatten([style, contentContainerStyle]);
    return paddingBottom + computePaddingBelow(element.parent);
  }

  beforeEach(async () => {
    await phone.launchApp();
    await press('Saved');
    await press('New list');
    emitKeyboardEvent('keyboardWillShow', KEYBOARD_HEIGHT);
  });

  test('raises the field of a sheet by its height', () => {
    expect(computePaddingBelow(screen.getByLabelText('Name'))).toBeGreaterThanOrEqual(
      KEYBOARD_HEIGHT,
    );
  });

  test('leaves no gap after it closes', () => {
    emitKeyboardEvent('keyboardDidHide', 0);

    expect(computePaddingBelow(screen.getByLabelText('Name'))).toBeLessThan(100);
  });
});

describe('a pull to refresh', () => {
  const getRefreshProps = () => screen.UNSAFE_getByType(RefreshControl).props;

  async function serveGermanGrid(mix) {
    const { api } = createServicesWithGrids(createSnapshot('DEU', [mix]));
    phone.routes.set('/grid', createJsonRoute(await api.getGridList()));
  }

  async function pullToRefresh() {
    act(() => void getRefreshProps().onRefresh());
    // The native spinner retracts at once unless `refreshing` is set in the same event.
    expect(getRefreshProps().refreshing).toBe(true);
    await waitFor(() => expect(getRefreshProps().refreshing).toBe(false));
  }

  beforeEach(async () => {
    await serveGermanGrid({ coal: 300, wind: 700 });
    await phone.launchApp();
    await press('Live Grid');
    await screen.findByText('Wind 70% · Coal 30%');
  });

  test('spins until the newer figures arrive', async () => {
    await serveGermanGrid({ coal: 100, wind: 900 });

    await pullToRefresh();

    expect(await screen.findByText('Wind 90% · Coal 10%')).toBeVisible();
  });

  test('stops spinning offline, and keeps the earlier figures', async () => {
    phone.routes.clear();

    await pullToRefresh();

    expect(screen.getByText('Wind 70% · Coal 30%')).toBeVisible();
  });
});

describe('when the system kills the WebView', () => {
  const { dispatchCommand } = jest.requireMock('react-native/Libraries/ReactNative/RendererProxy');
  const getNativeView = () => screen.UNSAFE_getByType('RNCWebView');

  function emitPageEvent(event) {
    act(() => getNativeView().props.onMessage({ nativeEvent: { data: JSON.stringify(event) } }));
  }

  function killWebView() {
    const eventName = Platform.select({
      ios: 'contentProcessDidTerminate',
      android: 'renderProcessGone',
    });
    fireEvent(getNativeView(), eventName, { nativeEvent: {} });
  }

  beforeEach(() => phone.launchApp());

  test('its replacement gets the camera and the markers', () => {
    const camera = { lat: 51, lon: 10, zoom: 6 };
    const bounds = { west: 8, south: 49, east: 12, north: 53 };
    emitPageEvent({ type: 'listening' });
    emitPageEvent({ type: 'viewport', viewport: { ...camera, bounds } });
    const [killedView] = dispatchCommand.mock.lastCall;

    killWebView();
    emitPageEvent({ type: 'listening' });

    const [view, , [message]] = dispatchCommand.mock.lastCall;
    expect(view === killedView).toBe(false);
    expect(decodeScene(message)).toMatchObject({
      target: camera,
      markers: [{ name: 'Bełchatów' }],
    });
  });

  test('four times in a row, a notice replaces the map', () => {
    for (let killCount = 0; killCount < 4; killCount++) killWebView();

    expect(screen.getByText('The map could not be shown')).toBeVisible();
  });
});
