import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A TCP relay to the test's own server. Unplugged, it lets nothing through, from page or service worker. */
export async function layCable(serverUrl: string) {
  const { port, hostname } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let plugged = true;

  const relay = createServer((browser) => {
    if (!plugged) return void browser.destroy();
    const server = connect(Number(port), hostname);
    for (const [from, to] of [
      [browser, server],
      [server, browser],
    ] as const) {
      sockets.add(from.setNoDelay());
      from.on('error', () => to.destroy());
      from.on('close', () => sockets.delete(from));
      from.pipe(to);
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  function unplug() {
    plugged = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    unplug,
    plugIn() {
      plugged = true;
    },
    remove() {
      unplug();
      relay.close();
    },
  };
}
