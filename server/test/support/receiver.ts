import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface ReceivedCall {
  headers: Record<string, string>;
  body: string;
}

/** A webhook receiver on loopback, for the length of one test. It answers 200 unless `answer` does otherwise. */
export async function startReceiver(
  answer = (response: ServerResponse, _count: number) => void response.end(),
) {
  const calls: ReceivedCall[] = [];
  const server = createServer(async (request, response) => {
    calls.push({ headers: request.headers as Record<string, string>, body: await text(request) });
    answer(response, calls.length);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/hook`, calls };
}
