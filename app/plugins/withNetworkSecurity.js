const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NAME = 'network_security_config';

const rules = (plainHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${plainHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/**
 * Trusts a certificate authority that a company has installed on the phone, as iOS and the browser do.
 * These rules overrule `usesCleartextTraffic`, so they also decide on plain HTTP. Android can allow that
 * only for all hosts or named ones, never for "the local network". Debug builds need it to reach Metro.
 */
module.exports = function withNetworkSecurity(config, { plainHttp }) {
  const named = withAndroidManifest(config, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${NAME}`;
    return project;
  });
  return withDangerousMod(named, [
    'android',
    async (project) => {
      for (const [sources, allowed] of Object.entries({
        main: plainHttp,
        debug: true,
        debugOptimized: true,
      })) {
        const folder = path.join(project.modRequest.platformProjectRoot, 'app/src', sources, 'res/xml');
        await mkdir(folder, { recursive: true });
        await writeFile(path.join(folder, `${NAME}.xml`), rules(allowed));
      }
      return project;
    },
  ]);
};
