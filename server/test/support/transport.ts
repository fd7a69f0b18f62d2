import type { HttpReply, Transfer, Transport } from '@incident/core/sync/device/ports';
import type { MemoryFiles } from '../../../core/test/support/memoryPorts';

/** The device engine's transport, over Node's `fetch`. */
export function fetchTransport(url: string, token: string, { files }: MemoryFiles): Transport {
  async function call(path: string, { signal }: Transfer, body?: FormData | string): Promise<HttpReply> {
    const headers = {
      authorization: `Bearer ${token}`,
      ...(typeof body === 'string' && { 'content-type': 'application/json' }),
    };
    const reply = await fetch(url + path, { method: body ? 'POST' : 'GET', headers, body, signal });
    return { status: reply.status, body: await reply.json() };
  }
  return {
    get: call,
    post: (path, json, transfer) => call(path, transfer, json),
    upload(file, transfer) {
      const form = new FormData();
      for (const [name, value] of Object.entries(file)) form.set(name, value);
      form.set('file', new Blob([new Uint8Array(files.get(file.id)!.content)]), file.id);
      return call('/media', transfer, form);
    },
  };
}
