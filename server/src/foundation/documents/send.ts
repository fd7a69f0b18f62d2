import { Refusal } from '@incident/core/problems';
import type { FastifyReply } from 'fastify';
import type { Spool } from '../files/spool';
import { whileAsked, type Weight } from '../heavyWork';
import type { Services } from '../services';
import { workerPool } from '../workerPool';
import { documentContentTypes, type DocumentFormat, type DocumentModel } from './model';
import { sendSpooled } from './sendSpooled';

const pool = (maxMegabytes: number, idleMilliseconds: number) =>
  workerPool<{ model: DocumentModel; format: DocumentFormat }, Uint8Array>(
    'foundation/documents/render.worker.ts',
    { maxMegabytes, idleMilliseconds },
  );
// The thread of a large document ends at once, to give its memory back.
const renderers = { medium: pool(96, 15_000), large: pool(240, 1) };

export const closeRenderers = () => Promise.all(Object.values(renderers).map((one) => one.close()));

interface DocumentFile {
  /** Without the extension. */
  name: string;
  format: DocumentFormat;
  /** Of reading the model. */
  weight?: Weight;
}

/** Reads the model in its turn, renders it off the event loop, and answers with the file. */
export function sendDocument(
  { heavyWork }: Services,
  reply: FastifyReply,
  { name, format, weight = 'medium' }: DocumentFile,
  readModel: () => Promise<DocumentModel>,
) {
  const asked = whileAsked(reply);
  /** Gives whether it fitted. */
  async function renderAs(lane: keyof typeof renderers, spool: Spool): Promise<boolean> {
    const render = async () => {
      const bytes = await renderers[lane].run({ model: await readModel(), format });
      await spool.fill([Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength)]);
      return true;
    };
    return heavyWork
      .run(lane, reply.request.actor.orgId, render, asked)
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
        return false;
      });
  }
  return sendSpooled(
    reply,
    { name: `${name}.${format}`, type: documentContentTypes[format] },
    async (spool) => {
      const fits =
        (weight !== 'large' && (await renderAs('medium', spool))) || (await renderAs('large', spool));
      if (!fits) throw new Refusal('document_too_large');
    },
  );
}
