import { finished } from 'node:stream';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { openSpool, type Spool } from '../files/spool';

/**
 * Answers with a file that `make` has first written whole, to disk. A failure is then an error and never half a
 * file, and a slow download holds no memory.
 */
export async function sendSpooled(
  reply: FastifyReply,
  { name, type }: { name?: string; type: string },
  make: (spool: Spool) => Promise<void>,
) {
  const spool = await openSpool();
  try {
    await make(spool);
  } catch (error) {
    await spool.close();
    throw error;
  }
  const content = spool.drain();
  // Also where the caller has left, and nothing is ever read.
  finished(reply.raw, () => content.destroy());
  if (name) reply.header('content-disposition', contentDisposition(name));
  return reply.type(type).header('content-length', spool.size()).send(content);
}
