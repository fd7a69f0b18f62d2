import { once } from 'node:events';
import { connect, type AddressInfo } from 'node:net';
import multipart from '@fastify/multipart';
import fastify, { type FastifyRequest } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { takeUpload, withUpload } from '../../src/foundation/http/readUpload';

/** A request whose sender has sent 1,000 bytes of a file, and not its end. */
async function halfSent() {
  const api = fastify({ forceCloseConnections: true });
  onTestFinished(() => api.close());
  await api.register(multipart);
  const arrived = new Promise<FastifyRequest>((resolve) => api.post('/', (request) => resolve(request)));
  await api.listen({ port: 0, host: '127.0.0.1' });
  const socket = connect((api.server.address() as AddressInfo).port, '127.0.0.1');
  const head = [
    'POST / HTTP/1.1',
    'Host: test',
    'Content-Type: multipart/form-data; boundary=b',
    'Content-Length: 5000',
  ];
  const body = ['--b', 'Content-Disposition: form-data; name="file"; filename="a.jpg"', '', 'x'.repeat(1000)];
  socket.write([...head, '', ...body].join('\r\n'));
  return { request: await arrived, hangUp: () => socket.destroy() };
}

test('an upload ends when its sender hung up before it was read', async () => {
  const { request, hangUp } = await halfSent();
  hangUp();
  await new Promise((resolve) => request.raw.once('close', resolve));
  await expect(withUpload(request, 10_000, async () => {})).rejects.toMatchObject({
    problem: { code: 'malformed' },
  });
});

test.each([10_000, 100])(
  'an upload of at most %i bytes ends when its sender hangs up in the file',
  async (max) => {
    const { request, hangUp } = await halfSent();
    const taken = takeUpload(request, max, async ({ file }) => {
      await once(file, 'readable');
      hangUp();
      return file.toArray();
    });
    await expect(taken).rejects.toMatchObject({ problem: { code: 'malformed' } });
  },
);
