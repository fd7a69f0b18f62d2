import { tmpdir } from 'node:os';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { packagePath } from '../../src/foundation/packagePath';
import { runCommand } from '../support/process';
import { scratchFolder } from './support';

/** Runs the script as npm would, in a project whose build only says that it ran. */
async function prepare(env: Record<string, string>) {
  const root = await scratchFolder();
  const script = (name: string) => path.join(root, 'scripts', name);
  await mkdir(script(''));
  for (const name of ['prepare.mjs', 'paths.mjs']) await cp(packagePath(`scripts/${name}`), script(name));
  await writeFile(
    script('freshness.mjs'),
    "export const installIfStale = () => {}, buildIfStale = () => console.log('built');",
  );
  return runCommand([], { npm_config_local_prefix: root, ...env }, [script('prepare.mjs')]);
}

test.each([
  ['npm ci in a checkout', { npm_command: 'ci' }, 0, /^$/],
  ['npm install in a checkout', { npm_command: 'install' }, 0, /^$/],
  ['npm pack', { npm_command: 'pack' }, 0, /^built\n$/],
  ['an install from git', { npm_command: 'install', npm_config_local_prefix: tmpdir() }, 0, /^built\n$/],
  [
    'a global one',
    { npm_command: 'install', npm_config_global: 'true', _PACOTE_NO_PREPARE_: 'git' },
    1,
    /npm pack/,
  ],
])('the prepare script builds only for packing: %s', async (_name, env, code, output) => {
  expect(await prepare(env)).toEqual({ code, output: expect.stringMatching(output) });
});
