const PRIMARY = '#07519C';
const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.incidents.mobile';
const servedOverPlainHttp = process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('http:') ?? false;

const reasons = {
  en: {
    NSCameraUsageDescription: 'To take photos for your report.',
    NSPhotoLibraryUsageDescription: 'To add photos to your report.',
    NSLocationWhenInUseUsageDescription: 'To fill in the address and the weather of your report.',
    NSLocalNetworkUsageDescription: "To reach your organisation's server on this network.",
  },
  nl: {
    NSCameraUsageDescription: "Om foto's te maken voor je melding.",
    NSPhotoLibraryUsageDescription: "Om foto's aan je melding toe te voegen.",
    NSLocationWhenInUseUsageDescription: 'Om het adres en het weer van je melding in te vullen.',
    NSLocalNetworkUsageDescription: 'Om de server van je organisatie op dit netwerk te bereiken.',
  },
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Incidents',
  slug: 'incidents',
  scheme: 'incidents',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  locales: { en: { ios: reasons.en }, nl: { ios: reasons.nl } },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: reasons.en.NSLocalNetworkUsageDescription,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PRIMARY },
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: PRIMARY },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: reasons.en.NSCameraUsageDescription,
        photosPermission: reasons.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'nl'] }],
    'expo-background-task',
    ['./plugins/withStorageSize', { megabytes: 512 }],
    ['./plugins/withCleartext', { allowed: servedOverPlainHttp }],
  ],
};
