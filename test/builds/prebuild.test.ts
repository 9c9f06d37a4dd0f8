import { existsSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { IOSConfig, XML } from 'expo/config-plugins';

import { copyProject, MINUTES, read, ROOT, run, scratchFolder } from './project';

// Google's published test ids.
const IOS_IDS = {
  appId: 'ca-app-pub-3940256099942544~1458002511',
  bannerUnitId: 'ca-app-pub-3940256099942544/2934735716',
};
const ANDROID_IDS = {
  appId: 'ca-app-pub-3940256099942544~3347511713',
  bannerUnitId: 'ca-app-pub-3940256099942544/6300978111',
};
const NO_IDS = { appId: '', bannerUnitId: '' };

const ADMOB = 'react-native-google-mobile-ads';
const EXTENSION = 'expo-sharing-extension';
const JAPANESE = /[ぁ-んァ-ン]/;

const nameOf = (element) => element.$['android:name'];
const readManifest = async (path) => (await XML.readXMLAsync({ path })).manifest;

/** What Gradle and CocoaPods will link, from the two commands that they run. */
async function autolinked(folder, platform) {
  const ask = async (command) =>
    JSON.parse(await run(folder, 'expo-modules-autolinking', [command, '--json', '-p', platform]));
  const [{ dependencies }, { modules, configuration }] = await Promise.all([
    ask('react-native-config'),
    ask('resolve'),
  ]);
  return {
    names: [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)],
    dependencies,
    modules,
    configuration,
  };
}

describe.each([
  { title: 'with nothing configured', ads: false, env: {} },
  { title: 'with ads and Sentry', ads: true, env: { EXPO_PUBLIC_SENTRY_DSN: 'http://key@127.0.0.1/1' } },
])('$title', ({ ads, env }) => {
  const folder = scratchFolder();
  const readPlist = (path) => plist.parse(read(folder, 'ios', path));
  const linked = {};
  let manifest;

  beforeAll(async () => {
    copyProject(folder, ads ? { ios: IOS_IDS, android: ANDROID_IDS } : { ios: NO_IDS, android: NO_IDS });
    await run(folder, 'expo', ['prebuild', '--no-install'], env);
    for (const platform of ['ios', 'android']) linked[platform] = await autolinked(folder, platform);
    manifest = await readManifest(join(folder, 'android/app/src/main/AndroidManifest.xml'));
  }, 3 * MINUTES);

  it.each(['ios', 'android'])('links on %s what the app calls, and no SDK that it does not', (platform) => {
    const { names } = linked[platform];
    const called = ['onnxruntime-react-native', 'expo-sqlite', 'expo-sharing', 'expo-image-picker', 'expo-file-system'];
    expect(names).toEqual(expect.arrayContaining(called));
    expect(names.includes(ADMOB)).toBe(ads);
    expect(names.includes('expo-tracking-transparency')).toBe(platform === 'ios');
    expect(names.filter((name) => /sentry|expo-updates/.test(name))).toEqual([]);
  });

  describe('Android', () => {
    const resource = (path) => join(folder, 'android/app/src/main/res', path);

    it('registers the ONNX Runtime package, and builds the patched expo-sharing from source', () => {
      const { android } = linked.android.dependencies['onnxruntime-react-native'].platforms;
      expect(android.packageInstance).toBe('new OnnxruntimePackage()');
      expect(linked.android.configuration.buildFromSource).toContain('expo-sharing');
    });

    it('asks only for the permissions that it uses, the linked libraries included', async () => {
      const libraries = linked.android.names.map((name) =>
        join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
      );
      const manifests = [manifest, ...(await Promise.all(libraries.filter(existsSync).map(readManifest)))];
      const entries = manifests.flatMap((each) => each?.['uses-permission'] ?? []);
      const removed = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
      const asked = new Set(entries.map(nameOf).filter((name) => !removed.includes(name)));
      const used = ['CAMERA', 'VIBRATE', 'INTERNET', 'ACCESS_NETWORK_STATE', ...(ads ? ['WAKE_LOCK'] : [])];
      expect(asked).toEqual(new Set(used.map((name) => `android.permission.${name}`)));
      expect(removed.includes('com.google.android.gms.permission.AD_ID')).toBe(!ads);
    });

    it('needs Android 10, from which the camera works without the storage permission', () => {
      expect(read(folder, 'android/gradle.properties')).toMatch(/^android\.minSdkVersion=29$/m);
    });

    it('stays out of cloud backup and allows a direct transfer', async () => {
      expect(manifest.application[0].$).toMatchObject({
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      });
      const rules = (await XML.readXMLAsync({ path: resource('xml/data_extraction_rules.xml') }))[
        'data-extraction-rules'
      ];
      const whole = (domain) => ({ $: { domain, path: '.' } });
      expect(rules['cloud-backup']).toEqual([
        { exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(whole) },
      ]);
      expect(rules['device-transfer']).toEqual([{ include: [whole('file')] }]);
    });

    it('is a share target for text and photos', () => {
      const [activity] = manifest.application[0].activity;
      const typesFor = (action) =>
        activity['intent-filter']
          .filter((filter) => nameOf(filter.action[0]) === `android.intent.action.${action}`)
          .flatMap(({ data }) => data.map(({ $ }) => $['android:mimeType']));
      expect(typesFor('SEND')).toEqual(['text/plain', 'image/*']);
      expect(typesFor('SEND_MULTIPLE')).toEqual(['image/*']);
      expect(activity.$['android:launchMode']).toBe('singleTask');
    });

    it('has a Japanese name, a themed icon and a dark splash screen', () => {
      expect(read(resource('values-b+ja/strings.xml'))).toContain('お気に入り');
      expect(read(resource('mipmap-anydpi-v26/ic_launcher.xml'))).toContain('<monochrome');
      expect(read(resource('values-night/colors.xml'))).toContain('#0E1110');
    });

    it('configures AdMob exactly when it has ids', () => {
      const entries = manifest.application[0]['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]);
      const values = Object.fromEntries(entries);
      expect(values['com.google.android.gms.ads.APPLICATION_ID']).toBe(ads ? ANDROID_IDS.appId : undefined);
      expect(values['com.google.android.gms.ads.DELAY_APP_MEASUREMENT_INIT']).toBe(ads ? 'true' : undefined);
      expect(read(folder, 'android/app/proguard-rules.pro').includes('internal.consent_sdk.**')).toBe(ads);
    });
  });

  describe('iOS', () => {
    it('links the module that remembers the backup folder', () => {
      expect(linked.ios.names).toContain('folder-bookmark');
    });

    it('gives a reason for each permission in both languages, and asks for no other', () => {
      const info = readPlist('Favorites/Info.plist');
      const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
      expect(keys.sort()).toEqual([
        'NSCameraUsageDescription',
        'NSPhotoLibraryUsageDescription',
        'NSUserTrackingUsageDescription',
      ]);
      const reason = (language, key) =>
        read(folder, `ios/Favorites/Supporting/${language}.lproj/InfoPlist.strings`).match(`"${key}" = "(.*)";`)[1];
      for (const key of keys) {
        expect(info[key]).toBe(reason('en', key));
        expect(reason('ja', key)).toMatch(JAPANESE);
      }
      expect(reason('ja', 'CFBundleDisplayName')).toBe('お気に入り');
    });

    it('stays out of iCloud backup and out of the Files app', () => {
      expect(read(folder, 'ios/Favorites/AppDelegate.swift')).toMatch(
        /didFinishLaunchingWithOptions[^}]*documentsDirectory[^}]*isExcludedFromBackup = true[^}]*setResourceValues/,
      );
      expect(readPlist('Favorites/Info.plist').UIFileSharingEnabled).toBeUndefined();
    });

    it('follows the system’s theme, and runs on iPads', () => {
      expect(readPlist('Favorites/Info.plist').UIUserInterfaceStyle).toBe('Automatic');
      const project = IOSConfig.XcodeUtils.getPbxproj(folder);
      expect(project.getBuildProperty('TARGETED_DEVICE_FAMILY', 'Release', 'Favorites')).toBe('"1,2"');
    });

    it('has a share extension for links, text and photos, in the app’s group', () => {
      const info = readPlist(`${EXTENSION}/Info.plist`);
      expect(info).toMatchObject({ CFBundleDisplayName: 'Favorites', MainTargetUrlScheme: 'favorites' });
      expect(info.NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
        NSExtensionActivationSupportsText: true,
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
        NSExtensionActivationSupportsImageWithMaxCount: 200,
      });
      for (const target of ['Favorites', EXTENSION]) {
        expect(readPlist(`${target}/${target}.entitlements`)['com.apple.security.application-groups']).toEqual([
          info.AppGroupId,
        ]);
      }
      expect(read(folder, 'ios', EXTENSION, 'ShareIntoViewController.swift')).toContain('text/x-title');
    });

    it.each(['Favorites', EXTENSION])('builds one privacy manifest into %s', (name) => {
      const project = IOSConfig.XcodeUtils.getPbxproj(folder);
      const { PBXResourcesBuildPhase, PBXBuildFile, PBXFileReference } = project.hash.project.objects;
      const paths = IOSConfig.Target.findNativeTargetByName(project, name)[1]
        .buildPhases.flatMap(({ value }) => PBXResourcesBuildPhase[value]?.files ?? [])
        .map(({ value }) => PBXFileReference[PBXBuildFile[value].fileRef]?.path);
      expect(paths.filter((path) => path?.includes('xcprivacy'))).toEqual([`"${name}/PrivacyInfo.xcprivacy"`]);

      const privacy = readPlist(`${name}/PrivacyInfo.xcprivacy`);
      expect(privacy.NSPrivacyTracking).toBe(false);
      expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
      });
    });

    it('declares crash data exactly when Sentry is configured', () => {
      const collected = readPlist('Favorites/PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes;
      expect(collected.map((type) => type.NSPrivacyCollectedDataType)).toEqual(
        env.EXPO_PUBLIC_SENTRY_DSN ? ['NSPrivacyCollectedDataTypeCrashData'] : [],
      );
    });

    it('configures AdMob exactly when it has ids', () => {
      const info = readPlist('Favorites/Info.plist');
      expect(info.GADApplicationIdentifier).toBe(ads ? IOS_IDS.appId : undefined);
      expect(info.GADDelayAppMeasurementInit).toBe(ads ? true : undefined);
    });
  });
});

describe('with ids for one platform', () => {
  const folder = scratchFolder();
  it(
    'links AdMob only there',
    async () => {
      copyProject(folder, { ios: NO_IDS, android: ANDROID_IDS });
      expect((await autolinked(folder, 'android')).dependencies[ADMOB].platforms.android.packageImportPath).toContain(
        'googlemobileads',
      );
      expect((await autolinked(folder, 'ios')).names).not.toContain(ADMOB);
    },
    MINUTES,
  );
});

describe('with an app id but no unit id', () => {
  const folder = scratchFolder();
  it(
    'stops, and names the file',
    async () => {
      copyProject(folder, { ios: { ...IOS_IDS, bannerUnitId: '' }, android: NO_IDS });
      await expect(run(folder, 'expo', ['config'])).rejects.toThrow('admob.json: ios needs both');
    },
    MINUTES,
  );
});
