import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { packagePath } from '../server/src/foundation/packagePath';
import { reportWithPhoto, scratchFolder, serveInProcess } from '../server/test/operations/support';
import { registerAdmin } from '../server/test/support/client';
import { runCommand } from '../server/test/support/process';

const run = promisify(execFile);

/**
 * Packs the present build, and unpacks it outside the checkout. Links to its declared dependencies, and to no
 * others, stand in for an install, which would compile SQLite again.
 */
async function install() {
  const folder = await scratchFolder();
  await run('npm', ['pack', '--ignore-scripts', '--pack-destination', folder], { cwd: packagePath('.') });
  const [tarball = ''] = await readdir(folder);
  await run('tar', ['-xzf', tarball], { cwd: folder });
  const root = path.join(folder, 'package');
  const manifest = JSON.parse(await readFile(path.join(root, 'package.json'), 'utf8'));
  const dependencies = Object.keys(manifest.dependencies);
  for (const name of dependencies) {
    const link = path.join(folder, 'node_modules', name);
    await mkdir(path.dirname(link), { recursive: true });
    await symlink(packagePath(`node_modules/${name}`), link);
  }
  return { folder, root, dependencies, entry: [path.join(root, manifest.bin['incident-server'])] };
}

test('the packed server serves the app, names places, exports and backs up, with no Expo or sources', async () => {
  const { folder, root, dependencies, entry } = await install();
  expect(dependencies.filter((name) => /^(expo|metro|react|@expo\/|@incident\/)/.test(name))).toEqual([]);
  expect(await readdir(path.join(root, 'dist'))).toEqual(['gazetteer.bin', 'server', 'web']);
  expect((await runCommand(['--help'], {}, entry)).output).toMatch(
    /backup <file>[^]*restore \[options\] <file>[^]*DATA_DIR/,
  );

  const env = { DATA_DIR: path.join(folder, 'data') };
  const server = await serveInProcess(env, entry);
  const admin = await registerAdmin(server.url);
  const get = (address: string) => admin.request('GET', address);
  const page = (await get('/')).bytes.toString();
  const assets = page.match(/\/[\w/.@-]+\.(js|woff2)/g) ?? [];
  expect(new Set(assets.map((asset) => path.extname(asset)))).toEqual(new Set(['.js', '.woff2']));
  for (const asset of assets) expect((await get(asset)).status, asset).toBe(200);

  expect((await get('/geo/context?lat=51.9225&lng=4.4792')).body.address).toBe('Near Rotterdam');
  const { id } = await reportWithPhoto(admin, 'Packed');
  expect((await get(`/incidents/${id}/export?format=pdf`)).bytes.toString('latin1')).toMatch(
    /^%PDF[^]*Inter/,
  );
  expect(await runCommand(['backup', path.join(folder, 'backup.tar.gz')], env, entry)).toMatchObject({
    code: 0,
  });
  expect(await server.kill('SIGTERM')).toBe(0);
});
