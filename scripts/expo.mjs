import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fromRoot } from './paths.mjs';

/** Runs Expo's command line on the app, without an Expo account or any call to Expo's servers. */
export async function expo(args, { env, quiet = false } = {}) {
  const cli = createRequire(fromRoot('app/package.json')).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [cli, ...args], {
    cwd: fromRoot('app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));
  const [code] = await once(child, 'close');
  if (code) throw new Error(`expo ${args[0]} failed\n${output}`);
  return output;
}
