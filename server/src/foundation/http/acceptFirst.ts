import { setImmediate } from 'node:timers/promises';
import type { Api } from './api';

/** Bounds how long a stream of new connections can hold requests back. */
const mostTurns = 100;

/**
 * Node accepts one connection per turn of its event loop, and a busy server's turns are long: of a crew that
 * connects at once, the last would time out. So requests wait a moment while connections are coming in.
 */
export function acceptConnectionsFirst(api: Api) {
  let accepted = 0;
  let accepting: Promise<void> | undefined;

  async function untilNoneWaits() {
    await setImmediate();
    for (let turns = 0, seen = 0; seen !== accepted && turns < mostTurns; turns++) {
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
