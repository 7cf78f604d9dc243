// Libraries with native code, replaced by the test doubles that they ship or document.
import 'react-native-gesture-handler/jestSetup';
import { runInThisContext } from 'node:vm';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

configure({ asyncUtilTimeout: 30_000 });

// React's development build captures a stack trace per element, and Jest sets this limit to 100.
Error.stackTraceLimit = 10;

// React reads the clock around each component, and the preset's `jest.fn` records every call.
performance.now = Date.now;

// The default mocks run frames and end animations outside act(), which logs warnings.
// The worklets mock loads first, because it replaces `requestAnimationFrame` too.
jest.requireMock('react-native-worklets');
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => act(() => void callback(Date.now())));
NativeModules.NativeAnimatedModule.startAnimatingNode = (_id, _tag, _config, onEnd) => {
  setTimeout(() => act(() => void onEnd({ finished: true })), 16);
};

// TanStack Query notifies components from a timer.
notifyManager.setNotifyFunction((notify) => act(notify));

jest.mock('@react-navigation/stack', () => ({
  ...jest.requireActual('@react-navigation/stack'),
  createStackNavigator: jest.requireActual('../standIns/createUnanimatedStack')
    .createUnanimatedStack,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  default: jest.requireActual('../standIns/StaticBottomSheet').StaticBottomSheet,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, and the preset's mock loads all of Fabric to look for them.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: (instance) => (instance ? 1 : null),
  dispatchCommand: jest.fn(),
}));

// FlashList's own jestSetup names an export that its release lacks. This is the half that works:
// a tall window, so that a list of 50 rows renders whole.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(4000),
    measureFirstChildLayout: box(4000),
    measureItemLayout: box(60),
  };
});

// The stack navigator reads a deprecated API on import, which is not ours to fix.
const { warn } = console;
console.warn = (...parts) => String(parts[0]).startsWith('InteractionManager') || warn(...parts);

// These navigation components set their own state from a timer, which no test can wrap in act().
const TIMER_COMPONENTS = ['BottomTabView', 'DelayedFreeze'];
const { error } = console;
console.error = (message, ...values) => {
  const isTimerWarning =
    String(message).includes('not wrapped in act') && TIMER_COMPONENTS.includes(values[0]);
  if (!isTimerWarning) error(message, ...values);
};

// Expo's fetch is native code. Node's own lets a test reach a loopback server.
Object.assign(globalThis, runInThisContext('({ fetch, Response, TransformStream })'));
