import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';

/** Bytes, or the path of a file too large to hold in memory. */
export type AddEntry = (name: string, content: Buffer | string) => Promise<void>;

/** Writes a .tar.gz, whose checksum gives away any later damage. Resolves once it is on disk. */
export async function writeArchive(file: string, fill: (add: AddEntry) => Promise<void>) {
  const pack = tar.pack();
  const add: AddEntry = async (name, content) => {
    const isPath = typeof content === 'string';
    const size = isPath ? (await stat(content)).size : content.length;
    const source = isPath ? createReadStream(content) : Readable.from(content);
    await new Promise<void>((resolve, reject) => {
      const entry = pack.entry({ name, size, mode: 0o600 }, (error) => (error ? reject(error) : resolve()));
      source.on('error', reject).pipe(entry.on('error', reject));
    });
  };
  const output = createWriteStream(file, { flags: 'wx', mode: 0o600, flush: true });
  await Promise.all([
    pipeline(pack, createGzip({ level: 1 }), output),
    fill(add).then(
      () => pack.finalize(),
      (error) => pack.destroy(error),
    ),
  ]);
}

/** Rejects if the archive is damaged, which may show only after `take` has had its last entry. */
export async function readArchive(file: string, take: (name: string, content: Readable) => Promise<void>) {
  const extract = tar.extract();
  let taking: Promise<unknown> = Promise.resolve();
  extract.on('entry', ({ name }, content, next) => {
    taking = take(name, content).then(
      () => next(),
      (error) => extract.destroy(error),
    );
  });
  try {
    await pipeline(createReadStream(file), createGunzip(), extract);
  } finally {
    await taking;
  }
}
