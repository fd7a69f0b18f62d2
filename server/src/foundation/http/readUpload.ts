import { Refusal } from '@incident/core/problems';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

export interface Upload<File = { name: string; bytes: Buffer }> {
  fields: Record<string, unknown>;
  file: File;
}

/** Room for the boundaries and the text fields. */
const envelopeBytes = 256 * 1024;

export const fileTooLarge = (maxBytes: number) =>
  new Refusal('file_too_large', { field: 'file', params: { max: maxBytes / 1024 / 1024 } });

/** A multipart body with one file, its parts in any order. */
export const readUpload = (request: FastifyRequest, maxFileBytes: number): Promise<Upload> =>
  takeUpload(request, maxFileBytes, async (part) => ({
    name: part.filename ?? '',
    bytes: await part.toBuffer(),
  }));

/** As `readUpload`, for a file that is not to be held in memory. `take` must read all of it. */
export async function takeUpload<File>(
  request: FastifyRequest,
  maxFileBytes: number,
  take: (part: MultipartFile) => Promise<File>,
): Promise<Upload<File>> {
  if (!request.isMultipart()) throw new Refusal('malformed');
  if (Number(request.headers['content-length']) > maxFileBytes + envelopeBytes)
    throw fileTooLarge(maxFileBytes);

  const fields: Upload['fields'] = {};
  let file: File | undefined;
  try {
    for await (const part of request.parts({ limits: { fileSize: maxFileBytes } })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else file = await take(part);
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
