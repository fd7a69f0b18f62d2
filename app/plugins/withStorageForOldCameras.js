const { withAndroidManifest } = require('expo/config-plugins');

const NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9 = '28';

/** Up to Android 9, expo-image-picker will not open the camera without this permission. Later ones need none. */
module.exports = function withStorageForOldCameras(config) {
  return withAndroidManifest(config, (project) => {
    const { manifest } = project.modResults;
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== NAME),
      {
        $: {
          'android:name': NAME,
          'android:maxSdkVersion': ANDROID_9,
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return project;
  });
};
