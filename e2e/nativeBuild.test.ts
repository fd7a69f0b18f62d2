import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { fromRoot } from './support/server';

const cli = createRequire(fromRoot('app/package.json')).resolve('expo/bin/cli');

async function expo(args: string[], settings: Record<string, string> = {}) {
  const { NODE_ENV, EXPO_PUBLIC_SERVER_URL, ...inherited } = process.env;
  const env = { ...inherited, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], {
    cwd: fromRoot('app'),
    env,
    maxBuffer: 2 ** 26,
  });
  return stdout;
}

test('Expo bundles the app for iOS, Android and the web', { timeout: 900_000 }, async () => {
  const output = await mkdtemp(path.join(tmpdir(), 'incident-native-'));
  onTestFinished(() => rm(output, { recursive: true, force: true }));
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await expo(['export', '-p', 'ios', '-p', 'android', '-p', 'web', '--output-dir', output, ...bytecode]);

  expect(await readFile(path.join(output, 'index.html'), 'utf8')).toContain('<script src=');
  const { fileMetadata } = JSON.parse(await readFile(path.join(output, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    const { bundle, assets } = fileMetadata[platform] as { bundle: string; assets: { ext: string }[] };
    expect((await readFile(path.join(output, bundle))).includes('No incidents yet')).toBe(true);
    expect(
      assets.filter(({ ext }) => ext === 'ttf'),
      'three weights of Inter, and Ionicons',
    ).toHaveLength(4);
  }
});

type Element = { $: Record<string, string> };

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
async function nativeConfig(settings?: Record<string, string>) {
  const { android, ios } = JSON.parse(await expo(['config', '--type', 'introspect', '--json'], settings))
    ._internal.modResults;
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
      'android:usesCleartextTraffic': 'false',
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
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(entitlements, 'reminders are local, and need no push entitlement').toEqual({});
    expect(infoPlist.UIBackgroundModes).not.toContain('remote-notification');
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('marks the folder of the app’s photos on iOS as no part of a backup, once', async () => {
    const require = createRequire(fromRoot('app/package.json'));
    const template = [
      'xzOf',
      require.resolve('expo/template.tgz'),
      'package/ios/HelloWorld/AppDelegate.swift',
    ];
    let { stdout: contents } = await promisify(execFile)('tar', template);
    const plugin = './plugins/withMediaOutOfBackup';
    expect(require('./app.config').plugins).toContain(plugin);
    const { appDelegate } = require(plugin)({}).mods.ios;
    for (let run = 0; run < 2; run++)
      contents = (await appDelegate({ modRequest: {}, modResults: { contents } })).modResults.contents;
    expect(contents.match(/isExcludedFromBackup = true/g)).toHaveLength(1);
    expect(contents).toMatch(
      /didFinishLaunchingWithOptions[^}]*\.documentDirectory[^}]*"media"[^}]*setResourceValues/,
    );
  });

  test('allows plain HTTP on Android only in a build for a server without HTTPS', async () => {
    const { application } = await nativeConfig({ EXPO_PUBLIC_SERVER_URL: 'http://incidents.test:8080' });
    expect(application?.['android:usesCleartextTraffic']).toBe('true');
  });
});
