import { promisify } from 'node:util';
import { brotliDecompress, gzipSync } from 'node:zlib';
import type { HttpReply, Transfer, Transport } from '@incident/core/device/ports';
import { replyOf } from '@incident/core/device/reply';
import axios from 'axios';
import type { MemoryFiles } from '../../../core/test/support/memoryPorts';

/** In one go. Axios would hand it to a thread 16 kB at a time, which neither a browser nor a phone does. */
const inflate = (bytes: Buffer) => promisify(brotliDecompress)(bytes, { chunkSize: 1024 * 1024 });

/** The device engine's transport in Node. It goes through axios, as the app's does. */
export function httpTransport(baseURL: string, token: string, { files }: MemoryFiles): Transport {
  const http = axios.create({
    baseURL,
    headers: { authorization: `Bearer ${token}`, 'accept-encoding': 'br' },
    responseType: 'arraybuffer',
    decompress: false,
    validateStatus: null,
    proxy: false,
    maxRedirects: 0,
  });
  async function call(
    url: string,
    { signal }: Transfer,
    data?: FormData | Buffer,
    headers?: Record<string, string>,
  ): Promise<HttpReply> {
    const reply = await http.request<Buffer>({
      method: data ? 'POST' : 'GET',
      url,
      data,
      signal,
      headers,
    });
    const bytes = reply.headers['content-encoding'] ? await inflate(reply.data) : reply.data;
    return replyOf(reply.status, reply.headers, () => bytes.toString());
  }
  return {
    get: call,
    post: (path, json, transfer, gzip) =>
      call(path, transfer, gzip ? gzipSync(json, { level: 1, chunkSize: 256 * 1024 }) : Buffer.from(json), {
        'content-type': 'application/json',
        ...(gzip && { 'content-encoding': 'gzip' }),
      }),
    upload(file, transfer) {
      const form = new FormData();
      for (const [name, value] of Object.entries(file)) form.set(name, value);
      form.set('file', new Blob([new Uint8Array(files.get(file.id)!.content)]), file.id);
      return call('/media', transfer, form);
    },
  };
}
