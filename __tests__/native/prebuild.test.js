import fs from 'node:fs';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { runPrebuild } from './runPrebuild';

let project;
beforeAll(() => {
  project = runPrebuild();
});
afterAll(() => project.removeDirectory());

test.each([
  ['ios', ['fandeck-links', 'fandeck-search', 'fandeck-widget']],
  ['android', ['fandeck-hinge', 'fandeck-links', 'fandeck-search', 'fandeck-widget']]
])('%s links the local modules and leaves Firebase out', (platform, expectedNames) => {
  const names = project
    .listLinkedPackages(platform)
    .filter((name) => /fandeck|firebase/.test(name));
  expect(names).toEqual(expectedNames);
});

describe('iOS project', () => {
  const readXcodeProject = () => IOSConfig.XcodeUtils.getPbxproj(project.resolvePath('.'));
  const readInfoPlist = () => project.readPlist('ios/Fandeck/Info.plist');

  describe.each(['Fandeck', 'PaletteWidgetExtension'])('target %s', (targetName) => {
    function readBuildSetting(name) {
      const [, { buildSettings }] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
        readXcodeProject(),
        {
          configurationListId:
            readXcodeProject().pbxTargetByName(targetName).buildConfigurationList,
          buildConfiguration: 'Release'
        }
      );
      return IOSConfig.XcodeUtils.unquote(buildSettings[name]);
    }

    test('deploys to iOS 17', () => {
      expect(readBuildSetting('IPHONEOS_DEPLOYMENT_TARGET')).toBe('17.0');
    });

    test('supports iPhone and iPad', () => {
      expect(readBuildSetting('TARGETED_DEVICE_FAMILY')).toBe('1,2');
    });

    test('has the app group entitlement', () => {
      expect(project.readPlist(`ios/${readBuildSetting('CODE_SIGN_ENTITLEMENTS')}`)).toEqual({
        'com.apple.security.application-groups': ['group.app.fandeck.mobile']
      });
    });
  });

  test.each([
    'PaletteWidgetExtension.appex in Embed Foundation Extensions',
    'FandeckIntents.swift in Sources',
    'PrivacyInfo.xcprivacy in Resources'
  ])('has %s', (buildFile) => {
    expect(Object.values(readXcodeProject().pbxBuildFileSection())).toContain(buildFile);
  });

  test('registers the fandeck scheme', () => {
    const schemes = readInfoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toContain('fandeck');
  });

  test('follows the system dark mode', () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe('Automatic');
  });

  test('has usage descriptions only for the camera, photos and the development client', () => {
    expect(Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription'
    ]);
  });

  test('declares no tracking in the privacy manifest', () => {
    expect(project.readPlist('ios/Fandeck/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });
});

describe('Android project', () => {
  const SOURCE_DIRECTORY = 'android/app/src/main';
  const getName = (element) => element.$['android:name'];
  let manifest;
  let mainActivity;

  beforeAll(async () => {
    const manifestPath = project.resolvePath(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
    mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });
  });

  test('declares the widget receivers', () => {
    expect(manifest.application[0].receiver.map(getName)).toEqual([
      'app.fandeck.widget.SmallWidgetProvider',
      'app.fandeck.widget.MediumWidgetProvider',
      'app.fandeck.widget.LargeWidgetProvider',
      'app.fandeck.widget.NextPaletteReceiver'
    ]);
  });

  test('declares the widget settings activity', () => {
    const names = manifest.application[0].activity.map(getName);
    expect(names).toContain('app.fandeck.widget.WidgetSettingsActivity');
  });

  test.each([
    ['android.intent.action.VIEW', { 'android:scheme': 'fandeck' }],
    ['android.intent.action.SEND', { 'android:mimeType': 'image/*' }]
  ])('accepts %s with %j', (action, expectedData) => {
    const filter = mainActivity['intent-filter'].find((item) => getName(item.action[0]) === action);
    expect(filter.data).toContainEqual({ $: expectedData });
  });

  test('references shortcuts.xml from the main activity', () => {
    expect(mainActivity['meta-data']).toEqual([
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } }
    ]);
  });

  describe.each(['ambient', 'create', 'camera', 'random'])('shortcut %s', (action) => {
    test('is bound to the Assistant capability', async () => {
      const xml = project.readText(`${SOURCE_DIRECTORY}/res/xml/shortcuts.xml`);
      const { capability, shortcut } = (await XML.parseXMLAsync(xml)).shortcuts;
      const element = shortcut.find(({ $ }) => $['android:shortcutId'] === action);
      expect(element['capability-binding'][0].$['android:key']).toBe(getName(capability[0]));
    });

    test('has an icon', () => {
      const iconPath = `${SOURCE_DIRECTORY}/res/drawable/shortcut_${action}.xml`;
      expect(fs.existsSync(project.resolvePath(iconPath))).toBe(true);
    });
  });

  test('discards a redelivered intent before super.onCreate', () => {
    const source = project.readText(`${SOURCE_DIRECTORY}/java/app/fandeck/mobile/MainActivity.kt`);
    expect(source).toMatch(/discardRedeliveredIntent\(.*super\.onCreate\(/s);
  });

  test('follows the system dark mode', () => {
    const strings = project.readText(`${SOURCE_DIRECTORY}/res/values/strings.xml`);
    expect(strings).toMatch(/"expo_system_ui_user_interface_style"[^>]*>automatic</);
  });

  test('requests only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(permissions.map(getName)).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE'
    ]);
  });
});
