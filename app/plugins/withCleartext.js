const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android can allow plain HTTP only for all hosts or named ones, never for "the local network". */
module.exports = function withCleartext(config, { allowed }) {
  return withAndroidManifest(config, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    application.$['android:usesCleartextTraffic'] = String(allowed);
    return project;
  });
};
