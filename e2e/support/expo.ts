import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { fromRoot } from './server';

const cli = createRequire(fromRoot('app/package.json')).resolve('expo/bin/cli');

/** Runs Expo's command line on the app, without any call to Expo's servers. */
export async function expo(args: string[], settings: Record<string, string> = {}) {
  const { NODE_ENV, EXPO_PUBLIC_SERVER_URL, ...inherited } = process.env;
  const env = { ...inherited, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], {
    cwd: fromRoot('app'),
    env,
    maxBuffer: 2 ** 26,
  });
  return stdout;
}
