import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Holds an upload on disk while it waits. The file has no name, so not even a crash leaves it behind. */
export async function openSpool() {
  const name = path.join(tmpdir(), `import-${randomUUID()}`);
  const file = await open(name, 'wx+', 0o600);
  await unlink(name);
  return {
    async fill(chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) await file.appendFile(chunk);
    },
    async read(): Promise<Buffer> {
      const bytes = Buffer.alloc((await file.stat()).size);
      await file.read(bytes, 0, bytes.length, 0);
      return bytes;
    },
    close: () => file.close(),
  };
}
