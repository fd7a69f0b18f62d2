import type { Logger } from 'pino';
import type { Api } from './api';

/** Devices and monitors call these all day, so their successes are for `debug` only. */
const routine = new Set(['/sync', '/health', '/health/live', '/*']);

/** Logs the route's pattern and never the address, which may hold a token, search words or a position. */
export function logRequests(api: Api, log: Logger) {
  api.addHook('onResponse', ({ id, method, routeOptions, actor }, { statusCode, elapsedTime }, done) => {
    const route = routeOptions.url;
    const level = statusCode < 400 && routine.has(route ?? '') ? 'debug' : 'info';
    const details = { reqId: id, method, route, status: statusCode, ms: Math.round(elapsedTime) };
    log[level]({ ...details, orgId: actor?.orgId, uid: actor?.uid }, 'request');
    done();
  });
}
