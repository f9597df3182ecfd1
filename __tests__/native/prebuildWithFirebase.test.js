import plist from '@expo/plist';
import { runPrebuild } from './runPrebuild';

let project;
beforeAll(() => {
  project = runPrebuild({
    'google-services.json': '{}',
    'GoogleService-Info.plist': plist.build({})
  });
});
afterAll(() => project.removeDirectory());

test.each(['ios', 'android'])('%s links Crashlytics and no other Firebase product', (platform) => {
  expect(project.listLinkedPackages(platform).filter((name) => name.includes('firebase'))).toEqual([
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics'
  ]);
});

test.each([
  ['ios/Fandeck/AppDelegate.swift', 'FirebaseApp.configure()'],
  ['ios/Podfile', '$RNFirebaseDisableSPM = true'],
  ['ios/Podfile.properties.json', '"ios.useFrameworks": "static"'],
  ['android/app/build.gradle', "apply plugin: 'com.google.firebase.crashlytics'"]
])('%s contains %s', (filePath, expectedText) => {
  expect(project.readText(filePath)).toContain(expectedText);
});
