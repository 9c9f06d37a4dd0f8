// Only the native side is replaced. Each library's own JavaScript runs, as it does on a phone.
import '@/platform/polyfills';

import { rmSync } from 'node:fs';
import { AppState, Dimensions, Linking, NativeModules } from 'react-native';

import { isIos, resetPhone, ROOT } from './phone';
import { FileSystem, FolderBookmark } from './standIns/fileSystem';
import { ExpoImageManipulator } from './standIns/imageManipulator';
import { Onnxruntime } from './standIns/onnxRuntime';
import { ExpoDocumentPicker, ExponentImagePicker, ExpoSharing } from './standIns/pickers';
import { ExpoSQLite } from './standIns/sqlite';
import { ExpoCrypto, ExpoLocalization, ExpoNetwork, ExpoTrackingTransparency, listen } from './standIns/system';

/** Null is a module that is not linked on this platform. */
const nativeModules = {
  ExpoCrypto,
  ExpoDocumentPicker,
  ExpoImageManipulator,
  ExpoLocalization,
  ExponentImagePicker,
  ExpoNetwork,
  ExpoSharing,
  ExpoSQLite,
  FileSystem,
  ExpoTrackingTransparency: isIos ? ExpoTrackingTransparency : null,
  FolderBookmark: isIos ? FolderBookmark : null,
};

const core = jest.requireMock('expo-modules-core');
const presetModule = core.requireOptionalNativeModule;
core.requireOptionalNativeModule = (name) => (name in nativeModules ? nativeModules[name] : presetModule(name));
core.requireNativeModule = (name) => {
  const module = core.requireOptionalNativeModule(name);
  if (!module) throw new Error(`Cannot find native module '${name}'`);
  return module;
};

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
NativeModules.Onnxruntime = Onnxruntime;
Object.assign(AppState, { currentState: 'active', addEventListener: listen });
Object.assign(Linking, { addEventListener: listen });

jest.mock('expo-file-system/legacy', () => jest.requireActual('./standIns/fileSystem').legacyFileSystem);
// In development, expo-sqlite connects to the bundler's server.
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync: async () => {},
  unregisterDatabaseForDevToolsAsync: async () => {},
}));
// expo-router's test helpers swap in Reanimated's mock, which lacks too much. The real one runs under Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Only Metro can list the bundled files.
jest.mock('@/platform/matching/bundledGraphs', () => ({
  bundledGraphPath: async (graph) => `${process.cwd()}/assets/model/${graph}.onnx`,
}));

jest.setTimeout(240_000);
beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
});
afterAll(() => rmSync(ROOT, { recursive: true, force: true }));
