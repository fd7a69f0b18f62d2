import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fromRoot } from './paths.mjs';

/** Expo's own `EXPO_OFFLINE` is left to the user: it signs Expo out, and Expo Go on an iPhone then refuses. */
export const expoGoSettings = (serverUrl) => ({
  EXPO_NO_TELEMETRY: '1',
  // Or a lazy screen is fetched from this machine when it first opens, which fails offline.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_PUBLIC_SERVER_URL: serverUrl,
});

/** Serves the app to Expo Go until the user stops it. */
export async function startExpoGo(serverUrl, options) {
  const cli = createRequire(fromRoot('app/package.json')).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [cli, 'start', '--go', ...options], {
    cwd: fromRoot('app'),
    env: { ...process.env, ...expoGoSettings(serverUrl) },
    stdio: 'inherit',
  });
  const [code] = await once(child, 'close');
  if (code)
    throw new Error('Expo failed. Without internet, try `EXPO_OFFLINE=1 npm run phone` (Android only).');
}
