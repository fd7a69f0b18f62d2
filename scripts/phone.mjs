// Serves on the local network and starts Expo, so that a phone on the same Wi-Fi can open the app.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { startExpoGo } from './expo.mjs';
import { buildIfStale, installIfStale } from './freshness.mjs';
import { fromRoot } from './paths.mjs';

function networkAddress() {
  const found = Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|veth|vmnet|vbox|utun|vEthernet)/.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (found) return found.address;
  console.error('This machine is on no network. Join the Wi-Fi that the phone is on, or set PUBLIC_URL.');
  process.exit(1);
}

const publicUrl = process.env.PUBLIC_URL || `http://${networkAddress()}:${process.env.PORT || 8080}`;
installIfStale();
buildIfStale();
const sdk = parseInt(createRequire(fromRoot('app/package.json'))('expo/package.json').version);

const server = spawn(process.execPath, [fromRoot('dist/server/main.js')], {
  env: { HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env, PUBLIC_URL: publicUrl },
  stdio: ['ignore', 'inherit', 'inherit'],
});
server.on('exit', (code) => process.exit(code ?? 0));
process.on('exit', () => server.kill());

console.log(`
Scan the code below with Expo Go for SDK ${sdk}, from https://expo.dev/go.
On an iPhone, sign in to Expo Go with the same account as \`npx expo login\` here.
The app will use the server at ${publicUrl}.
A phone's browser can open that address too, but needs HTTPS for offline use and GPS.
`);
await startExpoGo(publicUrl, process.argv.slice(2));
server.kill();
