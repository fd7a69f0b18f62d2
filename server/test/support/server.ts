import { startServer, type RunningServer } from '../../src/server';
import { readSettings, type Environment } from '../../src/foundation/settings';
import { createStore, type TestStore } from './store';

export interface TestServer extends RunningServer {
  store: TestStore;
  /** Sets the server's clock wrong, or right again, while no time passes. */
  jumpClock(milliseconds: number): void;
  /** Lets time pass: jobs, expiry and overdue follow it. */
  advanceClock(milliseconds: number): void;
  /** Stops the server and keeps its store, to start another on it. `close` also removes the store. */
  stop(): Promise<void>;
}

export interface TestServerOptions {
  env?: Environment;
  store?: TestStore;
  now?: () => number;
  /** How wrong the clock is at the start. */
  clockError?: number;
  installedAt?: number;
}

/** The real server on a free loopback port, with a store of its own. */
export async function startTestServer({
  env,
  store: given,
  now = Date.now,
  clockError = 0,
  installedAt = 0,
}: TestServerOptions = {}): Promise<TestServer> {
  const store = given ?? (await createStore());
  let ahead = 0;
  const settings = readSettings({ PORT: '0', LOG_LEVEL: 'error', ...store.env, ...env });
  const server = await startServer(settings, {
    wall: () => now() + ahead + clockError,
    running: () => now() + ahead,
    installedAt,
  });
  // This process also holds the test, whose memory must not decide what the server does.
  server.services.heavyWork.megabytesInUse = () => 150;
  let stopped: Promise<void> | undefined;
  const stop = () => (stopped ??= server.close());
  return {
    ...server,
    store,
    jumpClock: (milliseconds) => void (clockError += milliseconds),
    advanceClock: (milliseconds) => void (ahead += milliseconds),
    stop,
    close: () => stop().then(store.remove),
  };
}
