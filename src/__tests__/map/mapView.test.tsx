import { act, render, screen } from '@testing-library/react-native';
import { createIframeMap } from '../../../dev/preview/IframeMapView';
import { decodeScene } from '../../../map-page/protocol';
import { createWebViewMap } from '../../services/map/WebViewMap';
import { themes } from '../../theme';

const mockPost = jest.fn();

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPost }));
      return createElement('webview', props);
    },
  };
});

const HTML = '<p>The page</p>';
const plant = {
  kind: 'plant',
  row: 7,
  name: '</script><img onerror="alert(1)"> \\ \' \u2028',
  lat: 51,
  lon: 10,
  fuel: 'coal',
  status: 'operating',
  capacityMw: 100,
};
const cluster = { kind: 'cluster', id: 3, lat: 1, lon: 2, count: 9, mix: [['wind', 100]] };
const camera = { lat: 40, lon: -100, zoom: 6 };
const viewport = { ...camera, bounds: { west: -102, south: 38, east: -98, north: 42 } };

const getWebView = () => screen.UNSAFE_getByType('webview');
const frameWindow = { postMessage: mockPost };
const browser = new EventTarget();
window.addEventListener = browser.addEventListener.bind(browser);
window.removeEventListener = browser.removeEventListener.bind(browser);
const postToBrowser = (data, source) =>
  browser.dispatchEvent(Object.assign(new Event('message'), { data, source }));

const phone = {
  name: 'phone',
  MapView: createWebViewMap(HTML),
  getHtml: () => getWebView().props.source.html,
  deliverMessage: (data) => getWebView().props.onMessage({ nativeEvent: { data } }),
};
const preview = {
  name: 'preview',
  MapView: createIframeMap(HTML),
  getHtml: () => screen.UNSAFE_getByType('iframe').props.srcDoc,
  deliverMessage: (data) => postToBrowser(data, frameWindow),
};

function renderMapView({ MapView, deliverMessage }) {
  mockPost.mockClear();
  const { map, fuel } = themes.light.colors;
  const props = {
    label: 'Map',
    palette: { ...map, fuels: fuel },
    markers: [cluster],
    selection: null,
    target: { lat: 0, lon: 0, zoom: 1 },
    onMarkerPress: jest.fn(),
    onClusterPress: jest.fn(),
    onAreaPress: jest.fn(),
    onBackgroundPress: jest.fn(),
    onViewportChange: jest.fn(),
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  render(<MapView {...props} />, { createNodeMock: () => ({ contentWindow: frameWindow }) });
  return {
    props,
    updateProps: (changes) => screen.rerender(<MapView {...Object.assign(props, changes)} />),
    emitPageEvent: (type, rest = {}) =>
      act(() => void deliverMessage(JSON.stringify({ type, ...rest }))),
  };
}

const getReceivedScenes = () => mockPost.mock.calls.map(([message]) => decodeScene(message));

afterEach(() => jest.useRealTimers());

describe.each([phone, preview])('the $name’s MapView', (host) => {
  test('sends the latest scene once the page listens, and then only what changes', () => {
    const { props, updateProps, emitPageEvent } = renderMapView(host);
    updateProps({ markers: [] });
    expect(getReceivedScenes()).toEqual([]);

    emitPageEvent('listening');
    updateProps({ label: 'Another name' });
    updateProps({ markers: [cluster] });
    expect(getReceivedScenes()).toEqual([
      expect.objectContaining({ markers: [], palette: props.palette, target: props.target }),
      { markers: [cluster] },
    ]);
  });

  test('passes a hostile name as data, and never writes it into the page', () => {
    const { updateProps, emitPageEvent } = renderMapView(host);
    emitPageEvent('listening');
    updateProps({ markers: [plant], selection: plant });
    expect(getReceivedScenes()[1]).toEqual({ markers: [plant], selection: plant });
    expect(host.getHtml()).toBe(HTML);
  });

  test('forwards each of the page’s events', () => {
    const { props, emitPageEvent } = renderMapView(host);
    emitPageEvent('ready');
    emitPageEvent('viewport', { viewport });
    for (const marker of [plant, cluster, null]) emitPageEvent('press', { marker });
    emitPageEvent('areaPress', { code: 'REU' });
    emitPageEvent('error', { message: 'No WebGL' });

    expect(props.onReady.mock.calls).toEqual([[]]);
    expect(props.onViewportChange.mock.calls).toEqual([[viewport]]);
    expect(props.onMarkerPress.mock.calls).toEqual([[plant]]);
    expect(props.onClusterPress.mock.calls).toEqual([[cluster]]);
    expect(props.onAreaPress.mock.calls).toEqual([['REU']]);
    expect(props.onBackgroundPress.mock.calls).toEqual([[]]);
    expect(props.onError.mock.calls).toEqual([['No WebGL']]);
  });

  test('gives a reloaded page its markers and the camera that the user left, or a newer target', () => {
    const { updateProps, emitPageEvent } = renderMapView(host);
    emitPageEvent('listening');
    emitPageEvent('viewport', { viewport });
    emitPageEvent('listening');
    expect(getReceivedScenes().at(-1)).toMatchObject({ markers: [cluster], target: camera });

    updateProps({ target: viewport.bounds });
    emitPageEvent('listening');
    expect(getReceivedScenes().at(-1).target).toEqual(viewport.bounds);
  });

  test.each([
    ['times out if the page sends no message', [], 1],
    ['does not time out once the page is listening', ['listening'], 0],
  ])('%s', (_name, events, errorCount) => {
    jest.useFakeTimers();
    const { props, emitPageEvent } = renderMapView(host);
    events.forEach((type) => emitPageEvent(type));
    act(() => jest.advanceTimersByTime(60_000));
    expect(props.onError).toHaveBeenCalledTimes(errorCount);
  });
});

describe.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'after %s',
  (terminationEvent) => {
    const terminateProcess = () => act(() => getWebView().props[terminationEvent]());

    test('a new WebView comes back with the camera and markers, every time', () => {
      const { props, emitPageEvent } = renderMapView(phone);
      emitPageEvent('listening');
      emitPageEvent('viewport', { viewport });
      for (let restartIndex = 0; restartIndex < 5; restartIndex++) {
        const terminatedWebView = getWebView();
        terminateProcess();
        expect(getWebView() === terminatedWebView).toBe(false);
        emitPageEvent('listening');
        emitPageEvent('ready');
      }
      expect(getReceivedScenes()[5]).toMatchObject({ markers: [cluster], target: camera });
      expect(props.onError).not.toHaveBeenCalled();
    });

    test('a page that is terminated four times before it is ready reports an error', () => {
      const { props } = renderMapView(phone);
      for (let restartIndex = 0; restartIndex < 4; restartIndex++) terminateProcess();
      expect(props.onError).toHaveBeenCalledTimes(1);
    });
  },
);

test('the WebView blocks navigation away from its page', () => {
  renderMapView(phone);
  const { source, onShouldStartLoadWithRequest: allows } = getWebView().props;
  const urls = [source.baseUrl, `${source.baseUrl}x`, 'https://example.test/', 'tel:1'];
  expect(urls.filter((url) => allows({ url }))).toEqual([source.baseUrl]);
});

test('an iframe ignores the messages of another map', () => {
  const { props } = renderMapView(preview);
  postToBrowser(JSON.stringify({ type: 'ready' }), {});
  expect(props.onReady).not.toHaveBeenCalled();
});
