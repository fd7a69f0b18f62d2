import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { expoGoSettings } from '../scripts/expo.mjs';
import { expo } from './support/expo';
import { fromRoot } from './support/server';

type Element = { $: Record<string, string> };

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
async function nativeConfig() {
  const { android, ios } = JSON.parse(await expo(['config', '--type', 'introspect', '--json']))._internal
    .modResults;
  const { manifest } = android.manifest as {
    manifest: { application: Element[]; 'uses-permission': Element[] };
  };
  return {
    permissions: manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) =>
        [$['android:name']?.replace('android.permission.', ''), $['android:maxSdkVersion']]
          .filter(Boolean)
          .join(' up to '),
      ),
    application: manifest.application[0]?.$,
    gradleProperties: android.gradleProperties as object[],
    entitlements: ios.entitlements as object,
    infoPlist: ios.infoPlist as Record<string, unknown>,
  };
}

describe('the generated native config', () => {
  test('asks only for what the app uses, and keeps its data out of backups', async () => {
    const { permissions, application, gradleProperties, infoPlist, entitlements } = await nativeConfig();
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE up to 28',
    ]);
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:networkSecurityConfig': '@xml/network_security_config',
    });
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(entitlements, 'reminders are local, and need no push entitlement').toEqual({});
    expect(infoPlist.UIBackgroundModes).not.toContain('remote-notification');
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

/** Writes a native project from Expo's own template, as `expo prebuild` does, and reads its files. */
async function nativeProject(platform: 'ios' | 'android', settings?: Record<string, string>) {
  const root = await mkdtemp(path.join(tmpdir(), 'incident-project-'));
  onTestFinished(() => rm(root, { recursive: true, force: true }));
  for (const name of ['assets', 'plugins']) await symlink(fromRoot(`app/${name}`), path.join(root, name));
  await symlink(fromRoot('node_modules'), path.join(root, 'node_modules'));
  await copyFile(fromRoot('app/package.json'), path.join(root, 'package.json'));
  await writeFile(
    path.join(root, 'app.config.js'),
    `module.exports = require(${JSON.stringify(fromRoot('app/app.config.js'))});`,
  );
  await expo(['prebuild', root, '--no-install', '-p', platform], settings);
  return { read: (file: string) => readFile(path.join(root, platform, file), 'utf8') };
}

describe('the generated native projects', () => {
  test('start from a scene on iOS, and mark the app’s photos as no part of a backup', async () => {
    const { read } = await nativeProject('ios');
    expect(await read('Incidents/Info.plist')).toMatch(
      /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
    );
    const appDelegate = await read('Incidents/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(appDelegate, 'the scene starts React Native').not.toContain('startReactNative');
    expect(appDelegate).toMatch(
      /didFinishLaunchingWithOptions[^}]*\.documentDirectory[^}]*"media"[^}]*setResourceValues/,
    );
    const { mods } = createRequire(fromRoot('app/package.json'))('./plugins/withMediaOutOfBackup')({});
    const again = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents: appDelegate } });
    expect(again.modResults.contents.match(/isExcludedFromBackup = true/g)).toHaveLength(1);
  });

  test.for([
    ['https://incidents.test', false],
    ['http://incidents.test:8080', true],
  ] as const)(
    'trust a company’s certificates on Android; for %s, plain HTTP is %s',
    async ([url, plainHttp]) => {
      const { read } = await nativeProject('android', { EXPO_PUBLIC_SERVER_URL: url });
      const rules = (sources: string) => read(`app/src/${sources}/res/xml/network_security_config.xml`);
      expect(await rules('main')).toMatch(/<certificates src="system" \/>\s*<certificates src="user" \/>/);
      expect(await rules('main')).toContain(`cleartextTrafficPermitted="${plainHttp}"`);
      expect(await rules('debug'), 'to reach Metro').toContain('cleartextTrafficPermitted="true"');
    },
  );
});

test('Expo Go gets the whole app at once, from a command line that may sign in', async () => {
  const expoRequire = createRequire(createRequire(fromRoot('app/package.json')).resolve('expo/package.json'));
  const asRead = `const { env } = require(${JSON.stringify(expoRequire.resolve('@expo/cli/build/src/utils/env.js'))});
    console.log(JSON.stringify({ offline: env.EXPO_OFFLINE, lazy: !env.EXPO_NO_METRO_LAZY }));`;
  const env = expoGoSettings('http://incidents.test:8080');
  const { stdout } = await promisify(execFile)(process.execPath, ['-e', asRead], { env });
  expect(JSON.parse(stdout)).toEqual({ offline: false, lazy: false });
});
