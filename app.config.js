const { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } = require('./constants/theme');
const { version } = require('./package.json');
const { GOOGLE_SERVICES_FILES, isFirebaseEnabled } = require('./plugins/firebase');

const APP_ID = 'app.fandeck.mobile';
const APP_GROUP = `group.${APP_ID}`;
// Widget buttons and AppIntentConfiguration need iOS 17.
const IOS_DEPLOYMENT_TARGET = '17.0';

const CAMERA_PERMISSION = 'Fandeck uses the camera to make a palette from a photo you take.';
const PHOTOS_PERMISSION = 'Fandeck uses the photo you choose to make a palette from its colors.';

function declareApiUse(category, reasons) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons
  };
}

function declareCollectedData(type, { isLinkedToUser }) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality']
  };
}

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: [
    declareApiUse('UserDefaults', ['CA92.1']),
    declareApiUse('FileTimestamp', ['C617.1', '3B52.1']),
    declareApiUse('DiskSpace', ['E174.1']),
    declareApiUse('SystemBootTime', ['35F9.1'])
  ],
  NSPrivacyCollectedDataTypes: [
    // The sync server stores these three, and only for a user who signs in.
    declareCollectedData('EmailAddress', { isLinkedToUser: true }),
    declareCollectedData('PhotosorVideos', { isLinkedToUser: true }),
    declareCollectedData('OtherUserContent', { isLinkedToUser: true }),
    declareCollectedData('CrashData', { isLinkedToUser: false })
  ]
};

// Firebase's Swift packages do not link statically, so it is installed with CocoaPods.
const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics'
];
const firebaseIosProperties = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics']
};

module.exports = {
  name: 'Fandeck',
  slug: 'fandeck',
  scheme: 'fandeck',
  version,
  // The web platform serves only the development preview.
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: LIGHT_COLORS.accent,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    deploymentTarget: IOS_DEPLOYMENT_TARGET,
    supportsTablet: true,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    config: { usesNonExemptEncryption: false },
    privacyManifests,
    googleServicesFile: isFirebaseEnabled ? GOOGLE_SERVICES_FILES.ios : undefined
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: FIXED_COLORS.brandBackground
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    googleServicesFile: isFirebaseEnabled ? GOOGLE_SERVICES_FILES.android : undefined
  },
  extra: { isFirebaseEnabled },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 260,
        backgroundColor: LIGHT_COLORS.background,
        dark: { backgroundColor: DARK_COLORS.background }
      }
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false
      }
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false
      }
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ['image/*'] } }],
    'expo-background-task',
    [
      'expo-build-properties',
      // The iOS 27 SDK requires the scene life cycle.
      { ios: { enableSceneSupport: true, ...(isFirebaseEnabled && firebaseIosProperties) } }
    ],
    './plugins/withAppIntents',
    './plugins/withAndroidWidgets',
    './plugins/withAndroidShortcuts',
    './plugins/withSingleIntentDelivery',
    '@bacons/apple-targets',
    ...(isFirebaseEnabled ? firebasePlugins : [])
  ]
};
