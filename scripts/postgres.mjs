import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { installFromDebian } from './debian.mjs';
import { freePorts } from './freePort.mjs';
import { folderWith } from './paths.mjs';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort((a, b) => b - a) : [];
  return folderWith('initdb', ...versions.map((version) => path.join(DEBIAN_FOLDER, version, 'bin')));
}

/** PostgreSQL refuses to run as root. */
function ordinaryUser() {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
  return { uid, gid };
}

/**
 * A throw-away PostgreSQL on loopback, which ends with this process at the latest. Undefined where there is none
 * and none can be installed. Unless `durable`, it does not wait for the disk.
 */
export async function startPostgres({ durable = false, parent = tmpdir() } = {}) {
  const programs = findPrograms() ?? (installFromDebian('postgresql') ? findPrograms() : undefined);
  if (!programs) return undefined;

  const user = ordinaryUser();
  const folder = mkdtempSync(path.join(parent, 'incident-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(path.join(programs, program), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });

  const password = randomUUID();
  writeFileSync(path.join(folder, 'password'), password, { mode: 0o644 });
  run(
    'initdb',
    '-U',
    'postgres',
    '--pwfile=password',
    '-A',
    'scram-sha-256',
    '-E',
    'UTF8',
    '--locale=C',
    '-N',
  );

  const [port] = await freePorts(1);
  const options = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: "''",
    max_connections: 300,
    fsync: durable,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const control = (...args) => run('pg_ctl', '-w', '-l', 'log', '-o', options.join(' '), ...args);
  control('start');

  function stop() {
    process.off('exit', stop);
    if (existsSync(path.join(folder, 'data/postmaster.pid'))) control('-m', 'immediate', 'stop');
    rmSync(folder, { recursive: true, force: true });
  }
  process.on('exit', stop);
  return { url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`, programs, control, stop };
}
