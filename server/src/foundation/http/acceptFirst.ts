import { setImmediate } from 'node:timers/promises';
import type { Api } from './api';

/** Bounds how long a stream of new connections can hold requests back. Uploads keep turns long even then. */
const mostMilliseconds = 50;

/**
 * Node accepts one connection per turn of its event loop, and a busy server's turns are long: of a crew that
 * connects at once, the last would time out. So requests wait a moment while connections are coming in.
 */
export function acceptConnectionsFirst(api: Api) {
  let accepted = 0;
  let accepting: Promise<void> | undefined;

  async function untilNoneWaits() {
    await setImmediate();
    const end = performance.now() + mostMilliseconds;
    for (let seen = 0; seen !== accepted && performance.now() < end;) {
      seen = accepted;
      await setImmediate();
    }
    accepting = undefined;
  }

  api.server.on('connection', () => {
    accepted++;
    accepting ??= untilNoneWaits();
  });
  api.addHook('onRequest', (_request, _reply, done) => {
    if (accepting) void accepting.then(() => done());
    else done();
  });
}
