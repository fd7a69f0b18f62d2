import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
const source = path.join(root, 'server/src');

/** Bundles a program with the server's workers and `core`. Libraries stay outside, to be installed by npm. */
export async function bundleServer(program, folder, options = {}) {
  const outdir = path.join(root, folder);
  const { dependencies, devDependencies } = JSON.parse(
    await readFile(path.join(root, 'package.json'), 'utf8'),
  );
  const workers = (await readdir(source, { recursive: true })).filter((file) => file.endsWith('.worker.ts'));

  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: [path.join(root, program), ...workers.map((file) => path.join(source, file))],
    // Flat, because packagePath() counts on every output file lying two folders deep.
    entryNames: '[name]',
    chunkNames: '[name]-[hash]',
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    external: Object.keys({ ...dependencies, ...(program.startsWith('server/test') && devDependencies) }),
    logLevel: 'warning',
    ...options,
  });
}
