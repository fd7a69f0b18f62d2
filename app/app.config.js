const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const PRIMARY = '#07519C';
const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.incidents.mobile';
const BUILD_NUMBER = process.env.APP_BUILD_NUMBER ?? '1';
const servedOverPlainHttp = process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('http:') ?? false;

/** Why iOS asks for each permission, in every language that has that catalogue. */
const LOCALES = path.join(__dirname, '../core/src/locales');
const locales = Object.fromEntries(
  readdirSync(LOCALES)
    .map((language) => [language, path.join(LOCALES, language, 'permissions.json')])
    .filter(([, file]) => existsSync(file))
    .map(([language, file]) => [language, { ios: require(file) }]),
);
const reasons = locales.en.ios;

/** expo-notifications brings libraries for remote push and for a count on the launcher icon. We use neither. */
const unusedByNotifications = [
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Incidents',
  slug: 'incidents',
  scheme: 'incidents',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  locales,
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: reasons.NSLocalNetworkUsageDescription,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: IDENTIFIER,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PRIMARY },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      ...unusedByNotifications,
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: PRIMARY },
  plugins: [
    // iOS 27 stops an app without scenes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        cameraPermission: reasons.NSCameraUsageDescription,
        photosPermission: reasons.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never asked, but expo-location links CoreMotion, and the App Store refuses that without a reason.
        motionUsagePermission: reasons.NSMotionUsageDescription,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    'expo-background-task',
    './plugins/withLocalNotificationsOnly',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY }],
    './plugins/withStorageForOldCameras',
    './plugins/withMediaOutOfBackup',
    ['./plugins/withStorageSize', { megabytes: 512 }],
    ['./plugins/withNetworkSecurity', { plainHttp: servedOverPlainHttp }],
  ],
};
