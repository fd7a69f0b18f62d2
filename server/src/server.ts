import type { AddressInfo } from 'node:net';
import { capabilities } from './capabilities';
import { sealStoredSecrets } from './foundation/auth/sealing';
import { watchClock } from './foundation/clock/storedClock';
import type { TimeSource } from './foundation/clock/timeSource';
import type { Api } from './foundation/http/api';
import { buildApi } from './foundation/http/buildApi';
import { watchStore } from './foundation/integrity/watch';
import { explainAs, OperatorError } from './foundation/operatorError';
import type { Services } from './foundation/services';
import { openServices, urlOf } from './openServices';
import type { Settings } from './foundation/settings';

export interface RunningServer {
  url: string;
  api: Api;
  services: Services;
  /** Finishes the requests in hand, then closes the store. */
  close(): Promise<void>;
}

const graceMilliseconds = 10_000;

/** A connection that was busy when closing began would otherwise stay open until its keep-alive ran out. */
async function closeHttp(api: Api) {
  const sweep = setInterval(() => api.server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => api.server.closeAllConnections(), graceMilliseconds);
  await api.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

async function listen(api: Api, { HOST, PORT }: Settings) {
  await api.ready();
  await api.listen({ port: PORT, host: HOST, backlog: 2048 }).catch(async (error) => {
    await api.close();
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      throw new OperatorError(`Port ${PORT} is in use. Stop what uses it, or set PORT to another.`);
    }
    explainAs('Settings HOST and PORT: cannot listen there')(error);
  });
}

export async function startServer(
  settings: Settings,
  time?: TimeSource | (() => number),
): Promise<RunningServer> {
  const services = await openServices(settings, time);
  const watches = [await watchClock(services), await watchStore(services)];
  const stopWatching = () => Promise.all(watches.map((stop) => stop()));
  try {
    await sealStoredSecrets(services);
    const api = await buildApi(services, capabilities);
    await listen(api, settings);
    services.port = (api.server.address() as AddressInfo).port;
    services.jobs.start();
    const close = async () => {
      // Long polls answer first, or closing would wait for them.
      services.commits.close();
      await Promise.all([services.jobs.stop(), closeHttp(api), stopWatching()]);
      await services.close();
    };
    return { url: urlOf(settings.HOST, services.port), api, services, close };
  } catch (error) {
    await stopWatching();
    await services.close();
    throw error;
  }
}
