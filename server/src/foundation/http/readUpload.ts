import { createHash } from 'node:crypto';
import { finished } from 'node:stream';
import { Refusal } from '@incident/core/problems';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { openSpool } from '../files/spool';

export interface Upload<File> {
  fields: Record<string, unknown>;
  file: File;
}

export interface ReceivedFile {
  name: string;
  size: number;
  sha256: string;
  read(): Promise<Buffer>;
}

/** Room for the boundaries and the text fields. */
const envelopeBytes = 256 * 1024;

export const fileTooLarge = (maxBytes: number) =>
  new Refusal('file_too_large', { field: 'file', params: { max: maxBytes / 1024 / 1024 } });

/** A multipart body with one file, its parts in any order. `take` must read all of the file. */
export async function takeUpload<File>(
  request: FastifyRequest,
  maxFileBytes: number,
  take: (part: MultipartFile) => Promise<File>,
): Promise<Upload<File>> {
  // The parser would wait for ever for a sender who has already hung up.
  if (!request.isMultipart() || request.raw.destroyed) throw new Refusal('malformed');
  if (Number(request.headers['content-length']) > maxFileBytes + envelopeBytes)
    throw fileTooLarge(maxFileBytes);

  const fields: Upload<File>['fields'] = {};
  let file: File | undefined;
  try {
    for await (const part of request.parts({ limits: { fileSize: maxFileBytes } })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else {
        // The parser itself does not end a file that is over the limit when its sender hangs up.
        finished(request.raw, (error) => error && part.file.destroy());
        file = await take(part);
      }
    }
  } catch (error) {
    // Left unread, the rest of the body would hold up the next request on this connection.
    request.raw.unpipe().resume();
    // A full disk is not the sender's fault.
    if ((error as NodeJS.ErrnoException).syscall === 'write') throw error;
    throw (error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE'
      ? fileTooLarge(maxFileBytes)
      : new Refusal('malformed');
  }
  if (!file) throw new Refusal('required', { field: 'file' });
  return { fields, file };
}

/** Keeps the file on disk for as long as `work` runs, so that neither a slow sender nor a wait costs memory. */
export async function withUpload<Result>(
  request: FastifyRequest,
  maxFileBytes: number,
  work: (upload: Upload<ReceivedFile>) => Promise<Result>,
): Promise<Result> {
  const spool = await openSpool();
  const hash = createHash('sha256');
  async function* hashed(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }
  try {
    const { fields, file: part } = await takeUpload(request, maxFileBytes, async (found) => {
      await spool.fill(hashed(found.file));
      return found;
    });
    if (part.file.truncated) throw fileTooLarge(maxFileBytes);
    const file = { name: part.filename ?? '', size: spool.size(), sha256: hash.digest('hex') };
    return await work({ fields, file: { ...file, read: () => spool.read() } });
  } finally {
    await spool.close();
  }
}
