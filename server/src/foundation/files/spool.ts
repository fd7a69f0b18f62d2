import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type Spool = Awaited<ReturnType<typeof openSpool>>;

/** Holds on disk what would not fit in memory. The file has no name, so not even a crash leaves it behind. */
export async function openSpool() {
  const name = path.join(tmpdir(), `spool-${randomUUID()}`);
  const file = await open(name, 'wx+', 0o600);
  await unlink(name);
  let size = 0;
  return {
    size: () => size,
    async fill(chunks: AsyncIterable<Buffer | string> | Iterable<Buffer>) {
      for await (const chunk of chunks) {
        await file.appendFile(chunk);
        size += Buffer.byteLength(chunk);
      }
    },
    async read(start = 0, end = size): Promise<Buffer> {
      const bytes = Buffer.alloc(end - start);
      const { bytesRead } = await file.read(bytes, 0, bytes.length, start);
      if (bytesRead < bytes.length) throw new Error('A spool gave back less than it took.');
      return bytes;
    },
    /** All of it, once: the spool closes with the stream. */
    drain: () => file.createReadStream({ start: 0 }),
    close: () => file.close(),
  };
}
