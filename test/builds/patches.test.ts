import { globSync } from 'node:fs';
import { join } from 'node:path';

import { read, ROOT } from './project';

// These read node_modules, so after a clean install they show that the patches were applied. After an upgrade of
// React Native they show whether what the patches rely on is still there.
const ort = (path) => read(ROOT, 'node_modules/onnxruntime-react-native', path);
const REACT_NATIVE = join(ROOT, 'node_modules/react-native');
const reactNative = (path) => read(REACT_NATIVE, path);

describe('ONNX Runtime', () => {
  it('takes the last native library without telemetry', () => {
    expect(ort('android/build.gradle').match(/onnxruntime-android:[^"]*/g)).toEqual(['onnxruntime-android:1.28.0@aar']);
    expect(ort('onnxruntime-react-native.podspec')).toContain('spec.dependency "onnxruntime-c", "1.28.0"');
    // Each of these switches would bring in another library, unpinned.
    expect(read(ROOT, 'package.json')).not.toMatch(/onnxruntimeUseQnn|onnxruntimeExtensionsEnabled/);
  });

  it('builds with Gradle 9, for 16 KB pages, and without test libraries', () => {
    expect(ort('android/build.gradle')).not.toMatch(/VersionNumber|mockito|junit:/);
    expect(ort('android/build.gradle')).toContain('-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON');
  });

  it('imports on Android only classes that React Native has', () => {
    const sources = ['Module', 'Package'].map((name) =>
      ort(`android/src/main/java/ai/onnxruntime/reactnative/Onnxruntime${name}.java`),
    );
    const classes = sources.join('').match(/(?<=import )com\.facebook\.react[\w.]+/g);
    const exists = (name) =>
      globSync(`ReactAndroid/src/main/java/${name.replaceAll('.', '/')}.{kt,java}`, { cwd: REACT_NATIVE }).length > 0;
    expect(classes.filter((name) => !exists(name))).toEqual([]);
    // It reaches the invoker through this deprecated class.
    expect(reactNative('ReactAndroid/src/main/java/com/facebook/react/runtime/BridgelessCatalystInstance.kt')).toMatch(
      /jsCallInvokerHolder: CallInvokerHolder\s+get\(\) = requireNotNull\(reactHost\.jsCallInvokerHolder\)/,
    );
  });

  it('uses on iOS only headers, classes and methods that React Native has', () => {
    const source = ort('ios/OnnxruntimeModule.mm');
    const headers = source.match(/(?<=#import <React\/)[^>]+/g).map((name) => reactNative(`React/Base/${name}`));
    const declared = [...headers, reactNative('React/Base/RCTBridge.h')].join('');
    const types = source.match(/\bRCT[A-Z]\w+(?=[*>]| \()/g);
    expect(types).toContain('RCTCallInvokerModule');
    expect(types.filter((type) => !new RegExp(`@(interface|protocol) ${type} `).test(declared))).toEqual([]);

    expect(reactNative('React/Base/RCTBridgeProxy.mm')).toContain('- (void *)runtime\n');
    expect(reactNative('React/Base/RCTCallInvoker.h')).toContain('CallInvoker>)callInvoker;');
    const manager = reactNative(
      'ReactCommon/react/nativemodule/core/platform/ios/ReactCommon/RCTTurboModuleManager.mm',
    );
    expect(manager).toContain('setValue:_bridgeProxy forKey:@"bridge"');
    expect(manager).toContain('setCallInvoker:callInvoker');
  });
});

it('expo-sharing keeps a page’s title and does not replay a share on Android', () => {
  const kotlin = (path) => read(ROOT, 'node_modules/expo-sharing/android/src/main/java/expo/modules/sharing', path);
  expect(kotlin('dataParsers/SimpleShareIntentDataParser.kt')).toContain('text/x-title');
  expect(kotlin('SharingReactActivityLifecycleListener.kt')).toContain('FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY');
});
