import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { workerPool } from '../workerPool';
import { documentContentTypes, type DocumentFormat, type DocumentModel } from './model';

export const renderers = workerPool<{ model: DocumentModel; format: DocumentFormat }, Uint8Array>(
  'foundation/documents/render.worker.ts',
);

/** Renders off the event loop, and answers with the file. `name` has no extension. */
export async function sendDocument(
  reply: FastifyReply,
  model: DocumentModel,
  format: DocumentFormat,
  name: string,
) {
  const bytes = await renderers.run({ model, format });
  return reply
    .type(documentContentTypes[format])
    .header('content-disposition', contentDisposition(`${name}.${format}`))
    .send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
}
