// Mocks the native side of the phone's libraries, so that their JavaScript runs unchanged.
// They load their native modules on first use, which must come after this module is imported.
import { NativeModules } from 'react-native';
import { extendDiskMock } from './nativeDisk';

export const PNG_BYTES = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x00, 0xff]);

export const nativeMocks = {
  /** Called with the file's URI and its type. */
  shareAsync: jest.fn(),
  getDocumentAsync: jest.fn(),
  captureRef: jest.fn(),
  /** Android's default for the Back button, which leaves the app. */
  invokeDefaultBackPressHandler: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  nativeMocks.captureRef.mockImplementation(async (_viewTag, { result }) => {
    const base64 = PNG_BYTES.toString('base64');
    return { base64, 'data-uri': `data:image/png;base64,${base64}` }[result];
  });
});

const { shareAsync, getDocumentAsync, captureRef, invokeDefaultBackPressHandler } = nativeMocks;

Object.assign(NativeModules.RNViewShot, { captureRef });
Object.assign(NativeModules, {
  DeviceEventManager: { invokeDefaultBackPressHandler },
  KeyboardController: { addListener() {}, removeListeners() {}, getConstants: () => ({}) },
  RNCWebViewModule: {},
});

const EXTENSION_BY_MODULE_NAME = {
  FileSystem: extendDiskMock,
  ExpoSharing: (nativeModule) => Object.assign(nativeModule, { shareAsync }),
  ExpoDocumentPicker: (nativeModule) => Object.assign(nativeModule, { getDocumentAsync }),
};

const expoModulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name) => {
  const nativeModule = requireNativeModule(name);
  EXTENSION_BY_MODULE_NAME[name]?.(nativeModule);
  return nativeModule;
};

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
