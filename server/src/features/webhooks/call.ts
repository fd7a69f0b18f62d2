import { lookup } from 'node:dns/promises';
import type { Readable } from 'node:stream';
import type { CallFailure } from '@incident/core/integrations/webhooks';
import ipaddr from 'ipaddr.js';
import { globalHttpAgent, globalHttpsAgent } from 'request-filtering-agent';
import { Webhook } from 'standardwebhooks';

const timeoutMilliseconds = 10_000;

export interface Call {
  url: string;
  secret: string;
  /** The same for every attempt, so that a receiver can tell a repeat. */
  messageId: string;
  body: string;
}

export interface CallResult {
  status?: number;
  failure?: CallFailure;
}

const bareHost = (host: string) => host.toLowerCase().replace(/^\[|\]$/g, '');

function isAllowed(url: string, allowedHosts: readonly string[]): boolean {
  const { hostname, host } = new URL(url);
  return allowedHosts.some((allowed) => bareHost(allowed) === bareHost(hostname) || allowed === host);
}

/** For an early, clear answer. A name can point elsewhere later, so the agents below are the real guard. */
export async function isRefusedAddress(url: string, allowedHosts: readonly string[]): Promise<boolean> {
  if (isAllowed(url, allowedHosts)) return false;
  const found = await lookup(bareHost(new URL(url).hostname), { all: true }).catch(() => []);
  return found.some(({ address }) => ipaddr.parse(address).range() !== 'unicast');
}

/** One signed POST. The answer's body is never read, and a redirect counts as a failure. */
export async function callWebhook(
  { url, secret, messageId, body }: Call,
  allowedHosts: readonly string[],
  stopping?: AbortSignal,
): Promise<CallResult> {
  const { default: axios } = await import('axios');
  const sentAt = new Date();
  try {
    const response = await axios.post<Readable>(url, Buffer.from(body), {
      headers: {
        'content-type': 'application/json',
        'webhook-id': messageId,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': new Webhook(secret).sign(messageId, sentAt, body),
      },
      ...(!isAllowed(url, allowedHosts) && { httpAgent: globalHttpAgent, httpsAgent: globalHttpsAgent }),
      // Through a proxy, the agents would check the proxy's address and not the receiver's.
      proxy: false,
      maxRedirects: 0,
      responseType: 'stream',
      decompress: false,
      validateStatus: null,
      timeout: timeoutMilliseconds,
      signal: stopping,
    });
    response.data.destroy();
    return { status: response.status };
  } catch (error) {
    stopping?.throwIfAborted();
    if (axios.isAxiosError(error) && error.code === 'ECONNABORTED') return { failure: 'timeout' };
    return { failure: (await isRefusedAddress(url, allowedHosts)) ? 'private_address' : 'unreachable' };
  }
}
