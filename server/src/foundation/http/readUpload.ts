import { Refusal } from '@incident/core/problems';
import type { FastifyRequest } from 'fastify';

export interface Upload {
  fields: Record<string, unknown>;
  file: { name: string; bytes: Buffer };
}

/** Room for the boundaries and the text fields. */
const envelopeBytes = 256 * 1024;

export const fileTooLarge = (maxBytes: number) =>
  new Refusal('file_too_large', { field: 'file', params: { max: maxBytes / 1024 / 1024 } });

/** A multipart body with one file, its parts in any order. */
export async function readUpload(request: FastifyRequest, maxFileBytes: number): Promise<Upload> {
  if (!request.isMultipart()) throw new Refusal('malformed');
  if (Number(request.headers['content-length']) > maxFileBytes + envelopeBytes)
    throw fileTooLarge(maxFileBytes);

  const fields: Upload['fields'] = {};
  let file: Upload['file'] | undefined;
  try {
    for await (const part of request.parts({ limits: { fileSize: maxFileBytes } })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else file = { name: part.filename ?? '', bytes: await part.toBuffer() };
    }
  } catch (error) {
    // Left unread, the rest of the body would hold up the next request on this connection.
    request.raw.unpipe().resume();
    throw (error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE'
      ? fileTooLarge(maxFileBytes)
      : new Refusal('malformed');
  }
  if (!file) throw new Refusal('required', { field: 'file' });
  return { fields, file };
}
