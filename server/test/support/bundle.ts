import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { packagePath } from '../../src/foundation/packagePath';

/** A bundle of its own, which starts far quicker than the source and leaves `dist/server` alone. */
export async function buildBundle() {
  const folder = `dist/test-${randomUUID()}`;
  onTestFinished(() => rm(packagePath(folder), { recursive: true, force: true }));
  await promisify(execFile)(process.execPath, [packagePath('scripts/build-server.mjs'), folder]);
  return [packagePath(`${folder}/main.js`)];
}
